import type { PaymentAction } from '@core/contract/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { openInBrowser } from '@/platform/browser';

interface PendingPaymentProps {
  title?: string;
  paymentAction: PaymentAction;
  testID?: string;
}

/** Says that a card payment waits for the bank, and leads there if the bank waits for the shopper. */
export function PendingPayment({ paymentAction, ...rest }: PendingPaymentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      icon="time"
      message={paymentAction ? t('wallet.pay.confirmLead') : t('wallet.pay.pending')}
      action={
        paymentAction && {
          label: t('wallet.pay.confirm'),
          onPress: () => openInBrowser(paymentAction.url),
          testID: 'payment-confirm',
        }
      }
      {...rest}
    />
  );
}
