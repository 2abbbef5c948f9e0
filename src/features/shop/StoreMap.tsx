import type { Store } from '@core/contract/catalogue';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/components/layout/use-theme';
import { MapView } from '@/platform/map-view';
import type { ShopperPlace } from '@/state/place';
import { radius } from '@/theme';

const NEAREST_IN_VIEW = 3;

export function StoreMap({ stores, place }: { stores: Store[]; place: ShopperPlace }): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const nearest = stores.slice(0, NEAREST_IN_VIEW);
  return (
    <View style={styles.frame}>
      <MapView
        // The key mounts the map again when the nearest stores change, so that it moves to show them.
        key={nearest.map(({ id }) => id).join()}
        around={[place, ...nearest]}
        pins={stores.map(({ id, name, lat, lng }) => ({
          id,
          lat,
          lng,
          title: name,
          onOpen: () => router.push(`/store/${id}`),
        }))}
        scheme={scheme}
        label={t('shop.map')}
        showsShopper={place.name === null}
        testID="shop-map"
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: 200, borderRadius: radius.card, overflow: 'hidden' } });
