import { secondsAfter } from '../../../adapters/clock';
import { wholeList } from '../../../db/paging';
import { thumbnailOf } from '../../../modules/catalogue/picture-url';
import { pictureUrl, resizePicture, storePictures } from '../../../modules/catalogue/pictures';
import { saveProducts } from '../../../modules/catalogue/save-products';
import { changeStore, createStore } from '../../../modules/catalogue/save-store';
import { findStaffProducts, listStaffProducts, readStaffProduct } from '../../../modules/catalogue/staff-products';
import { findStores, listStores, presentStore } from '../../../modules/catalogue/stores';
import { savePostcodes } from '../../../modules/places/postcodes';
import { type StaffActions, storeInPath } from '../action';

/** The time that staff have to give an upload to a product. */
const UPLOAD_KEPT_SECONDS = 86_400;
const STOCK_COUNT_FIELDS = ['sku', 'stock'];
const SKUS_LOGGED = 5;

export const catalogueActions = {
  'GET /staff/stores': {
    role: 'picker',
    scope: 'ownStores',
    async run({ db, clock }, { query, storeIds }) {
      if (!storeIds) return listStores(db, query, clock.now());
      return wholeList((await findStores(db, storeIds)).map((store) => presentStore(store, clock.now())));
    },
  },
  'POST /staff/stores': {
    role: 'manager',
    scope: 'allStores',
    logAs: 'storeOpened',
    logDetail: ({ body }) => body.name,
    run: async ({ db, clock }, { body }) => presentStore(await createStore(db, body), clock.now()),
  },
  'PATCH /staff/stores/:id': {
    role: 'manager',
    scope: storeInPath,
    logAs: 'storeChanged',
    logDetail: ({ body }) => Object.keys(body).join(', '),
    run: async ({ db, clock }, { params, body }) => presentStore(await changeStore(db, params.id, body), clock.now()),
  },
  'GET /staff/stores/:id/products': {
    role: 'picker',
    scope: storeInPath,
    run: async ({ db }, { params, query }) =>
      query.q ? wholeList(await findStaffProducts(db, params.id, query.q)) : listStaffProducts(db, params.id, query),
  },
  'GET /staff/stores/:id/products/:productId': {
    role: 'picker',
    scope: storeInPath,
    run: ({ db }, { params }) => readStaffProduct(db, params.id, params.productId),
  },
  'POST /staff/stores/:id/products': {
    role: 'picker',
    needsManager: ({ body }) => body.items.flatMap(Object.keys).some((name) => !STOCK_COUNT_FIELDS.includes(name)),
    scope: storeInPath,
    logAs: 'productsSaved',
    logDetail({ body: { items } }) {
      const skus = items.slice(0, SKUS_LOGGED).map(({ sku }) => sku);
      return skus.join(', ') + (items.length > skus.length ? ` +${items.length - skus.length}` : '');
    },
    async run({ db, clock }, { params, body }) {
      const saved = await saveProducts(db, params.id, body.items, { now: clock.now(), onlyNew: body.onlyNew });
      return wholeList(body.quiet ? [] : saved);
    },
  },
  'POST /staff/pictures': {
    role: 'manager',
    scope: 'ownStores',
    logAs: 'pictureUploaded',
    async run({ db, clock }, { body }) {
      const picture = await resizePicture(Buffer.from(body.base64, 'base64'));
      await storePictures(db, [picture], secondsAfter(clock.now(), UPLOAD_KEPT_SECONDS));
      const url = pictureUrl(picture);
      return { url, thumbnailUrl: thumbnailOf(url) };
    },
  },
  'POST /staff/postcodes': {
    role: 'manager',
    scope: 'allStores',
    logAs: 'postcodesAdded',
    logDetail: ({ body }) => String(body.items.length),
    run: async ({ db }, { body }) => ({ saved: await savePostcodes(db, body.items) }),
  },
} satisfies StaffActions;
