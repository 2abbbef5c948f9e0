import { isNull, sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { WalletTxn } from '../../../core/contract/wallet';
import { cents, moment, primaryId } from '../../db/columns';
import { profiles } from '../accounts/schema';
import { shopperData } from '../../db/personal-data';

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
    check('wallet_is_never_overdrawn', sql`${table.balanceCents} >= 0`),
  ],
);

export const wallets = pgTable('wallets', {
  userId: uuid()
    .primaryKey()
    .references(() => profiles.id),
  /** Names the wallet at the bank and at the till. It can only put money in. */
  reference: text().notNull().unique(),
  /** Given with a request for deletion, for money that has no card or account to go back to. */
  payoutIban: text(),
});

/** A top-up at a till or by transfer, or with a negative amount its undoing. Its id is that of its wallet entry. */
export const walletCredits = pgTable(
  'wallet_credits',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    source: text({ enum: ['bank', 'till'] }).notNull(),
    amountCents: cents().notNull(),
    storeId: uuid(),
    bankEntryId: uuid(),
    undoes: uuid(),
    /** The idempotency key of the request from the till. */
    requestKey: text().unique(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.undoes), index().on(table.source, table.position)],
);

/** A part of a deleted shopper's balance that staff pay back themselves: to `iban`, or at a till against `claimCode`. */
export const manualPayouts = pgTable(
  'manual_payouts',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    amountCents: cents().notNull(),
    iban: text(),
    holder: text(),
    claimCode: text(),
    createdAt: moment().notNull(),
    paidAt: moment(),
  },
  (table) => [index().on(table.userId), index().on(table.position).where(isNull(table.paidAt))],
);

export const dataRules = [
  shopperData(wallets, { exportAs: 'walletReferences', personal: ['reference', 'payoutIban'], other: ['userId'] }),
  shopperData(walletCredits, {
    exportAs: 'walletCredits',
    kept: ['id', 'source', 'amountCents', 'storeId', 'bankEntryId', 'undoes', 'at'],
    other: ['userId', 'position', 'requestKey'],
  }),
  // Deletion itself makes these rows. Their IBAN, holder and claim code are erased when the payout is marked paid.
  shopperData(manualPayouts, {
    exportAs: 'payouts',
    kept: ['id', 'amountCents', 'createdAt', 'paidAt', 'iban', 'holder', 'claimCode'],
    other: ['userId', 'position'],
  }),
  shopperData(walletEntries, {
    exportAs: 'walletEntries',
    kept: ['id', 'type', 'amountCents', 'balanceCents', 'orderId', 'storeId', 'at'],
    other: ['userId', 'position'],
  }),
];
