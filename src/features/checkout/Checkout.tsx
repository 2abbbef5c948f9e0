import type { CartItem } from '@core/contract/cart';
import { router } from 'expo-router';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '@/components/feedback/CardsSkeleton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { useAddresses } from '@/queries/addresses';
import { useLatestOrders } from '@/queries/orders';
import { useStore } from '@/queries/stores';
import { useMoneyRequest } from '@/queries/money-request';
import { fillChoicesFrom } from '@/state/checkout-choices';
import { useProfile } from '@/state/session';
import { CheckoutForm } from './CheckoutForm';

/** Waits for what the form needs: a shopper, a cart, its store, the addresses and the last order. */
export function Checkout({ items }: { items: CartItem[] }): ReactElement {
  const { t } = useTranslation();
  const signedIn = useProfile() !== null;
  const paying = useMoneyRequest((request) => request.openKey !== null);
  const store = useStore(items[0]?.storeId);
  const addresses = useAddresses();
  const latest = useLatestOrders();
  const lastOrder = latest.data?.[0];
  useLayoutEffect(() => {
    if (lastOrder) fillChoicesFrom(lastOrder);
  }, [lastOrder]);
  const awaitsLastOrder = latest.isLoading && !latest.isFetched && latest.failureCount === 0;
  if (signedIn && store.data && addresses.data && !awaitsLastOrder) {
    return <CheckoutForm key={store.data.id} items={items} store={store.data} addresses={addresses.data} />;
  }

  const skeleton = <CardsSkeleton heights={[52, 96, 200, 160]} />;
  return (
    <Screen title={t('checkout.title')} testID="checkout-screen">
      <SignInFirst reason={t('checkout.signInReason')}>
        {items.length > 0 || paying ? (
          <Loaded<unknown> query={store.data ? addresses : store} skeleton={skeleton}>
            {() => skeleton}
          </Loaded>
        ) : (
          <EmptyState
            icon="cart-outline"
            title={t('cart.empty.title')}
            message={t('cart.empty.message')}
            action={{ label: t('cart.empty.action'), onPress: () => router.navigate('/shop') }}
          />
        )}
      </SignInFirst>
    </Screen>
  );
}
