import { stockForSale } from '@core/rules/availability';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { isRefusal } from '@/api/errors';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { CostCard } from './CostCard';
import { DetailSkeleton } from './DetailSkeleton';
import { DietFacts } from './DietFacts';
import { FoodFacts } from './FoodFacts';
import { GettingCard } from './GettingCard';
import { OtherStores } from './OtherStores';
import { PriceHistory } from './PriceHistory';
import { ProductLayout } from './ProductLayout';
import { PurchaseBar } from './PurchaseBar';
import { SimilarProducts } from './SimilarProducts';
import { Summary } from './Summary';
import { useShownProduct } from './use-shown-product';

export function ProductPage({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { product, figuresAt, detail } = useShownProduct(id);
  const missing = isRefusal(detail.error, 'not_found', 'invalid');

  if (missing || !product) {
    return (
      <Screen title={t('product.title')} testID="product-screen">
        {missing ? (
          <EmptyState
            icon="search-outline"
            title={t('product.missing.title')}
            message={t('product.missing.message')}
            action={{ label: t('product.missing.action'), onPress: () => router.navigate('/search') }}
          />
        ) : (
          <Loaded query={detail} skeleton={<DetailSkeleton withPicture />}>
            {() => null}
          </Loaded>
        )}
      </Screen>
    );
  }

  const forSale = stockForSale(product) > 0;
  const offer = (
    <>
      <Summary product={product} staleSince={!online || detail.isError ? figuresAt : undefined} />
      <DietFacts product={product} />
      {!forSale && detail.data && (
        <>
          <OtherStores offers={detail.data.otherStores} />
          <SimilarProducts products={detail.data.similar} />
        </>
      )}
      {product.active && <CostCard product={product} detail={detail.data} />}
      <Loaded query={detail} skeleton={<DetailSkeleton />}>
        {(loaded) => (
          <>
            <GettingCard store={loaded.store} />
            <PriceHistory product={loaded} loadedAt={detail.dataUpdatedAt} />
            {forSale && <OtherStores offers={loaded.otherStores} />}
          </>
        )}
      </Loaded>
    </>
  );

  return (
    <Screen
      title={product.name}
      header="none"
      scroll={false}
      wide
      footer={<PurchaseBar product={product} />}
      testID="product-screen"
    >
      <ProductLayout
        product={product}
        offer={offer}
        facts={detail.data && <FoodFacts product={detail.data} />}
        onRefresh={detail.refetch}
      />
    </Screen>
  );
}
