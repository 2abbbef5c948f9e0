import type { Context } from '../../context';
import { cancelOrder } from '../../flows/orders/end-order';
import { moveOrder, recordTillPayment } from '../../flows/orders/move-order';
import { placeOrder } from '../../flows/orders/place-order';
import { quoteBasket } from '../../flows/orders/price-basket';
import { retryPayment } from '../../flows/payments/retry-payment';
import { findOrder, listOrders, toOrder } from '../../modules/orders/read-orders';
import type { On } from './bind-route';

export function orderRoutes(on: On, ctx: Context): void {
  on('POST /orders/quote', ({ userId, body }) => quoteBasket(ctx, userId, body));
  on('POST /orders', (call) => placeOrder(ctx, call, call.body));
  on('GET /orders', ({ userId, query }) => listOrders(ctx.db, { ...query, userId }));
  on('GET /orders/:id', async ({ userId, params }) => toOrder(await findOrder(ctx.db, params.id, userId)));
  on('POST /orders/:id/pay', (call) => retryPayment(ctx, call, call.params.id, call.body.payment));
  on('POST /orders/:id/cancel', ({ userId, params }) => cancelOrder(ctx, userId, params.id));

  on('GET /staff/orders', ({ query }) => listOrders(ctx.db, query));
  on('GET /staff/orders/:id', async ({ params }) => toOrder(await findOrder(ctx.db, params.id)));
  on('POST /staff/orders/:id/status', ({ params, body }) => moveOrder(ctx, params.id, body.status));
  on('POST /staff/orders/:id/till-payment', ({ params }) => recordTillPayment(ctx, params.id));
}
