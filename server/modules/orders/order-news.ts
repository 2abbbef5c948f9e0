import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { OrderEvent } from '../../../core/contract/orders';
import { perDatabase } from '../../db/prepared';
import { orderEvents } from './schema';
import type { Db } from '../../db/types';

/** The NOTIFY channel. News only says where to look: streams read the events table. */
export const ORDER_NEWS = 'order_news';
export const EVENTS_PER_READ = 200;

interface OrderNews {
  userId: string;
  orderId: string;
  /** "changed" is a change that has no event, such as a payment. */
  kind: 'status' | 'changed';
}

export function describeNews(news: OrderNews): string {
  return JSON.stringify(news);
}

export function readNews(payload: string): OrderNews {
  return JSON.parse(payload) as OrderNews;
}

const value = sql.placeholder;
const eventsAfter = perDatabase((db) =>
  db
    .select()
    .from(orderEvents)
    .where(and(eq(orderEvents.userId, value('userId')), gt(orderEvents.position, value('after'))))
    .orderBy(orderEvents.position)
    .limit(EVENTS_PER_READ)
    .prepare('shopper_events_after'),
);
const orderEventsAfter = perDatabase((db) =>
  db
    .select()
    .from(orderEvents)
    .where(and(eq(orderEvents.orderId, value('orderId')), gt(orderEvents.position, value('after'))))
    .orderBy(orderEvents.position)
    .limit(EVENTS_PER_READ)
    .prepare('order_events_after'),
);

export async function readEventsAfter(
  db: Db,
  of: { userId: string; orderId?: string },
  after: number,
): Promise<{ position: number; event: OrderEvent }[]> {
  const rows = await (of.orderId ? orderEventsAfter : eventsAfter)(db).execute({ ...of, after });
  return rows.map(({ position, id, orderId, status, at }) => ({
    position,
    event: { id, orderId, status, at: at.toISOString() },
  }));
}

/** The position of one of a shopper's events or, without an id, of their newest. */
export async function findEventPosition(db: Db, userId: string, eventId?: string): Promise<number | undefined> {
  const [event] = await db
    .select({ position: orderEvents.position })
    .from(orderEvents)
    .where(and(eq(orderEvents.userId, userId), eventId ? eq(orderEvents.id, eventId) : undefined))
    .orderBy(desc(orderEvents.position))
    .limit(1);
  return event?.position;
}
