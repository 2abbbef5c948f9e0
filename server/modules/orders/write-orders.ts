import { eq, sql } from 'drizzle-orm';
import { rowsFromJson } from '../../db/child-rows';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { payments } from '../payments/schema';
import { describeNews, ORDER_NEWS } from './order-news';
import type { OrderRow, StoredEvent, StoredLine, StoredOrder } from './read-orders';
import { orderEvents, orderLines, orders } from './schema';

const insertWholeOrder = perDatabase((db) => {
  const children = Object.entries({ lines: orderLines, events: orderEvents, payments }).map(([name, table]) =>
    db.$with(`new_${name}`).as(db.insert(table).select(rowsFromJson(table, sql.placeholder(name)))),
  );
  return db
    .with(...children)
    .insert(orders)
    .select(rowsFromJson(orders, sql.placeholder('order')))
    .returning({ number: orders.number, sent: sql`pg_notify(${ORDER_NEWS}, ${sql.placeholder('news')})` })
    .prepare('insert_order');
});

const insertLines = perDatabase((db) =>
  db
    .insert(orderLines)
    .select(rowsFromJson(orderLines, sql.placeholder('lines')))
    .prepare('insert_order_lines'),
);

function linesAsJson(orderId: string, lines: StoredLine[]): string {
  return JSON.stringify(lines.map((line, position) => ({ orderId, position, ...line })));
}

/** Stores an order with its lines, events and payments, and wakes its shopper's streams, in one statement. */
export async function insertOrder(tx: Db, order: Omit<StoredOrder, 'number'>): Promise<StoredOrder> {
  const { lines, events, payments } = order;
  const [placed] = await insertWholeOrder(tx).execute({
    order: JSON.stringify([{ ...order, lines: undefined, events: undefined, payments: undefined }]),
    lines: linesAsJson(order.id, lines),
    events: JSON.stringify(events),
    payments: JSON.stringify(payments),
    news: describeNews({ userId: order.userId, orderId: order.id, kind: 'status' }),
  });
  return Object.assign(order, { number: placed!.number });
}

/** Changes an order's columns, adds its new events and wakes its streams. Flows call it through `recordChange`. */
export async function updateOrder(
  tx: Db,
  { id: orderId, userId }: OrderRow,
  columns: Partial<OrderRow>,
  events: StoredEvent[],
): Promise<void> {
  if (events.length > 0) await tx.insert(orderEvents).values(events);
  const news = describeNews({ userId, orderId, kind: events.length > 0 ? 'status' : 'changed' });
  await tx
    .update(orders)
    .set(columns)
    .where(eq(orders.id, orderId))
    .returning({ sent: sql`pg_notify(${ORDER_NEWS}, ${news})` });
}

/** Writes all of an order's lines anew, which takes two statements however many of them changed. */
export async function updateLines(tx: Db, orderId: string, lines: StoredLine[]): Promise<void> {
  await tx.delete(orderLines).where(eq(orderLines.orderId, orderId));
  await insertLines(tx).execute({ lines: linesAsJson(orderId, lines) });
}

export async function purgeOrders(tx: Db, userId: string): Promise<void> {
  await tx.delete(orders).where(eq(orders.userId, userId));
}
