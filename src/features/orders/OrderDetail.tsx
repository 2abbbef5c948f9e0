import type { Order } from '@core/contract/orders';
import { canCancel } from '@core/rules/order-status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/content/Text';
import { useMomentText } from '@/domains/formats/use-moment-text';
import { CancelOrder } from './CancelOrder';
import { NotificationOffer } from './NotificationOffer';
import { OrderFacts } from './OrderFacts';
import { OrderLines } from './OrderLines';
import { RetryPayment } from './RetryPayment';
import { Timeline } from './Timeline';
import { PendingPayment } from '@/domains/payments/PendingPayment';

export function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const momentText = useMomentText();
  const { status, current, paymentState, retryUntil } = order;
  const failed = status === 'PaymentFailed';
  const stillComing = current && !failed && status !== 'ReadyForPickup';
  return (
    <>
      {paymentState === 'pending' && <PendingPayment paymentAction={order.paymentAction} />}
      {failed && current && retryUntil && <RetryPayment order={order} until={retryUntil} />}
      {failed && !current && <Notice icon="lock-closed" message={t('errors.refusal.retry_closed')} />}
      <Card>
        <View>
          <Text heading={2} variant="title" testID="order-status">
            {t(`orders.status.${status}`)}
          </Text>
          {stillComing && (
            <Text tone="muted">{t(`orders.estimate.${order.mode}`, { time: momentText(order.estimatedAt) })}</Text>
          )}
        </View>
        <Timeline order={order} />
      </Card>
      {current && !failed && <NotificationOffer />}
      <OrderLines order={order} />
      <OrderFacts order={order} />
      {canCancel(status) && <CancelOrder order={order} />}
    </>
  );
}
