// An order holds a place in its slot unless it is cancelled or closed, so places are counted and never stored.
import { and, count, eq, gte, lt, sql } from 'drizzle-orm';
import type { OrderMode } from '../../../core/rules/order-status';
import type { SlotTimes } from '../../../core/rules/slots';
import { perDatabase } from '../../db/prepared';
import type { Db } from '../../db/types';
import { orders } from './schema';

const { placeholder } = sql;

const slotLock = perDatabase((db) =>
  db
    .select({ locked: sql`1` })
    .from(sql`pg_advisory_xact_lock(hashtext(${placeholder('storeId')}), hashtext(${placeholder('mode')}))`)
    .prepare('lock_slots'),
);

const placesByStart = perDatabase((db) =>
  db
    .select({ start: orders.slotStart, taken: count() })
    .from(orders)
    .where(
      and(
        eq(orders.storeId, placeholder('storeId')),
        eq(orders.mode, placeholder('mode')),
        gte(orders.slotStart, placeholder('start')),
        lt(orders.slotStart, placeholder('end')),
        sql`(${orders.current} or ${orders.status} = 'Completed')`,
      ),
    )
    .groupBy(orders.slotStart)
    .orderBy(orders.slotStart)
    .prepare('slot_places'),
);

/** Makes new orders for one store and mode take turns until they commit. Take it after the products' locks. */
export async function lockSlots(tx: Db, storeId: string, mode: OrderMode): Promise<void> {
  await slotLock(tx).execute({ storeId, mode });
}

/** How many orders begin at each time within the period, earliest first. */
export async function countTakenPlaces(
  db: Db,
  storeId: string,
  mode: OrderMode,
  period: SlotTimes,
): Promise<{ start: Date; taken: number }[]> {
  const rows = await placesByStart(db).execute({ storeId, mode, ...period });
  return rows.map(({ start, taken }) => ({ start: start!, taken }));
}
