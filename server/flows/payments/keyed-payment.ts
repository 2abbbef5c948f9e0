import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { requireLive, type Shopper } from '../../modules/accounts';
import { type Intent, type KeyedRequest, lockAndClaimKey } from '../../modules/request-keys/request-keys';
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

/**
 * The frame of every shopper's request that moves money. One transaction locks the shopper, claims the key and runs
 * `start`, unless the key has been seen. A card is charged only after that commit.
 */
export async function payOnce<Started extends Pick<StartedPayment, 'charge'>>(
  ctx: Context,
  request: KeyedRequest,
  intent: Intent,
  start: (tx: Db, resultId: string, shopper: Shopper) => Promise<Started>,
): Promise<Outcome<Started>> {
  const { resultId, started } = await ctx.db.transaction(async (tx) => {
    const { profile, resultId, isRepeat } = await lockAndClaimKey(tx, ctx, request, intent);
    const shopper = requireLive(profile);
    return { resultId, started: isRepeat ? undefined : await start(tx, resultId, shopper) };
  });
  if (!started) return { resultId, charge: await awaitCharge(ctx, resultId) };
  return { resultId, started, charge: started.charge && (await sendCharge(ctx, started.charge)) };
}
