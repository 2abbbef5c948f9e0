import type { OfferedSlot } from '../../../core/contract/catalogue';
import type { Basket } from '../../../core/contract/orders';
import type { Delivery } from '../../../core/rules/delivery';
import { planPacking } from '../../../core/rules/opening-hours';
import type { OrderMode } from '../../../core/rules/order-status';
import { cutSlots, SLOT_DAYS, type SlotPlan, type SlotTimes } from '../../../core/rules/slots';
import { DAY_MS } from '../../../core/rules/wall-clock';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findStore, type StoreRecord } from '../../modules/catalogue/stores';
import type { OrderRow } from '../../modules/orders/read-orders';
import { countTakenPlaces } from '../../modules/orders/slot-places';
import { found, Refusal } from '../../refusal';

export interface Schedule extends Pick<OrderRow, 'estimatedAt' | 'slotStart' | 'slotEnd'> {
  /** Set when the order has to wait for the store's next opening. */
  opensAt: Date | null;
}

/** If the store has changed its slots since an order was placed, the order counts in the slot that holds its start. */
async function* slotsWithPlaces(
  db: Db,
  store: StoreRecord,
  mode: OrderMode,
  plan: SlotPlan,
  now: Date,
): AsyncGenerator<SlotTimes & { left: number }> {
  const period = { start: now, end: new Date(now.getTime() + (SLOT_DAYS + 1) * DAY_MS) };
  const counts = await countTakenPlaces(db, store.id, mode, period);
  for (const slot of cutSlots(store, plan, now)) {
    let left = plan.capacity;
    while (counts[0] && counts[0].start < slot.end) {
      const { start, taken } = counts.shift()!;
      if (start >= slot.start) left -= taken;
    }
    yield { left: Math.max(left, 0), ...slot };
  }
}

export async function listSlots({ db, clock }: Context, storeId: string, mode: OrderMode): Promise<OfferedSlot[]> {
  const store = found(await findStore(db, storeId), 'store');
  const plan = store.slots[mode];
  if (!plan) return [];
  const slots: OfferedSlot[] = [];
  for await (const { start, end, left } of slotsWithPlaces(db, store, mode, plan, clock.now())) {
    slots.push({ start: start.toISOString(), end: end.toISOString(), left });
  }
  return slots;
}

/** When a basket would be handed over. It asks the database only where there are slots; to keep one, hold `lockSlots`. */
export async function scheduleOrder(
  db: Db,
  { mode, slotStart }: Basket,
  { store, delivery }: { store: StoreRecord; delivery: Delivery | null },
  now: Date,
): Promise<Schedule> {
  const plan = store.slots[mode];
  if (plan) {
    for await (const { start, end, left } of slotsWithPlaces(db, store, mode, plan, now)) {
      const isWanted = !slotStart || Date.parse(slotStart) === start.getTime();
      if (isWanted && left > 0) return { estimatedAt: start, slotStart: start, slotEnd: end, opensAt: null };
    }
  }
  if (slotStart) throw new Refusal('slot_full', 'That time slot is full or no longer offered. Choose another');
  if (plan) throw new Refusal('slot_full', `No time slot is free in the next ${SLOT_DAYS} days`);

  const { packedAt, opensAt } = planPacking(store, now);
  const minutesOnTheRoad = delivery ? delivery.minutes - store.prepMinutes : 0;
  return { estimatedAt: secondsAfter(packedAt, minutesOnTheRoad * 60), slotStart: null, slotEnd: null, opensAt };
}
