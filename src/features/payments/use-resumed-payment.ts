import { useEffect, useEffectEvent } from 'react';
import { useSettledText } from '@/domains/payments/use-settled-text';
import { resumePayment } from '@/queries/payments';
import type { Settled } from '@/queries/money-request';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';
import { landOnOrder } from '@/domains/orders/open-order';

/** When the app was closed in the middle of a payment, finds out what became of it and shows the shopper. */
export function useResumedPayment(): void {
  const userId = useProfile()?.id;
  const settledText = useSettledText();

  const show = useEffectEvent((settled: Settled) => {
    const { text, tone } = settledText(settled);
    if (settled.orderId && tone !== 'danger') landOnOrder(settled.orderId);
    else showToast(text, tone);
  });

  useEffect(() => {
    if (!userId) return;
    // It rejects only when the shopper signs out meanwhile.
    resumePayment().then(
      (settled) => settled && show(settled),
      () => {},
    );
  }, [userId]);
}
