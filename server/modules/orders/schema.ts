import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Order } from '../../../core/contract/orders';
import type { StaffOrder } from '../../../core/contract/staff-orders';
import { CLOSED_REASONS, ORDER_MODES, ORDER_STATUSES } from '../../../core/rules/order-status';
import type { Goods } from '../../../core/rules/picking';
import { cents, moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

/** Spelled out, because a query can use a partial index only if its condition has no parameters. */
export const awaitsPayment = sql`current and payment_state in ('unpaid', 'pending')`;

/** Store, address and rates are copies, so that later edits never change an order. */
export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    number: bigint({ mode: 'number' }).generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    storeId: uuid().notNull(),
    store: jsonb().$type<Order['store']>().notNull(),
    mode: text({ enum: ORDER_MODES }).notNull(),
    addressId: uuid(),
    address: jsonb().$type<StaffOrder['address']>(),
    distanceMetres: integer(),
    subtotalCents: cents().notNull(),
    deliveryFeeCents: cents().notNull(),
    totalCents: cents().notNull(),
    finalTotalCents: cents().notNull(),
    feeVatRate: doublePrecision(),
    depositVatRate: doublePrecision(),
    note: text(),
    substitutes: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    current: boolean().notNull(),
    closedReason: text({ enum: CLOSED_REASONS }),
    /** When the order became ready or went out, which made its pick final. */
    settledAt: moment(),
    paymentMethod: text().$type<Order['paymentMethod']>().notNull(),
    paymentState: text().$type<Order['paymentState']>().notNull(),
    retryUntil: moment(),
    statusBeforeFailure: text({ enum: ORDER_STATUSES }),
    estimatedAt: moment().notNull(),
    slotStart: moment(),
    slotEnd: moment(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.current, table.number),
    index().on(table.storeId, table.number),
    index('orders_current_index')
      .on(table.number)
      .where(sql`${table.current}`),
    index()
      .on(table.retryUntil)
      .where(sql`${table.current} and ${isNotNull(table.retryUntil)}`),
    index('orders_slot_index').on(table.storeId, table.mode, table.slotStart).where(isNotNull(table.slotStart)),
    index('orders_unpaid_index').on(table.userId).where(awaitsPayment),
    check('orders_never_cost_more', sql`${table.finalTotalCents} between 0 and ${table.totalCents}`),
    check('orders_total_adds_up', sql`${table.totalCents} = ${table.subtotalCents} + ${table.deliveryFeeCents}`),
  ],
);

/** What was ordered, copied from the product as it then was, and what was picked. See core/rules/picking.ts. */
export const orderLines = pgTable(
  'order_lines',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    productId: uuid().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    thumbnailUrl: text(),
    qty: integer().notNull(),
    unitPriceCents: cents().notNull(),
    depositCents: cents().notNull().default(0),
    vatRate: doublePrecision(),
    packMilligrams: integer(),
    pickedQty: integer(),
    grams: integer(),
    substitute: jsonb().$type<Goods>(),
    /** The order's version that last changed this line's pick. */
    pickedInVersion: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.productId] })],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: primaryId(),
    /** Events are written under the shopper's lock, so for one shopper this is also the order of their commits. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.orderId), index().on(table.userId, table.position)],
);

/** Shoppers whom a store no longer lets order unpaid. */
export const unpaidBars = pgTable(
  'unpaid_bars',
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    storeId: uuid().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.storeId] })],
);

export const dataRules = [
  shopperData(unpaidBars, { exportAs: 'barsOnUnpaidOrders', personal: ['storeId', 'createdAt'], other: ['userId'] }),
  shopperData(orders, {
    exportAs: 'orders',
    personal: ['addressId', 'address', 'distanceMetres', 'note'],
    kept: [
      'id',
      'number',
      'storeId',
      'store',
      'mode',
      'subtotalCents',
      'deliveryFeeCents',
      'totalCents',
      'finalTotalCents',
      'feeVatRate',
      'depositVatRate',
      'substitutes',
      'closedReason',
      'settledAt',
      'status',
      'paymentMethod',
      'paymentState',
      'estimatedAt',
      'slotStart',
      'slotEnd',
      'createdAt',
      'updatedAt',
    ],
    other: ['userId', 'version', 'current', 'retryUntil', 'statusBeforeFailure'],
  }),
  shopperData(orderLines, {
    exportAs: 'lines',
    partOf: { table: orders, by: 'orderId' },
    kept: [
      'productId',
      'name',
      'unit',
      'thumbnailUrl',
      'qty',
      'unitPriceCents',
      'depositCents',
      'vatRate',
      'packMilligrams',
      'pickedQty',
      'grams',
      'substitute',
    ],
    other: ['orderId', 'position', 'pickedInVersion'],
  }),
  shopperData(orderEvents, {
    exportAs: 'events',
    partOf: { table: orders, by: 'orderId' },
    kept: ['status', 'at'],
    other: ['id', 'position', 'orderId', 'userId'],
  }),
];
