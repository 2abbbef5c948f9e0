import { and, count, desc, eq, max, notInArray } from 'drizzle-orm';
import type { Db } from '../../db/types';
import { orderLines, orders } from './schema';

const ORDERS_CONSIDERED = 50;
const PRODUCTS_MAX = 400;

/** What is in a shopper's latest orders at a store: the most often bought first, then the most recently. */
export async function listBoughtProductIds(db: Db, userId: string, storeId: string): Promise<string[]> {
  const latest = db
    .select({ id: orders.id, number: orders.number })
    .from(orders)
    .where(
      and(
        eq(orders.userId, userId),
        eq(orders.storeId, storeId),
        notInArray(orders.status, ['Cancelled', 'PaymentFailed']),
      ),
    )
    .orderBy(desc(orders.number))
    .limit(ORDERS_CONSIDERED)
    .as('latest');
  const rows = await db
    .select({ id: orderLines.productId })
    .from(latest)
    .innerJoin(orderLines, eq(orderLines.orderId, latest.id))
    .groupBy(orderLines.productId)
    .orderBy(desc(count()), desc(max(latest.number)), orderLines.productId)
    .limit(PRODUCTS_MAX);
  return rows.map(({ id }) => id);
}
