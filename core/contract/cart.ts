import { z } from 'zod';
import { CART_MAX_EDITS, STOCK_MAX } from '../rules/limits';
import { product } from './catalogue';
import { id, money, price, replyId } from './common';
import type { RouteTable } from './route';

/** Counts up on each device. The server applies an edit only if it has seen no later one from that device. */
const seq = z.number().int().min(1).max(2_000_000_000);

const cartEdit = z.discriminatedUnion('type', [
  /** A quantity of 0 removes the line. A product from another store replaces the cart. */
  z.object({
    seq,
    type: z.literal('set'),
    productId: id,
    qty: z.number().int().min(0).max(STOCK_MAX),
    priceSnapshot: price,
  }),
  z.object({ seq, type: z.literal('clear') }),
]);
export type CartEdit = z.output<typeof cartEdit>;

const cartItem = z.object({ productId: replyId, storeId: replyId, qty: z.number(), priceSnapshot: money, product });
export type CartItem = z.output<typeof cartItem>;

const cart = z.object({ items: z.array(cartItem) });

export const cartRoutes = {
  'GET /cart': { summary: 'The synced cart, oldest line first', access: 'shopper', reply: cart },
  'POST /cart/edits': {
    summary: "Apply a device's edits once, in order. An edit that cannot apply is skipped",
    access: 'shopper',
    body: z.object({ deviceId: id, edits: z.array(cartEdit).max(CART_MAX_EDITS) }),
    bodyLimit: 200_000,
    reply: cart,
  },
} as const satisfies RouteTable;
