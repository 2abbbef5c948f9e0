import type { Order } from '@core/contract/orders';
import { canCancel } from '@core/rules/order-status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/content/Text';
import { Separator } from '@/components/layout/Separator';
import { AmountRow } from '@/components/lists/AmountRow';
import { useFormat } from '@/domains/formats/use-format';
import { useDueText } from '@/domains/orders/use-due-text';
import { useStore } from '@/queries/stores';
import { CancelOrder } from './CancelOrder';
import { NotificationOffer } from './NotificationOffer';
import { OrderActions } from './OrderActions';
import { OrderFacts } from './OrderFacts';
import { OrderLines } from './OrderLines';
import { Refunds } from './Refunds';
import { RetryPayment } from './RetryPayment';
import { Timeline } from './Timeline';
import { useLineChanges } from './use-line-text';
import { PendingPayment } from '@/domains/payments/PendingPayment';

export function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const store = useStore(order.storeId).data;
  const dueText = useDueText(order);
  const changesOf = useLineChanges();
  // An order that an earlier release saved on the device has no final total and no refunds.
  const { status, current, paymentState, retryUntil, closedReason, total, finalTotal = total, refunds = [] } = order;
  const changedLines = order.lines.filter((line) => changesOf(line).length > 0).length;
  const failed = status === 'PaymentFailed';
  return (
    <>
      {paymentState === 'pending' && <PendingPayment paymentAction={order.paymentAction} />}
      {failed && current && retryUntil && <RetryPayment order={order} until={retryUntil} />}
      {failed && !current && <Notice icon="lock-closed" message={t('errors.refusal.retry_closed')} />}
      {closedReason && closedReason !== 'payment_failed' && !failed && (
        <Notice icon="lock-closed" message={t(`orders.closed.${closedReason}`)} testID="order-closed" />
      )}
      <Card>
        <View>
          <Text heading={2} variant="title" testID="order-status">
            {t(`orders.status.${status}`)}
          </Text>
          {dueText !== undefined && (
            <Text tone="muted" testID="order-time">
              {dueText}
            </Text>
          )}
        </View>
        <AmountRow
          strong
          label={t(finalTotal === total ? 'orders.total' : 'orders.finalTotal')}
          value={money(finalTotal)}
          testID="order-final-total"
        />
        {changedLines > 0 && (
          <Notice
            tone="caution"
            icon="swap-horizontal"
            message={t('orders.changedLines', { count: changedLines })}
            testID="order-changed"
          />
        )}
        <Separator />
        <Timeline order={order} timeZone={store?.timeZone} />
      </Card>
      {refunds.length > 0 && <Refunds refunds={refunds} timeZone={store?.timeZone} />}
      <OrderActions order={order} phone={store?.phone} />
      {canCancel(status) && <CancelOrder order={order} />}
      {current && !failed && <NotificationOffer />}
      <OrderLines order={order} />
      <OrderFacts order={order} />
    </>
  );
}
