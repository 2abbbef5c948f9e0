import type { Received } from '../../../core/contract';
import type { SupportTicket } from '../../../core/contract/support';
import type { Context } from '../../context';
import { spendLimits } from '../../modules/limits';
import { findOrder } from '../../modules/orders/read-orders';
import { addTicket } from '../../modules/support/tickets';
import { withShopperLock } from '../shopper-lock';

const TICKETS_A_DAY = { name: 'tickets', max: 20, windowSeconds: 86_400 };

export function openTicket(
  ctx: Context,
  userId: string,
  ticket: Received<'POST /support/tickets', 'body'>,
): Promise<SupportTicket> {
  return withShopperLock(ctx, userId, async (tx) => {
    const order = ticket.orderId ? await findOrder(tx, ticket.orderId, userId) : undefined;
    await spendLimits(tx, ctx, [{ subject: userId, ...TICKETS_A_DAY }]);
    return addTicket(tx, { ...ticket, userId, storeId: order?.storeId, createdAt: ctx.clock.now() });
  });
}
