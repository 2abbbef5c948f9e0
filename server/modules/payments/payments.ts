// A "charge" is a payment by card.
import { and, desc, eq, gt, gte, inArray, lt, notExists, type SQL, sql, sum } from 'drizzle-orm';
import { IN_FLIGHT_STATUSES, type PaymentStatus, statusesBefore } from '../../../core/rules/payment-state';
import { secondsAfter } from '../../adapters/clock';
import { claimDue } from '../../db/due';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { type PaymentRow, payments, refunds } from './schema';

/** How long a charge in flight holds up a deletion, or the closing of its order. One that lands later is refunded. */
export const IN_FLIGHT_SECONDS = 900;
const DECLINES_MAX = 5;
const DECLINE_WINDOW_SECONDS = 600;

const isCharge = eq(payments.method, 'card');

function newestFirst(db: Db, ...conditions: (SQL | undefined)[]): Promise<PaymentRow[]> {
  return db
    .select()
    .from(payments)
    .where(and(...conditions))
    .orderBy(desc(payments.position));
}

/** A charge in flight may yet be declined, so it counts too. Otherwise many at once would all pass. */
export async function refuseAfterRepeatedDeclines(db: Db, userId: string, now: Date): Promise<void> {
  const since = secondsAfter(now, -DECLINE_WINDOW_SECONDS);
  const declines = await newestFirst(
    db,
    eq(payments.userId, userId),
    inArray(payments.status, ['declined', ...IN_FLIGHT_STATUSES]),
    gt(payments.createdAt, since),
  );
  const oldestCounted = declines[DECLINES_MAX - 1];
  if (!oldestCounted) return;
  const retryInSeconds = Math.ceil((oldestCounted.createdAt.getTime() - since.getTime()) / 1000);
  throw new Refusal('too_many_requests', 'Too many card payments were declined or are under way', { retryInSeconds });
}

export async function insertPayment(tx: Db, payment: PaymentRow): Promise<void> {
  await tx.insert(payments).values(payment);
}

export async function findPayment(db: Db, id: string): Promise<PaymentRow | undefined> {
  return (await newestFirst(db, eq(payments.id, id)))[0];
}

/** Gives the payment if it could make this move, so only one of several callers acts on it. `dueAt` is when to look again. */
export async function movePayment(
  tx: Db,
  id: string,
  status: PaymentStatus,
  changes: Partial<Pick<PaymentRow, 'reference' | 'dueAt' | 'tries' | 'actionUrl'>> = {},
): Promise<PaymentRow | undefined> {
  const [moved] = await tx
    .update(payments)
    .set({ status, dueAt: null, actionUrl: null, ...changes })
    .where(and(eq(payments.id, id), inArray(payments.status, statusesBefore(status))))
    .returning();
  return moved;
}

/** Does nothing if the payment has left this status meanwhile. */
export async function setNextLookUp(db: Db, { id, status }: PaymentRow, dueAt: Date | null): Promise<void> {
  await db
    .update(payments)
    .set({ dueAt })
    .where(and(eq(payments.id, id), eq(payments.status, status)));
}

export function claimUnknownCharges(db: Db, now: Date): Promise<PaymentRow[]> {
  return claimDue(db, payments, now);
}

export function listChargesInFlight(db: Db, userId: string): Promise<PaymentRow[]> {
  return newestFirst(db, eq(payments.userId, userId), inArray(payments.status, IN_FLIGHT_STATUSES));
}

/** Newest first, and only as many as it takes to cover `cents`. */
export function listTopUps(db: Db, userId: string, cents: number): Promise<PaymentRow[]> {
  const { id, amountCents, position } = payments;
  const newerCents = sql`sum(${amountCents}) over (order by ${position} desc) - ${amountCents}`.as('newer_cents');
  const topUps = db
    .select({ id, newerCents })
    .from(payments)
    .where(and(eq(payments.userId, userId), eq(payments.status, 'succeeded'), eq(payments.purpose, 'topup')))
    .as('top_ups');
  return newestFirst(db, inArray(id, db.select({ id: topUps.id }).from(topUps).where(lt(topUps.newerCents, cents))));
}

/** What a store took, and kept, on requests for an amount alone. */
export function sumPaymentsWithoutOrder(
  db: Db,
  storeId: string,
  start: Date,
  end: Date,
): Promise<{ method: PaymentRow['method']; grossCents: number }[]> {
  return db
    .select({ method: payments.method, grossCents: sum(payments.amountCents).mapWith(Number) })
    .from(payments)
    .where(
      and(
        eq(payments.purpose, 'store_request'),
        eq(payments.storeId, storeId),
        gte(payments.createdAt, start),
        lt(payments.createdAt, end),
        eq(payments.status, 'succeeded'),
        notExists(db.select().from(refunds).where(eq(refunds.paymentId, payments.id))),
      ),
    )
    .groupBy(payments.method);
}

export function countCharges(db: Db, userId: string): Promise<number> {
  return db.$count(payments, and(eq(payments.userId, userId), isCharge));
}

export async function purgePayments(tx: Db, userId: string): Promise<void> {
  await tx.delete(payments).where(eq(payments.userId, userId));
}
