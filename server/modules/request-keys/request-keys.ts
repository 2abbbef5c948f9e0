import { randomUUID } from 'node:crypto';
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

/** What a request asks for. It never holds a proof. */
export interface Intent {
  kind: Exclude<KeyRow['kind'], 'withdrawn'>;
  /** The existing order that it pays. */
  orderId?: string | null;
  details: unknown;
}

// The update changes nothing. It makes the statement return the row that was there first.
const insertOrRead = perDatabase((db) =>
  db
    .insert(requestKeys)
    .values(placeholders('userId', 'key', 'kind', 'orderId', 'fingerprint', 'resultId'))
    .onConflictDoUpdate({ target: [requestKeys.userId, requestKeys.key], set: placeholders('key') })
    .returning()
    .prepare('claim_request_key'),
);

async function firstUseOf(tx: Db, { userId, idempotencyKey: key }: KeyedRequest, use: FirstUse): Promise<FirstUse> {
  const [first] = await insertOrRead(tx).execute({ userId, key, ...use });
  return first!;
}

/**
 * `resultId` is the id for whatever the request makes: its order, its charge, its wallet entry.
 * A refusal undoes the claim along with its transaction.
 */
export async function claimKey(
  tx: Db,
  ctx: Context,
  request: KeyedRequest,
  { kind, orderId = null, details }: Intent,
): Promise<Claim> {
  const fingerprint = keyedHash(ctx, 'request-key', JSON.stringify([kind, orderId, details]));
  const resultId = randomUUID();
  const first = await firstUseOf(tx, request, { kind, orderId, fingerprint, resultId });
  return compareUses(first, { fingerprint, resultId });
}

/** As `claimKey`, for staff. `details` must say what is done and to which record. */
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

export function withdrawUnlessClaimed(tx: Db, request: KeyedRequest): Promise<FirstUse> {
  return firstUseOf(tx, request, { kind: 'withdrawn', orderId: null, fingerprint: '', resultId: randomUUID() });
}
