import type { Order } from '../../../core/contract/orders';
import { canCancel } from '../../../core/rules/order-status';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { returnStock } from '../../modules/catalogue/stock';
import { toOrder } from '../../modules/orders/present-order';
import { findOrder, listOverdueOrders, type StoredOrder } from '../../modules/orders/read-orders';
import { IN_FLIGHT_SECONDS } from '../../modules/payments/payments';
import { Refusal } from '../../refusal';
import { refundDownTo } from '../payments/refund-payment';
import { withShopperLock } from '../shopper-lock';
import { afterCommit, recordChange, withOrderLocked } from './record-order';

/** A charge that is still in flight is refunded if and when it succeeds. */
export async function cancelLockedOrder(tx: Db, ctx: Context, order: StoredOrder): Promise<StoredOrder> {
  const refunds = await refundDownTo(tx, ctx, order, 0, 'cancelled');
  await returnStock(tx, order.lines);
  return recordChange(tx, ctx, order, { steps: ['Cancelled'], current: false, refunds });
}

export async function cancelOrder(ctx: Context, userId: string, orderId: string): Promise<Order> {
  const cancelled = await withShopperLock(ctx, userId, async (tx) => {
    const order = await findOrder(tx, orderId, userId);
    if (!canCancel(order.status)) throw new Refusal('not_cancellable', 'Order can no longer be cancelled');
    return cancelLockedOrder(tx, ctx, order);
  });
  return toOrder(afterCommit(ctx, cancelled));
}

/** The status stays PaymentFailed, the stock returns, and the orders move to Past. */
export async function closeFailedOrders(tx: Db, ctx: Context, orders: StoredOrder[]): Promise<void> {
  // One call for all of them, so that their products are locked in id order.
  if (orders.length > 0)
    await returnStock(
      tx,
      orders.flatMap((order) => order.lines),
    );
  for (const order of orders) await recordChange(tx, ctx, order, { current: false });
}

export async function closeOverdueOrders(ctx: Context): Promise<boolean> {
  const now = ctx.clock.now();
  const inFlightSince = secondsAfter(now, -IN_FLIGHT_SECONDS);
  const overdue = await listOverdueOrders(ctx.db, now, inFlightSince);
  for (const { id } of overdue) {
    await withOrderLocked(ctx, id, async (tx) =>
      closeFailedOrders(tx, ctx, await listOverdueOrders(tx, now, inFlightSince, id)),
    );
  }
  return overdue.length > 0;
}
