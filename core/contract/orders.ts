import { z } from 'zod';
import { mayBeEmpty, paragraphs } from '../rules/fields';
import { CART_MAX_LINES, ORDER_NOTE_MAX_LENGTH, STOCK_MAX } from '../rules/limits';
import { CLOSED_REASONS, ORDER_MODES, ORDER_STATUSES } from '../rules/order-status';
import { PAYMENT_METHODS, PAYMENT_STATES, REFUND_CAUSES } from '../rules/payment-state';
import { slot } from './catalogue';
import {
  amount,
  field,
  givenInstant,
  id,
  idParams,
  instant,
  listOf,
  money,
  pageQuery,
  paymentAction,
  price,
  replyId,
} from './common';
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
  note: field(mayBeEmpty(paragraphs(ORDER_NOTE_MAX_LENGTH))).nullish(),
  /** Whether the store may replace what is short. Left out, it may not. */
  substitutes: z.boolean().optional(),
  /** Left out at a store with slots, the first free one is taken. */
  slotStart: givenInstant.nullish(),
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

/** What is inside `unitPrice`. A null rate is "not stated". */
const insidePrice = { vatRate: z.number().nullable(), deposit: money };
const orderLine = quotedLine.extend({
  ...insidePrice,
  /** Null until the line is picked. */
  pickedQty: z.number().nullable(),
  /** The weight that `unitPrice` is for. Null unless the product is sold by weight. */
  packGrams: z.number().nullable(),
  grams: z.number().nullable(),
  /** `amount` is what it costs on this order, which may be less than its own price. */
  substitute: quotedLine
    .omit({ thumbnailUrl: true })
    .extend({ ...insidePrice, amount: money })
    .nullable(),
  /** For all that the shopper gets on this line, any substitute included. */
  finalAmount: money,
});
export type OrderLine = z.output<typeof orderLine>;

const refund = z.object({
  id: replyId,
  amount: money,
  cause: z.enum(REFUND_CAUSES),
  /** A manager's own words, or else the cause. */
  reason: z.string(),
  /** `replaces` is the ordered product for which this one was a substitute. */
  lines: z.array(z.object({ productId: replyId, replaces: replyId.nullable(), name: z.string(), qty: z.number() })),
  state: z.enum(['pending', 'refunded']),
  at: instant,
});
export type Refund = z.output<typeof refund>;

const changed = { productId: replyId, name: z.string() };
const quote = z.object({
  /** What can be bought now: today's prices, quantities cut to the stock, and no line for what is gone. */
  lines: z.array(quotedLine),
  subtotal: money,
  deliveryFee: money,
  total: money,
  distanceKm: z.number().nullable(),
  estimatedAt: instant,
  slot: slot.nullable(),
  /** Set when the store is closed, or closes before the order could be packed: the estimate starts then. */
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

export const orderAddress = z.object({
  label: z.string(),
  line1: z.string(),
  line2: z.string().nullable(),
  city: z.string(),
  postcode: z.string(),
  note: z.string().nullable(),
});

export const order = z.object({
  id: replyId,
  /** Grows with every change. */
  version: z.number(),
  /** Short, for saying aloud at the counter. */
  number: z.string(),
  userId: replyId,
  storeId: replyId,
  store: z.object({ name: z.string(), line1: z.string().nullable(), city: z.string(), postcode: z.string() }),
  mode,
  addressId: replyId.nullable(),
  address: orderAddress.nullable(),
  note: z.string().nullable(),
  substitutes: z.boolean(),
  status,
  /** False once the order is Completed, Cancelled or closed. */
  current: z.boolean(),
  closedReason: z.enum(CLOSED_REASONS).nullable(),
  subtotal: money,
  deliveryFee: money,
  /** What the shopper accepted. It never changes. */
  total: money,
  /** What the order costs as it was picked. */
  finalTotal: money,
  due: money,
  /** What was paid, less all refunds. */
  refundable: money,
  paymentMethod: z.enum(['wallet', 'card', 'qr']),
  /** "pending" is a card charge whose outcome is not known yet. */
  paymentState: z.enum(PAYMENT_STATES),
  paidWith: z.enum(PAYMENT_METHODS).nullable(),
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
  paymentAction,
  paymentRef: z.string().nullable(),
  retryUntil: instant.nullable(),
  slot: slot.nullable(),
  /** With a slot, its start. */
  estimatedAt: instant,
  createdAt: instant,
  updatedAt: instant,
  lines: z.array(orderLine),
  refunds: z.array(refund),
  events: z.array(orderEvent),
});
export type Order = z.output<typeof order>;

/** `vat` is inside `gross`. Where the rate is not stated, both `rate` and `vat` are null. */
export const vatByRate = z.array(z.object({ rate: z.number().nullable(), gross: money, vat: money.nullable() }));

export const receipt = order
  .pick({ number: true, store: true, paidWith: true, lines: true, deliveryFee: true })
  .extend({
    /** When the order reached its status. */
    at: instant,
    /** False while the pick can still change. */
    final: z.boolean(),
    /** Inside `total`, as the fee is. */
    deposit: money,
    total: money,
    vat: vatByRate,
    /** Those that come off `total`. */
    refunds: z.array(refund.extend({ vat: vatByRate })),
  });
export type Receipt = z.output<typeof receipt>;

/** The details of the refusal `over_limit`. */
export type OverLimit = {
  reason: 'card' | 'unpaid' | 'barred';
  limit: string;
  /** The most that would be accepted now. */
  left: string;
  currency: string;
};

export const FUNDS_REFUSALS = ['wallet_too_low', 'card_expired', 'cards_unavailable', 'not_found'] as const;
export const orderListQuery = pageQuery.extend({ segment: z.enum(['current', 'past']).optional() });

export const orderRoutes = {
  'POST /orders/quote': {
    summary: 'Price a basket and list what changed',
    access: 'shopper',
    body: basket,
    reply: quote,
    refusals: ['outside_delivery_area', 'pickup_unavailable', 'slot_full', 'store_paused', 'not_found'],
  },
  'POST /orders': {
    summary: 'Place an order. A declined card gives one in PaymentFailed',
    access: 'shopper',
    keyed: true,
    body: basket.extend({
      expectedTotal: amount,
      /** The `estimatedAt` that the shopper saw. */
      expectedAt: givenInstant.optional(),
      payment,
    }),
    status: 201,
    reply: order,
    refusals: [
      'quote_changed',
      'outside_delivery_area',
      'pickup_unavailable',
      'slot_full',
      'store_paused',
      'too_many_unpaid',
      'over_limit',
      'deletion_requested',
      ...FUNDS_REFUSALS,
    ],
  },
  'GET /orders': { summary: 'Orders, newest first', access: 'shopper', query: orderListQuery, reply: listOf(order) },
  'GET /orders/events': {
    summary: "Server-sent OrderEvents of all the shopper's orders, from now or from Last-Event-ID",
    access: 'shopper',
  },
  'GET /orders/:id': { summary: 'One order', access: 'shopper', params: idParams, reply: order },
  'GET /orders/:id/receipt': { summary: "An order's receipt", access: 'shopper', params: idParams, reply: receipt },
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
    refusals: ['retry_closed', 'not_payable', 'over_limit', 'too_many_unpaid', ...FUNDS_REFUSALS],
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel a Processing order and refund it',
    access: 'shopper',
    params: idParams,
    reply: order,
    refusals: ['not_cancellable'],
  },
} as const satisfies RouteTable;
