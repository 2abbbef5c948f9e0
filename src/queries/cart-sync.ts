import type { CartEdit, CartItem } from '@core/contract/cart';
import { applyCartEdit } from '@core/rules/cart';
import { CART_MAX_EDITS } from '@core/rules/limits';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { callSignedIn } from '@/api/client';
import { i18n } from '@/i18n';
import { clearCart, qtyOf, type QueuedEdit, setCartLine, useCart } from '@/state/cart';
import { onWipe } from '@/state/device-storage';
import { ask } from '@/state/dialog';
import { useSession } from '@/state/session';
import { showToast } from '@/state/toast';
import { refreshProducts, updateCopies } from './product-cache';

/** Names the store of the account's cart while the shopper has put off choosing between it and this device's. */
export const useOtherCart = create<{ storeName?: string }>(() => ({}));

onWipe(() => useOtherCart.setState({}, true));

/** What the last exchange with the server ended in, if it failed. */
export const useCartFailure = create<{ error?: unknown }>(() => ({}));

onWipe(() => useCartFailure.setState({}, true));

function signedInId(): string | undefined {
  const { status, profile } = useSession.getState();
  return status === 'signedIn' ? profile?.id : undefined;
}

function toCartEdit(edit: QueuedEdit): CartEdit {
  if (edit.type === 'clear') return edit;
  const { productId, qty, priceSnapshot } = edit.line;
  return { seq: edit.seq, type: edit.type, productId, qty, priceSnapshot };
}

async function refreshCartProducts(): Promise<void> {
  await refreshProducts(useCart.getState().items.map((item) => item.productId));
}

async function chooseCart(saved: CartItem | undefined): Promise<'both' | 'saved' | 'here' | 'later'> {
  const [here] = useCart.getState().items;
  if (!saved || !here || saved.storeId === here.storeId) return 'both';
  if (useOtherCart.getState().storeName) return 'later';
  const stores = { current: saved.product.storeName, next: here.product.storeName };
  const answer = await ask({
    title: i18n.t('cart.replace.title'),
    message: i18n.t('cart.twoCarts.question', stores),
    confirmLabel: i18n.t('cart.twoCarts.keep', { store: stores.next }),
    cancelLabel: i18n.t('cart.twoCarts.keep', { store: stores.current }),
    cancelDestroys: true,
  });
  return ({ confirmed: 'here', declined: 'saved', dismissed: 'later' } as const)[answer];
}

/** Joins this device's cart to the account's. A product in both keeps the larger quantity, so nothing is doubled. */
async function joinCarts(userId: string): Promise<void> {
  const { items: saved } = await callSignedIn('GET /cart');
  const choice = await chooseCart(saved[0]);
  // While the question was open, the shopper may have signed out, or answered it in another tab.
  if (signedInId() !== userId || useCart.getState().owner?.userId === userId) return;
  useOtherCart.setState({ storeName: choice === 'later' ? saved[0]?.product.storeName : undefined });
  if (choice === 'later') return refreshCartProducts();

  const here = useCart.getState().items;
  useCart.setState({ items: saved, queue: [], owner: { userId, deviceId: randomUUID(), lastSeq: 0 } });
  if (choice === 'saved') return;
  if (choice === 'here') clearCart();
  for (const { product, qty, priceSnapshot } of here) {
    setCartLine(product, Math.max(qty, qtyOf(saved, product.id)), priceSnapshot);
  }
}

async function exchangeEdits(deviceId: string): Promise<void> {
  const sent = useCart.getState().queue.slice(0, CART_MAX_EDITS);
  const { items, skipped } =
    sent.length > 0
      ? await callSignedIn('POST /cart/edits', { body: { deviceId, edits: sent.map(toCartEdit) } })
      : { ...(await callSignedIn('GET /cart')), skipped: [] };
  const cart = useCart.getState();
  if (cart.owner?.deviceId !== deviceId) return;
  const queue = cart.queue.filter(({ seq }) => seq > (sent.at(-1)?.seq ?? 0));
  const forOtherStore = sent.filter((edit) =>
    skipped.some(({ seq, reason }) => seq === edit.seq && reason === 'other_store'),
  );
  const keptHere = forOtherStore.length > 0 ? [...forOtherStore, ...queue].reduce(applyCartEdit<CartItem>, []) : [];
  if (keptHere.length > 0) {
    // These lines become a cart of this device alone, and the next round asks which cart to keep.
    useCart.setState({ items: keptHere, queue: [], owner: null });
    wanted = true;
  } else {
    useCart.setState({ queue, items: queue.reduce(applyCartEdit<CartItem>, items) });
  }
  updateCopies(items.map((item) => item.product));
  if (skipped.some(({ reason }) => reason === 'cart_full')) showToast(i18n.t('cart.notAdded.full'), 'caution');
}

async function syncOnce(): Promise<void> {
  if (!useCart.persist.hasHydrated()) await useCart.persist.rehydrate();
  const userId = signedInId();
  if (!userId) return refreshCartProducts();
  const { owner } = useCart.getState();
  return owner?.userId === userId ? exchangeEdits(owner.deviceId) : joinCarts(userId);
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
    useCartFailure.setState({}, true);
  } catch (error) {
    // The queue is on disk, and goes out with the next edit, retry, reconnection or return to the app.
    useCartFailure.setState({ error });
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

export function askAgainWhichCart(): void {
  useOtherCart.setState({}, true);
  void syncCart();
}
