import { and, desc, eq, getTableColumns, inArray, isNull, lt, type SQL, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { WalletCredit } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { profiles } from '../../modules/accounts/schema';
import { bankEntries } from '../../modules/bank/schema';
import { walletCredits } from '../../modules/wallet/schema';

export type Credit = typeof walletCredits.$inferSelect & {
  undoneCents: number;
  name: string | null;
  senderIban: string | null;
  senderName: string | null;
};

function newestFirst(db: Db, condition: SQL | undefined, limit?: number): Promise<Credit[]> {
  const undoings = alias(walletCredits, 'undoings');
  const undone = db
    .select({ cents: sum(undoings.amountCents) })
    .from(undoings)
    .where(eq(undoings.undoes, walletCredits.id));
  const query = db
    .select({
      ...getTableColumns(walletCredits),
      undoneCents: sql`-coalesce(${undone}, 0)`.mapWith(Number),
      name: profiles.name,
      senderIban: bankEntries.senderIban,
      senderName: bankEntries.senderName,
    })
    .from(walletCredits)
    .leftJoin(profiles, and(eq(profiles.id, walletCredits.userId), isNull(profiles.deletedAt)))
    .leftJoin(bankEntries, eq(bankEntries.id, walletCredits.bankEntryId))
    .where(and(isNull(walletCredits.undoes), condition))
    .orderBy(desc(walletCredits.position));
  return limit ? query.limit(limit) : query;
}

export async function findCredit(db: Db, id: string): Promise<Credit> {
  return found((await newestFirst(db, eq(walletCredits.id, id)))[0], 'top-up');
}

export async function findCreditByKey(db: Db, requestKey: string): Promise<Credit | undefined> {
  return (await newestFirst(db, eq(walletCredits.requestKey, requestKey)))[0];
}

export function listCreditsOf(db: Db, userId: string): Promise<Credit[]> {
  return newestFirst(db, eq(walletCredits.userId, userId));
}

export function toWalletCredit({ id, source, name, amountCents, undoneCents, at }: Credit): WalletCredit {
  return { id, source, name, amount: formatCents(amountCents), undone: formatCents(undoneCents), at: at.toISOString() };
}

export async function listCredits(
  db: Db,
  { source, storeIds, cursor, limit }: PageQuery & { source?: Credit['source']; storeIds?: string[] },
): Promise<Page<WalletCredit>> {
  const before = readCursor(cursor, z.int());
  const condition = and(
    source && eq(walletCredits.source, source),
    storeIds && inArray(walletCredits.storeId, storeIds),
    before === undefined ? undefined : lt(walletCredits.position, before),
  );
  const { items, nextCursor } = toPage(await newestFirst(db, condition, limit + 1), limit, (last) => last.position);
  return { items: items.map(toWalletCredit), nextCursor };
}
