import { PAYMENT_RETRY_MINUTES } from '../../../core/rules/limits';
import type { OrderStatus } from '../../../core/rules/order-status';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { findOrder, type StoredOrder } from '../../modules/orders/read-orders';
import type { OrderChanges } from '../../modules/orders/write-orders';

type Move = OrderChanges & { steps?: OrderStatus[] };

/** The first failure sets the deadline. Further ones leave it. */
export function intoFailure(order: StoredOrder, now: Date): Move {
  if (order.status === 'PaymentFailed') return {};
  const retryUntil = secondsAfter(now, PAYMENT_RETRY_MINUTES * 60);
  return { steps: ['PaymentFailed'], statusBeforeFailure: order.status, retryUntil };
}

export function outOfFailure({ statusBeforeFailure }: StoredOrder): Move {
  return statusBeforeFailure ? { steps: [statusBeforeFailure], statusBeforeFailure: null, retryUntil: null } : {};
}

/** For staff, who know only the order: takes its shopper's lock, and gives `work` the order as it then is. */
export async function withOrderLocked<Result>(
  ctx: Context,
  orderId: string,
  work: (tx: Db, order: StoredOrder) => Promise<Result>,
): Promise<Result> {
  const { userId } = await findOrder(ctx.db, orderId);
  return ctx.db.transaction(async (tx) => {
    await lockShopperEvenIfDeleted(tx, userId);
    return work(tx, await findOrder(tx, orderId));
  });
}
