import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Chip } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SectionHeading } from '@/components/content/SectionHeading';
import { useShopperStore } from '@/domains/catalogue/use-shopper-store';
import { useOwnDirection } from '@/domains/formats/use-own-direction';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { hasMap } from '@/platform/map-view';
import { useAddresses } from '@/queries/addresses';
import { useStores } from '@/queries/stores';
import { spacing } from '@/theme';
import { PlaceCard } from './PlaceCard';
import { ShopperHome } from './ShopperHome';
import { StoreCard } from './StoreCard';
import { StoreMap } from './StoreMap';
import { useLocator } from '@/domains/places/use-locator';

const CARD_WIDTH = 360;

export function StoreFinder(): ReactElement {
  const { t } = useTranslation();
  const ownDirection = useOwnDirection();
  const locator = useLocator();
  const place = useShopperPlace();
  const ownStore = useShopperStore();
  const mayYetKnowPlace = useAddresses().isLoading || locator.status === 'checking';
  const stores = useStores(place);
  const [opened, setOpened] = useState<boolean>();
  const asking = opened ?? (!place && !ownStore && !mayYetKnowPlace);
  const nearText = place?.name ? t('shop.nearPlace', { place: ownDirection(place.name) }) : t('shop.nearYou');

  const header = (
    <View style={styles.header}>
      {ownStore && (
        <>
          <ShopperHome store={ownStore} />
          <View style={styles.heading}>
            <SectionHeading title={t('shop.home.allStores')} />
          </View>
        </>
      )}
      {asking && <PlaceCard locator={locator} onChosen={() => setOpened(undefined)} />}
      {(place || ownStore) && (
        <View style={styles.place}>
          <Chip
            icon={place?.name ? 'location' : 'navigate'}
            label={place ? nearText : t('shop.location.title')}
            onPress={() => setOpened(!asking)}
            testID="shop-place"
          />
        </View>
      )}
      {hasMap && place && stores.data?.length ? <StoreMap stores={stores.data} place={place} /> : null}
    </View>
  );

  return (
    <PagedGrid
      query={stores}
      columnsFor={(width) => Math.floor(width / CARD_WIDTH)}
      header={header}
      renderItem={(store) => <StoreCard store={store} near={place} />}
      rowHeight={170}
      skeleton={
        <Card>
          <Skeleton width="60%" height={24} />
          <Skeleton width="80%" />
          <Skeleton width="40%" />
          <Skeleton width="70%" height={24} />
        </Card>
      }
      empty={<EmptyState icon="storefront-outline" title={t('shop.none.title')} message={t('shop.none.message')} />}
      testID="shop-stores"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md / 2 },
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  place: { flexDirection: 'row' },
});
