import type { Funds, Order } from '@core/contract/orders';
import { QR_LIFETIME_SECONDS } from '@core/rules/limits';
import { awaitsQrPayment } from '@core/rules/order-status';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { Loaded } from '@/components/feedback/Loaded';
import { PayButton } from '@/domains/payments/PayButton';
import { PaymentPicker } from '@/domains/payments/PaymentPicker';
import { usePayer } from '@/domains/payments/use-payer';
import { usePaymentProof } from '@/domains/payments/use-payment-proof';
import { useOrder } from '@/queries/orders';
import { makePayCode, withdrawPayCode } from '@/queries/payments';
import { Bill } from './Bill';
import { Outcome, type OutcomeProps } from './Outcome';
import { PayCode, type ShownPayCode } from './PayCode';
import { QrScreen } from './QrScreen';
import { useAction } from '@/components/feedback/use-action';

function outcomeOf({ paymentState, status }: Order): OutcomeProps['outcome'] {
  if (paymentState === 'paid') return 'done';
  if (paymentState === 'pending') return 'pending';
  return status === 'PaymentFailed' ? 'failed' : 'nothingDue';
}

/** The shopper picks what pays and confirms it, then shows the code for staff to redeem. */
export function OrderPayCode({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const query = useOrder(orderId);
  const order = query.data;
  const payer = usePayer(['wallet', 'card'], order?.finalTotal ?? order?.total);
  const { askProof, proofSheet } = usePaymentProof();
  const [payCode, setPayCode] = useState<ShownPayCode>();
  const withdrawal = useAction((reference: string) => withdrawPayCode(reference).then(() => setPayCode(undefined)));

  async function showPayCode(funds: Funds): Promise<void> {
    const proof = await askProof();
    if (!proof) return;
    // Timed from the request, not by the server's date, since the device's clock may be wrong.
    const expiresAtMs = Date.now() + QR_LIFETIME_SECONDS * 1000;
    setPayCode({ ...(await makePayCode(orderId, funds, proof)), expiresAtMs });
  }

  function showWhyEnded(reason: string): void {
    setPayCode(undefined);
    payer.fail(reason);
  }

  if (order && !awaitsQrPayment(order)) {
    return (
      <Outcome
        outcome={outcomeOf(order)}
        amount={order.finalTotal ?? order.total}
        storeName={order.store.name}
        orderId={orderId}
        paymentAction={order.paymentAction}
      />
    );
  }

  const footer = payCode ? (
    <Button
      variant="quiet"
      label={t('wallet.qr.another')}
      busy={withdrawal.busy}
      onPress={() => withdrawal.run(payCode.reference)}
      testID="qr-another"
    />
  ) : (
    <PayButton
      payer={payer}
      icon="qr-code-outline"
      label={t('wallet.qr.show')}
      onPress={() => payer.pay(showPayCode)}
      testID="qr-show"
    />
  );

  return (
    // A new pay-code starts at the top, however far the ways to pay were scrolled.
    <QrScreen key={payCode?.reference} footer={order && footer}>
      <Loaded query={query} skeleton={<CardsSkeleton heights={[124, 200]} />}>
        {({ store, total, finalTotal = total, number }) => (
          <>
            <Bill storeName={store.name} amount={finalTotal} orderNumber={number}>
              {payCode && <PayCode {...payCode} onEnded={showWhyEnded} />}
            </Bill>
            {!payCode && <PaymentPicker payer={payer} />}
            <Button
              variant="text"
              icon="scan-outline"
              label={t('wallet.qr.scan')}
              disabled={!online}
              onPress={() => router.push('/scanner')}
            />
          </>
        )}
      </Loaded>
      {proofSheet}
    </QrScreen>
  );
}
