import { and, desc, eq, getTableColumns, inArray, lt, lte, ne, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import { PAGE_MAX_SIZE } from '../../../core/rules/limits';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { found } from '../../refusal';
import { childRows } from '../../db/child-rows';
import { type PaymentRow, payments, type RefundRow, refunds } from '../payments/schema';
import { orderEvents, orderLines, orders } from './schema';
import { perDatabase } from '../../db/prepared';

export type OrderRow = typeof orders.$inferSelect;
export type StoredLine = Omit<typeof orderLines.$inferSelect, 'orderId' | 'position'>;
export type StoredEvent = Omit<typeof orderEvents.$inferSelect, 'position'>;
export interface StoredOrder extends OrderRow {
  lines: StoredLine[];
  events: StoredEvent[];
  payments: PaymentRow[];
  refunds: RefundRow[];
}

export interface OrderFilter extends Omit<PageQuery, 'limit'> {
  number?: number;
  userId?: string;
  storeId?: string;
  /** The stores that a member of staff is limited to. */
  storeIds?: string[];
  segment?: 'current' | 'past';
}

const CLOSING_BATCH_SIZE = 50;

const wholeOrder = {
  ...getTableColumns(orders),
  lines: childRows(orderLines, eq(orderLines.orderId, orders.id)),
  events: childRows(orderEvents, eq(orderEvents.orderId, orders.id)),
  payments: childRows(payments, eq(payments.orderId, orders.id)),
  refunds: childRows(refunds, eq(refunds.orderId, orders.id)),
};

function newestFirst(db: Db, condition: SQL | undefined, limit?: number): Promise<StoredOrder[]> {
  const query = db.select(wholeOrder).from(orders).where(condition).orderBy(desc(orders.number));
  return limit ? query.limit(limit) : query;
}

const orderById = perDatabase((db) =>
  db
    .select(wholeOrder)
    .from(orders)
    .where(eq(orders.id, sql.placeholder('id')))
    .prepare('order_by_id'),
);

/** Leave `userId` out only for staff and jobs. */
export async function findOrder(db: Db, id: string, userId?: string): Promise<StoredOrder> {
  const [order] = await orderById(db).execute({ id });
  return found(userId && order?.userId !== userId ? undefined : order, 'order');
}

const headerById = perDatabase((db) =>
  db
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder('id')))
    .prepare('order_header_by_id'),
);

/** The order's own row, without its lines, events and money. */
export async function findOrderHeader(db: Db, id: string): Promise<OrderRow> {
  const [row] = await headerById(db).execute({ id });
  return found(row, 'order');
}

export function matchesFilter(filter: OrderFilter): SQL | undefined {
  const { userId, storeId, storeIds, segment, number, cursor } = filter;
  const before = readCursor(cursor, z.int());
  return and(
    userId ? eq(orders.userId, userId) : undefined,
    storeId ? eq(orders.storeId, storeId) : undefined,
    storeIds && inArray(orders.storeId, storeIds),
    segment ? eq(orders.current, segment === 'current') : undefined,
    number ? eq(orders.number, number) : undefined,
    before === undefined ? undefined : lt(orders.number, before),
  );
}

export async function listOrders(db: Db, { limit, ...filter }: OrderFilter & PageQuery): Promise<Page<StoredOrder>> {
  return toPage(await newestFirst(db, matchesFilter(filter), limit + 1), limit, (last) => last.number);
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

/** A subquery. */
export function orderIdsOf(db: Db, userId: string): SQLWrapper {
  return db.select({ id: orders.id }).from(orders).where(eq(orders.userId, userId));
}

export function countOrders(db: Db, userId: string): Promise<number> {
  return db.$count(orders, eq(orders.userId, userId));
}

/** Failed orders whose time is up. One with a charge in flight waits until `retryUntil` is before `inFlightSince`. */
export function listOverdueOrders(db: Db, now: Date, inFlightSince: Date, id?: string): Promise<StoredOrder[]> {
  const isOverdue = and(
    sql`${orders.current}`,
    lte(orders.retryUntil, now),
    or(ne(orders.paymentState, 'pending'), lte(orders.retryUntil, inFlightSince)),
    id ? eq(orders.id, id) : undefined,
  );
  return db.select(wholeOrder).from(orders).where(isOverdue).orderBy(orders.retryUntil).limit(CLOSING_BATCH_SIZE);
}

/** Those of `urls` that a line of any order shows. It reads every line, so it is for jobs only. */
export async function thumbnailsInOrders(db: Db, urls: string[]): Promise<Set<string | null>> {
  const rows = await db
    .selectDistinct({ url: orderLines.thumbnailUrl })
    .from(orderLines)
    .where(inArray(orderLines.thumbnailUrl, urls));
  return new Set(rows.map(({ url }) => url));
}
