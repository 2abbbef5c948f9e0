import { eq, lte } from 'drizzle-orm';
import { secondsAfter } from '../../adapters/clock';
import type { Db } from '../../db/types';
import { deletionVisits as visits } from './schema';

type Visit = typeof visits.$inferSelect;

const LIFETIME_SECONDS = 86_400;

/** Starts a visit at its code, or takes an earlier one back there. */
export async function startVisit(tx: Db, keyHash: string, attemptId: string, now: Date): Promise<void> {
  const fresh = { attemptId, userId: null, decided: false, expiresAt: secondsAfter(now, LIFETIME_SECONDS) };
  await tx
    .insert(visits)
    .values({ keyHash, ...fresh })
    .onConflictDoUpdate({ target: visits.keyHash, set: fresh });
}

export async function findVisit(db: Db, keyHash: string): Promise<Visit | undefined> {
  const [visit] = await db.select().from(visits).where(eq(visits.keyHash, keyHash));
  return visit;
}

export async function updateVisit(tx: Db, keyHash: string, changes: Partial<Visit>): Promise<void> {
  await tx.update(visits).set(changes).where(eq(visits.keyHash, keyHash));
}

export async function purgeVisits(db: Db, now: Date): Promise<void> {
  await db.delete(visits).where(lte(visits.expiresAt, now));
}
