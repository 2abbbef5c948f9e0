import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { requireLive, type Shopper } from '../../modules/accounts';
import { profiles } from '../../modules/accounts/schema';
import {
  compareUses,
  type Intent,
  type KeyedRequest,
  newUse,
  storeUnlessUsed,
} from '../../modules/request-keys/request-keys';
import { awaitCharge, sendCharge } from './settle-charge';
import type { StartedPayment } from './take-payment';
import type { PaymentRow } from '../../modules/payments/schema';

interface Outcome<Started> {
  resultId: string;
  /** What `start` gave. Undefined for a repeat. */
  started?: Started;
  /** The card payment as it now stands. For any other way of paying it may be undefined. */
  charge?: PaymentRow;
}

const lockAndClaimKey = perDatabase((db) => {
  const isTheirs = eq(profiles.id, sql.placeholder('userId'));
  const profile = db.$with('profile').as(db.select().from(profiles).where(isTheirs).for('update'));
  // The key takes its owner from the locked row, so it cannot be claimed before the lock is held.
  const first = db.$with('first').as(storeUnlessUsed(db, sql`(select id from ${profile})`));
  return db.with(profile, first).select().from(profile).crossJoin(first).prepare('lock_profile_and_claim_key');
});

/**
 * Every shopper's request that moves money runs in this. One transaction locks the shopper, claims the key and runs
 * `start`, unless the key has been seen. A refusal undoes the claim. A card is charged only after that commit.
 */
export async function payOnce<Started extends Pick<StartedPayment, 'charge'>>(
  ctx: Context,
  request: KeyedRequest,
  intent: Intent,
  start: (tx: Db, resultId: string, shopper: Shopper) => Promise<Started>,
): Promise<Outcome<Started>> {
  const { resultId, started } = await ctx.db.transaction(async (tx) => {
    const use = newUse(ctx, request, intent);
    const { profile, first } = (await lockAndClaimKey(tx).execute(use))[0]!;
    const shopper = requireLive(profile);
    const { resultId, isRepeat } = compareUses(first, use);
    return { resultId, started: isRepeat ? undefined : await start(tx, resultId, shopper) };
  });
  if (!started) return { resultId, charge: await awaitCharge(ctx, resultId) };
  return { resultId, started, charge: started.charge && (await sendCharge(ctx, started.charge)) };
}
