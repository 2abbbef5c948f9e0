import type { Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { CART_MAX_LINES } from '@core/rules/limits';
import { i18n } from '@/i18n';
import { clearCart, qtyOf, setCartLine, useCart } from './cart';
import { confirm } from './dialog';
import { showToast } from './toast';

function refuse(reason: string): false {
  showToast(reason, 'caution');
  return false;
}

/** Adds at once, without waiting for the server, or says why not. Resolves to whether the cart changed. */
export async function addToCart(product: Product, qty: number): Promise<boolean> {
  const { t } = i18n;
  const { items } = useCart.getState();
  const inCart = qtyOf(items, product.id);
  const stock = stockForSale(product);
  if (stock === 0) return refuse(t('cart.line.soldOut'));
  if (inCart + qty > stock) return refuse(t('cart.notAdded.stock', { stock, inCart }));

  const otherStore = items.find((item) => item.storeId !== product.storeId)?.product.storeName;
  if (otherStore !== undefined) {
    const replace = await confirm({
      title: t('cart.replace.title'),
      message: t('cart.replace.onAdd', { current: otherStore, next: product.storeName }),
      confirmLabel: t('cart.replace.confirm'),
      cancelLabel: t('cart.replace.keep'),
    });
    if (!replace) return false;
    clearCart();
  } else if (inCart === 0 && items.length >= CART_MAX_LINES) {
    return refuse(t('cart.notAdded.full'));
  }

  setCartLine(product, inCart + qty);
  showToast(t('cart.added', { qty, name: product.name }));
  return true;
}
