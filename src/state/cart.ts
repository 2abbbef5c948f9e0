import type { CartItem } from '@core/contract/cart';
import type { Product } from '@core/contract/catalogue';
import { applyCartEdit, type CartChange } from '@core/rules/cart';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onWipe } from './device-storage';

export type QueuedEdit = CartChange<CartItem> & { seq: number };

interface Cart {
  /** What the shopper sees: the server's cart with the queue applied. */
  items: CartItem[];
  /** Edits that the server has not acknowledged. A cart with no owner has none. */
  queue: QueuedEdit[];
  /**
   * Null while this cart is on the device alone: a guest's, or one from another store than the account's cart.
   * `deviceId` and `lastSeq` let the server apply each edit once.
   */
  owner: { userId: string; deviceId: string; lastSeq: number } | null;
  /** The past orders that were added since the cart was last empty. */
  addedOrderIds?: string[];
}

const EMPTY: Cart = { items: [], queue: [], owner: null };

export const useCart = create<Cart>()(
  persist((): Cart => EMPTY, { name: 'cart', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

onWipe(() => useCart.setState(EMPTY));

useCart.subscribe(({ items, addedOrderIds }) => {
  if (addedOrderIds && items.length === 0) useCart.setState({ addedOrderIds: undefined });
});

type LineChange = Exclude<CartChange<CartItem>, { type: 'clear' }>;

/** Setting a quantity overrides the edit just before it on the same line, so that one need not be sent. */
function withoutOverridden(queue: QueuedEdit[], { type, line }: LineChange): QueuedEdit[] {
  const last = queue.at(-1);
  const overrides = type === 'set' && last?.type !== 'clear' && last?.line.productId === line.productId;
  return overrides ? queue.slice(0, -1) : queue;
}

function withChange({ items, queue, owner }: Cart, change: LineChange): Cart {
  return {
    items: applyCartEdit(items, change),
    queue: owner ? [...withoutOverridden(queue, change), { ...change, seq: owner.lastSeq + 1 }] : [],
    owner: owner && { ...owner, lastSeq: owner.lastSeq + 1 },
  };
}

function edit(...changes: LineChange[]): void {
  useCart.setState((cart) => changes.reduce(withChange, cart));
}

function lineOf(product: Product, qty: number, priceSnapshot: string): CartItem {
  return { productId: product.id, storeId: product.storeId, qty, priceSnapshot, product };
}

/** Adds to whatever the synced cart holds, which may be more than this device knows of. */
export function addToCartLine(product: Product, qty: number): void {
  edit({ type: 'add', line: lineOf(product, qty, product.costPrice) });
}

/** As one change, so that the cart is drawn, saved and sent once. */
export function addToCartLines(lines: { product: Product; qty: number }[]): void {
  edit(
    ...lines.map(({ product, qty }): LineChange => ({ type: 'add', line: lineOf(product, qty, product.costPrice) })),
  );
}

export function markOrderAdded(id: string): void {
  useCart.setState(({ addedOrderIds = [] }) => ({ addedOrderIds: [...new Set([...addedOrderIds, id])] }));
}

/** A quantity of 0 removes the line. `priceSnapshot` is the price that the shopper has seen and accepted. */
export function setCartLine(product: Product, qty: number, priceSnapshot: string = product.costPrice): void {
  edit({ type: 'set', line: lineOf(product, qty, priceSnapshot) });
}

/** Takes these units from whatever the synced cart holds. Any that another device has added meanwhile stay. */
export function takeFromCart(lines: readonly CartItem[]): void {
  edit(...lines.map((line): LineChange => ({ type: 'take', line })));
}

/** Removes the lines that the shopper can see, one by one. Any that another device has added meanwhile stay. */
export function clearCart(): void {
  edit(...useCart.getState().items.map((item): LineChange => ({ type: 'set', line: { ...item, qty: 0 } })));
}

export function qtyOf(items: readonly CartItem[], productId: string): number {
  return items.find((item) => item.productId === productId)?.qty ?? 0;
}

export function useCartCount(): number {
  return useCart((cart) => cart.items.reduce((count, item) => count + item.qty, 0));
}

export function useQtyInCart(productId: string): number {
  return useCart((cart) => qtyOf(cart.items, productId));
}

export function useCartStoreId(): string | undefined {
  return useCart((cart) => cart.items[0]?.storeId);
}

/** Whether signing out now would lose something that the account's cart does not have. */
export function hasUnsyncedCart(): boolean {
  const { items, queue, owner } = useCart.getState();
  return (owner ? queue : items).length > 0;
}
