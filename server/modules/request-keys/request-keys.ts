import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { profiles } from '../accounts/schema';
import { requestKeys, staffRequestKeys } from './schema';
import { perDatabase, placeholders } from '../../db/prepared';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../config/secrets';

type KeyRow = typeof requestKeys.$inferSelect;
type FirstUse = Omit<KeyRow, 'userId' | 'key'>;

type Use = Pick<KeyRow, 'fingerprint' | 'resultId'>;
type Claim = { resultId: string; isRepeat: boolean };

export interface KeyedRequest {
  userId: string;
  idempotencyKey: string;
}

/** What a request asks for. It never holds a proof. */
export interface Intent {
  kind: Exclude<KeyRow['kind'], 'withdrawn'>;
  /** The existing order that it pays. */
  orderId?: string | null;
  details: unknown;
}

const KEY_COLUMNS = placeholders('userId', 'key', 'kind', 'orderId', 'fingerprint', 'resultId');
// The update changes nothing. It makes the statement return the row that was there first.
const KEEP_FIRST = { target: [requestKeys.userId, requestKeys.key], set: placeholders('key') };

const insertOrRead = perDatabase((db) =>
  db.insert(requestKeys).values(KEY_COLUMNS).onConflictDoUpdate(KEEP_FIRST).returning().prepare('claim_request_key'),
);

const lockThenInsertOrRead = perDatabase((db) => {
  const profile = db
    .$with('profile')
    .as(db.select().from(profiles).where(eq(profiles.id, KEY_COLUMNS.userId)).for('update'));
  // The insert takes the id from the locked row, so it cannot run before the lock is held.
  const row = { ...KEY_COLUMNS, userId: sql`(select id from ${profile})` };
  const use = { fingerprint: requestKeys.fingerprint, resultId: requestKeys.resultId };
  const first = db.$with('first').as(db.insert(requestKeys).values(row).onConflictDoUpdate(KEEP_FIRST).returning(use));
  return db.with(profile, first).select().from(profile).crossJoin(first).prepare('lock_profile_and_claim_key');
});

/**
 * Takes the shopper's lock and claims the key, in one statement. `resultId` is the id for whatever the request makes:
 * its order, its charge, its wallet entry. A refusal undoes the claim along with its transaction.
 */
export async function lockAndClaimKey(
  tx: Db,
  ctx: Context,
  { userId, idempotencyKey: key }: KeyedRequest,
  { kind, orderId = null, details }: Intent,
): Promise<Claim & { profile: typeof profiles.$inferSelect }> {
  const fingerprint = keyedHash(ctx, 'request-key', JSON.stringify([kind, orderId, details]));
  const use = { userId, key, kind, orderId, fingerprint, resultId: randomUUID() };
  const { profile, first } = (await lockThenInsertOrRead(tx).execute(use))[0]!;
  return { profile, ...compareUses(first, use) };
}

/** Claims a key for staff. `details` must say what is done and to which record. */
export async function claimStaffKey(tx: Db, ctx: Context, key: string, details: unknown): Promise<Claim> {
  const keyHash = keyedHash(ctx, 'staff-request-key', key);
  const use = { fingerprint: keyedHash(ctx, 'request-key', JSON.stringify(details)), resultId: randomUUID() };
  const [first] = await tx
    .insert(staffRequestKeys)
    .values({ keyHash, ...use })
    .onConflictDoUpdate({ target: staffRequestKeys.keyHash, set: { keyHash } })
    .returning();
  return compareUses(first!, use);
}

function compareUses(first: Use, { fingerprint, resultId }: Use): Claim {
  if (first.fingerprint !== fingerprint) throw new Refusal('key_reused', 'This key was used for another request');
  return { resultId: first.resultId, isRepeat: first.resultId !== resultId };
}

export async function withdrawUnlessClaimed(tx: Db, { userId, idempotencyKey: key }: KeyedRequest): Promise<FirstUse> {
  const use = { userId, key, kind: 'withdrawn', orderId: null, fingerprint: '', resultId: randomUUID() };
  return (await insertOrRead(tx).execute(use))[0]!;
}
