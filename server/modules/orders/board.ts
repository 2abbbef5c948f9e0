// What staff see of many orders at once. These queries leave out the lines, payments and events of each order.
import { and, count, desc, eq, gte, inArray, lt, max, ne, or, type SQLWrapper, sql, sum } from 'drizzle-orm';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import type { OrderRow } from './read-orders';
import { orderLines, orders } from './schema';

const PAST_ORDERS_FOUND = 30;

const headline = {
  id: orders.id,
  number: orders.number,
  userId: orders.userId,
  mode: orders.mode,
  status: orders.status,
  current: orders.current,
  closedReason: orders.closedReason,
  paymentMethod: orders.paymentMethod,
  paymentState: orders.paymentState,
  finalTotalCents: orders.finalTotalCents,
  estimatedAt: orders.estimatedAt,
  slotStart: orders.slotStart,
  slotEnd: orders.slotEnd,
};
export type Headline = Pick<OrderRow, keyof typeof headline>;

const isOpenInStore = and(eq(orders.storeId, sql.placeholder('storeId')), sql`${orders.current}`);

const openOrders = perDatabase((db) =>
  db
    .select(headline)
    .from(orders)
    .where(isOpenInStore)
    .orderBy(orders.estimatedAt, orders.number)
    .prepare('open_orders'),
);

export function listOpenHeadlines(db: Db, storeId: string): Promise<Headline[]> {
  return openOrders(db).execute({ storeId });
}

const openOrderSums = perDatabase((db) =>
  db
    .select({ orders: count(), versions: sum(orders.version), numbers: sum(orders.number) })
    .from(orders)
    .where(isOpenInStore)
    .prepare('open_order_sums'),
);

/** A short text that changes whenever one of the store's open orders arrives, changes or ends. */
export async function stampOfOpenOrders(db: Db, storeId: string): Promise<string> {
  const [sums] = await openOrderSums(db).execute({ storeId });
  return Object.values(sums!).join('-');
}

/** A store's orders with this number, or a shopper whose id this query gives: the open ones, then the newest past ones. */
export async function findOrders(db: Db, storeId: string, sought: number | SQLWrapper): Promise<Headline[]> {
  const matches = typeof sought === 'number' ? eq(orders.number, sought) : inArray(orders.userId, sought);
  const open = db
    .select(headline)
    .from(orders)
    .where(and(isOpenInStore, matches))
    .orderBy(orders.estimatedAt, orders.number)
    .execute({ storeId });
  const past = db
    .select(headline)
    .from(orders)
    .where(and(eq(orders.storeId, storeId), eq(orders.current, false), matches))
    .orderBy(desc(orders.number))
    .limit(PAST_ORDERS_FOUND);
  return (await Promise.all([open, past])).flat();
}

export interface ProductTotal {
  productId: string;
  name: string;
  unit: string;
  qty: number;
  orders: number;
}

/** How much of each product is in the orders that are due in a period and are not yet ready or out. */
export function sumLinesToPick(
  db: Db,
  storeId: string,
  { start, end, slotStart }: { start: Date; end: Date; slotStart?: string },
): Promise<ProductTotal[]> {
  const { productId, unit } = orderLines;
  return db
    .select({
      productId,
      unit,
      name: max(orderLines.name).mapWith(String),
      qty: sum(orderLines.qty).mapWith(Number),
      orders: count(),
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(
      and(
        isOpenInStore,
        inArray(orders.status, ['Processing', 'Confirmed']),
        or(ne(orders.paymentState, 'pending'), eq(orders.paymentMethod, 'qr')),
        gte(orders.estimatedAt, start),
        lt(orders.estimatedAt, end),
        slotStart ? eq(orders.slotStart, new Date(slotStart)) : undefined,
      ),
    )
    .groupBy(productId, unit)
    .execute({ storeId });
}
