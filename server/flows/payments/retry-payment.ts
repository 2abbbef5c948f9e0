import type { Order, Payment } from '../../../core/contract/orders';
import { outOfFailure } from '../../../core/rules/order-status';
import type { Context } from '../../context';
import { findStore } from '../../modules/catalogue/stores';
import { findOrder } from '../../modules/orders/read-orders';
import { toOrder } from '../../modules/orders/present-order';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { found, Refusal } from '../../refusal';
import { payOnce } from './keyed-payment';
import { requireWithinLimits } from '../orders/order-limits';
import { wakeJobsFor, recordChange } from '../orders/record-order';
import { payOrder } from './take-payment';

export async function retryPayment(
  ctx: Context,
  request: KeyedRequest,
  orderId: string,
  chosen: Payment,
): Promise<Order> {
  await payOnce(ctx, request, { kind: 'retry', orderId, details: chosen }, async (tx, id) => {
    const order = await findOrder(tx, orderId, request.userId);
    const now = ctx.clock.now();
    if (!order.retryUntil) throw new Refusal('not_payable', 'Only an order whose payment failed can be paid again');
    if (!order.current || order.retryUntil <= now) throw new Refusal('retry_closed', 'The time to pay has run out');
    if (order.paymentState === 'pending') throw new Refusal('not_payable', 'A payment is already under way');
    const store = found(await findStore(tx, order.storeId), 'store');
    await requireWithinLimits(tx, ctx, store, { ...order, paymentMethod: chosen.method });

    const { payments, charge } = await payOrder(tx, ctx, order, id, chosen);
    // With a card, the order stays failed until the charge has succeeded.
    await recordChange(tx, ctx, order, { payments, paymentMethod: chosen.method, ...(!charge && outOfFailure(order)) });
    return { charge };
  });
  return toOrder(wakeJobsFor(ctx, await findOrder(ctx.db, orderId)));
}
