import type { Address } from '@core/contract/addresses';
import { planDelivery } from '@core/rules/delivery';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { useFormat } from '@/domains/formats/use-format';
import { useStores } from '@/queries/stores';

const STORES_OFFERED = 3;

/** The nearest stores that do deliver to an address. */
export function OtherStores({ address, exceptId }: { address: Address; exceptId: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const offers = (useStores(address).data ?? [])
    .flatMap((store) => {
      const delivery = store.id !== exceptId && planDelivery(store, address);
      return delivery ? { store, fee: formatCents(delivery.feeCents) } : [];
    })
    .slice(0, STORES_OFFERED);

  return (
    <RowGroup heading={offers.length > 0 ? t('checkout.otherStores') : undefined} testID="checkout-other-stores">
      {offers.map(({ store, fee }) => (
        <Row
          key={store.id}
          icon="storefront-outline"
          label={store.name}
          detail={t('checkout.fee', { amount: money(fee) })}
          onPress={() => router.navigate(`/(tabs)/(shop)/store/${store.id}`)}
        />
      ))}
      <Row icon="map-outline" label={t('checkout.allStores')} onPress={() => router.navigate('/shop')} />
    </RowGroup>
  );
}
