import type { Order } from '@core/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Tag } from '@/components/content/Tag';
import { useCardText } from '@/domains/payments/use-card-text';
import { spacing, type TagTone } from '@/theme';
import { streetAddress } from '@/domains/places/street-address';

const PAYMENT_TONES: Record<Order['paymentState'], TagTone> = {
  unpaid: 'neutral',
  pending: 'pending',
  paid: 'finished',
  refund_pending: 'underWay',
  refunded: 'finished',
};

const PAYMENT_ICONS = {
  wallet: 'wallet-outline',
  card: 'card-outline',
  qr: 'cash-outline',
  till: 'cash-outline',
} as const;

/** How the order is paid, and where it is handed over. */
export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const cardText = useCardText();
  const { address, store, paymentState } = order;
  const source = order.paidWith ?? order.paymentMethod;
  const sourceNames = {
    wallet: t('wallet.title'),
    card: order.card ? cardText.name(order.card) : t('wallet.pay.card'),
    qr: t(`wallet.pay.atHandover.${order.mode}`),
    till: t(`wallet.pay.atHandover.${order.mode}`),
  };
  return (
    <>
      <Card heading={t('wallet.pay.heading')} style={styles.card} testID="order-payment">
        <Row
          icon={PAYMENT_ICONS[source]}
          label={sourceNames[source]}
          detail={order.paymentMethod === 'qr' && source !== 'qr' && source !== 'till' ? sourceNames.qr : undefined}
          trailing={
            <Tag
              label={t(`orders.paymentState.${paymentState}`)}
              tone={PAYMENT_TONES[paymentState]}
              style={styles.tag}
            />
          }
        />
      </Card>
      <Card heading={t(`orders.destination.${order.mode}`)} style={styles.card} testID="order-destination">
        <Row
          icon={address ? 'location-outline' : 'storefront-outline'}
          label={address?.label ?? store.name}
          detail={streetAddress(address ?? store)}
        />
      </Card>
      <RowGroup testID="order-wishes">
        <Row
          icon="swap-horizontal"
          label={t(order.substitutes ? 'orders.substitutesAllowed' : 'orders.noSubstitutes')}
        />
        {order.note ? <Row icon="create-outline" label={t('orders.note')} detail={order.note} /> : null}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  tag: { alignSelf: 'center', maxWidth: '45%' },
});
