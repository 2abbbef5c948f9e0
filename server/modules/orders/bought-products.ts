import { and, count, desc, eq, max, min, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/types';
import { orderLines, orders } from './schema';

const ORDERS_CONSIDERED = 50;
const PRODUCTS_MAX = 400;

/**
 * The products of a shopper's latest orders, by id, each with the quantity that was ordered most often.
 * The most often bought come first, then the most recently.
 */
export async function readUsualQuantities(db: Db, userId: string, storeId?: string): Promise<Map<string, number>> {
  const latest = db
    .select({ id: orders.id, number: orders.number })
    .from(orders)
    .where(
      and(
        eq(orders.userId, userId),
        storeId ? eq(orders.storeId, storeId) : undefined,
        notInArray(orders.status, ['Cancelled', 'PaymentFailed']),
      ),
    )
    .orderBy(desc(orders.number))
    .limit(ORDERS_CONSIDERED)
    .as('latest');
  const rows = await db
    .select({ id: orderLines.productId, qty: sql<number>`mode() within group (order by ${orderLines.qty})` })
    .from(latest)
    .innerJoin(orderLines, eq(orderLines.orderId, latest.id))
    .groupBy(orderLines.productId)
    .orderBy(desc(count()), desc(max(latest.number)), min(orderLines.position), orderLines.productId)
    .limit(PRODUCTS_MAX);
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}
