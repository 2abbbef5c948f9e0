import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Chip } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { hasMap } from '@/platform/map-view';
import { useStores } from '@/queries/stores';
import { usePlace } from '@/state/place';
import { spacing } from '@/theme';
import { PlaceCard } from './PlaceCard';
import { StoreCard } from './StoreCard';
import { StoreMap } from './StoreMap';
import { useLocator } from '@/domains/places/use-locator';

const CARD_WIDTH = 360;

export function StoreFinder(): ReactElement {
  const { t } = useTranslation();
  const locator = useLocator();
  const place = useShopperPlace();
  const hasChosen = usePlace((state) => state.place !== null);
  const stores = useStores(place);
  const [opened, setOpened] = useState<boolean>();
  const asking = opened ?? (!hasChosen && locator.status !== 'checking');

  const header = (
    <View style={styles.header}>
      {asking && <PlaceCard locator={locator} onChosen={() => setOpened(undefined)} />}
      {place && (
        <View style={styles.place}>
          <Chip
            icon={place.name ? 'location' : 'navigate'}
            label={place.name ? t('shop.nearPlace', { place: place.name }) : t('shop.nearYou')}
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
  place: { flexDirection: 'row' },
});
