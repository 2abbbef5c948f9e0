import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { showCart, syncCart } from '../../flows/orders/sync-cart';
import { cancelOrder } from '../../flows/orders/end-order';
import { placeOrder } from '../../flows/orders/place-order';
import { quoteBasket } from '../../flows/orders/price-basket';
import { listSlots } from '../../flows/orders/schedule-order';
import { retryPayment } from '../../flows/payments/retry-payment';
import { toOrder, toOrderPage } from '../../modules/orders/present-order';
import { findOrder, listOrders } from '../../modules/orders/read-orders';
import { toReceipt } from '../../modules/orders/receipt';
import type { On } from './bind-route';

export function orderRoutes(on: On, ctx: Context): void {
  on('GET /cart', async ({ userId }) => ({ items: await showCart(ctx.db, userId) }));
  on('POST /cart/edits', ({ userId, body }) => syncCart(ctx, userId, body.deviceId, body.edits));

  on('GET /stores/:id/slots', async ({ params, query }) => wholeList(await listSlots(ctx, params.id, query.mode)));
  on('POST /orders/quote', ({ userId, body }) => quoteBasket(ctx, userId, body));
  on('POST /orders', (call) => placeOrder(ctx, call, call.body));
  on('GET /orders', ({ userId, query }) => listOrders(ctx.db, { ...query, userId }).then(toOrderPage));
  on('GET /orders/:id', async ({ userId, params }) => toOrder(await findOrder(ctx.db, params.id, userId)));
  on('GET /orders/:id/receipt', async ({ userId, params }) => toReceipt(await findOrder(ctx.db, params.id, userId)));
  on('POST /orders/:id/pay', (call) => retryPayment(ctx, call, call.params.id, call.body.payment));
  on('POST /orders/:id/cancel', ({ userId, params }) => cancelOrder(ctx, userId, params.id));
}
