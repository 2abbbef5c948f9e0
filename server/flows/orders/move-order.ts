import type { Order } from '../../../core/contract/orders';
import { isAtHandover, type OrderStatus, paymentAllowsMove, stepsOfMove } from '../../../core/rules/order-status';
import type { Context } from '../../context';
import { toOrder } from '../../modules/orders/read-orders';
import { updateOrder } from '../../modules/orders/write-orders';
import { Refusal } from '../../refusal';
import { cancelLockedOrder } from './end-order';
import { intoFailure, withOrderLocked } from './order-moves';

export async function moveOrder(ctx: Context, orderId: string, to: OrderStatus): Promise<Order> {
  const moved = await withOrderLocked(ctx, orderId, (tx, order) => {
    const { mode, status, paymentState } = order;
    const steps = stepsOfMove(mode, status, to);
    if (!steps) throw new Refusal('illegal_move', `A ${mode} order cannot move from ${status} to ${to}`);
    if (!paymentAllowsMove(order, to)) {
      throw new Refusal('illegal_move', `The order cannot move to ${to} while its payment is "${paymentState}"`);
    }
    const now = ctx.clock.now();
    if (to === 'Cancelled') return cancelLockedOrder(tx, order, now);
    return updateOrder(
      tx,
      order,
      to === 'PaymentFailed' ? intoFailure(order, now) : { steps, current: to !== 'Completed' },
      now,
    );
  });
  if (moved.paymentState === 'refund_pending') ctx.jobs.wake('pay-debts');
  return toOrder(moved);
}

export function recordTillPayment(ctx: Context, orderId: string): Promise<Order> {
  return withOrderLocked(ctx, orderId, async (tx, order) => {
    if (order.paymentState !== 'unpaid' || !isAtHandover(order.status)) {
      throw new Refusal(
        'not_payable',
        'Only an unpaid order that is ready or out for delivery can be paid at the till',
      );
    }
    return toOrder(await updateOrder(tx, order, { paymentState: 'paid', paidWith: 'till' }, ctx.clock.now()));
  });
}
