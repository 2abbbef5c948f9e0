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
import type { PaymentAction } from '@core/contract/common';
import { openInBrowser } from '@/platform/browser';

export interface OutcomeProps {
  outcome: 'done' | 'pending' | 'failed' | 'nothingDue';
  amount: Money;
  storeName: string;
  orderId: string | null;
  paymentAction?: PaymentAction;
}

/** Stays on screen, so that the shopper can show it at the counter. */
export function Outcome({ outcome, amount, storeName, orderId, paymentAction }: OutcomeProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const state = (
    {
      done: { icon: 'checkmark-circle', title: t('wallet.pay.done'), message: joinFacts(money(amount), storeName) },
      pending: {
        icon: 'time-outline',
        title: t('orders.paymentState.pending'),
        message: paymentAction ? t('wallet.pay.confirmLead') : t('wallet.pay.pending'),
      },
      failed: { icon: 'alert-circle-outline', title: t('orders.status.PaymentFailed') },
      nothingDue: {
        icon: 'receipt-outline',
        title: t('wallet.qr.nothingDue'),
        message: t('errors.refusal.not_payable'),
      },
    } as const
  )[outcome];
  useAnnouncement(state.title);
  const confirm = paymentAction && {
    label: t('wallet.pay.confirm'),
    onPress: () => openInBrowser(paymentAction.url),
    testID: 'payment-confirm',
  };
  const leave = orderId
    ? { label: t('wallet.qr.viewOrder'), onPress: () => landOnOrder(orderId) }
    : { label: t('wallet.qr.done'), onPress: () => goBack() };
  return (
    <QrScreen>
      <EmptyState {...state} action={confirm ?? leave} testID="qr-outcome" />
    </QrScreen>
  );
}
