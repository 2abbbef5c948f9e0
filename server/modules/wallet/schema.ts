import { sql } from 'drizzle-orm';
import { check, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { WalletTxn } from '../../../core/contract/payments';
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

export const dataRules = [
  shopperData(walletEntries, {
    exportAs: 'walletEntries',
    kept: ['id', 'type', 'amountCents', 'balanceCents', 'orderId', 'storeId', 'at'],
    other: ['userId', 'position'],
  }),
];
