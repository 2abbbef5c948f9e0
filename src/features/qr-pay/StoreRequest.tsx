import type { Funds } from '@core/contract/orders';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/errors';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { PayButton } from '@/domains/payments/PayButton';
import { PaymentPicker } from '@/domains/payments/PaymentPicker';
import { useErrorText } from '@/components/feedback/use-error-text';
import { useFormat } from '@/domains/formats/use-format';
import { usePayer } from '@/domains/payments/use-payer';
import { usePaymentProof } from '@/domains/payments/use-payment-proof';
import { payStoreRequest, usePaymentRequest } from '@/queries/payments';
import { Bill } from './Bill';
import { Outcome } from './Outcome';
import { QrScreen } from './QrScreen';
import type { PaymentRequest } from '@core/contract/payments';
import type { Settled } from '@/queries/money-request';
import { useLatestOf } from '@/queries/pending-payments';

/** Pays what a store's scanned code asks for. The amount and the store come from the server, never from the code. */
export function StoreRequest({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const errorText = useErrorText();
  const query = usePaymentRequest(reference);
  const request = query.data;
  const payer = usePayer(['wallet', 'card'], request?.amount);
  const { askProof, proofSheet } = usePaymentProof();
  // The request is kept, since the server no longer shows one that is paid.
  const [sent, setSent] = useState<{ request: PaymentRequest; payment: Settled }>();
  const payment = useLatestOf(sent?.payment);

  async function pay(funds: Funds): Promise<void> {
    const proof = await askProof();
    if (!proof || !request) return;
    const settled = await payStoreRequest(reference, funds, proof);
    if (payer.wentThrough(settled)) setSent({ request, payment: settled });
  }

  if (sent && payment) {
    // After a late decline the same request can be paid another way.
    if (!payer.wentThrough(payment)) setSent(undefined);
    return (
      <Outcome
        {...sent.request}
        outcome={payment.outcome === 'done' ? 'done' : 'pending'}
        paymentAction={payment.paymentAction}
      />
    );
  }
  if (
    !request &&
    isRefusal(query.error, 'qr_unknown', 'qr_expired', 'qr_used', 'not_payable', 'invalid', 'not_found')
  ) {
    const scan = { label: t('wallet.qr.scan'), onPress: () => router.dismissTo('/scanner') };
    return (
      <QrScreen>
        <EmptyState
          icon="qr-code-outline"
          title={t('wallet.qr.unusable')}
          message={errorText(query.error)}
          action={scan}
          testID="qr-unusable"
        />
      </QrScreen>
    );
  }

  const footer = request && (
    <PayButton
      payer={payer}
      label={t('wallet.qr.pay', { amount: money(request.amount) })}
      onPress={() => payer.pay(pay)}
      testID="qr-pay"
    />
  );
  return (
    <QrScreen footer={footer}>
      <Loaded query={query} skeleton={<CardsSkeleton heights={[124, 200]} />}>
        {({ storeName, amount, orderNumber }) => (
          <>
            <Bill {...{ storeName, amount, orderNumber }} />
            <PaymentPicker payer={payer} />
          </>
        )}
      </Loaded>
      {proofSheet}
    </QrScreen>
  );
}
