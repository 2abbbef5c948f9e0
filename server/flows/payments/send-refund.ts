import { inTime } from '../../adapters/card-processor';
import type { Context } from '../../context';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { wakeRemovedCard } from '../../modules/cards/cards';
import { findOrder } from '../../modules/orders/read-orders';
import { findPayment } from '../../modules/payments/payments';
import { markRefundSent } from '../../modules/payments/refunds';
import type { RefundRow } from '../../modules/payments/schema';
import { found } from '../../refusal';
import { recordChange } from '../orders/record-order';
import { requireProcessor } from './take-payment';

/** Sends a refund or a payout to its card. The key is the same on every try, so the card gets it once. */
export async function sendRefund(
  ctx: Context,
  { id, userId, orderId, paymentId, amountCents }: RefundRow,
): Promise<void> {
  const { reference, cardId } = found(await findPayment(ctx.db, paymentId), 'payment');
  await inTime(requireProcessor(ctx).refund({ key: id, reference: reference!, amountCents }));

  await ctx.db.transaction(async (tx) => {
    await lockShopperEvenIfDeleted(tx, userId);
    const now = ctx.clock.now();
    if (!(await markRefundSent(tx, id, now))) return;
    if (orderId) await recordChange(tx, ctx, await findOrder(tx, orderId), {});
    await wakeRemovedCard(tx, cardId!, now);
  });
}
