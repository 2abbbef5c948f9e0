import { z } from 'zod';
import { lineOfText } from '../rules/fields';
import {
  CART_MAX_LINES,
  PICK_MAX_GRAMS,
  REFUND_REASON_MAX_LENGTH,
  SEARCH_MAX_LENGTH,
  STOCK_MAX,
} from '../rules/limits';
import { ORDER_STATUSES, STAFF_CLOSING_REASONS } from '../rules/order-status';
import { PAYMENT_METHODS } from '../rules/payment-state';
import { amount, field, givenInstant, id, idParams, listOf, money } from './common';
import { order, orderAddress, orderListQuery, quotedLine, receipt, vatByRate } from './orders';
import type { RouteTable } from './route';
import { walletTotals } from './wallet';

export const staffOrder = order.extend({
  /** Null once the account is deleted. */
  shopper: z.object({ name: z.string(), email: z.string(), phone: z.string().nullable() }).nullable(),
  /** The shopper may not order unpaid from this store. */
  shopperBarred: z.boolean(),
  address: orderAddress.extend({ lat: z.number(), lng: z.number() }).nullable(),
});
export type StaffOrder = z.output<typeof staffOrder>;

export const OPEN_ORDERS_PAGE_SIZE = 5000;
const orderSummary = order
  .pick({
    number: true,
    createdAt: true,
    mode: true,
    status: true,
    finalTotal: true,
    paymentMethod: true,
    paymentState: true,
    paidWith: true,
  })
  .extend({ store: order.shape.store.pick({ name: true }) });
export type OrderSummary = z.output<typeof orderSummary>;

const boardOrder = order
  .pick({
    id: true,
    number: true,
    mode: true,
    status: true,
    current: true,
    closedReason: true,
    paymentMethod: true,
    paymentState: true,
    finalTotal: true,
    estimatedAt: true,
    slot: true,
  })
  .extend({
    /** Empty once the account is deleted. */
    shopperName: z.string(),
  });
export type BoardOrder = z.output<typeof boardOrder>;

/** A product as the store has it now. `stock` is its shelf count. */
const shelfPlace = z.object({ category: z.string(), brand: z.string().nullable(), sku: z.string(), stock: z.number() });
export type ShelfPlace = z.output<typeof shelfPlace>;

const pickList = staffOrder.extend({ lines: z.array(order.shape.lines.element.extend(shelfPlace.shape)) });
export type PickList = z.output<typeof pickList>;

const pickTotal = quotedLine
  .pick({ productId: true, name: true, unit: true, qty: true })
  .extend({ orders: z.number(), ...shelfPlace.shape });

/** The order's version as the caller last saw it. */
const version = z.int32().min(0);
const units = z.object({ productId: id, qty: z.number().int().min(1).max(STOCK_MAX) });
const pickedQty = z.number().int().min(0).max(STOCK_MAX);
const pickedLine = z.object({
  productId: id,
  qty: pickedQty,
  grams: z.number().int().min(1).max(PICK_MAX_GRAMS).nullish(),
  substitute: units.nullish(),
  /** For a short line: nothing is left on the shelf beyond what was picked. */
  shelfEmpty: z.boolean().optional(),
});
/** A null `qty` takes the tick back. */
const tickedLine = pickedLine.extend({ qty: pickedQty.nullable() });
export type TickedLine = z.output<typeof tickedLine>;

const day = z.iso.date().refine((date) => date >= '2000' && date < '3000');
const report = z.object({
  sales: money,
  /** The next three are inside `sales`. `withoutOrder` was paid on requests for an amount alone. */
  fees: money,
  deposits: money,
  withoutOrder: money,
  refunds: money,
  /** The next two are inside `refunds`. */
  feesRefunded: money,
  depositsRefunded: money,
  /** Sales less refunds. `vat` and `byMethod` each add up to it. */
  takings: money,
  vat: vatByRate,
  byMethod: z.record(z.enum(PAYMENT_METHODS), money),
  /** Paid into wallets at this store's till. It is in the till, but is no sale. */
  tillTopUps: money,
  // Only for a manager of all stores.
  ...walletTotals.partial().shape,
});
export type Report = z.output<typeof report>;

export const staffOrderRoutes = {
  'GET /staff/orders': {
    summary: 'Orders, newest first',
    access: 'staff',
    query: orderListQuery.extend({ storeId: id.optional(), number: z.coerce.number<number>().int().min(1).optional() }),
    reply: listOf(staffOrder),
  },
  'GET /staff/open-orders': {
    summary: `Open orders in brief, newest first, ${OPEN_ORDERS_PAGE_SIZE} to a page`,
    access: 'staff',
    query: orderListQuery.pick({ cursor: true }).extend({ storeId: id.optional() }),
    reply: listOf(orderSummary),
  },
  'GET /staff/orders/:id': { summary: 'One order', access: 'staff', params: idParams, reply: staffOrder },
  'GET /staff/stores/:id/board': {
    summary: "A store's open orders in brief, by due time. With `q`, those with that number or name, then 30 past ones",
    access: 'staff',
    params: idParams,
    query: z.object({ q: field(lineOfText(SEARCH_MAX_LENGTH)).optional() }),
    reply: listOf(boardOrder),
  },
  'GET /staff/stores/:id/pick-totals': {
    summary: 'Each product in the orders that are due on a day, or in one of its slots, and are not yet ready or out',
    access: 'staff',
    params: idParams,
    query: z.object({ day, slotStart: givenInstant.optional() }),
    reply: listOf(pickTotal),
  },
  'GET /staff/orders/:id/pick-list': {
    summary: 'One order, with its lines by category',
    access: 'staff',
    params: idParams,
    reply: pickList,
  },
  'GET /staff/orders/:id/receipt': { summary: "An order's receipt", access: 'staff', params: idParams, reply: receipt },
  'POST /staff/orders/:id/status': {
    summary: 'Move or cancel an order. With `version`, only if it has not changed since',
    access: 'staff',
    params: idParams,
    body: z.object({ status: z.enum(ORDER_STATUSES), version: version.optional() }),
    reply: staffOrder,
    refusals: ['illegal_move', 'order_changed'],
  },
  'POST /staff/orders/:id/pick': {
    summary: 'Record the whole pick, and confirm the order. A line that is left out is picked in full',
    access: 'staff',
    params: idParams,
    body: z.object({ version, lines: z.array(pickedLine).max(CART_MAX_LINES) }),
    reply: staffOrder,
    refusals: ['order_changed', 'illegal_move', 'substitute_refused'],
  },
  'POST /staff/orders/:id/ticks': {
    summary:
      'Record the pick of some lines and leave the rest. Refused only if one of these has changed since `version`',
    access: 'staff',
    params: idParams,
    body: z.object({ version, lines: z.array(tickedLine).min(1).max(CART_MAX_LINES) }),
    reply: staffOrder,
    refusals: ['order_changed', 'illegal_move', 'substitute_refused'],
  },
  'POST /staff/orders/:id/till-payment': {
    summary: "Record that a QR order was paid at the store's own till",
    access: 'staff',
    params: idParams,
    reply: staffOrder,
    refusals: ['not_payable'],
  },
  'POST /staff/orders/:id/refunds': {
    summary: 'Refund either `amount` or `lines`, once the order has been ready or out for delivery',
    access: 'staff',
    keyed: true,
    params: idParams,
    body: z.object({
      reason: field(lineOfText(REFUND_REASON_MAX_LENGTH)),
      amount: amount.optional(),
      lines: z.array(units).min(1).max(CART_MAX_LINES).optional(),
    }),
    status: 201,
    reply: staffOrder,
    refusals: ['refund_too_large', 'illegal_move'],
  },
  'POST /staff/orders/:id/close': {
    summary: 'End an order that is past Processing and will never be handed over',
    access: 'staff',
    params: idParams,
    body: z.object({ reason: z.enum(STAFF_CLOSING_REASONS), refund: z.boolean(), restock: z.boolean() }),
    reply: staffOrder,
    refusals: ['illegal_move'],
  },
  'POST /staff/orders/:id/bar-shopper': {
    summary: "Bar this order's shopper from ordering unpaid at its store, or lift the bar",
    access: 'staff',
    params: idParams,
    body: z.object({ barred: z.boolean() }),
    reply: staffOrder,
  },
  'GET /staff/stores/:id/report': {
    summary: "Sales and refunds from the first day to the last, both included, in the store's time zone",
    access: 'staff',
    params: idParams,
    query: z.object({ from: day, to: day }),
    reply: report,
  },
} as const satisfies RouteTable;
