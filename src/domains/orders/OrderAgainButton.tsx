import type { Order } from '@core/contract/orders';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/use-action';
import { addAllToCart } from '@/domains/catalogue/add-to-cart';
import { syncCart } from '@/queries/cart-sync';
import { fetchOrderedProducts } from '@/queries/products';
import { qtyOf, useCart } from '@/state/cart';
import { showToast } from '@/state/toast';
import { hasChanged, linesToday } from './order-changes';

/** Brings the cart up to an order's quantities, so a second tap adds nothing. Then opens the cart, or what has changed. */
export function OrderAgainButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const navigation = useNavigation();

  const { run, busy } = useAction(async () => {
    const [products] = await Promise.all([fetchOrderedProducts(order), syncCart()]);
    const lines = linesToday(order, products);
    const { items } = useCart.getState();
    const leftOut = await addAllToCart(
      lines.map(({ line, product }) => ({ product, qty: Math.max(0, line.qty - qtyOf(items, product.id)) })),
    );
    if (!leftOut) return;
    const changed = lines.some(hasChanged);
    if (!changed && leftOut.length === 0) showToast(t('shop.again.done', { number: order.number }));
    if (changed) router.navigate(`/order-again/${order.id}`);
    else if (navigation.isFocused()) router.navigate('/cart');
  });

  return (
    <>
      {!online && (
        <Text variant="secondary" tone="muted" align="center">
          {t('shop.again.offline')}
        </Text>
      )}
      <Button
        icon="repeat"
        label={t('shop.again.action')}
        busy={busy}
        disabled={!online}
        onPress={() => run()}
        guarded
        testID="order-again"
      />
    </>
  );
}
