import { and, count, desc, eq, min, notInArray, sql } from 'drizzle-orm';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { orderLines, orders } from './schema';

const { placeholder } = sql;
const ORDERS_CONSIDERED = 50;
const PRODUCTS_MAX = 400;

const latestOrders = perDatabase((db) =>
  db
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.userId, placeholder('userId')),
        sql`(${orders.storeId} = ${placeholder('storeId')}) is not false`,
        notInArray(orders.status, ['Cancelled', 'PaymentFailed']),
      ),
    )
    // This is the order of the shopper's index, so a long history is never sorted.
    .orderBy(desc(orders.current), desc(orders.number))
    .limit(ORDERS_CONSIDERED)
    .prepare('orders_for_usuals'),
);

// The subquery hides the number of ids from the planner, which might otherwise read every order's lines.
const orderIds = sql`(select ${placeholder('ids')}::uuid[])::uuid[]`;

const quantitiesIn = perDatabase((db) =>
  db
    .select({ id: orderLines.productId, qty: sql<number>`mode() within group (order by ${orderLines.qty})` })
    .from(orderLines)
    .where(sql`${orderLines.orderId} = any(${orderIds})`)
    .groupBy(orderLines.productId)
    .orderBy(
      desc(count()),
      min(sql`array_position(${orderIds}, ${orderLines.orderId})`),
      min(orderLines.position),
      orderLines.productId,
    )
    .limit(PRODUCTS_MAX)
    .prepare('usual_quantities'),
);

/**
 * The products of a shopper's latest orders, by id, each with the quantity that was ordered most often.
 * The most often bought come first, then the most recently.
 */
export async function readUsualQuantities(db: Db, userId: string, storeId?: string): Promise<Map<string, number>> {
  const latest = await latestOrders(db).execute({ userId, storeId: storeId ?? null });
  const rows = await quantitiesIn(db).execute({ ids: latest.map(({ id }) => id) });
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}
