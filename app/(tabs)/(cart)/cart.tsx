import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { CartLines } from '@/features/cart/CartLines';
import { CheckoutBar } from '@/features/cart/CheckoutBar';
import { useCart } from '@/state/cart';
import { syncCart } from '@/queries/cart-sync';

function refresh(): void {
  void syncCart();
}

export default function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useCart((cart) => cart.items);
  const [first] = items;
  useFocusEffect(refresh);

  return (
    <Screen
      header="root"
      title={t('common.tabs.cart')}
      scroll={!first}
      footer={first && <CheckoutBar items={items} />}
      testID="cart-screen"
    >
      {first ? (
        <CartLines items={items} first={first} />
      ) : (
        <EmptyState
          icon="cart-outline"
          title={t('cart.empty.title')}
          message={t('cart.empty.message')}
          action={{ label: t('cart.empty.action'), onPress: () => router.navigate('/shop') }}
        />
      )}
    </Screen>
  );
}
