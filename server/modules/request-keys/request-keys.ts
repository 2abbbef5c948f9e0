import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { requestKeys } from './schema';
import { statement } from '../../db/statement';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../config/secrets';

type KeyRow = typeof requestKeys.$inferSelect;
type FirstUse = Omit<KeyRow, 'userId' | 'key'>;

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

const value = sql.placeholder;
const insertOrRead = statement<KeyRow, FirstUse>(
  'claim_request_key',
  sql`insert into request_keys (user_id, key, kind, order_id, fingerprint, result_id)
      values (${value('userId')}, ${value('key')}, ${value('kind')}, ${value('orderId')},
              ${value('fingerprint')}, ${value('resultId')})
      on conflict (user_id, key) do update set key = excluded.key
      returning kind, order_id as "orderId", fingerprint, result_id as "resultId"`,
);

async function firstUseOf(tx: Db, { userId, idempotencyKey: key }: KeyedRequest, use: FirstUse): Promise<FirstUse> {
  const [first] = await insertOrRead(tx, { userId, key, ...use });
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
): Promise<{ resultId: string; isRepeat: boolean }> {
  const fingerprint = keyedHash(ctx, 'request-key', JSON.stringify([kind, orderId, details]));
  const resultId = randomUUID();
  const first = await firstUseOf(tx, request, { kind, orderId, fingerprint, resultId });
  if (first.fingerprint !== fingerprint) throw new Refusal('key_reused', 'This key was used for another request');
  return { resultId: first.resultId, isRepeat: first.resultId !== resultId };
}

export function withdrawUnlessClaimed(tx: Db, request: KeyedRequest): Promise<FirstUse> {
  return firstUseOf(tx, request, { kind: 'withdrawn', orderId: null, fingerprint: '', resultId: randomUUID() });
}
