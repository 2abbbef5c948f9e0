import type { Address } from '@core/contract/addresses';
import type { CartItem } from '@core/contract/cart';
import type { Store } from '@core/contract/catalogue';
import type { Payment } from '@core/contract/orders';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isRefusal } from '@/api/errors';
import { PayButton } from '@/domains/payments/PayButton';
import { PaymentPicker } from '@/domains/payments/PaymentPicker';
import { Screen } from '@/components/layout/Screen';
import { useFormat } from '@/domains/formats/use-format';
import { usePayer } from '@/domains/payments/use-payer';
import { playHaptic } from '@/platform/haptics';
import { placeOrder } from '@/queries/payments';
import { landOnOrder } from '@/domains/orders/open-order';
import { Changes } from './Changes';
import { DestinationPicker } from './DestinationPicker';
import { QuoteNotice } from './QuoteNotice';
import { Summary } from './Summary';
import { useDestination } from './use-destination';
import { usePricedBasket } from './use-priced-basket';

interface CheckoutFormProps {
  items: CartItem[];
  store: Store;
  addresses: Address[];
}

export function CheckoutForm({ items, store, addresses }: CheckoutFormProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const destination = useDestination(store, addresses);
  const { basket, query, oldFee, hasChanges, acceptChanges } = usePricedBasket(store.id, items, destination);
  // The last quote stays on screen while the server is unreachable, but not once the server has refused the basket.
  const quote = isRefusal(query.error) ? undefined : query.data;
  const payer = usePayer(['wallet', 'card', 'qr'], quote?.total);

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (hasChanges) scroller.current?.scrollTo({ y: 0 });
  }, [hasChanges]);

  async function place(payment: Payment): Promise<void> {
    if (!basket || !quote) return;
    const settled = await placeOrder({ ...basket, expectedTotal: quote.total, payment }).catch(async (error) => {
      if (isRefusal(error)) await query.refetch();
      // The new quote shows what changed.
      if (!isRefusal(error, 'quote_changed')) throw error;
    });
    if (!settled || !payer.wentThrough(settled) || !settled.orderId) return;
    playHaptic('good');
    landOnOrder(settled.orderId);
  }

  const footer = (
    <PayButton
      payer={payer}
      label={quote ? t('checkout.placeOrderFor', { amount: money(quote.total) }) : t('checkout.placeOrder')}
      disabled={!quote || hasChanges}
      hint={hasChanges ? t('checkout.changes.acceptFirst') : undefined}
      offlineHint={t('cart.checkoutOffline')}
      onPress={() => payer.pay(place)}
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
      {quote && hasChanges && <Changes quote={quote} oldFee={oldFee} onAccept={acceptChanges} />}
      <DestinationPicker {...{ store, addresses, destination, quote }} disabled={payer.busy} />
      <QuoteNotice query={query} store={store} address={destination.address} />
      <PaymentPicker payer={payer} mode={destination.mode} />
      {basket && (quote || !query.error) && <Summary quote={quote} mode={destination.mode} />}
    </Screen>
  );
}
