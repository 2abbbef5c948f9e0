import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PAYMENT_METHODS } from '../../../core/rules/payment-state';
import { cents, moment, primaryId } from '../../db/columns';
import { shopperData } from '../../db/personal-data';
import { orders } from '../orders/schema';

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
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    rate: doublePrecision(),
    grossCents: cents().notNull(),
    depositCents: cents().notNull(),
    feeCents: cents().notNull(),
    vatCents: cents().notNull(),
  },
  (table) => [index().on(table.storeId, table.at), index().on(table.orderId)],
);

export const dataRules = [
  shopperData(salesEntries, {
    exportAs: 'salesEntries',
    partOf: { table: orders, by: 'orderId' },
    kept: ['refundId', 'at', 'method', 'rate', 'grossCents', 'depositCents', 'feeCents', 'vatCents'],
    other: ['id', 'storeId', 'orderId'],
  }),
];
