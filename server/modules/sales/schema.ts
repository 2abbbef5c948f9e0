import { boolean, doublePrecision, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { PAYMENT_METHODS } from '../../../core/rules/payment-state';
import { cents, moment, primaryId } from '../../db/columns';
import { noShopperData, shopperData } from '../../db/personal-data';
import { orders } from '../orders/schema';

const totalColumns = {
  method: text({ enum: PAYMENT_METHODS }).notNull(),
  rate: doublePrecision(),
  grossCents: cents().notNull(),
  depositCents: cents().notNull(),
  feeCents: cents().notNull(),
  vatCents: cents().notNull(),
};

/** The sales journal, which reports add up: a row for each VAT rate of a sale, or, negative, of a refund. Append-only. */
export const salesEntries = pgTable(
  'sales_entries',
  {
    id: primaryId(),
    storeId: uuid().notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    refundId: uuid(),
    at: moment().notNull(),
    ...totalColumns,
  },
  (table) => [index().on(table.storeId, table.at), index().on(table.orderId)],
);

/** The journal's sums for each day, which keep a long report quick. Days are in UTC, since a store's zone can change. */
export const salesDays = pgTable(
  'sales_days',
  { storeId: uuid().notNull(), day: moment().notNull(), isRefund: boolean().notNull(), ...totalColumns },
  (table) => [
    unique('sales_days_key').on(table.storeId, table.day, table.isRefund, table.method, table.rate).nullsNotDistinct(),
  ],
);

export const dataRules = [
  noShopperData(salesDays, [
    'storeId',
    'day',
    'isRefund',
    'method',
    'rate',
    'grossCents',
    'depositCents',
    'feeCents',
    'vatCents',
  ]),
  shopperData(salesEntries, {
    exportAs: 'salesEntries',
    partOf: { table: orders, by: 'orderId' },
    kept: ['refundId', 'at', 'method', 'rate', 'grossCents', 'depositCents', 'feeCents', 'vatCents'],
    other: ['id', 'storeId', 'orderId'],
  }),
];
