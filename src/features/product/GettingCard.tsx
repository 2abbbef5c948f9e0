import type { Store } from '@core/contract/catalogue';
import { planDelivery } from '@core/rules/delivery';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { useFormat } from '@/domains/formats/use-format';
import { useOpening } from '@/domains/catalogue/use-opening';
import { useDefaultAddress } from '@/queries/addresses';
import { joinFacts } from '@/domains/formats/join-facts';
import { RowsCard } from './RowsCard';

function DeliveryRow({ store, open }: { store: Store; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const address = useDefaultAddress();
  const row = { icon: 'bicycle-outline', testID: 'product-delivery' } as const;

  if (!address) {
    return (
      <Row
        {...row}
        label={t('product.getting.delivery')}
        value={t('product.getting.from', { fee: format.money(store.baseFee) })}
        detail={t('product.getting.addAddress')}
        onPress={() => router.push('/address/new')}
      />
    );
  }
  const label = t('product.getting.deliveryTo', { address: address.label });
  const delivery = planDelivery(store, address);
  if (!delivery) {
    const outside = store.pickupEnabled ? 'errors.refusal.outside_delivery_area' : 'product.getting.outside';
    return <Row {...row} label={label} detail={t(outside)} />;
  }
  const time = t(open ? 'product.getting.minutes' : 'product.getting.minutesAfterOpening', {
    count: delivery.minutes,
  });
  return (
    <Row
      {...row}
      label={label}
      value={format.money(formatCents(delivery.feeCents))}
      detail={joinFacts(time, address.approximate && t('addresses.approximate'))}
    />
  );
}

export function GettingCard({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  const opening = useOpening(store);
  return (
    <RowsCard heading={t('product.getting.heading')} testID="product-getting">
      <Row
        icon="storefront-outline"
        label={store.name}
        detail={opening.text}
        onPress={() => router.push(`/store/${store.id}`)}
      />
      <Row
        icon="bag-handle-outline"
        label={t('product.getting.pickup')}
        value={t(store.pickupEnabled ? 'product.getting.free' : 'product.getting.noPickup')}
      />
      <DeliveryRow store={store} open={opening.open} />
    </RowsCard>
  );
}
