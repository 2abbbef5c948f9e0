import { and, eq, gte, inArray, isNotNull, lt, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PaymentMethod } from '../../../core/rules/payment-state';
import type { RateTotal } from '../../../core/rules/vat';
import { DAY_MS } from '../../../core/rules/wall-clock';
import type { Db } from '../../db/types';
import { salesDays, salesEntries } from './schema';

export interface JournalTotal extends RateTotal {
  method: PaymentMethod;
  isRefund: boolean;
}

export type Figure = Exclude<keyof RateTotal, 'rate'>;

const entryIsRefund = isNotNull(salesEntries.refundId).mapWith(Boolean);
const entryDay = sql<Date>`date_trunc('day', ${salesEntries.at}, 'UTC')`;

function sums(table: Record<Figure, SQLWrapper>, sign: 1 | -1 = 1): Record<Figure, SQL.Aliased<number>> {
  const of = (figure: Figure): SQL.Aliased<number> => sql`${sign} * sum(${table[figure]})`.mapWith(Number).as(figure);
  return {
    grossCents: of('grossCents'),
    depositCents: of('depositCents'),
    feeCents: of('feeCents'),
    vatCents: of('vatCents'),
  };
}

/** Adds entries to the sums of their days, or takes them out. Rows are locked in order, so callers cannot deadlock. */
async function changeDays(tx: Db, entries: SQL, sign: 1 | -1): Promise<void> {
  const { storeId, method, rate } = salesEntries;
  const key = [storeId, entryDay, entryIsRefund, method, rate];
  await tx
    .insert(salesDays)
    .select(
      tx
        .select({
          storeId,
          day: entryDay.as('day'),
          isRefund: entryIsRefund.as('is_refund'),
          method,
          rate,
          ...sums(salesEntries, sign),
        })
        .from(salesEntries)
        .where(entries)
        .groupBy(...key)
        .orderBy(...key),
    )
    .onConflictDoUpdate({
      target: [salesDays.storeId, salesDays.day, salesDays.isRefund, salesDays.method, salesDays.rate],
      set: {
        grossCents: sql`${salesDays.grossCents} + excluded.gross_cents`,
        depositCents: sql`${salesDays.depositCents} + excluded.deposit_cents`,
        feeCents: sql`${salesDays.feeCents} + excluded.fee_cents`,
        vatCents: sql`${salesDays.vatCents} + excluded.vat_cents`,
      },
    });
}

export async function appendSalesEntries(tx: Db, entries: (typeof salesEntries.$inferInsert)[]): Promise<void> {
  if (entries.length === 0) return;
  const added = await tx.insert(salesEntries).values(entries).returning({ id: salesEntries.id });
  const ids = added.map(({ id }) => id);
  await changeDays(tx, inArray(salesEntries.id, ids), 1);
}

/** `orderIds` is a subquery. */
export async function purgeSalesEntries(tx: Db, orderIds: SQLWrapper): Promise<void> {
  const ofOrders = inArray(salesEntries.orderId, orderIds);
  await changeDays(tx, ofOrders, -1);
  await tx.delete(salesEntries).where(ofOrders);
}

/** Whole days come from their sums, and the hours before and after them from the journal. The lowest rate is first. */
export function sumJournal(db: Db, storeId: string, start: Date, end: Date): Promise<JournalTotal[]> {
  const firstMidnight = new Date(Math.min(Math.ceil(start.getTime() / DAY_MS) * DAY_MS, end.getTime()));
  const lastMidnight = new Date(Math.max(Math.floor(end.getTime() / DAY_MS) * DAY_MS, start.getTime()));
  const { at, method, rate } = salesEntries;
  const isAtAnEnd = or(and(gte(at, start), lt(at, firstMidnight)), and(gte(at, lastMidnight), lt(at, end)));
  const hours = db
    .select({ rate, method, isRefund: entryIsRefund, ...sums(salesEntries) })
    .from(salesEntries)
    .where(and(eq(salesEntries.storeId, storeId), isAtAnEnd))
    .groupBy(rate, method, entryIsRefund);
  const days = db
    .select({ rate: salesDays.rate, method: salesDays.method, isRefund: salesDays.isRefund, ...sums(salesDays) })
    .from(salesDays)
    .where(and(eq(salesDays.storeId, storeId), gte(salesDays.day, firstMidnight), lt(salesDays.day, lastMidnight)))
    .groupBy(salesDays.rate, salesDays.method, salesDays.isRefund);
  return hours.unionAll(days).orderBy(sql`rate`);
}
