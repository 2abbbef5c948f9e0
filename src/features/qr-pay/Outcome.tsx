import type { Money } from '@core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useFormat } from '@/domains/formats/use-format';
import { joinFacts } from '@/domains/formats/join-facts';
import { landOnOrder } from '@/domains/orders/open-order';
import { QrScreen } from './QrScreen';

export interface OutcomeProps {
  outcome: 'done' | 'pending' | 'failed' | 'nothingDue';
  amount: Money;
  storeName: string;
  orderId: string | null;
}

/** Stays on screen, so that the shopper can show it at the counter. */
export function Outcome({ outcome, amount, storeName, orderId }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const state = (
    {
      done: { icon: 'checkmark-circle', title: t('wallet.pay.done'), message: joinFacts(money(amount), storeName) },
      pending: { icon: 'time-outline', title: t('orders.paymentState.pending'), message: t('wallet.pay.pending') },
      failed: { icon: 'alert-circle-outline', title: t('orders.status.PaymentFailed') },
      nothingDue: {
        icon: 'receipt-outline',
        title: t('wallet.qr.nothingDue'),
        message: t('errors.refusal.not_payable'),
      },
    } as const
  )[outcome];
  useAnnouncement(state.title);
  const action = orderId
    ? { label: t('wallet.qr.viewOrder'), onPress: () => landOnOrder(orderId) }
    : { label: t('wallet.qr.done'), onPress: () => goBack() };
  return (
    <QrScreen>
      <EmptyState {...state} action={action} testID="qr-outcome" />
    </QrScreen>
  );
}
