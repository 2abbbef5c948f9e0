import type { CartItem } from '@core/contract/cart';
import { stockForSale } from '@core/rules/availability';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { hideToast } from '@/state/toast';
import { subtotalCents } from './cart-totals';

function openCheckout(): void {
  // A toast about the cart would cover the choice of delivery or pickup.
  hideToast();
  router.push('/checkout');
}

export function CheckoutBar({ items }: { items: CartItem[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  return (
    <>
      {!online && (
        <Text variant="secondary" tone="muted" align="center">
          {t('cart.checkoutOffline')}
        </Text>
      )}
      <Button
        label={t('cart.checkout', { amount: format.money(formatCents(subtotalCents(items))) })}
        disabled={!online || items.every(({ product }) => stockForSale(product) === 0)}
        onPress={openCheckout}
        testID="cart-checkout"
      />
    </>
  );
}
