import type { Order, Payment } from '@core/contract/orders';
import { PAYMENT_RETRY_MINUTES } from '@core/rules/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { PayButton } from '@/components/PayButton';
import { PaymentPicker } from '@/components/PaymentPicker';
import { useFormat } from '@/hooks/use-format';
import { usePayer } from '@/hooks/use-payer';
import { useSecondsUntil } from '@/hooks/use-seconds-until';
import { fetchOrder } from '@/queries/orders';
import { payOrderAgain } from '@/queries/payments';
import { showToast } from '@/state/toast';
import { asClock } from '@/utils/as-clock';

function TimeLeft({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  // The device's clock may be wrong. It only draws this figure: the server decides when time is up.
  const seconds = Math.min(useSecondsUntil(Date.parse(until)), PAYMENT_RETRY_MINUTES * 60);
  return (
    <Notice
      tone="danger"
      announced={false}
      title={t('orders.status.PaymentFailed')}
      message={t('orders.retry.message', { time: asClock(seconds) })}
      testID="order-time-left"
    />
  );
}

export function RetryPayment({ order, until }: { order: Order; until: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const payer = usePayer(['wallet', 'card', 'qr'], order.total);

  async function payAgain(payment: Payment): Promise<void> {
    if (!payer.wentThrough(await payOrderAgain(order.id, payment))) return;
    const { status, paymentState } = await fetchOrder(order.id);
    if (paymentState === 'paid') showToast(t('wallet.pay.done'));
    else if (status === 'PaymentFailed' && paymentState === 'unpaid') payer.fail(t('orders.retry.failed'));
  }

  return (
    <>
      <TimeLeft until={until} />
      <PaymentPicker payer={payer} />
      <PayButton
        payer={payer}
        label={t('orders.retry.action', { amount: money(order.total) })}
        onPress={() => payer.pay(payAgain)}
        testID="order-pay-again"
      />
    </>
  );
}
