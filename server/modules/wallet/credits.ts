// A "credit" is a top-up that staff record: money paid at a till or into the operator's bank account.
import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, inArray, isNull, lt, type SQL, sql, sum } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { WalletCredit } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { insertRows } from '../../db/bulk';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { profiles } from '../accounts/schema';
import { bankEntries } from '../bank/schema';
import { appendEntry, appendTopUps } from './ledger';
import { walletCredits } from './schema';

type NewCredit = Omit<typeof walletCredits.$inferInsert, 'id' | 'undoes'>;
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

/** Gives the new credits' ids. The caller holds each shopper's lock. */
export async function addCredits(tx: Db, credits: NewCredit[]): Promise<string[]> {
  const rows = credits.map((credit) => ({ ...credit, id: randomUUID() }));
  await tx.execute(insertRows(walletCredits, rows));
  await appendTopUps(tx, rows);
  return rows.map(({ id }) => id);
}

/** The caller holds the shopper's lock. */
export async function takeBack(
  tx: Db,
  { id, userId, source, storeId }: Credit,
  cents: number,
  at: Date,
): Promise<void> {
  const correction = { id: randomUUID(), userId, storeId, amountCents: -cents, at };
  await appendEntry(tx, { ...correction, type: 'correction' });
  await tx.insert(walletCredits).values({ ...correction, source, undoes: id });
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
