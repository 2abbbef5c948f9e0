import type { Usual } from '../../../core/contract/catalogue';
import type { Db } from '../../db/types';
import { readProducts } from '../../modules/catalogue/product-lists';
import { readUsualQuantities } from '../../modules/orders/bought-products';

export async function listUsuals(db: Db, userId: string, storeId?: string): Promise<Usual[]> {
  const quantities = await readUsualQuantities(db, userId, storeId);
  const products = await readProducts(db, [...quantities.keys()]);
  return products
    .filter(({ active }) => active)
    .map((product) => ({ ...product, usualQty: quantities.get(product.id)! }));
}
