import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { WalletTxn } from '../../../core/contract/payments';
import { formatCents } from '../../../core/rules/money';
import { readCursor, toPage } from '../../db/paging';
import { walletEntries } from './schema';
import { statement } from '../../db/statement';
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

const value = sql.placeholder;
const append = statement<Required<NewEntry>, { id: string }>(
  'append_wallet_entry',
  sql`with last as (
        select position, balance_cents from wallet_entries where user_id = ${value('userId')} order by position desc limit 1
      ), next as (
        select coalesce(max(position), 0) + 1 as position,
               coalesce(max(balance_cents), 0) + ${value('amountCents')}::bigint as balance_cents
        from last
      )
      insert into wallet_entries (id, user_id, position, type, amount_cents, balance_cents, order_id, store_id, at)
      select ${value('id')}, ${value('userId')}, position, ${value('type')}, ${value('amountCents')}, balance_cents,
             ${value('orderId')}, ${value('storeId')}, ${value('at')}
      from next where balance_cents >= 0
      returning id`,
);

export function walletTooLow(balanceCents: number): Refusal {
  return new Refusal('wallet_too_low', 'The wallet holds too little', { balance: formatCents(balanceCents) });
}

/** The only way to change a balance. The caller holds the shopper's lock. */
export async function appendEntry(tx: Db, entry: NewEntry): Promise<void> {
  const written = await append(tx, { id: randomUUID(), orderId: null, storeId: null, ...entry });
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
