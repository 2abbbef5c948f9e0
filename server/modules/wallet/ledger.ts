import { randomUUID } from 'node:crypto';
import { desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { WalletTxn } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { insertRows } from '../../db/bulk';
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

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- A subquery's type cannot be written out by hand.
function lastEntryOf(db: Db, userId: SQLWrapper) {
  return db
    .select({ position: walletEntries.position, balanceCents: walletEntries.balanceCents })
    .from(walletEntries)
    .where(eq(walletEntries.userId, userId))
    .orderBy(desc(walletEntries.position))
    .limit(1)
    .as('last');
}

/** Adds the entry that follows the wallet's last one, unless that would overdraw it. */
const append = perDatabase((db) => {
  const given = (name: keyof NewEntry): SQL.Aliased => sql`${sql.placeholder(name)}`.as(name);
  const last = lastEntryOf(db, sql.placeholder('userId'));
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

/** The caller holds the shopper's lock. */
export async function appendEntry(tx: Db, entry: NewEntry): Promise<void> {
  const written = await append(tx).execute({ id: randomUUID(), orderId: null, storeId: null, ...entry });
  if (written.length === 0) throw walletTooLow((await readWallet(tx, entry.userId)).balanceCents);
}

/** Many top-ups in two statements, for a bank statement. The caller holds each shopper's lock. */
export async function appendTopUps(tx: Db, topUps: (Omit<NewEntry, 'type'> & { id: string })[]): Promise<void> {
  const userIds = sql.param([...new Set(topUps.map(({ userId }) => userId))]);
  const last = lastEntryOf(tx, sql`owner`);
  const rows = await tx
    .select({ userId: sql<string>`owner`, position: last.position, balanceCents: last.balanceCents })
    .from(sql`unnest(${userIds}::uuid[]) as owner`)
    .crossJoinLateral(last);
  const ends = new Map(rows.map(({ userId, ...end }) => [userId, end]));
  const entries = topUps.map((topUp) => {
    const { position = 0, balanceCents = 0 } = ends.get(topUp.userId) ?? {};
    const end = { position: position + 1, balanceCents: balanceCents + topUp.amountCents };
    ends.set(topUp.userId, end);
    return { ...topUp, ...end, type: 'topup' as const };
  });
  await tx.execute(insertRows(walletEntries, entries));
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

export async function purgeEntries(tx: Db, userId: string): Promise<void> {
  await tx.delete(walletEntries).where(eq(walletEntries.userId, userId));
}
