import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { withShopperLock } from '../../flows/shopper-lock';
import { addAddress, changeAddress, listAddresses, removeAddress } from '../../modules/addresses';
import type { On } from './bind-route';

export function addressRoutes(on: On, ctx: Context): void {
  on('GET /addresses', async ({ userId }) => wholeList(await listAddresses(ctx.db, userId)));
  on('POST /addresses', ({ userId, body }) =>
    withShopperLock(ctx, userId, (tx) => addAddress(tx, userId, body, ctx.clock.now())),
  );
  on('PATCH /addresses/:id', ({ userId, params, body }) =>
    withShopperLock(ctx, userId, (tx) => changeAddress(tx, userId, params.id, body)),
  );
  on('DELETE /addresses/:id', ({ userId, params }) =>
    withShopperLock(ctx, userId, (tx) => removeAddress(tx, userId, params.id)),
  );
}
