import { and, eq, gte, isNotNull, lt, sum } from 'drizzle-orm';
import type { PaymentMethod } from '../../../core/rules/payment-state';
import type { RateTotal } from '../../../core/rules/vat';
import type { Db } from '../../db/types';
import { salesEntries } from './schema';

export interface JournalTotal extends RateTotal {
  method: PaymentMethod;
  isRefund: boolean;
}

export async function appendSalesEntries(tx: Db, entries: (typeof salesEntries.$inferInsert)[]): Promise<void> {
  if (entries.length > 0) await tx.insert(salesEntries).values(entries);
}

export function sumJournal(db: Db, storeId: string, start: Date, end: Date): Promise<JournalTotal[]> {
  const { method, rate, at } = salesEntries;
  const isRefund = isNotNull(salesEntries.refundId);
  return db
    .select({
      rate,
      method,
      isRefund: isRefund.mapWith(Boolean),
      grossCents: sum(salesEntries.grossCents).mapWith(Number),
      depositCents: sum(salesEntries.depositCents).mapWith(Number),
      feeCents: sum(salesEntries.feeCents).mapWith(Number),
      vatCents: sum(salesEntries.vatCents).mapWith(Number),
    })
    .from(salesEntries)
    .where(and(eq(salesEntries.storeId, storeId), gte(at, start), lt(at, end)))
    .groupBy(rate, method, isRefund)
    .orderBy(rate);
}
