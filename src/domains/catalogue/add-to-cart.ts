import type { Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { CART_MAX_LINES } from '@core/rules/limits';
import { isOnline } from '@/api/connectivity';
import { i18n } from '@/i18n';
import { refreshProducts } from '@/queries/product-cache';
import { addToCartLine, clearCart, qtyOf, setCartLine, useCart } from '@/state/cart';
import { confirm } from '@/state/dialog';
import { showToast } from '@/state/toast';

const STOCK_CHECK_WAIT_MS = 700;

function refuse(reason: string): false {
  showToast(reason, 'caution');
  return false;
}

function lackOfStock(product: Product, inCart: number, qty: number): string | undefined {
  const stock = stockForSale(product);
  if (stock === 0) return i18n.t('cart.notAdded.soldOut', { name: product.name });
  return inCart + qty > stock ? i18n.t('cart.notAdded.stock', { stock, inCart }) : undefined;
}

/** The screen's stock may be old. Takes an addition back if today's cannot cover it, and says whether it did. */
async function takeBackIfShort(productId: string, qty: number): Promise<boolean> {
  const [product] = isOnline() ? await refreshProducts([productId]).catch(() => []) : [];
  const line = useCart.getState().items.find((item) => item.productId === productId);
  if (!product || !line || line.qty < qty) return false;
  const lack = lackOfStock(product, line.qty - qty, qty);
  if (!lack) return false;
  setCartLine(product, line.qty - qty, line.priceSnapshot);
  refuse(lack);
  return true;
}

/** On a slow link the toast does not wait for the stock check, which then corrects it if need be. */
async function announceAdded({ id, name }: Product, qty: number): Promise<void> {
  const timeUp = new Promise<false>((resolve) => setTimeout(() => resolve(false), STOCK_CHECK_WAIT_MS));
  if (!(await Promise.race([takeBackIfShort(id, qty), timeUp]))) showToast(i18n.t('cart.added', { qty, name }));
}

/** Adds at once, without waiting for the server, or says why not. Resolves to whether the cart changed. */
export async function addToCart(product: Product, qty: number): Promise<boolean> {
  const { t } = i18n;
  const { items } = useCart.getState();
  const inCart = qtyOf(items, product.id);
  const lack = lackOfStock(product, inCart, qty);
  if (lack) return refuse(lack);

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

  addToCartLine(product, qty);
  void announceAdded(product, qty);
  return true;
}
