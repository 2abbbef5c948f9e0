import { randomUUID } from 'node:crypto';
import type { SQL } from 'drizzle-orm';
import type { Context } from '../../context';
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

/** What a request asks for. It never holds the shopper's password or device secret. */
export interface Intent {
  kind: Exclude<KeyRow['kind'], 'withdrawn'>;
  /** The existing order that it pays. */
  orderId?: string | null;
  details: unknown;
}

/** Stores the use that `newUse` gives, and returns the key's first use. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- A query's type cannot be written out by hand.
export function storeUnlessUsed(db: Db, userId: SQL) {
  return (
    db
      .insert(requestKeys)
      .values({ userId, ...placeholders('key', 'kind', 'orderId', 'fingerprint', 'resultId') })
      // The update changes nothing. It makes the statement return the row that was there first.
      .onConflictDoUpdate({ target: [requestKeys.userId, requestKeys.key], set: placeholders('key') })
      .returning()
  );
}

const insertOrRead = perDatabase((db) =>
  storeUnlessUsed(db, placeholders('userId').userId).prepare('claim_request_key'),
);

/** `resultId` is the id for whatever the request makes: its order, its charge, its wallet entry. */
export function newUse(
  ctx: Context,
  { userId, idempotencyKey: key }: KeyedRequest,
  { kind, orderId = null, details }: Intent,
): KeyRow {
  const fingerprint = keyedHash(ctx, 'request-key', JSON.stringify([kind, orderId, details]));
  return { userId, key, kind, orderId, fingerprint, resultId: randomUUID() };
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

export function compareUses(first: Use, { fingerprint, resultId }: Use): Claim {
  if (first.fingerprint !== fingerprint) throw new Refusal('key_reused', 'This key was used for another request');
  return { resultId: first.resultId, isRepeat: first.resultId !== resultId };
}

export async function withdrawUnlessClaimed(tx: Db, { userId, idempotencyKey: key }: KeyedRequest): Promise<FirstUse> {
  const use = { userId, key, kind: 'withdrawn', orderId: null, fingerprint: '', resultId: randomUUID() };
  return (await insertOrRead(tx).execute(use))[0]!;
}
