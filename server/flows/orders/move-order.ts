import { randomUUID } from 'node:crypto';
import type { Order } from '../../../core/contract/orders';
import {
  intoFailure,
  isAtHandover,
  type OrderStatus,
  paymentAllowsMove,
  stepsOfMove,
} from '../../../core/rules/order-status';
import type { Context } from '../../context';
import { toOrder } from '../../modules/orders/present-order';
import { Refusal } from '../../refusal';
import { payOrder } from '../payments/take-payment';
import { cancelLockedOrder } from './end-order';
import { afterCommit, recordChange, withOrderLocked } from './record-order';

export async function moveOrder(ctx: Context, orderId: string, to: OrderStatus): Promise<Order> {
  const moved = await withOrderLocked(ctx, orderId, (tx, order) => {
    const { mode, status, paymentState } = order;
    const steps = stepsOfMove(mode, status, to);
    if (!steps) throw new Refusal('illegal_move', `A ${mode} order cannot move from ${status} to ${to}`);
    if (!paymentAllowsMove(order, to)) {
      throw new Refusal('illegal_move', `The order cannot move to ${to} while its payment is "${paymentState}"`);
    }
    if (to === 'Cancelled') return cancelLockedOrder(tx, ctx, order);
    if (to === 'PaymentFailed') return recordChange(tx, ctx, order, intoFailure(order, ctx.clock.now()));
    return recordChange(tx, ctx, order, { steps, current: to !== 'Completed' });
  });
  return toOrder(afterCommit(ctx, moved));
}

export function recordTillPayment(ctx: Context, orderId: string): Promise<Order> {
  return withOrderLocked(ctx, orderId, async (tx, order) => {
    if (order.paymentState !== 'unpaid' || !isAtHandover(order.status)) {
      throw new Refusal(
        'not_payable',
        'Only an unpaid order that is ready or out for delivery can be paid at the till',
      );
    }
    const { payments } = await payOrder(tx, ctx, order, randomUUID(), { method: 'till' });
    return toOrder(await recordChange(tx, ctx, order, { payments }));
  });
}
