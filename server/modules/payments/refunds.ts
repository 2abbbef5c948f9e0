import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { OwedItem } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import { claimDue } from '../../db/due';
import type { Db } from '../../db/types';
import { payments, type RefundRow, refunds } from './schema';

const isUnsent = isNotNull(refunds.dueAt);

export async function insertRefund(tx: Db, refund: typeof refunds.$inferInsert): Promise<RefundRow> {
  const [row] = await tx.insert(refunds).values(refund).returning();
  return row!;
}

export function claimUnsentRefunds(db: Db, now: Date): Promise<RefundRow[]> {
  return claimDue(db, refunds, now);
}

export async function markRefundSent(tx: Db, id: string, now: Date): Promise<boolean> {
  const sent = await tx
    .update(refunds)
    .set({ paidAt: now, dueAt: null })
    .where(and(eq(refunds.id, id), isUnsent))
    .returning();
  return sent.length > 0;
}

export async function cardsAwaitingRefund(db: Db, userId: string): Promise<(string | null)[]> {
  const rows = await db
    .selectDistinct({ cardId: payments.cardId })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(eq(refunds.userId, userId), isUnsent));
  return rows.map((row) => row.cardId);
}

export function describeRefund(refund: RefundRow): OwedItem {
  const { id, cause, amountCents, tries, createdAt } = refund;
  const kind = cause === 'payout' ? 'payout' : 'refund';
  const payee = { to: 'card', iban: null, holder: null, claimCode: null } as const;
  return { ...payee, reference: id, kind, amount: formatCents(amountCents), tries, createdAt: createdAt.toISOString() };
}

export function listUnsentRefunds(db: Db, afterPosition: number, limit: number): Promise<RefundRow[]> {
  return db
    .select()
    .from(refunds)
    .where(and(isUnsent, gt(refunds.position, afterPosition)))
    .orderBy(refunds.position)
    .limit(limit);
}

export function listRefunds(db: Db, userId: string): Promise<RefundRow[]> {
  return db.select().from(refunds).where(eq(refunds.userId, userId)).orderBy(refunds.position);
}

export async function purgeRefunds(tx: Db, userId: string): Promise<void> {
  await tx.delete(refunds).where(eq(refunds.userId, userId));
}
