// Counters in the database, so that a limit survives a restart and holds across servers.
import { and, eq, gt, inArray, lte, or, type SQL, sql } from 'drizzle-orm';
import type { RefusalCode } from '../../../core/contract/refusals';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { limitCounters as counters } from '../../db/schema';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../secrets';

/** At most `max` uses in a window that opens with the first use. */
export interface Limit {
  /** Who or what is limited: a user id, an e-mail address or an IP address. */
  subject: string;
  name: string;
  max: number;
  windowSeconds: number;
  refusal?: RefusalCode;
}

type Key = Pick<typeof counters.$inferSelect, 'subjectHash' | 'nameHash'>;
type Counter = typeof counters.$inferSelect;

function keyOf(ctx: Context, { subject, name }: Limit): Key {
  return { subjectHash: keyedHash(ctx, 'limit', subject), nameHash: keyedHash(ctx, 'limit', subject, name) };
}

function anyOf(ctx: Context, limits: Limit[]): SQL | undefined {
  const keys = limits.map((limit) => keyOf(ctx, limit));
  return or(...keys.map((key) => and(eq(counters.subjectHash, key.subjectHash), eq(counters.nameHash, key.nameHash))));
}

function refuseBeyond(ctx: Context, limits: Limit[], rows: Counter[], usesToCome: number): void {
  for (const limit of limits) {
    const { nameHash } = keyOf(ctx, limit);
    const counter = rows.find((row) => row.nameHash === nameHash);
    if (!counter || counter.count + usesToCome <= limit.max) continue;
    const retryInSeconds = Math.max(1, Math.ceil((counter.endsAt.getTime() - ctx.clock.now().getTime()) / 1000));
    throw new Refusal(limit.refusal ?? 'too_many_requests', `Try again in ${retryInSeconds} s`, { retryInSeconds });
  }
}

function openCounters(db: Db, ctx: Context, limits: Limit[]): Promise<Counter[]> {
  return db
    .select()
    .from(counters)
    .where(and(anyOf(ctx, limits), gt(counters.endsAt, ctx.clock.now())));
}

/** Refuses if a limit is used up. Counts nothing. */
export async function checkLimits(db: Db, ctx: Context, limits: Limit[]): Promise<void> {
  refuseBeyond(ctx, limits, await openCounters(db, ctx, limits), 1);
}

export async function isUsedUp(db: Db, ctx: Context, limit: Limit): Promise<boolean> {
  const [counter] = await openCounters(db, ctx, [limit]);
  return counter !== undefined && counter.count >= limit.max;
}

/** Counts one use. Never refuses. */
export async function countUse(db: Db, ctx: Context, limits: Limit[]): Promise<Counter[]> {
  const now = ctx.clock.now();
  const ended = lte(counters.endsAt, now);
  return db
    .insert(counters)
    .values(limits.map((limit) => ({ ...keyOf(ctx, limit), count: 1, endsAt: secondsAfter(now, limit.windowSeconds) })))
    .onConflictDoUpdate({
      target: [counters.subjectHash, counters.nameHash],
      set: {
        count: sql`case when ${ended} then 1 else ${counters.count} + 1 end`,
        endsAt: sql`case when ${ended} then excluded.ends_at else ${counters.endsAt} end`,
      },
    })
    .returning();
}

/** Counts one use or refuses, atomically. Call it in a transaction, so that a refused use is not counted. */
export async function spendLimits(tx: Db, ctx: Context, limits: Limit[]): Promise<void> {
  refuseBeyond(ctx, limits, await countUse(tx, ctx, limits), 0);
}

export async function giveBackUse(tx: Db, ctx: Context, limits: Limit[]): Promise<void> {
  await tx
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(anyOf(ctx, limits));
}

export async function resetLimit(db: Db, ctx: Context, limit: Limit): Promise<void> {
  await db.delete(counters).where(anyOf(ctx, [limit]));
}

export async function eraseLimits(tx: Db, ctx: Context, subjects: string[]): Promise<void> {
  const hashes = subjects.map((subject) => keyedHash(ctx, 'limit', subject));
  await tx.delete(counters).where(inArray(counters.subjectHash, hashes));
}

export async function purgeLimits(db: Db, now: Date): Promise<void> {
  await db.delete(counters).where(lte(counters.endsAt, now));
}
