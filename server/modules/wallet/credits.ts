// A "credit" is a top-up that staff record: money paid at a till or into the operator's bank account.
import { randomUUID } from 'node:crypto';
import { and, eq, gte, lt, sum } from 'drizzle-orm';
import { insertRows } from '../../db/bulk';
import type { Db } from '../../db/types';
import { appendEntry, appendTopUps } from './ledger';
import { walletCredits } from './schema';

type NewCredit = Omit<typeof walletCredits.$inferInsert, 'id' | 'undoes'>;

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
  { id, userId, source, storeId }: typeof walletCredits.$inferSelect,
  cents: number,
  at: Date,
): Promise<void> {
  const correction = { id: randomUUID(), userId, storeId, amountCents: -cents, at };
  await appendEntry(tx, { ...correction, type: 'correction' });
  await tx.insert(walletCredits).values({ ...correction, source, undoes: id });
}

export async function sumTillCredits(db: Db, storeId: string, from: Date, to: Date): Promise<number> {
  const [total] = await db
    .select({ cents: sum(walletCredits.amountCents) })
    .from(walletCredits)
    .where(
      and(
        eq(walletCredits.source, 'till'),
        eq(walletCredits.storeId, storeId),
        gte(walletCredits.at, from),
        lt(walletCredits.at, to),
      ),
    );
  return Number(total?.cents ?? 0);
}
