import { inTime } from '../../adapters/card-processor';
import type { Context } from '../../context';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { wakeRemovedCard } from '../../modules/cards/cards';
import { findCharge } from '../../modules/charges/charges';
import { type Debt, markDebtPaid } from '../../modules/charges/debts';
import { findOrder } from '../../modules/orders/read-orders';
import { updateOrder } from '../../modules/orders/write-orders';
import { found } from '../../refusal';
import { requireProcessor } from './take-payment';

/** Sends a refund or a payout. The key is the same on every try, so the card gets it once. */
export async function payDebt(ctx: Context, { id, userId, chargeId, amountCents }: Debt): Promise<void> {
  const { reference, cardId, orderId } = found(await findCharge(ctx.db, chargeId), 'charge');
  await inTime(requireProcessor(ctx).refund({ key: id, reference: reference!, amountCents }));

  await ctx.db.transaction(async (tx) => {
    await lockShopperEvenIfDeleted(tx, userId);
    const now = ctx.clock.now();
    if (!(await markDebtPaid(tx, id, now))) return;
    if (orderId) await updateOrder(tx, await findOrder(tx, orderId), { paymentState: 'refunded' }, now);
    await wakeRemovedCard(tx, cardId, now);
  });
}
