import { stockForSale } from '@core/rules/availability';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, ProductDetail } from '@core/contract/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';
import { useOnline } from '@/api/connectivity';
import { isRefusal } from '@/api/errors';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/layout/Card';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { useLocator } from '@/domains/places/use-locator';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { newestListedCopy } from '@/queries/product-cache';
import { useProduct } from '@/queries/products';
import { CostCard } from './CostCard';
import { DietFacts } from './DietFacts';
import { FoodFacts } from './FoodFacts';
import { GettingCard } from './GettingCard';
import { OtherStores } from './OtherStores';
import { PriceHistory } from './PriceHistory';
import { ProductLayout } from './ProductLayout';
import { PurchaseBar } from './PurchaseBar';
import { SimilarProducts } from './SimilarProducts';
import { Summary } from './Summary';

/** The skeleton of the lower sections and, when nothing of the product is known yet, of the picture and name too. */
function DetailSkeleton({ withPicture = false }: { withPicture?: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      {withPicture && (
        <>
          <Skeleton height={220} corner="card" />
          <Skeleton width="70%" height={28} />
          <Skeleton width="35%" height={36} />
        </>
      )}
      <Card>
        <Skeleton width="30%" height={14} />
        <Skeleton height={44} />
        <Skeleton height={44} />
        <Skeleton height={44} />
      </Card>
    </SkeletonGroup>
  );
}

interface ShownProduct {
  /** The newest copy on the device. Until the server answers, that is the one from the list that was tapped. */
  product: Product | undefined;
  /** When that copy was loaded. Zero when that is not known. */
  figuresAt: number;
  detail: UseQueryResult<ProductDetail>;
}

function useShownProduct(id: string): ShownProduct {
  // A shared link opens this page without passing through Shop, which is where the position is usually read.
  useLocator();
  const detail = useProduct(id, useShopperPlace(), useIsFocused());
  const listed = useMemo(() => newestListedCopy(id), [id]);
  return listed && (!detail.data || listed.fetchedAt > detail.dataUpdatedAt)
    ? { product: listed.product, figuresAt: listed.fetchedAt, detail }
    : { product: detail.data, figuresAt: detail.dataUpdatedAt, detail };
}

export function ProductPage({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { product, figuresAt, detail } = useShownProduct(id);
  // The first frame draws only what shows without scrolling.
  const showsSections = useDeferredValue(true, false);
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
  const sections = (
    <>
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
        offer={
          <>
            <Summary product={product} staleSince={!online || detail.isError ? figuresAt : undefined} />
            <DietFacts product={product} />
            {showsSections && sections}
          </>
        }
        facts={showsSections && detail.data && <FoodFacts product={detail.data} />}
        onRefresh={detail.refetch}
      />
    </Screen>
  );
}
