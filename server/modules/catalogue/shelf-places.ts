import { eq, sql } from 'drizzle-orm';
import type { ShelfPlace } from '../../../core/contract/staff-orders';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { categories, products } from './schema';

const places = perDatabase((db) =>
  db
    .select({
      productId: products.id,
      category: categories.name,
      brand: products.brand,
      sku: products.sku,
      stock: products.stock,
    })
    .from(products)
    .innerJoin(categories, eq(categories.id, products.categoryId))
    .where(sql`${products.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .orderBy(categories.sort, categories.id, products.position)
    .prepare('shelf_places'),
);

/** Sorts lines as the store lists their products, and adds what a picker needs to find each. */
export async function inShelfOrder<Line extends { productId: string }>(
  db: Db,
  lines: Line[],
): Promise<(Line & ShelfPlace)[]> {
  const rows = await places(db).execute({ ids: lines.map(({ productId }) => productId) });
  const ranks = new Map(rows.map(({ productId }, rank) => [productId, rank]));
  const rankOf = ({ productId }: Line): number => ranks.get(productId)!;
  return lines
    .toSorted((one, other) => rankOf(one) - rankOf(other))
    .map((line) => ({ ...line, ...rows[rankOf(line)]! }));
}
