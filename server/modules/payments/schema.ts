import { isNotNull, sql } from 'drizzle-orm';
import { bigint, check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Order, Refund } from '../../../core/contract/orders';
import { PAYMENT_METHODS, PAYMENT_STATUSES, REFUND_CAUSES } from '../../../core/rules/payment-state';
import type { Portion } from '../../../core/rules/vat';
import { cents, dueColumns, moment, primaryId } from '../../db/columns';
import { shopperData } from '../../db/personal-data';
import { profiles } from '../accounts/schema';
import { cards } from '../cards/schema';

/** One attempt to pay. Its id is the key that the card processor sees, or the id of the wallet's entry. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    purpose: text({ enum: ['order', 'topup', 'store_request'] }).notNull(),
    orderId: uuid(),
    storeId: uuid(),
    amountCents: cents().notNull(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    cardId: uuid().references(() => cards.id),
    /** How an order names the card, also after the card is removed. */
    cardLabel: jsonb().$type<Order['card']>(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    reference: text(),
    /** Where the shopper confirms the payment to their bank. */
    actionUrl: text(),
    createdAt: moment().notNull(),
    ...dueColumns(),
  },
  (table) => [
    index().on(table.userId, table.status, table.createdAt),
    index().on(table.orderId),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
    index('payments_without_order_index')
      .on(table.storeId, table.createdAt)
      .where(sql`${table.purpose} = 'store_request'`),
    uniqueIndex('payments_once_per_order')
      .on(table.orderId)
      .where(sql`${table.status} not in ('declined', 'abandoned', 'succeeded_late')`),
    check('payments_are_positive', sql`${table.amountCents} > 0`),
  ],
);

/**
 * Money that goes back to whatever made a payment. Its id is the key that the card processor sees, or the id of the
 * wallet's entry, and the reference that people quote.
 */
export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    orderId: uuid(),
    /** Its payment's method, except that the till stands in for a wallet that has been closed. */
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    cause: text({ enum: REFUND_CAUSES }).notNull(),
    /** A manager's own words. */
    reason: text(),
    lines: jsonb().$type<RefundedUnits[]>().notNull().default([]),
    /** What it takes out of a sale. Null for money that never was part of one. */
    portions: jsonb().$type<Portion[]>(),
    amountCents: cents().notNull(),
    createdAt: moment().notNull(),
    /** Null until the card processor has accepted it. */
    paidAt: moment(),
    ...dueColumns(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.paymentId),
    index().on(table.orderId),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
    check('refunds_are_positive', sql`${table.amountCents} > 0`),
  ],
);

export type PaymentRow = Omit<typeof payments.$inferSelect, 'position'>;
export type RefundedUnits = Refund['lines'][number];
export type RefundRow = typeof refunds.$inferSelect;

export const dataRules = [
  shopperData(payments, {
    exportAs: 'payments',
    personal: ['cardLabel'],
    secret: ['actionUrl'],
    kept: [
      'id',
      'purpose',
      'orderId',
      'storeId',
      'amountCents',
      'method',
      'cardId',
      'status',
      'reference',
      'createdAt',
    ],
    other: ['userId', 'position', 'dueAt', 'tries'],
  }),
  shopperData(refunds, {
    exportAs: 'refunds',
    personal: ['reason'],
    kept: ['id', 'paymentId', 'orderId', 'method', 'cause', 'lines', 'portions', 'amountCents', 'createdAt', 'paidAt'],
    other: ['userId', 'position', 'dueAt', 'tries'],
  }),
];
