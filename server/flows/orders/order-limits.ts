// An order holds goods before it is paid, so one account may hold only so much. Callers hold the shopper's lock.
import type { OverLimit } from '../../../core/contract/orders';
import { UNPAID_ORDERS_MAX } from '../../../core/rules/limits';
import { formatCents, sumOf } from '../../../core/rules/money';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import type { StoreRecord } from '../../modules/catalogue/stores';
import type { OrderRow, StoredOrder } from '../../modules/orders/read-orders';
import { addBar, liftBar, listBars, listUnpaidOrders } from '../../modules/orders/unpaid';
import { Refusal } from '../../refusal';
import { withOrderLocked } from './record-order';

/** Refuses a way of paying that a new or failed order may not use. A charge in flight counts as unpaid. */
export async function requireWithinLimits(
  tx: Db,
  ctx: Context,
  store: StoreRecord,
  order: Pick<OrderRow, 'id' | 'userId' | 'paymentMethod' | 'finalTotalCents'>,
): Promise<void> {
  if (order.paymentMethod === 'wallet') return;
  const unpaid = (await listUnpaidOrders(tx, order.userId)).filter(({ id }) => id !== order.id);
  if (unpaid.length >= UNPAID_ORDERS_MAX) {
    throw new Refusal('too_many_unpaid', `${UNPAID_ORDERS_MAX} orders are unpaid already`, {
      limit: UNPAID_ORDERS_MAX,
    });
  }

  function requireAtMost(reason: OverLimit['reason'], limitCents: number, usedCents = 0): void {
    const leftCents = Math.max(limitCents - usedCents, 0);
    if (order.finalTotalCents <= leftCents) return;
    const left = formatCents(leftCents);
    const advice = leftCents > 0 ? `Order for ${left} or less, or pay another way` : 'Pay another way';
    const details: OverLimit = { reason, limit: formatCents(limitCents), left, currency: ctx.deployment.currency };
    const how = reason === 'card' ? 'by card' : 'unpaid';
    throw new Refusal('over_limit', `The store does not take this much ${how}. ${advice}`, details);
  }

  if (order.paymentMethod === 'card') return requireAtMost('card', store.orderLimitCents);
  if ((await listBars(tx, [order.userId])).some(({ storeId }) => storeId === store.id))
    return requireAtMost('barred', 0);
  const dueAtHandover = unpaid.filter(({ storeId, paymentMethod }) => storeId === store.id && paymentMethod === 'qr');
  requireAtMost(
    'unpaid',
    store.unpaidLimitCents,
    sumOf(dueAtHandover, (each) => each.finalTotalCents),
  );
}

/** Staff reach a shopper only through an order, and the bar holds at that order's store. */
export function barShopper(ctx: Context, orderId: string, barred: boolean): Promise<StoredOrder> {
  return withOrderLocked(ctx, orderId, async (tx, order, shopper) => {
    const { userId, storeId } = order;
    if (!barred) await liftBar(tx, userId, storeId);
    else if (shopper) await addBar(tx, { userId, storeId, createdAt: ctx.clock.now() });
    return order;
  });
}
