import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { WalletTxn } from '../../../core/contract/payments';
import { formatCents } from '../../../core/rules/money';
import { readCursor, toPage } from '../../db/paging';
import { walletEntries } from './schema';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';

interface NewEntry {
  id?: string;
  userId: string;
  type: WalletTxn['type'];
  /** Negative for money that leaves the wallet. */
  amountCents: number;
  orderId?: string | null;
  storeId?: string | null;
  at: Date;
}

/** Adds the entry that follows the wallet's last one, unless that would overdraw it. */
const append = perDatabase((db) => {
  const given = (name: keyof NewEntry): SQL.Aliased => sql`${sql.placeholder(name)}`.as(name);
  const last = db
    .select({ position: walletEntries.position, balanceCents: walletEntries.balanceCents })
    .from(walletEntries)
    .where(eq(walletEntries.userId, sql.placeholder('userId')))
    .orderBy(desc(walletEntries.position))
    .limit(1)
    .as('last');
  const balanceCents = sql`coalesce(max(${last.balanceCents}), 0) + ${sql.placeholder('amountCents')}::bigint`;
  const next = db
    .select({
      id: given('id'),
      userId: given('userId'),
      position: sql`coalesce(max(${last.position}), 0) + 1`.as('position'),
      type: given('type'),
      amountCents: given('amountCents'),
      balanceCents: balanceCents.as('balanceCents'),
      orderId: given('orderId'),
      storeId: given('storeId'),
      at: given('at'),
    })
    .from(last)
    .having(sql`${balanceCents} >= 0`);
  return db.insert(walletEntries).select(next).returning({ id: walletEntries.id }).prepare('append_wallet_entry');
});

export function walletTooLow(balanceCents: number): Refusal {
  return new Refusal('wallet_too_low', 'The wallet holds too little', { balance: formatCents(balanceCents) });
}

/** The only way to change a balance. The caller holds the shopper's lock. */
export async function appendEntry(tx: Db, entry: NewEntry): Promise<void> {
  const written = await append(tx).execute({ id: randomUUID(), orderId: null, storeId: null, ...entry });
  if (written.length === 0) throw walletTooLow((await readWallet(tx, entry.userId)).balanceCents);
}

export async function readWallet(db: Db, userId: string): Promise<{ balanceCents: number; entries: number }> {
  const [last] = await db
    .select({ balanceCents: walletEntries.balanceCents, entries: walletEntries.position })
    .from(walletEntries)
    .where(eq(walletEntries.userId, userId))
    .orderBy(desc(walletEntries.position))
    .limit(1);
  return last ?? { balanceCents: 0, entries: 0 };
}

export async function balanceAfterEntry(db: Db, id: string): Promise<number | undefined> {
  const [entry] = await db.select().from(walletEntries).where(eq(walletEntries.id, id));
  return entry?.balanceCents;
}

function toWalletTxn({ id, userId, type, amountCents, orderId, at }: typeof walletEntries.$inferSelect): WalletTxn {
  return { id, userId, type, amount: formatCents(amountCents), orderId, at: at.toISOString() };
}

/** The first page and its balance come from one read, so they always agree. */
export async function listEntries(
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<WalletTxn> & { balance: string }> {
  const before = readCursor(query.cursor, z.int32());
  const rows = await db
    .select()
    .from(walletEntries)
    .where(and(eq(walletEntries.userId, userId), before === undefined ? undefined : lt(walletEntries.position, before)))
    .orderBy(desc(walletEntries.position))
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit, (last) => last.position);
  const newest = before === undefined ? rows[0] : await readWallet(db, userId);
  return { items: items.map(toWalletTxn), nextCursor, balance: formatCents(newest?.balanceCents ?? 0) };
}

export async function purgeEntries(tx: Db, userId: string): Promise<void> {
  await tx.delete(walletEntries).where(eq(walletEntries.userId, userId));
}
