import { isNotNull, sql } from 'drizzle-orm';
import { bigint, check, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { cents, dueColumns, moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { cards } from '../cards/schema';
import { shopperData } from '../../db/personal-data';

/** One attempt to take money from a card. Its id is the key that the processor sees. */
export const charges = pgTable(
  'charges',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    purpose: text({ enum: ['order', 'topup', 'store_request'] }).notNull(),
    orderId: uuid(),
    storeId: uuid(),
    amountCents: cents().notNull(),
    state: text({ enum: ['sending', 'unknown', 'succeeded', 'declined'] }).notNull(),
    reference: text(),
    createdAt: moment().notNull(),
    ...dueColumns(),
  },
  (table) => [
    index().on(table.userId, table.state, table.createdAt),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
    uniqueIndex('charges_once_per_order')
      .on(table.orderId)
      .where(sql`${table.state} <> 'declined'`),
    check('charges_are_positive', sql`${table.amountCents} > 0`),
  ],
);

/** Money that we owe to a card. Its id is the key that the processor sees, and the reference that people quote. */
export const debts = pgTable(
  'debts',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    kind: text({ enum: ['refund', 'payout'] }).notNull(),
    chargeId: uuid()
      .notNull()
      .unique()
      .references(() => charges.id),
    amountCents: cents().notNull(),
    createdAt: moment().notNull(),
    paidAt: moment(),
    ...dueColumns(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
    check('debts_are_positive', sql`${table.amountCents} > 0`),
  ],
);

export const dataRules = [
  shopperData(charges, {
    exportAs: 'cardCharges',
    kept: ['id', 'cardId', 'purpose', 'orderId', 'storeId', 'amountCents', 'state', 'reference', 'createdAt'],
    other: ['userId', 'position', 'dueAt', 'tries'],
  }),
  shopperData(debts, {
    exportAs: 'cardRefunds',
    kept: ['id', 'kind', 'chargeId', 'amountCents', 'createdAt', 'paidAt'],
    other: ['userId', 'position', 'dueAt', 'tries'],
  }),
];
