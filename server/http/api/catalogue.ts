import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { matchList } from '../../flows/catalogue/match-list';
import { searchPlaces } from '../../flows/catalogue/search-places';
import { listUsuals } from '../../flows/catalogue/usuals';
import { listCategories } from '../../modules/catalogue/categories';
import { listSimilarTo, readProductDetail } from '../../modules/catalogue/product-detail';
import { listProducts, lookUpProducts, readProducts } from '../../modules/catalogue/product-lists';
import { searchProducts } from '../../modules/catalogue/search';
import { findStore, listStores, presentStore } from '../../modules/catalogue/stores';
import { found } from '../../refusal';
import { bearerToken, requireShopper } from './access';
import type { On } from './bind-route';

export function catalogueRoutes(on: On, ctx: Context): void {
  const { db, clock } = ctx;
  on('GET /stores', ({ query }) => listStores(db, query, clock.now()));
  on('GET /stores/:id', async ({ params }) =>
    presentStore(found(await findStore(db, params.id), 'store'), clock.now()),
  );
  on('GET /stores/:id/categories', async ({ params }) => wholeList(await listCategories(db, params.id)));
  on('GET /stores/:id/products', ({ params, query }) => listProducts(db, params.id, query));
  on('GET /products', ({ query }) => searchProducts(db, query));
  on('POST /stores/:id/match-list', async ({ params, body, request }) => {
    const shopper = bearerToken(request) ? await requireShopper(ctx, request) : undefined;
    return wholeList(await matchList(db, params.id, body.text, shopper?.userId));
  });
  on('GET /usuals', async ({ userId, query }) => wholeList(await listUsuals(db, userId, query.storeId)));
  on('GET /products/:id/similar', async ({ params }) => wholeList(await listSimilarTo(db, params.id)));
  on('GET /products/lookup', async ({ query }) => wholeList(await lookUpProducts(db, query.code, query.storeId)));
  on('GET /products/batch', async ({ query }) => wholeList(await readProducts(db, query.ids)));
  on('GET /geo/search', async ({ query }) => wholeList(await searchPlaces(db, query.q)));
  on('GET /products/:id', ({ params, query }) => readProductDetail(db, params.id, clock.now(), query));
}
