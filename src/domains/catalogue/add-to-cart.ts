import type { Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { applyCartEdit, type CartLine, obstacleTo } from '@core/rules/cart';
import { isOnline } from '@/api/connectivity';
import { i18n } from '@/i18n';
import { refreshProducts } from '@/queries/product-cache';
import { addToCartLine, addToCartLines, clearCart, qtyOf, takeFromCart, useCart } from '@/state/cart';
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
  takeFromCart([{ ...line, qty }]);
  refuse(lack);
  return true;
}

/** On a slow link the announcement does not wait for the stock check, which then corrects it if need be. */
async function announceAdded({ id, name }: Product, qty: number, announce: (text: string) => void): Promise<void> {
  const timeUp = new Promise<false>((resolve) => setTimeout(() => resolve(false), STOCK_CHECK_WAIT_MS));
  if (!(await Promise.race([takeBackIfShort(id, qty), timeUp]))) announce(i18n.t('cart.added', { qty, name }));
}

/** Empties a cart from another store, if the shopper agrees. Resolves to whether they did. */
async function replaceCart(current: string, next: string): Promise<boolean> {
  const { t } = i18n;
  const agreed = await confirm({
    title: t('cart.replace.title'),
    message: t('cart.replace.onAdd', { current, next }),
    confirmLabel: t('cart.replace.confirm'),
    cancelLabel: t('cart.replace.keep'),
  });
  if (agreed) clearCart();
  return agreed;
}

function otherStoreInCart({ storeId }: Product): string | undefined {
  return useCart.getState().items.find((item) => item.storeId !== storeId)?.product.storeName;
}

/** Adds at once, without waiting for the server, or says why not. Resolves to whether the cart changed. */
export async function addToCart(
  product: Product,
  qty: number,
  announce: (text: string) => void = showToast,
): Promise<boolean> {
  const { items } = useCart.getState();
  const lack = lackOfStock(product, qtyOf(items, product.id), qty);
  if (lack) return refuse(lack);

  const otherStore = otherStoreInCart(product);
  if (otherStore !== undefined) {
    if (!(await replaceCart(otherStore, product.storeName))) return false;
  } else if (obstacleTo({ productId: product.id, storeId: product.storeId, qty }, items)) {
    return refuse(i18n.t('cart.notAdded.full'));
  }

  addToCartLine(product, qty);
  void announceAdded(product, qty, announce);
  return true;
}

/**
 * Adds freshly loaded products of one store, as far as their stock and the cart's size allow.
 * Resolves to the quantities that were left out, or to null if the shopper keeps another store's cart.
 */
export async function addAllToCart<Wanted extends { product: Product; qty: number }>(
  wanted: Wanted[],
): Promise<Wanted[] | null> {
  const first = wanted.find(({ product }) => stockForSale(product) > 0)?.product;
  if (!first) return wanted;
  const otherStore = otherStoreInCart(first);
  if (otherStore !== undefined && !(await replaceCart(otherStore, first.storeName))) return null;

  let cart: CartLine[] = useCart.getState().items;
  const added: Wanted[] = [];
  const leftOut: Wanted[] = [];
  let isFull = false;
  for (const each of wanted) {
    const line = { productId: each.product.id, storeId: each.product.storeId, qty: each.qty };
    const fits = !obstacleTo(line, cart);
    const inCart = cart.find(({ productId }) => productId === line.productId)?.qty ?? 0;
    const qty = fits ? Math.max(0, Math.min(each.qty, stockForSale(each.product) - inCart)) : 0;
    cart = applyCartEdit(cart, { type: 'add', line: { ...line, qty } });
    isFull ||= !fits;
    if (qty > 0) added.push({ ...each, qty });
    if (qty < each.qty) leftOut.push({ ...each, qty: each.qty - qty });
  }
  addToCartLines(added);
  if (isFull) refuse(i18n.t('cart.notAdded.someFull'));
  return leftOut;
}
