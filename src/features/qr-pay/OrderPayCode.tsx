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
import { makePayCode } from '@/queries/payments';
import { Bill } from './Bill';
import { Outcome, type OutcomeProps } from './Outcome';
import { PayCode } from './PayCode';
import { QrScreen } from './QrScreen';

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
  const payer = usePayer(['wallet', 'card'], order?.total);
  const { askProof, proofSheet } = usePaymentProof();
  const [code, setCode] = useState<{ text: string; expiresAtMs: number }>();

  async function showCode(funds: Funds): Promise<void> {
    const proof = await askProof();
    if (!proof) return;
    // Timed from the request, not by the server's date, since the device's clock may be wrong.
    const expiresAtMs = Date.now() + QR_LIFETIME_SECONDS * 1000;
    setCode({ text: (await makePayCode(orderId, funds, proof)).qr, expiresAtMs });
  }

  function withdraw(reason: string): void {
    setCode(undefined);
    payer.fail(reason);
  }

  // A declined card uses the code up. It shows as a change that leaves the order unpaid, with no new status.
  const [before, setBefore] = useState(order);
  if (order !== before) {
    setBefore(order);
    const sameStatus = order?.events.length === before?.events.length;
    if (code && order && awaitsQrPayment(order) && sameStatus && order.updatedAt !== before?.updatedAt) {
      withdraw(t('errors.refusal.card_declined'));
    }
  }

  if (order && !awaitsQrPayment(order)) {
    return <Outcome outcome={outcomeOf(order)} amount={order.total} storeName={order.store.name} orderId={orderId} />;
  }

  const footer = code ? (
    <Button variant="quiet" label={t('wallet.qr.another')} onPress={() => setCode(undefined)} testID="qr-another" />
  ) : (
    <PayButton
      payer={payer}
      icon="qr-code-outline"
      label={t('wallet.qr.show')}
      onPress={() => payer.pay(showCode)}
      testID="qr-show"
    />
  );

  return (
    // A new code starts at the top, however far the ways to pay were scrolled.
    <QrScreen key={code?.text} footer={order && footer}>
      <Loaded query={query} skeleton={<CardsSkeleton heights={[124, 200]} />}>
        {({ store, total, number }) => (
          <>
            <Bill storeName={store.name} amount={total} orderNumber={number}>
              {code && <PayCode {...code} onExpired={() => withdraw(t('wallet.qr.expired'))} />}
            </Bill>
            {!code && <PaymentPicker payer={payer} />}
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
