import { z } from 'zod';
import { CART_MAX_LINES, STOCK_MAX } from '../rules/limits';
import { ORDER_MODES, ORDER_STATUSES } from '../rules/order-status';
import { PAYMENT_METHODS, PAYMENT_STATES } from '../rules/payment-state';
import { amount, id, idParams, instant, listOf, money, pageQuery, price, replyId } from './common';
import type { RouteTable } from './route';

const status = z.enum(ORDER_STATUSES);
const mode = z.enum(ORDER_MODES);

const basket = z.object({
  storeId: id,
  mode,
  addressId: id.nullish(),
  lines: z
    .array(z.object({ productId: id, qty: z.number().int().min(1).max(STOCK_MAX), priceSnapshot: price }))
    .min(1)
    .max(CART_MAX_LINES),
});
export type Basket = z.output<typeof basket>;

const byWallet = z.object({ method: z.literal('wallet') });
const byCard = z.object({ method: z.literal('card'), cardId: id });
/** Where money comes from. */
export const funds = z.discriminatedUnion('method', [byWallet, byCard]);
export type Funds = z.output<typeof funds>;
const payment = z.discriminatedUnion('method', [byWallet, byCard, z.object({ method: z.literal('qr') })]);
export type Payment = z.output<typeof payment>;

export const quotedLine = z.object({
  productId: replyId,
  name: z.string(),
  unit: z.string(),
  thumbnailUrl: z.string().nullable(),
  qty: z.number(),
  unitPrice: money,
});
export type OrderLine = z.output<typeof quotedLine>;

const changed = { productId: replyId, name: z.string() };
const quote = z.object({
  /** What can be bought now: today's prices, quantities cut to the stock, and no line for what is gone. */
  lines: z.array(quotedLine),
  subtotal: money,
  deliveryFee: money,
  total: money,
  distanceKm: z.number().nullable(),
  estimatedAt: instant,
  /** Set when the store is closed: the estimate starts then. */
  opensAt: instant.nullable(),
  changes: z.array(
    z.discriminatedUnion('type', [
      z.object({ ...changed, type: z.literal('price'), was: money, now: money }),
      z.object({ ...changed, type: z.literal('stock'), was: z.number(), now: z.number() }),
    ]),
  ),
});
export type Quote = z.output<typeof quote>;

const orderEvent = z.object({ id: replyId, orderId: replyId, status, at: instant });
export type OrderEvent = z.output<typeof orderEvent>;

export const order = z.object({
  id: replyId,
  /** Short, for saying aloud at the counter. */
  number: z.string(),
  userId: replyId,
  storeId: replyId,
  store: z.object({ name: z.string(), line1: z.string().nullable(), city: z.string(), postcode: z.string() }),
  mode,
  addressId: replyId.nullable(),
  address: z.object({ label: z.string(), line1: z.string(), city: z.string(), postcode: z.string() }).nullable(),
  status,
  /** False once the order is Completed, Cancelled, or PaymentFailed and closed. */
  current: z.boolean(),
  subtotal: money,
  deliveryFee: money,
  total: money,
  paymentMethod: z.enum(['wallet', 'card', 'qr']),
  /** "pending" is a card charge whose outcome is not known yet. */
  paymentState: z.enum(PAYMENT_STATES),
  paidWith: z.enum(PAYMENT_METHODS).nullable(),
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  paymentRef: z.string().nullable(),
  retryUntil: instant.nullable(),
  estimatedAt: instant,
  createdAt: instant,
  updatedAt: instant,
  lines: z.array(quotedLine),
  events: z.array(orderEvent),
});
export type Order = z.output<typeof order>;

export const FUNDS_REFUSALS = ['wallet_too_low', 'card_expired', 'cards_unavailable', 'not_found'] as const;
const listQuery = pageQuery.extend({ segment: z.enum(['current', 'past']).optional() });

export const orderRoutes = {
  'POST /orders/quote': {
    summary: 'Price a basket and list what changed',
    access: 'shopper',
    body: basket,
    reply: quote,
    refusals: ['outside_delivery_area', 'pickup_unavailable', 'not_found'],
  },
  'POST /orders': {
    summary: 'Place an order. A declined card gives one in PaymentFailed',
    access: 'shopper',
    keyed: true,
    body: basket.extend({ expectedTotal: amount, payment }),
    status: 201,
    reply: order,
    refusals: [
      'quote_changed',
      'outside_delivery_area',
      'pickup_unavailable',
      'too_many_unpaid',
      'deletion_requested',
      ...FUNDS_REFUSALS,
    ],
  },
  'GET /orders': { summary: 'Orders, newest first', access: 'shopper', query: listQuery, reply: listOf(order) },
  'GET /orders/events': {
    summary: "Server-sent OrderEvents of all the shopper's orders, from now or from Last-Event-ID",
    access: 'shopper',
  },
  'GET /orders/:id': { summary: 'One order', access: 'shopper', params: idParams, reply: order },
  'GET /orders/:id/events': {
    summary: 'Server-sent OrderEvents of one order, from its first or from Last-Event-ID',
    access: 'shopper',
    params: idParams,
  },
  'POST /orders/:id/pay': {
    summary: 'Pay again for an order in PaymentFailed',
    access: 'shopper',
    keyed: true,
    params: idParams,
    body: z.object({ payment }),
    reply: order,
    refusals: ['retry_closed', 'not_payable', ...FUNDS_REFUSALS],
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel a Processing order and refund it',
    access: 'shopper',
    params: idParams,
    reply: order,
    refusals: ['not_cancellable'],
  },
  'GET /staff/orders': {
    summary: 'Orders, newest first',
    access: 'staff',
    query: listQuery.extend({ storeId: id.optional(), number: z.coerce.number<number>().int().min(1).optional() }),
    reply: listOf(order),
  },
  'GET /staff/orders/:id': { summary: 'One order', access: 'staff', params: idParams, reply: order },
  'POST /staff/orders/:id/status': {
    summary: 'Move or cancel an order',
    access: 'staff',
    params: idParams,
    body: z.object({ status }),
    reply: order,
    refusals: ['illegal_move'],
  },
  'POST /staff/orders/:id/till-payment': {
    summary: "Record that a QR order was paid at the store's own till",
    access: 'staff',
    params: idParams,
    reply: order,
    refusals: ['not_payable'],
  },
} as const satisfies RouteTable;
