import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { OrderEvent } from '../../../core/contract/orders';
import type { OrderStatus } from '../../../core/rules/order-status';
import { orderEvents, orders } from './schema';
import { statement } from '../../db/statement';
import type { Db } from '../../db/types';
import { describeNews, ORDER_NEWS } from './order-news';
import type { OrderRow, StoredOrder } from './read-orders';

export type OrderPayment = Pick<OrderRow, 'paymentState' | 'paidWith' | 'card' | 'paymentRef'>;
export type OrderChanges = Partial<
  OrderPayment & Pick<OrderRow, 'paymentMethod' | 'current' | 'retryUntil' | 'statusBeforeFailure'>
>;
type NewOrder = Omit<OrderRow, 'number' | 'status' | 'current' | 'retryUntil' | 'statusBeforeFailure' | 'updatedAt'>;

const value = sql.placeholder;
const insertWithEvent = statement<{ order: string; eventId: string; news: string }, { number: number }>(
  'insert_order',
  sql`with placed as (
        insert into orders (
          id, user_id, store_id, store, mode, address_id, address, distance_metres, lines,
          subtotal_cents, delivery_fee_cents, total_cents, payment_method, payment_state, paid_with, card, payment_ref,
          estimated_at, created_at, updated_at, status, current)
        select *, "createdAt", 'Processing', true from jsonb_to_record(${value('order')}::text::jsonb) as given (
          id uuid, "userId" uuid, "storeId" uuid, store jsonb, mode text, "addressId" uuid, address jsonb,
          "distanceMetres" int, lines jsonb, "subtotalCents" bigint, "deliveryFeeCents" bigint, "totalCents" bigint,
          "paymentMethod" text, "paymentState" text, "paidWith" text, card jsonb, "paymentRef" text,
          "estimatedAt" timestamptz, "createdAt" timestamptz)
        returning id, number, user_id, status, created_at
      ), event as (
        insert into order_events (id, order_id, user_id, status, at)
        select ${value('eventId')}, id, user_id, status, created_at from placed
      )
      select number::float8, pg_notify(${ORDER_NEWS}, ${value('news')}) from placed`,
);

function newEvent(orderId: string, status: OrderStatus, at: Date): OrderEvent {
  return { id: randomUUID(), orderId, status, at: at.toISOString() };
}

/** The order, its first event and the news of it, in one statement. */
export async function insertOrder(tx: Db, order: NewOrder): Promise<StoredOrder> {
  const event = newEvent(order.id, 'Processing', order.createdAt);
  const news = describeNews({ userId: order.userId, orderId: order.id, kind: 'status' });
  const [placed] = await insertWithEvent(tx, { order: JSON.stringify(order), eventId: event.id, news });
  const fresh = { current: true, retryUntil: null, statusBeforeFailure: null, updatedAt: order.createdAt };
  return { number: placed!.number, status: event.status, events: [event], ...fresh, ...order };
}

/** Changes an order, records each of `steps` as an event, and wakes its streams. The caller holds the shopper's lock. */
export async function updateOrder(
  tx: Db,
  order: StoredOrder,
  { steps = [], ...changes }: OrderChanges & { steps?: OrderStatus[] },
  now: Date,
): Promise<StoredOrder> {
  const { id: orderId, userId } = order;
  const update = { ...changes, status: steps.at(-1) ?? order.status, updatedAt: now };
  const events = steps.map((status) => newEvent(orderId, status, now));
  if (events.length > 0) await tx.insert(orderEvents).values(events.map((event) => ({ ...event, userId, at: now })));
  const news = describeNews({ userId, orderId, kind: events.length > 0 ? 'status' : 'changed' });
  await tx
    .update(orders)
    .set(update)
    .where(eq(orders.id, orderId))
    .returning({ sent: sql`pg_notify(${ORDER_NEWS}, ${news})` });
  return { ...order, ...update, events: [...order.events, ...events] };
}

export async function purgeOrders(tx: Db, userId: string): Promise<void> {
  await tx.delete(orders).where(eq(orders.userId, userId));
}
