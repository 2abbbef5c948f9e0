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
  /** Edits that the server has not acknowledged. A guest has none: their whole cart is merged at sign-in. */
  queue: QueuedEdit[];
  /** Null for a guest. `deviceId` and `lastSeq` let the server apply each edit once. */
  owner: { userId: string; deviceId: string; lastSeq: number } | null;
}

const EMPTY: Cart = { items: [], queue: [], owner: null };

export const useCart = create<Cart>()(
  persist((): Cart => EMPTY, { name: 'cart', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

onWipe(() => useCart.setState(EMPTY));

/** Quantities are absolute, so an edit makes the one before it on the same line pointless. */
function withoutOutdated(queue: QueuedEdit[], change: CartChange<CartItem>): QueuedEdit[] {
  if (change.type === 'clear') return [];
  const last = queue.at(-1);
  return last?.type === 'set' && last.line.productId === change.line.productId ? queue.slice(0, -1) : queue;
}

function edit(change: CartChange<CartItem>): void {
  useCart.setState(({ items, queue, owner }) => ({
    items: applyCartEdit(items, change),
    ...(owner && {
      queue: [...withoutOutdated(queue, change), { ...change, seq: owner.lastSeq + 1 }],
      owner: { ...owner, lastSeq: owner.lastSeq + 1 },
    }),
  }));
}

/** A quantity of 0 removes the line. `priceSnapshot` is the price that the shopper has seen and accepted. */
export function setCartLine(product: Product, qty: number, priceSnapshot: string = product.costPrice): void {
  edit({ type: 'set', line: { productId: product.id, storeId: product.storeId, qty, priceSnapshot, product } });
}

export function clearCart(): void {
  edit({ type: 'clear' });
}

/** Takes out what an order bought, and leaves anything that was added since. */
export function removeFromCart(productIds: readonly string[]): void {
  const { items } = useCart.getState();
  const bought = items.filter((item) => productIds.includes(item.productId));
  if (bought.length === items.length) clearCart();
  else bought.forEach(({ product }) => setCartLine(product, 0));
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
