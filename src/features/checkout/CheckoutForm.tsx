import type { Address } from '@core/contract/addresses';
import type { CartItem } from '@core/contract/cart';
import type { Store } from '@core/contract/catalogue';
import type { Payment } from '@core/contract/orders';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isRefusal } from '@/api/errors';
import { PendingDeletion } from '@/domains/identity/PendingDeletion';
import { PayButton } from '@/domains/payments/PayButton';
import { PaymentPicker } from '@/domains/payments/PaymentPicker';
import { Screen } from '@/components/layout/Screen';
import { useFormat } from '@/domains/formats/use-format';
import { usePayer } from '@/domains/payments/use-payer';
import { playHaptic } from '@/platform/haptics';
import { placeOrder } from '@/queries/payments';
import { landOnOrder } from '@/domains/orders/open-order';
import { rememberChoices, useCheckoutChoices, wishesAt } from '@/state/checkout-choices';
import { useProfile } from '@/state/session';
import { Changes } from './Changes';
import { DestinationPicker } from './DestinationPicker';
import { PhoneQuestion, usePhoneQuestion } from './PhoneQuestion';
import { QuoteNotice } from './QuoteNotice';
import { Summary } from './Summary';
import { TimeRow } from './TimeRow';
import { useDestination } from './use-destination';
import { usePricedBasket } from './use-priced-basket';
import { Wishes } from './Wishes';

interface CheckoutFormProps {
  items: CartItem[];
  store: Store;
  addresses: Address[];
}

export function CheckoutForm({ items, store, addresses }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const destination = useDestination(store, addresses);
  const { basket, query, quote, oldFee, oldTime, hasChanges, acceptChanges, chooseSlot, requote } = usePricedBasket(
    store,
    items,
    destination,
  );
  const isLeaving = Boolean(useProfile()?.deletionRequestedAt);
  const lastPayment = useCheckoutChoices((choices) => choices.payment);
  const payer = usePayer(['wallet', 'card', 'qr'], quote?.total, lastPayment);

  const quoted = quote !== undefined;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (hasChanges || !quoted) scroller.current?.scrollTo({ y: 0 });
  }, [hasChanges, quoted]);

  async function place(payment: Payment): Promise<void> {
    if (!basket || !quote) return;
    const settled = await placeOrder({
      ...basket,
      ...wishesAt(store.id, useCheckoutChoices.getState()),
      slotStart: quote.slot?.start,
      expectedAt: quote.estimatedAt,
      expectedTotal: quote.total,
      payment,
    }).catch(async (error) => {
      if (isRefusal(error)) await requote(error);
      // The new quote shows what changed, or why there is none.
      if (!isRefusal(error, 'quote_changed', 'slot_full', 'store_paused')) throw error;
    });
    if (!settled || !payer.wentThrough(settled) || !settled.orderId) return;
    destination.remember();
    rememberChoices({ payment: payment.method === 'card' ? payment.cardId : payment.method });
    if (basket.mode === 'delivery') rememberChoices({ askedForPhone: true });
    playHaptic('good');
    landOnOrder(settled.orderId);
  }

  const pay = (): void => payer.pay(place);
  const phoneForm = usePhoneQuestion(destination.mode, pay);
  const busy = payer.busy || Boolean(phoneForm?.busy);

  const footer = (
    <PayButton
      payer={{ ...payer, busy }}
      label={quote ? t('checkout.placeOrderFor', { amount: money(quote.total) }) : t('checkout.placeOrder')}
      disabled={!quote || hasChanges || isLeaving}
      hint={hasChanges ? t('checkout.changes.acceptFirst') : undefined}
      offlineHint={t('cart.checkoutOffline')}
      onPress={phoneForm?.submit ?? pay}
      testID="checkout-place"
    />
  );

  return (
    <Screen
      title={t('checkout.title')}
      subtitle={store.name}
      footer={footer}
      scrollRef={scroller}
      testID="checkout-screen"
    >
      {isLeaving && <PendingDeletion />}
      {quote && hasChanges && (
        <Changes quote={quote} oldFee={oldFee} oldTime={oldTime} timeZone={store.timeZone} onAccept={acceptChanges} />
      )}
      <DestinationPicker {...{ store, addresses, destination }} disabled={busy}>
        {quote && (
          <TimeRow store={store} mode={destination.mode} quote={quote} onChooseSlot={chooseSlot} disabled={busy} />
        )}
      </DestinationPicker>
      <QuoteNotice query={query} store={store} address={destination.address} />
      {phoneForm && <PhoneQuestion form={phoneForm} />}
      <PaymentPicker payer={payer} mode={destination.mode} />
      <Wishes storeId={store.id} disabled={busy} />
      {basket && (quote || !query.error) && <Summary quote={quote} mode={destination.mode} />}
    </Screen>
  );
}
