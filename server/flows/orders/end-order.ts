import type { Order } from '../../../core/contract/orders';
import { canCancel } from '../../../core/rules/order-status';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { findChargeThatPaid, IN_FLIGHT_SECONDS } from '../../modules/charges/charges';
import { owe } from '../../modules/charges/debts';
import { findOrder, listOverdueOrders, type StoredOrder, toOrder } from '../../modules/orders/read-orders';
import { updateOrder } from '../../modules/orders/write-orders';
import { changeStock } from '../../modules/catalogue/stock';
import { appendEntry } from '../../modules/wallet/ledger';
import { Refusal } from '../../refusal';
import { withShopperLock } from '../shopper-lock';

/** All orders in one call, so that products are locked in one order. */
function returnStock(tx: Db, orders: StoredOrder[]): Promise<void> {
  return changeStock(
    tx,
    orders.flatMap((order) => order.lines).map(({ productId, qty }) => ({ productId, delta: qty })),
  );
}

/** A charge whose outcome is still unknown is refunded if and when it lands. */
async function refund(tx: Db, order: StoredOrder, now: Date): Promise<Order['paymentState']> {
  const { id: orderId, userId, storeId, totalCents: amountCents } = order;
  if (order.paidWith === 'wallet') {
    await appendEntry(tx, { userId, type: 'refund', amountCents, orderId, storeId, at: now });
    return 'refunded';
  }
  const charge = await findChargeThatPaid(tx, orderId);
  if (charge) await owe(tx, 'refund', charge, amountCents, now);
  return charge ? 'refund_pending' : order.paymentState;
}

export async function cancelLockedOrder(tx: Db, order: StoredOrder, now: Date): Promise<StoredOrder> {
  const paymentState = await refund(tx, order, now);
  await returnStock(tx, [order]);
  return updateOrder(tx, order, { steps: ['Cancelled'], current: false, paymentState }, now);
}

export async function cancelOrder(ctx: Context, userId: string, orderId: string): Promise<Order> {
  const cancelled = await withShopperLock(ctx, userId, async (tx) => {
    const order = await findOrder(tx, orderId, userId);
    if (!canCancel(order.status)) throw new Refusal('not_cancellable', 'Order can no longer be cancelled');
    return cancelLockedOrder(tx, order, ctx.clock.now());
  });
  if (cancelled.paymentState === 'refund_pending') ctx.jobs.wake('pay-debts');
  return toOrder(cancelled);
}

/** The status stays PaymentFailed, the stock returns, and the orders move to Past. */
export async function closeFailedOrders(tx: Db, orders: StoredOrder[], now: Date): Promise<void> {
  if (orders.length > 0) await returnStock(tx, orders);
  for (const order of orders) await updateOrder(tx, order, { current: false }, now);
}

export async function closeOverdueOrders(ctx: Context): Promise<boolean> {
  const now = ctx.clock.now();
  const patienceEnded = secondsAfter(now, -IN_FLIGHT_SECONDS);
  const overdue = await listOverdueOrders(ctx.db, now, patienceEnded);
  for (const { id, userId } of overdue) {
    await ctx.db.transaction(async (tx) => {
      await lockShopperEvenIfDeleted(tx, userId);
      await closeFailedOrders(tx, await listOverdueOrders(tx, now, patienceEnded, id), now);
    });
  }
  return overdue.length > 0;
}
