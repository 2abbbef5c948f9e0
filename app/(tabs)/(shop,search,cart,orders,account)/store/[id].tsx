import { distanceMetres } from '@core/rules/distance';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { PasteListButton } from '@/features/shop/PasteListButton';
import { Shelves } from '@/features/shop/Shelves';
import { useFormat } from '@/domains/formats/use-format';
import { useOpening } from '@/domains/catalogue/use-opening';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { useStore } from '@/queries/stores';
import { joinFacts } from '@/domains/formats/join-facts';

export default function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useStore(id).data;
  const place = useShopperPlace();
  const opening = useOpening(store);
  const distance = store && place && format.distance(distanceMetres(store, place) / 1000);

  return (
    <Screen
      title={store?.name ?? t('shop.store.title')}
      subtitle={joinFacts(distance, opening.text)}
      trailing={<PasteListButton storeId={id} />}
      scroll={false}
      wide
      testID="store-screen"
    >
      <Shelves key={id} storeId={id} />
    </Screen>
  );
}
