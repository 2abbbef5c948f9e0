// For an account that a restore brought back after its deletion. These close its books and move no money.
import { and, eq, isNotNull, isNull, notInArray } from 'drizzle-orm';
import type { Db } from '../../db/types';
import { payments, refunds } from './schema';

/** Asking the processor again could find a success, which would then be refunded a second time. */
export async function giveUpCharges(tx: Db, userId: string): Promise<void> {
  await tx
    .update(payments)
    .set({ status: 'declined', dueAt: null })
    .where(and(eq(payments.userId, userId), isNotNull(payments.dueAt)));
}

export async function markRefundsPaidExcept(tx: Db, userId: string, refundIds: string[], now: Date): Promise<void> {
  await tx
    .update(refunds)
    .set({ paidAt: now, dueAt: null })
    .where(and(eq(refunds.userId, userId), isNull(refunds.paidAt), notInArray(refunds.id, refundIds)));
}
