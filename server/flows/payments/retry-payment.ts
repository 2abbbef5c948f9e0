import type { Order, Payment } from '../../../core/contract/orders';
import type { Context } from '../../context';
import { findOrder, toOrder } from '../../modules/orders/read-orders';
import { updateOrder } from '../../modules/orders/write-orders';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { Refusal } from '../../refusal';
import { payOnce } from './keyed-payment';
import { outOfFailure } from '../orders/order-moves';
import { billFor, startPayment } from './take-payment';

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

    const { payment, charge } = await startPayment(tx, ctx, billFor(order, id), chosen);
    // With a card, the order stays failed until the charge has succeeded.
    await updateOrder(
      tx,
      order,
      { ...payment, paymentMethod: chosen.method, ...(!charge && outOfFailure(order)) },
      now,
    );
    return { charge };
  });
  return toOrder(await findOrder(ctx.db, orderId));
}
