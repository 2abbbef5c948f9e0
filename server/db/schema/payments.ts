import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Funds } from '../../../core/contract/orders';
import type { WalletTxn } from '../../../core/contract/payments';
import { cents, dueColumns, moment, primaryId } from '../columns';
import { profiles } from './accounts';

/** A card that is no longer saved comes due, to be forgotten by the processor. */
export const cards = pgTable(
  'cards',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    state: text({ enum: ['saved', 'one_off', 'removed'] }).notNull(),
    tokenRef: text(),
    details: jsonb().$type<{ brand: string; last4: string; expMonth: number; expYear: number }>(),
    isDefault: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    ...dueColumns(),
  },
  (table) => [index().on(table.userId), index().on(table.dueAt).where(isNotNull(table.dueAt))],
);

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

/** Append-only. Each entry follows the one before it and carries the sum so far, so two writers cannot both spend it. */
export const walletEntries = pgTable(
  'wallet_entries',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    position: integer().notNull(),
    type: text().$type<WalletTxn['type']>().notNull(),
    amountCents: cents().notNull(),
    balanceCents: cents().notNull(),
    orderId: uuid(),
    storeId: uuid(),
    at: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.position),
    uniqueIndex().on(table.orderId, table.type).where(isNotNull(table.orderId)),
    check('wallet_is_never_overdrawn', sql`${table.balanceCents} >= 0`),
  ],
);

export const qrCodes = pgTable(
  'qr_codes',
  {
    reference: text().primaryKey(),
    kind: text({ enum: ['request', 'pay_code'] }).notNull(),
    storeId: uuid().notNull(),
    orderId: uuid(),
    /** Null for a store's request that anyone may pay, until someone does. */
    userId: uuid().references(() => profiles.id),
    amountCents: cents().notNull(),
    /** What a pay-code lets staff take the money from. */
    funds: jsonb().$type<Funds>(),
    expiresAt: moment().notNull(),
    /** The payment that used the code. */
    paymentId: uuid().unique(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Idempotency keys. A key points at what its request made, and holds nothing of the request but a keyed hash. */
export const requestKeys = pgTable(
  'request_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => profiles.id),
    key: text().notNull(),
    kind: text({ enum: ['order', 'retry', 'topup', 'store_request', 'withdrawn'] }).notNull(),
    orderId: uuid(),
    fingerprint: text().notNull(),
    resultId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
