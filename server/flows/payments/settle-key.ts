import type { Reply } from '../../../core/contract';
import { outcomeOf, paymentActionOf } from '../../../core/rules/payment-state';
import type { Context } from '../../context';
import { type KeyedRequest, withdrawUnlessClaimed } from '../../modules/request-keys/request-keys';
import { withShopperLock } from '../shopper-lock';
import { awaitCharge } from './settle-charge';

/** What became of a request whose reply was lost. One that has not arrived by now is refused when it does. */
export async function settleKey(ctx: Context, request: KeyedRequest): Promise<Reply<'POST /request-keys/:key/settle'>> {
  const { kind, resultId, orderId } = await withShopperLock(ctx, request.userId, (tx) =>
    withdrawUnlessClaimed(tx, request),
  );
  if (kind === 'withdrawn') return { outcome: 'not_received', orderId: null };

  const charge = await awaitCharge(ctx, resultId);
  const paymentAction = paymentActionOf(charge);
  // An order tells how its own payment went.
  if (kind === 'order' || kind === 'retry') {
    return { outcome: paymentAction ? 'pending' : 'done', orderId: orderId ?? resultId, paymentAction };
  }
  return { outcome: charge ? outcomeOf(charge.status) : 'done', orderId, paymentAction };
}
