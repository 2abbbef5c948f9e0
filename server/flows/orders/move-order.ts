import { randomUUID } from 'node:crypto';
import {
  intoFailure,
  isAtHandover,
  type OrderStatus,
  paymentAllowsMove,
  stepsOfMove,
} from '../../../core/rules/order-status';
import { isAllShort } from '../../../core/rules/picking';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { changeStock } from '../../modules/catalogue/stock';
import type { StoredOrder } from '../../modules/orders/read-orders';
import { Refusal } from '../../refusal';
import { refundDownTo } from '../payments/refund-payment';
import { payOrder } from '../payments/take-payment';
import { cancelLockedOrder } from './end-order';
import { holdChanges, shelfChanges } from './order-stock';
import { wakeJobsFor, orderChanged, recordChange, withOrderLocked } from './record-order';

export async function moveOrder(
  ctx: Context,
  orderId: string,
  to: OrderStatus,
  version?: number,
): Promise<StoredOrder> {
  const moved = await withOrderLocked(ctx, orderId, (tx, order) => {
    const { mode, status, paymentState } = order;
    const steps = stepsOfMove(mode, status, to);
    if (!steps) throw new Refusal('illegal_move', `A ${mode} order cannot move from ${status} to ${to}`);
    if (!order.current) throw new Refusal('illegal_move', 'The order has been closed');
    if (version !== undefined && version !== order.version) throw orderChanged(order);
    if (!paymentAllowsMove(order, to)) {
      throw new Refusal('illegal_move', `The order cannot move to ${to} while its payment is "${paymentState}"`);
    }
    if (to === 'Cancelled') return cancelLockedOrder(tx, ctx, order);
    if (to === 'PaymentFailed') return recordChange(tx, ctx, order, intoFailure(order, ctx.clock.now()));
    if (isAtHandover(to)) return settle(tx, ctx, order, steps);
    return recordChange(tx, ctx, order, { steps, current: to !== 'Completed' });
  });
  return wakeJobsFor(ctx, moved);
}

/** Makes the pick final: the goods leave the shelf, and what was paid above the final total goes back. */
async function settle(tx: Db, ctx: Context, order: StoredOrder, steps: OrderStatus[]): Promise<StoredOrder> {
  if (isAllShort(order.lines)) throw new Refusal('illegal_move', 'Every line is short. Close the order instead');
  const refunds = await refundDownTo(tx, ctx, order, order.finalTotalCents, 'picking');
  await changeStock(tx, [...holdChanges(order.lines, -1), ...shelfChanges(order.lines, -1)]);
  return recordChange(tx, ctx, order, { steps, refunds, settledAt: ctx.clock.now() });
}

export function recordTillPayment(ctx: Context, orderId: string): Promise<StoredOrder> {
  return withOrderLocked(ctx, orderId, async (tx, order) => {
    if (!order.current || order.paymentState !== 'unpaid' || !isAtHandover(order.status)) {
      throw new Refusal(
        'not_payable',
        'Only an unpaid order that is ready or out for delivery can be paid at the till',
      );
    }
    const { payments } = await payOrder(tx, ctx, order, randomUUID(), { method: 'till' });
    return recordChange(tx, ctx, order, { payments });
  });
}
