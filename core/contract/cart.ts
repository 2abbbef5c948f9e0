import { z } from 'zod';
import { CART_MAX_EDITS, STOCK_MAX } from '../rules/limits';
import { product } from './catalogue';
import { id, money, price, replyId } from './common';
import type { RouteTable } from './route';

/** Counts up on each device. The server applies an edit only if it has seen no later one from that device. */
const seq = z.number().int().min(1).max(2_000_000_000);

const qty = z.number().int().min(0).max(STOCK_MAX);

const cartEdit = z.discriminatedUnion('type', [
  /** Adds to whatever the cart holds of the product. */
  z.object({ seq, type: z.literal('add'), productId: id, qty: qty.min(1), priceSnapshot: price }),
  /** Takes from whatever the cart holds of the product. With nothing left, the line goes. */
  z.object({ seq, type: z.literal('take'), productId: id, qty: qty.min(1), priceSnapshot: price }),
  /** A quantity of 0 removes the line. */
  z.object({ seq, type: z.literal('set'), productId: id, qty, priceSnapshot: price }),
  z.object({ seq, type: z.literal('clear') }),
]);
export type CartEdit = z.output<typeof cartEdit>;

const cartItem = z.object({ productId: replyId, storeId: replyId, qty: z.number(), priceSnapshot: money, product });
export type CartItem = z.output<typeof cartItem>;

const cart = z.object({ items: z.array(cartItem) });

const editedCart = cart.extend({
  skipped: z.array(z.object({ seq: z.number(), reason: z.enum(['other_store', 'cart_full', 'unknown_product']) })),
});
export type EditedCart = z.output<typeof editedCart>;

export const cartRoutes = {
  'GET /cart': { summary: 'The synced cart, oldest line first', access: 'shopper', reply: cart },
  'POST /cart/edits': {
    summary: "Apply a device's edits once, in order. Another store's product is skipped unless `clear` comes first",
    access: 'shopper',
    body: z.object({ deviceId: id, edits: z.array(cartEdit).max(CART_MAX_EDITS) }),
    bodyLimit: 200_000,
    reply: editedCart,
  },
} as const satisfies RouteTable;
