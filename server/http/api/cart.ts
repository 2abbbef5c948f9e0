import type { Context } from '../../context';
import { showCart, syncCart } from '../../flows/orders/sync-cart';
import type { On } from './bind-route';

export function cartRoutes(on: On, ctx: Context): void {
  on('GET /cart', async ({ userId }) => ({ items: await showCart(ctx.db, userId) }));
  on('POST /cart/edits', ({ userId, body }) => syncCart(ctx, userId, body.deviceId, body.edits));
}
