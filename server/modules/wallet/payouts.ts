import { randomInt } from 'node:crypto';
import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { OwedItem } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { inGroupsOfFour } from '../../../core/rules/wallet-reference';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { manualPayouts } from './schema';

type PayoutRow = typeof manualPayouts.$inferSelect;
type NewPayout = Pick<PayoutRow, 'userId' | 'amountCents' | 'iban' | 'holder' | 'createdAt'>;

const isUnpaid = isNull(manualPayouts.paidAt);

export function describePayout({ id, amountCents, iban, holder, claimCode, createdAt }: PayoutRow): OwedItem {
  const payee = { to: iban ? 'bank' : 'till', iban, holder, claimCode } as const;
  return {
    reference: id,
    kind: 'payout',
    amount: formatCents(amountCents),
    tries: 0,
    createdAt: createdAt.toISOString(),
    ...payee,
  };
}

export async function insertPayout(tx: Db, payout: NewPayout): Promise<OwedItem> {
  const claimCode = payout.iban ? null : inGroupsOfFour(String(randomInt(1e11, 1e12)));
  const [row] = await tx
    .insert(manualPayouts)
    .values({ ...payout, claimCode })
    .returning();
  return describePayout(row!);
}

export function listUnpaidPayouts(db: Db, afterPosition: number, limit: number): Promise<PayoutRow[]> {
  return db
    .select()
    .from(manualPayouts)
    .where(and(isUnpaid, gt(manualPayouts.position, afterPosition)))
    .orderBy(manualPayouts.position)
    .limit(limit);
}

export function countUnpaidPayouts(db: Db, userId: string): Promise<number> {
  return db.$count(manualPayouts, and(isUnpaid, eq(manualPayouts.userId, userId)));
}

export function listPayoutsTo(db: Db, userId: string): Promise<PayoutRow[]> {
  return db.select().from(manualPayouts).where(eq(manualPayouts.userId, userId));
}

export async function listPaidPayoutIds(db: Db): Promise<string[]> {
  const rows = await db.select({ id: manualPayouts.id }).from(manualPayouts).where(isNotNull(manualPayouts.paidAt));
  return rows.map(({ id }) => id);
}

/** A repeat changes nothing. */
export async function markPayoutPaid(db: Db, id: string, now: Date): Promise<void> {
  const [paid] = await db
    .update(manualPayouts)
    .set({ paidAt: sql`coalesce(${manualPayouts.paidAt}, ${now})`, iban: null, holder: null, claimCode: null })
    .where(eq(manualPayouts.id, id))
    .returning();
  found(paid, 'payout by transfer or at the till');
}

/** A backup shows as owed what was paid after it was made. Gives how many of these it did. */
export async function markPaidAgain(tx: Db, paidIds: Set<string>, now: Date): Promise<number> {
  const owed = await tx.select({ id: manualPayouts.id }).from(manualPayouts).where(isUnpaid);
  const paid = owed.filter(({ id }) => paidIds.has(id));
  for (const { id } of paid) await markPayoutPaid(tx, id, now);
  return paid.length;
}
