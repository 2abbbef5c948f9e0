import { and, desc, eq, gt, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { ChargeOutcome } from '../../adapters/card-processor';
import { secondsAfter } from '../../adapters/clock';
import { claimDue } from '../../db/due';
import { charges } from './schema';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';

export type Charge = typeof charges.$inferSelect;
export type NewCharge = Pick<Charge, 'id' | 'userId' | 'cardId' | 'purpose' | 'amountCents'> &
  Partial<Pick<Charge, 'orderId' | 'storeId'>>;

/** How long an unsettled charge holds up a deletion, or the closing of its order. One that lands later is refunded. */
export const IN_FLIGHT_SECONDS = 900;
const DECLINES_MAX = 5;
const DECLINE_WINDOW_SECONDS = 600;
/** Longer than the processor may take, so that only a charge whose server died is picked up unasked. */
const ABANDONED_AFTER_SECONDS = 30;
const ASK_AGAIN_AFTER_SECONDS = 5;

const isUnsettled = inArray(charges.state, ['sending', 'unknown']);

function newestFirst(db: Db, ...conditions: (SQL | undefined)[]): Promise<Charge[]> {
  return db
    .select()
    .from(charges)
    .where(and(...conditions))
    .orderBy(desc(charges.position));
}

export async function refuseAfterRepeatedDeclines(db: Db, userId: string, now: Date): Promise<void> {
  const since = secondsAfter(now, -DECLINE_WINDOW_SECONDS);
  const declines = await newestFirst(
    db,
    eq(charges.userId, userId),
    eq(charges.state, 'declined'),
    gt(charges.createdAt, since),
  );
  const oldestCounted = declines[DECLINES_MAX - 1];
  if (!oldestCounted) return;
  const retryInSeconds = Math.ceil((oldestCounted.createdAt.getTime() - since.getTime()) / 1000);
  throw new Refusal('too_many_requests', 'Too many card payments were declined', { retryInSeconds });
}

export async function insertCharge(tx: Db, charge: NewCharge, now: Date): Promise<Charge> {
  const dueAt = secondsAfter(now, ABANDONED_AFTER_SECONDS);
  const [row] = await tx
    .insert(charges)
    .values({ ...charge, state: 'sending', createdAt: now, dueAt })
    .returning();
  return row!;
}

export async function findCharge(db: Db, id: string): Promise<Charge | undefined> {
  return (await newestFirst(db, eq(charges.id, id)))[0];
}

export async function findChargeThatPaid(db: Db, orderId: string): Promise<Charge | undefined> {
  return (await newestFirst(db, eq(charges.orderId, orderId), eq(charges.state, 'succeeded')))[0];
}

export async function markChargeUnknown(db: Db, id: string, now: Date): Promise<void> {
  await db
    .update(charges)
    .set({ state: 'unknown', dueAt: secondsAfter(now, ASK_AGAIN_AFTER_SECONDS) })
    .where(and(eq(charges.id, id), eq(charges.state, 'sending')));
}

export function claimUnknownCharges(db: Db, now: Date): Promise<Charge[]> {
  return claimDue(db, charges, now);
}

/** Gives the charge to the one caller that settled it, and nothing to any later one. */
export async function markChargeSettled(tx: Db, id: string, outcome: ChargeOutcome): Promise<Charge | undefined> {
  const reference = outcome.status === 'succeeded' ? outcome.reference : null;
  const [settled] = await tx
    .update(charges)
    .set({ state: outcome.status, reference, dueAt: null })
    .where(and(eq(charges.id, id), isUnsettled))
    .returning();
  return settled;
}

export function listUnsettledCharges(db: Db, userId: string): Promise<Charge[]> {
  return newestFirst(db, eq(charges.userId, userId), isUnsettled);
}

/** Newest first, and only as many as it takes to cover `cents`. */
export function listTopUps(db: Db, userId: string, cents: number): Promise<Charge[]> {
  const { id, amountCents, position } = charges;
  const newerCents = sql`sum(${amountCents}) over (order by ${position} desc) - ${amountCents}`.as('newer_cents');
  const topUps = db
    .select({ id, newerCents })
    .from(charges)
    .where(and(eq(charges.userId, userId), eq(charges.state, 'succeeded'), eq(charges.purpose, 'topup')))
    .as('top_ups');
  return newestFirst(db, inArray(id, db.select({ id: topUps.id }).from(topUps).where(lt(topUps.newerCents, cents))));
}

export function countCharges(db: Db, userId: string): Promise<number> {
  return db.$count(charges, eq(charges.userId, userId));
}

export function listCharges(db: Db, userId: string): Promise<Charge[]> {
  return newestFirst(db, eq(charges.userId, userId));
}

export async function purgeCharges(tx: Db, userId: string): Promise<void> {
  await tx.delete(charges).where(eq(charges.userId, userId));
}
