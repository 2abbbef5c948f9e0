import type { Order, Payment } from '@core/contract/orders';
import { PAYMENT_RETRY_MINUTES } from '@core/rules/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { PayButton } from '@/domains/payments/PayButton';
import { PaymentPicker } from '@/domains/payments/PaymentPicker';
import { useFormat } from '@/domains/formats/use-format';
import { usePayer } from '@/domains/payments/use-payer';
import { useSecondsUntil } from '@/components/feedback/use-seconds-until';
import { playHaptic } from '@/platform/haptics';
import { payOrderAgain } from '@/queries/payments';
import { asClock } from '@/domains/formats/as-clock';

function TimeLeft({ until, declined }: { until: string; declined: boolean }): ReactElement {
  const { t } = useTranslation();
  // The device's clock may be wrong. It only draws this figure: the server decides when time is up.
  const seconds = Math.min(useSecondsUntil(Date.parse(until)), PAYMENT_RETRY_MINUTES * 60);
  return (
    <Notice
      tone="danger"
      announced={false}
      title={t(declined ? 'errors.refusal.card_declined' : 'orders.status.PaymentFailed')}
      message={t('orders.retry.message', { time: asClock(seconds) })}
      testID="order-time-left"
    />
  );
}

export function RetryPayment({ order, until }: { order: Order; until: string }): ReactElement | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  const due = order.finalTotal ?? order.total;
  const payer = usePayer(['wallet', 'card', 'qr'], due);

  async function payAgain(payment: Payment): Promise<void> {
    if (payer.wentThrough(await payOrderAgain(order.id, payment))) playHaptic('good');
  }

  const pending = order.paymentState === 'pending';
  if (pending && !payer.busy) return null;
  return (
    <>
      {!pending && <TimeLeft until={until} declined={order.paymentMethod === 'card' && !payer.failure} />}
      <PaymentPicker payer={payer} mode={order.mode} />
      <PayButton
        payer={payer}
        label={t('orders.retry.action', { amount: money(due) })}
        onPress={() => payer.pay(payAgain)}
        testID="order-pay-again"
      />
    </>
  );
}
