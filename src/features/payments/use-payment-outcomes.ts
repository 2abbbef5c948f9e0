import { useEffect, useEffectEvent, useRef } from 'react';
import { isOnline } from '@/api/connectivity';
import { landOnOrder } from '@/domains/orders/open-order';
import { useSettledText } from '@/domains/payments/use-settled-text';
import { type Settled, useMoneyRequest } from '@/queries/money-request';
import { resumePayment } from '@/queries/payments';
import { checkPendingPayments, useHasPendingPayments } from '@/queries/pending-payments';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';

const CHECK_EVERY_MS = 2000;

/** Tells the shopper, on whichever screen, how a payment ended that was slow or that closing the app interrupted. */
export function usePaymentOutcomes(): void {
  const userId = useProfile()?.id;
  const hasPending = useHasPendingPayments();
  const settledText = useSettledText();
  // Until the first answer or a new payment, whatever is pending was left by an earlier run of the app.
  const isFromEarlierRun = useRef(true);
  useEffect(() => useMoneyRequest.subscribe(() => (isFromEarlierRun.current = false)), []);

  const show = useEffectEvent((settled: Settled, resumed: boolean) => {
    const { text, tone } = settledText(settled);
    const orderShowsIt = settled.purpose.kind === 'order' || settled.purpose.kind === 'retry';
    if (resumed && settled.orderId && tone !== 'danger') landOnOrder(settled.orderId);
    else if (resumed || (settled.outcome !== 'pending' && !orderShowsIt)) showToast(text, tone);
  });

  useEffect(() => {
    if (!userId) return;
    // It rejects only when the shopper signs out meanwhile.
    resumePayment().then(
      (settled) => settled && show(settled, true),
      () => {},
    );
  }, [userId]);

  useEffect(() => {
    if (!userId || !hasPending) return;
    const timer = setInterval(async () => {
      for (const settled of isOnline() ? await checkPendingPayments() : []) {
        show(settled, isFromEarlierRun.current);
        isFromEarlierRun.current = false;
      }
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [userId, hasPending]);
}
