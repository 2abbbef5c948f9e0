import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import type { OrderRow } from './read-orders';
import { awaitsPayment, orders, unpaidBars } from './schema';

type Bar = typeof unpaidBars.$inferSelect;

const CANCELLING_BATCH_SIZE = 50;

const unpaidOrdersOf = perDatabase((db) =>
  db
    .select()
    .from(orders)
    .where(and(eq(orders.userId, sql.placeholder('userId')), awaitsPayment))
    .prepare('unpaid_orders'),
);

export function listUnpaidOrders(db: Db, userId: string): Promise<OrderRow[]> {
  return unpaidOrdersOf(db).execute({ userId });
}

/** Unpaid orders that the store has not begun, and that were due by `dueBy`. */
export function listForgottenOrders(db: Db, dueBy: Date, id?: string): Promise<{ id: string }[]> {
  const isForgotten = and(awaitsPayment, eq(orders.status, 'Processing'), lte(orders.estimatedAt, dueBy));
  return db
    .select({ id: orders.id })
    .from(orders)
    .where(and(isForgotten, id ? eq(orders.id, id) : undefined))
    .limit(CANCELLING_BATCH_SIZE);
}

export function listBars(db: Db, userIds: string[]): Promise<Bar[]> {
  return db.select().from(unpaidBars).where(inArray(unpaidBars.userId, userIds));
}

export async function addBar(tx: Db, bar: Bar): Promise<void> {
  await tx.insert(unpaidBars).values(bar).onConflictDoNothing();
}

export async function liftBar(tx: Db, userId: string, storeId: string): Promise<void> {
  await tx.delete(unpaidBars).where(and(eq(unpaidBars.userId, userId), eq(unpaidBars.storeId, storeId)));
}
