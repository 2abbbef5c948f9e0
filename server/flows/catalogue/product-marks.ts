import type { Product } from '../../../core/contract/catalogue';
import { stockForSale } from '../../../core/rules/availability';
import { productLink } from '../../../core/rules/scanned-code';
import type { Context, Job } from '../../context';
import type { Db } from '../../db/types';
import { isLive, lockShopperEvenIfDeleted } from '../../modules/accounts';
import { readProducts } from '../../modules/catalogue/product-lists';
import { queueMail, sendMail } from '../../modules/mail';
import {
  addMark,
  alertsFor,
  awaitedProductIds,
  type Mark,
  markedProductIds,
  removeMark,
} from '../../modules/product-marks';
import { found } from '../../refusal';
import { formatMoney } from '../../text/translate';
import { withShopperLock } from '../shopper-lock';

const PRODUCTS_PER_READ = 500;

export async function listFavourites(db: Db, userId: string, storeId?: string): Promise<Product[]> {
  const products = await readProducts(db, await markedProductIds(db, userId, 'favourite'));
  return products.filter((product) => !storeId || product.storeId === storeId);
}

export async function markProduct(ctx: Context, mark: Mark): Promise<void> {
  const product = found((await readProducts(ctx.db, [mark.productId]))[0], 'product');
  // An alert for a product in stock would be mailed at once, as often as it was asked for.
  if (mark.kind === 'stockAlert' && stockForSale(product) > 0) return;
  await withShopperLock(ctx, mark.userId, (tx) => addMark(tx, mark, ctx.clock.now()));
}

/** The alert is removed in the transaction that queues its mail, so two servers never both send it. */
function mailAlert(ctx: Context, alert: Mark, product: Product): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const shopper = await lockShopperEvenIfDeleted(tx, alert.userId);
    if (!isLive(shopper) || !(await removeMark(tx, alert))) return;
    const { email: to, name, language } = shopper;
    const values = {
      product: product.name,
      store: product.storeName,
      price: formatMoney(ctx.deployment, language, product.costPrice),
    };
    const url = productLink(ctx.deployment.publicUrl, product.id);
    await queueMail(tx, ctx, { kind: 'backInStock', to, name, language, values, url });
  });
}

/** Looks at what shoppers can buy, so it notices stock however it came back: an import, a count or an ended hold. */
export const mailStockAlerts: Job = {
  name: 'mail-stock-alerts',
  everySeconds: 5,
  async run(ctx) {
    let ids: string[] = [];
    do {
      ids = await awaitedProductIds(ctx.db, ids.at(-1), PRODUCTS_PER_READ);
      const back = (await readProducts(ctx.db, ids)).filter((product) => stockForSale(product) > 0);
      for (const product of back) {
        for (const alert of await alertsFor(ctx.db, product.id)) await mailAlert(ctx, alert, product);
        ctx.jobs.wake(sendMail.name);
      }
    } while (ids.length === PRODUCTS_PER_READ);
  },
};
