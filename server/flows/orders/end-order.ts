import type { Received } from '../../../core/contract';
import type { Order } from '../../../core/contract/orders';
import { UNPAID_GRACE_HOURS } from '../../../core/rules/limits';
import { canCancel } from '../../../core/rules/order-status';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { changeStock } from '../../modules/catalogue/stock';
import { toOrder } from '../../modules/orders/present-order';
import { findOrder, listOverdueOrders, type StoredOrder } from '../../modules/orders/read-orders';
import { listForgottenOrders } from '../../modules/orders/unpaid';
import { IN_FLIGHT_SECONDS } from '../../modules/payments/payments';
import { Refusal } from '../../refusal';
import { refundDownTo } from '../payments/refund-payment';
import { withShopperLock } from '../shopper-lock';
import { releaseChanges } from './order-stock';
import { wakeJobsFor, recordChange, withOrderLocked } from './record-order';
import { hasRefundInJournal, unrefundedPortions } from './sales';

/** A charge that is still in flight is refunded if and when it succeeds. */
export async function cancelLockedOrder(
  tx: Db,
  ctx: Context,
  order: StoredOrder,
  closedReason: Order['closedReason'] = null,
): Promise<StoredOrder> {
  const refunds = await refundDownTo(tx, ctx, order, 0, 'cancelled');
  await changeStock(tx, releaseChanges(order, { restock: true }));
  return recordChange(tx, ctx, order, { steps: ['Cancelled'], current: false, closedReason, refunds });
}

export async function cancelOrder(ctx: Context, userId: string, orderId: string): Promise<Order> {
  const cancelled = await withShopperLock(ctx, userId, async (tx) => {
    const order = await findOrder(tx, orderId, userId);
    if (!canCancel(order.status)) throw new Refusal('not_cancellable', 'Order can no longer be cancelled');
    return cancelLockedOrder(tx, ctx, order);
  });
  return toOrder(wakeJobsFor(ctx, cancelled));
}

/** Ends an order that will never be handed over. Its status stays, and it moves to Past. */
export async function closeOrder(
  ctx: Context,
  orderId: string,
  { reason, refund, restock }: Received<'POST /staff/orders/:id/close', 'body'>,
): Promise<StoredOrder> {
  const closed = await withOrderLocked(ctx, orderId, async (tx, order) => {
    if (!order.current) throw new Refusal('illegal_move', 'The order has already ended');
    if (canCancel(order.status))
      throw new Refusal('illegal_move', 'An order that is Processing is cancelled, not closed');
    const portions = hasRefundInJournal(order) ? unrefundedPortions(order) : null;
    const refunds =
      refund || reason === 'cannot_supply'
        ? await refundDownTo(tx, ctx, order, 0, 'closed', portions)
        : await refundDownTo(tx, ctx, order, order.finalTotalCents, 'picking');
    await changeStock(tx, releaseChanges(order, { restock }));
    return recordChange(tx, ctx, order, { current: false, closedReason: reason, refunds });
  });
  return wakeJobsFor(ctx, closed);
}

/** The status stays PaymentFailed, the stock returns, and the orders move to Past. */
export async function closeFailedOrders(tx: Db, ctx: Context, orders: StoredOrder[]): Promise<void> {
  // One call for all of them, so that their products are locked in id order.
  await changeStock(
    tx,
    orders.flatMap((order) => releaseChanges(order, { restock: true })),
  );
  for (const order of orders) await recordChange(tx, ctx, order, { current: false, closedReason: 'payment_failed' });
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

/** Frees the goods of unpaid orders that nobody has touched since long after they were due. */
export async function cancelForgottenOrders(ctx: Context): Promise<boolean> {
  const dueBy = secondsAfter(ctx.clock.now(), -UNPAID_GRACE_HOURS * 3600);
  const forgotten = await listForgottenOrders(ctx.db, dueBy);
  for (const { id } of forgotten) {
    const order = await withOrderLocked(ctx, id, async (tx, order) => {
      const isStillForgotten = (await listForgottenOrders(tx, dueBy, id)).length > 0;
      return isStillForgotten ? cancelLockedOrder(tx, ctx, order, 'left_unpaid') : order;
    });
    wakeJobsFor(ctx, order);
  }
  return forgotten.length > 0;
}
