import { and, desc, eq, getTableColumns, inArray, lt, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { Order, OrderEvent } from '../../../core/contract/orders';
import { PAGE_MAX_SIZE } from '../../../core/rules/limits';
import { formatCents } from '../../../core/rules/money';
import { readCursor, toPage } from '../../db/paging';
import { orders } from './schema';
import type { Db } from '../../db/types';
import { found } from '../../refusal';

export type OrderRow = typeof orders.$inferSelect;
export type StoredOrder = OrderRow & { events: OrderEvent[] };

interface OrderFilter extends PageQuery {
  userId?: string;
  storeId?: string;
  /** The stores that a member of staff is limited to. */
  storeIds?: string[];
  segment?: 'current' | 'past';
}

const CLOSING_BATCH_SIZE = 50;

const withEvents = {
  ...getTableColumns(orders),
  events: sql<OrderEvent[]>`(
    select json_agg(json_build_object(
      'id', e.id, 'orderId', e.order_id, 'status', e.status,
      'at', to_char(e.at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) order by e.position)
    from order_events e where e.order_id = orders.id)`,
};

export function toOrder(order: StoredOrder): Order {
  return {
    subtotal: formatCents(order.subtotalCents),
    deliveryFee: formatCents(order.deliveryFeeCents),
    total: formatCents(order.totalCents),
    ...order,
    number: String(order.number),
    retryUntil: order.retryUntil?.toISOString() ?? null,
    estimatedAt: order.estimatedAt.toISOString(),
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}

function newestFirst(db: Db, condition: SQL | undefined, limit?: number): Promise<StoredOrder[]> {
  const query = db.select(withEvents).from(orders).where(condition).orderBy(desc(orders.number));
  return limit ? query.limit(limit) : query;
}

/** Leave `userId` out only for staff and jobs. */
export async function findOrder(db: Db, id: string, userId?: string): Promise<StoredOrder> {
  const [order] = await newestFirst(db, and(eq(orders.id, id), userId ? eq(orders.userId, userId) : undefined));
  return found(order, 'order');
}

export async function listOrders(db: Db, filter: OrderFilter & { number?: number }): Promise<Page<Order>> {
  const { userId, storeId, storeIds, segment, number, cursor, limit } = filter;
  const before = readCursor(cursor, z.int());
  const condition = and(
    userId ? eq(orders.userId, userId) : undefined,
    storeId ? eq(orders.storeId, storeId) : undefined,
    storeIds && inArray(orders.storeId, storeIds),
    segment ? eq(orders.current, segment === 'current') : undefined,
    number ? eq(orders.number, number) : undefined,
    before === undefined ? undefined : lt(orders.number, before),
  );
  const { items, nextCursor } = toPage(await newestFirst(db, condition, limit + 1), limit, (last) => last.number);
  return { items: items.map(toOrder), nextCursor };
}

function currentOrdersOf(userId: string, condition: SQL): SQL | undefined {
  return and(eq(orders.userId, userId), eq(orders.current, true), condition);
}

/** The newest page of the orders that are under way. */
export function listActiveOrders(db: Db, userId: string): Promise<Pick<OrderRow, 'id' | 'number' | 'status'>[]> {
  return db
    .select({ id: orders.id, number: orders.number, status: orders.status })
    .from(orders)
    .where(currentOrdersOf(userId, ne(orders.status, 'PaymentFailed')))
    .orderBy(desc(orders.number))
    .limit(PAGE_MAX_SIZE);
}

export function listFailedOrders(db: Db, userId: string): Promise<StoredOrder[]> {
  return newestFirst(db, currentOrdersOf(userId, eq(orders.status, 'PaymentFailed')));
}

export function countOrders(db: Db, userId: string): Promise<number> {
  return db.$count(orders, eq(orders.userId, userId));
}

export function countUnpaidOrders(db: Db, userId: string): Promise<number> {
  return db.$count(orders, currentOrdersOf(userId, eq(orders.paymentState, 'unpaid')));
}

/** Failed orders whose time is up. One with a charge still out waits until `retryUntil` is before `patienceEnded`. */
export function listOverdueOrders(db: Db, now: Date, patienceEnded: Date, id?: string): Promise<StoredOrder[]> {
  const isOverdue = and(
    sql`${orders.current}`,
    lte(orders.retryUntil, now),
    or(ne(orders.paymentState, 'pending'), lte(orders.retryUntil, patienceEnded)),
    id ? eq(orders.id, id) : undefined,
  );
  return db.select(withEvents).from(orders).where(isOverdue).orderBy(orders.retryUntil).limit(CLOSING_BATCH_SIZE);
}
