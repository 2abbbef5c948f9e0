import { openSpans, type OpenHours, type Timetable } from './opening-hours';
import type { OrderMode } from './order-status';
import { DAY_MS, dayAt, HOUR_MS, MINUTE_MS, toInstant } from './wall-clock';

export const SLOT_DAYS = 14;
export const SLOT_MINUTES = { min: 5, max: 1440 };

export interface SlotPlan {
  minutes: number;
  /** How many orders one slot takes. */
  capacity: number;
  /** Without hours of their own, slots follow the opening hours. */
  hours?: OpenHours | null;
}
export type SlotPlans = Partial<Record<OrderMode, SlotPlan>>;

export interface SlotTimes {
  start: Date;
  end: Date;
}

/**
 * The slots that can still be asked for, earliest first. Each span of hours is cut from its start by the store's clocks,
 * so a slot keeps its time of day when the clocks change. What is too short for a whole slot is left out.
 */
export function* cutSlots(store: Timetable & { prepMinutes: number }, plan: SlotPlan, now: Date): Generator<SlotTimes> {
  const { timeZone, closedDates } = store;
  const timetable = { timeZone, closedDates, openHours: plan.hours ?? store.openHours };
  const today = dayAt(now.getTime(), timeZone);
  const length = plan.minutes * MINUTE_MS;
  let earliest = now.getTime() + store.prepMinutes * MINUTE_MS;

  for (const { from, to } of openSpans(timetable, today - 1, today + SLOT_DAYS + 1)) {
    // Time zone look-ups are slow, so each slot gets its own only where the clocks change within the span.
    const offset = from - toInstant(from, timeZone);
    const isSteady = to - toInstant(to, timeZone) === offset;
    const instantOf = (wallTime: number): number => (isSteady ? wallTime - offset : toInstant(wallTime, timeZone));

    for (let wallTime = from; wallTime + length <= to; wallTime += length) {
      const [start, end] = [instantOf(wallTime), instantOf(wallTime + length)];
      if (start >= now.getTime() + SLOT_DAYS * DAY_MS) return;
      if (start < earliest || end <= start) continue;
      yield { start: new Date(start), end: new Date(end) };
      earliest = end;
    }
  }
}

/** When an order is to be handed over. With a slot, `estimatedAt` is the slot's start. */
export interface PromisedTime {
  estimatedAt: string;
  slot: { start: string; end: string } | null;
}

/** Whether the shopper must be asked again. An estimate creeps forward with the clock, which is no reason to ask. */
export function hasTimeMoved(seenAt: string, { estimatedAt, slot }: PromisedTime, timeZone: string): boolean {
  const [seen, promised] = [Date.parse(seenAt), Date.parse(estimatedAt)];
  if (slot) return promised !== seen;
  return Math.abs(promised - seen) > HOUR_MS || dayAt(promised, timeZone) !== dayAt(seen, timeZone);
}
