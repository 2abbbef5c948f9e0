import type { CartEdit, CartItem } from '@core/contract/cart';
import { applyCartEdit } from '@core/rules/cart';
import { CART_MAX_EDITS } from '@core/rules/limits';
import { randomUUID } from 'expo-crypto';
import { callPublic, callSignedIn } from '@/api/client';
import { i18n } from '@/i18n';
import { clearCart, qtyOf, type QueuedEdit, setCartLine, useCart } from '@/state/cart';
import { confirm } from '@/state/dialog';
import { useSession } from '@/state/session';

function signedInId(): string | undefined {
  const { status, profile } = useSession.getState();
  return status === 'signedIn' ? profile?.id : undefined;
}

function toCartEdit(edit: QueuedEdit): CartEdit {
  if (edit.type === 'clear') return edit;
  const { productId, qty, priceSnapshot } = edit.line;
  return { seq: edit.seq, type: 'set', productId, qty, priceSnapshot };
}

async function refreshGuestProducts(): Promise<void> {
  const ids = useCart.getState().items.map((item) => item.productId);
  if (ids.length === 0) return;
  const { items: products } = await callPublic('GET /products/batch', { query: { ids: ids.join(',') } });
  useCart.setState(({ items }) => ({
    items: items.map((item) => ({
      ...item,
      product: products.find(({ id }) => id === item.productId) ?? item.product,
    })),
  }));
}

function askToReplace(saved: CartItem, guest: CartItem): Promise<boolean> {
  const stores = { current: saved.product.storeName, next: guest.product.storeName };
  return confirm({
    title: i18n.t('cart.replace.title'),
    message: i18n.t('cart.replace.atSignIn', stores),
    confirmLabel: i18n.t('cart.replace.confirm'),
    cancelLabel: i18n.t('cart.replace.keep'),
  });
}

/** Joins the guest's cart to the account's. A product in both keeps the larger quantity, so nothing is doubled. */
async function mergeGuestCart(userId: string): Promise<void> {
  const { items: saved } = await callSignedIn('GET /cart');
  const [firstSaved, firstGuest] = [saved[0], useCart.getState().items[0]];
  const storesDiffer = firstSaved && firstGuest && firstSaved.storeId !== firstGuest.storeId;
  const takeGuestLines = !storesDiffer || (await askToReplace(firstSaved, firstGuest));
  if (signedInId() !== userId) return;

  const guestItems = useCart.getState().items;
  useCart.setState({ items: saved, queue: [], owner: { userId, deviceId: randomUUID(), lastSeq: 0 } });
  if (!takeGuestLines) return;
  if (storesDiffer) clearCart();
  for (const { product, qty, priceSnapshot } of guestItems) {
    setCartLine(product, Math.max(qty, qtyOf(saved, product.id)), priceSnapshot);
  }
}

async function exchangeEdits(deviceId: string): Promise<void> {
  const sent = useCart.getState().queue.slice(0, CART_MAX_EDITS);
  const { items } = await (sent.length > 0
    ? callSignedIn('POST /cart/edits', { body: { deviceId, edits: sent.map(toCartEdit) } })
    : callSignedIn('GET /cart'));
  const cart = useCart.getState();
  if (cart.owner?.deviceId !== deviceId) return;
  const queue = cart.queue.filter(({ seq }) => seq > (sent.at(-1)?.seq ?? 0));
  useCart.setState({ queue, items: queue.reduce(applyCartEdit<CartItem>, items) });
}

async function syncOnce(): Promise<void> {
  if (!useCart.persist.hasHydrated()) await useCart.persist.rehydrate();
  const userId = signedInId();
  if (!userId) return refreshGuestProducts();
  const { owner } = useCart.getState();
  return owner?.userId === userId ? exchangeEdits(owner.deviceId) : mergeGuestCart(userId);
}

let running: Promise<void> | undefined;
let wanted = false;

async function syncWhileWanted(): Promise<void> {
  try {
    while (wanted) {
      wanted = false;
      await syncOnce();
      wanted ||= signedInId() !== undefined && useCart.getState().queue.length > 0;
    }
  } catch {
    // The queue is on disk, and goes out with the next edit, reconnection or return to the app.
  } finally {
    running = undefined;
  }
}

/** Sends queued edits and takes today's cart, prices and stock. One exchange runs at a time. Never rejects. */
export function syncCart(): Promise<void> {
  wanted = true;
  running ??= syncWhileWanted();
  return running;
}
