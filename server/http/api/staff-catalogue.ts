import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { thumbnailOf } from '../../modules/catalogue/picture-address';
import { addressOf, resizePicture, storePictures } from '../../modules/catalogue/pictures';
import { saveProducts } from '../../modules/catalogue/save-products';
import { changeStore, createStore } from '../../modules/catalogue/save-store';
import { listStaffProducts } from '../../modules/catalogue/staff-products';
import { presentStore } from '../../modules/catalogue/stores';
import type { On } from './bind-route';

/** The time that staff have to give an upload to a product. */
const UPLOAD_KEPT_SECONDS = 86_400;

export function staffCatalogueRoutes(on: On, { db, clock }: Context): void {
  on('POST /staff/stores', async ({ body }) => presentStore(await createStore(db, body), clock.now()));
  on('PATCH /staff/stores/:id', async ({ params, body }) =>
    presentStore(await changeStore(db, params.id, body), clock.now()),
  );
  on('GET /staff/stores/:id/products', ({ params, query }) => listStaffProducts(db, params.id, query));
  on('POST /staff/stores/:id/products', async ({ params, body }) => {
    const saved = await saveProducts(db, params.id, body.items, ({ priceCents }) => [{ priceCents, at: clock.now() }]);
    return wholeList(body.quiet ? [] : saved);
  });
  on('POST /staff/pictures', async ({ body }) => {
    const picture = await resizePicture(Buffer.from(body.base64, 'base64'));
    await storePictures(db, [picture], secondsAfter(clock.now(), UPLOAD_KEPT_SECONDS));
    const url = addressOf(picture);
    return { url, thumbnailUrl: thumbnailOf(url) };
  });
}
