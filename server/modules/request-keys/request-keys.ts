import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { requestKeys } from '../../db/schema';
import { statement } from '../../db/statement';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { keyedHash } from '../../secrets';

export interface KeyedRequest {
  userId: string;
  idempotencyKey: string;
}

interface Claim {
  /** The id for whatever the request makes: its order, its charge, its wallet entry. */
  resultId: string;
  isRepeat: boolean;
}

const value = sql.placeholder;
const claim = statement<typeof requestKeys.$inferInsert, { fingerprint: string; resultId: string }>(
  'claim_request_key',
  sql`insert into request_keys (user_id, key, fingerprint, result_id)
      values (${value('userId')}, ${value('key')}, ${value('fingerprint')}, ${value('resultId')})
      on conflict (user_id, key) do update set key = excluded.key
      returning fingerprint, result_id as "resultId"`,
);

/** `intent` is what the request asks for, without any proof. A refusal undoes the claim along with its transaction. */
export async function claimKey(tx: Db, ctx: Context, request: KeyedRequest, intent: unknown[]): Promise<Claim> {
  const fingerprint = keyedHash(ctx, 'request-key', JSON.stringify(intent));
  const resultId = randomUUID();
  const [first] = await claim(tx, { userId: request.userId, key: request.idempotencyKey, fingerprint, resultId });
  if (first?.fingerprint !== fingerprint) throw new Refusal('key_reused', 'This key was used for another request');
  return { resultId: first.resultId, isRepeat: first.resultId !== resultId };
}

export async function listRequestKeys(db: Db, userId: string): Promise<string[]> {
  const rows = await db.select({ key: requestKeys.key }).from(requestKeys).where(eq(requestKeys.userId, userId));
  return rows.map((row) => row.key);
}

export async function eraseRequestKeys(tx: Db, userId: string): Promise<void> {
  await tx.delete(requestKeys).where(eq(requestKeys.userId, userId));
}
