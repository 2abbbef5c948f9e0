import type { Db } from '../../../db/types';
import { readListedProducts } from '../../../modules/catalogue/listed-products';
import { presentUpload, readUpload } from '../../../modules/price-lists/uploads';
import { applyPriceList, previewAgain, uploadPriceList } from '../../catalogue/price-lists';
import { type StaffActions, storeInPath, type Target } from '../action';

async function uploadInPath(db: Db, { params }: { params: { id: string } }): Promise<Target> {
  const { storeId, fileName } = await readUpload(db, params.id);
  return { kind: 'price list', storeId, label: fileName };
}

export const priceListActions = {
  'GET /staff/stores/:id/price-list': {
    role: 'picker',
    scope: storeInPath,
    run: ({ db }, { params, query }) => readListedProducts(db, params.id, query),
  },
  'POST /staff/stores/:id/price-lists': {
    role: 'manager',
    scope: storeInPath,
    logAs: 'priceListPreviewed',
    logDetail: ({ body }) => body.fileName,
    run: (ctx, { params, body }) => uploadPriceList(ctx, params.id, body),
  },
  'GET /staff/price-lists/:id': {
    role: 'manager',
    scope: uploadInPath,
    run: async ({ db }, { params }) => presentUpload(await readUpload(db, params.id)),
  },
  'POST /staff/price-lists/:id/preview': {
    role: 'manager',
    scope: uploadInPath,
    logAs: 'priceListPreviewed',
    run: (ctx, { params, body }) => previewAgain(ctx, params.id, body),
  },
  'POST /staff/price-lists/:id/apply': {
    role: 'manager',
    scope: uploadInPath,
    logAs: 'priceListApplied',
    run: (ctx, { params, body }) => applyPriceList(ctx, params.id, body),
  },
} satisfies StaffActions;
