import type { Product } from '@core/contract/catalogue';
import type { Order } from '@core/contract/orders';
import { stockForSale } from '@core/rules/availability';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/use-action';
import { addAllToCart } from '@/domains/catalogue/add-to-cart';
import { joinFacts } from '@/domains/formats/join-facts';
import { syncCart } from '@/queries/cart-sync';
import { fetchOrderedProducts } from '@/queries/products';
import { markOrderAdded, qtyOf, useCart } from '@/state/cart';
import { showToast } from '@/state/toast';
import { hasChanged, isLacking, linesToday, type LineToday } from './order-changes';

/** An order goes into a cart once. After that, only what has been taken out of it is put back. */
function stillToAdd({ id }: Order, lines: LineToday[]): { product: Product; qty: number }[] {
  const { items, addedOrderIds } = useCart.getState();
  // A cart that holds all of the order may have been filled from it on another device.
  const wasAdded =
    addedOrderIds?.includes(id) ||
    lines.every(({ line, product }) => qtyOf(items, product.id) >= Math.min(line.qty, stockForSale(product)));
  return lines.map(({ line, product }) => ({
    product,
    qty: wasAdded ? Math.max(0, line.qty - qtyOf(items, product.id)) : line.qty,
  }));
}

/** What was left out although the stock covers the order, because the cart already held some of it. */
function crowdedOut(lines: LineToday[], leftOut: { product: Product }[]): Product[] {
  const { items } = useCart.getState();
  return lines
    .filter((today) => !isLacking(today) && leftOut.some(({ product }) => product === today.product))
    .map(({ product }) => product)
    .filter((product) => qtyOf(items, product.id) >= stockForSale(product));
}

/** Adds an order to the cart. Then opens the cart, or what has changed. */
export function OrderAgainButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const navigation = useNavigation();

  const { run, busy } = useAction(async () => {
    const [products] = await Promise.all([fetchOrderedProducts(order), syncCart()]);
    const lines = linesToday(order, products);
    const leftOut = await addAllToCart(stillToAdd(order, lines));
    if (!leftOut) return;
    markOrderAdded(order.id);
    const changed = lines.some(hasChanged);
    if (!changed && leftOut.length === 0) showToast(t('shop.again.done', { number: order.number }));
    const names = crowdedOut(lines, leftOut).map(({ name }) => name);
    if (names.length > 0) showToast(t('shop.again.allInCart', { names: joinFacts(...names) }), 'caution');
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
