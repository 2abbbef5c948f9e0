// Counters in the database, so that a limit survives a restart and holds across servers.
import { and, lte, not, sql } from 'drizzle-orm';
import type { RefusalCode } from '../../../core/contract/refusals';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { perDatabase, placeholders } from '../../db/prepared';
import { limitCounters as counters } from './schema';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../config/secrets';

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

/** The keys of several limits, as the statements below take them. */
function keysOf(ctx: Context, limits: Limit[]): { subjectHashes: string[]; nameHashes: string[] } {
  const keys = limits.map((limit) => keyOf(ctx, limit));
  return { subjectHashes: keys.map((key) => key.subjectHash), nameHashes: keys.map((key) => key.nameHash) };
}

const given = placeholders('subjectHashes', 'nameHashes', 'ends', 'now');
// A name's hash covers its subject too, so no other pair can match.
const isGiven = sql`${counters.subjectHash} = any(${given.subjectHashes}) and ${counters.nameHash} = any(${given.nameHashes})`;
const hasEnded = lte(counters.endsAt, given.now);

const readOpen = perDatabase((db) =>
  db
    .select()
    .from(counters)
    .where(and(isGiven, not(hasEnded)))
    .prepare('open_limit_counters'),
);
const countOne = perDatabase((db) =>
  db
    .insert(counters)
    .select(
      sql`select subject, name, 1, ends_at
          from unnest(${given.subjectHashes}::text[], ${given.nameHashes}::text[], ${given.ends}::timestamptz[])
            as used (subject, name, ends_at)`,
    )
    .onConflictDoUpdate({
      target: [counters.subjectHash, counters.nameHash],
      set: {
        count: sql`case when ${hasEnded} then 1 else ${counters.count} + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${counters.endsAt} end`,
      },
    })
    .returning()
    .prepare('count_limit_use'),
);
const uncountOne = perDatabase((db) =>
  db
    .update(counters)
    .set({ count: sql`${counters.count} - 1` })
    .where(isGiven)
    .prepare('give_back_limit_use'),
);
const forget = perDatabase((db) => db.delete(counters).where(isGiven).prepare('reset_limit'));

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
  return readOpen(db).execute({ now: ctx.clock.now(), ...keysOf(ctx, limits) });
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
  const ends = limits.map((limit) => secondsAfter(now, limit.windowSeconds));
  return countOne(db).execute({ now, ends, ...keysOf(ctx, limits) });
}

/** Counts one use or refuses, atomically. Call it in a transaction, so that a refused use is not counted. */
export async function spendLimits(tx: Db, ctx: Context, limits: Limit[]): Promise<void> {
  refuseBeyond(ctx, limits, await countUse(tx, ctx, limits), 0);
}

export async function giveBackUse(tx: Db, ctx: Context, limits: Limit[]): Promise<void> {
  await uncountOne(tx).execute(keysOf(ctx, limits));
}

export async function resetLimit(db: Db, ctx: Context, limit: Limit): Promise<void> {
  await forget(db).execute(keysOf(ctx, [limit]));
}

export async function purgeLimits(db: Db, now: Date): Promise<void> {
  await db.delete(counters).where(lte(counters.endsAt, now));
}

export async function forgetAllLimits(tx: Db): Promise<void> {
  await tx.delete(counters);
}
