import type { Store } from '@core/contract/catalogue';
import { delivers, planDelivery } from '@core/rules/delivery';
import { distanceMetres, type Position } from '@core/rules/distance';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { useFormat } from '@/domains/formats/use-format';
import { useOpening } from '@/domains/catalogue/use-opening';
import { useDefaultAddress } from '@/queries/addresses';
import { joinFacts } from '@/domains/formats/join-facts';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { RowsCard } from './RowsCard';

/** A position this near the default address gets no delivery row of its own. */
const AT_HOME_METRES = 300;

interface DeliveryRowProps {
  store: Store;
  open: boolean;
  to: Position & { approximate: boolean };
  label: string;
}

function DeliveryRow({ store, open, to, label }: DeliveryRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const row = { icon: 'bicycle-outline', testID: 'product-delivery' } as const;
  const delivery = planDelivery(store, to);
  if (!delivery) {
    const outside = store.pickupEnabled ? 'errors.refusal.outside_delivery_area' : 'product.getting.outside';
    return <Row {...row} label={label} detail={t(outside)} />;
  }
  const minutes = t(open ? 'product.getting.minutes' : 'product.getting.minutesAfterOpening', {
    count: delivery.minutes,
  });
  const time = store.slots?.delivery ? t('product.getting.chooseSlot') : minutes;
  return (
    <Row
      {...row}
      label={label}
      value={format.money(formatCents(delivery.feeCents))}
      detail={joinFacts(!store.paused && time, to.approximate && t('addresses.approximate'))}
    />
  );
}

export function GettingCard({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const opening = useOpening(store);
  const format = useFormat();
  const address = useDefaultAddress();
  const place = useShopperPlace();
  const distance = place && format.distance(distanceMetres(store, place) / 1000);
  const elsewhere = place && (!address || distanceMetres(address, place) > AT_HOME_METRES);
  const delivery = {
    icon: 'bicycle-outline',
    label: t('product.getting.delivery'),
    testID: 'product-delivery',
  } as const;
  return (
    <RowsCard heading={t('product.getting.heading')} testID="product-getting">
      <Row
        icon="storefront-outline"
        label={store.name}
        detail={joinFacts(
          place &&
            t(place.name ? 'product.getting.fromPlace' : 'product.getting.fromYou', { distance, place: place.name }),
          opening.text,
        )}
        testID="product-store"
        onPress={() => router.push(`/store/${store.id}`)}
      />
      <Row
        icon="bag-handle-outline"
        label={t('product.getting.pickup')}
        value={t(store.pickupEnabled ? 'product.getting.free' : 'product.getting.noPickup')}
      />
      {!delivers(store) && <Row {...delivery} value={t('product.getting.noPickup')} />}
      {delivers(store) && address && (
        <DeliveryRow
          store={store}
          open={opening.open}
          to={address}
          label={t('product.getting.deliveryTo', { address: address.label })}
        />
      )}
      {delivers(store) && elsewhere && (
        <DeliveryRow
          store={store}
          open={opening.open}
          to={{ ...place, approximate: place.name !== null }}
          label={
            place.name ? t('product.getting.deliveryTo', { address: place.name }) : t('product.getting.deliveryHere')
          }
        />
      )}
      {delivers(store) && !place && (
        <Row
          {...delivery}
          value={t('product.getting.from', { fee: format.money(store.baseFee) })}
          detail={t('product.getting.addAddress')}
          onPress={() => router.push('/address/new')}
        />
      )}
    </RowsCard>
  );
}
