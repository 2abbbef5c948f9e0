import { isNotNull, sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Order } from '../../../core/contract/orders';
import { ORDER_MODES, ORDER_STATUSES } from '../../../core/rules/order-status';
import { cents, moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

/** Store and address are copies, so that later edits never change an order. */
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
    address: jsonb().$type<Order['address'] & { lat: number; lng: number }>(),
    distanceMetres: integer(),
    subtotalCents: cents().notNull(),
    deliveryFeeCents: cents().notNull(),
    totalCents: cents().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    current: boolean().notNull(),
    paymentMethod: text().$type<Order['paymentMethod']>().notNull(),
    paymentState: text().$type<Order['paymentState']>().notNull(),
    retryUntil: moment(),
    statusBeforeFailure: text({ enum: ORDER_STATUSES }),
    estimatedAt: moment().notNull(),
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
    index('orders_unpaid_index')
      .on(table.userId)
      .where(sql`${table.current} and ${table.paymentState} = 'unpaid'`),
    check('orders_total_adds_up', sql`${table.totalCents} = ${table.subtotalCents} + ${table.deliveryFeeCents}`),
  ],
);

/** What was ordered, copied from the product as it then was. */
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

export const dataRules = [
  shopperData(orders, {
    exportAs: 'orders',
    personal: ['addressId', 'address', 'distanceMetres'],
    kept: [
      'id',
      'number',
      'storeId',
      'store',
      'mode',
      'subtotalCents',
      'deliveryFeeCents',
      'totalCents',
      'status',
      'paymentMethod',
      'paymentState',
      'estimatedAt',
      'createdAt',
      'updatedAt',
    ],
    other: ['userId', 'current', 'retryUntil', 'statusBeforeFailure'],
  }),
  shopperData(orderLines, {
    exportAs: 'lines',
    partOf: { table: orders, by: 'orderId' },
    kept: ['productId', 'name', 'unit', 'thumbnailUrl', 'qty', 'unitPriceCents'],
    other: ['orderId', 'position'],
  }),
  shopperData(orderEvents, {
    exportAs: 'events',
    partOf: { table: orders, by: 'orderId' },
    kept: ['status', 'at'],
    other: ['id', 'position', 'orderId', 'userId'],
  }),
];
