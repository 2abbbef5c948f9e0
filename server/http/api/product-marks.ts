import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { listFavourites, markProduct } from '../../flows/catalogue/product-marks';
import { markedProductIds, removeMark } from '../../modules/product-marks';
import type { On } from './bind-route';

export function productMarkRoutes(on: On, ctx: Context): void {
  on('GET /product-marks', async ({ userId }) => ({
    favourite: await markedProductIds(ctx.db, userId, 'favourite'),
    stockAlert: await markedProductIds(ctx.db, userId, 'stockAlert'),
  }));
  on('GET /favourites', async ({ userId, query }) => wholeList(await listFavourites(ctx.db, userId, query.storeId)));
  on('PUT /favourites/:productId', ({ userId, params }) => markProduct(ctx, { userId, kind: 'favourite', ...params }));
  on('DELETE /favourites/:productId', async ({ userId, params }) => {
    await removeMark(ctx.db, { userId, kind: 'favourite', ...params });
  });
  on('PUT /stock-alerts/:productId', ({ userId, params }) =>
    markProduct(ctx, { userId, kind: 'stockAlert', ...params }),
  );
  on('DELETE /stock-alerts/:productId', async ({ userId, params }) => {
    await removeMark(ctx.db, { userId, kind: 'stockAlert', ...params });
  });
}
