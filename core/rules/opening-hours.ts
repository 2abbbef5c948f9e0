import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, toWallTime } from './wall-clock';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `HH:MM` pairs in the store's time zone. A span that does not end after it starts runs past midnight. */
export type OpenHours = Partial<Record<Weekday, [string, string][]>>;

export const CLOSED_DATES_MAX = 366;

export interface Timetable {
  /** Null for a store that is open round the clock. */
  openHours: OpenHours | null;
  timeZone: string;
  /** Such as "2027-12-25". */
  closedDates?: string[];
}

interface Opening {
  openNow: boolean;
  /** Null when closed, or open round the clock. */
  closesAt: Date | null;
  /** Null when open, or closed all week. */
  opensAt: Date | null;
}

/** In wall time. */
interface Span {
  from: number;
  to: number;
}

const DAYS_AHEAD = 7;
const ALL_DAY: [string, string][] = [['00:00', '24:00']];
// Day 0 of the epoch was a Thursday.
const EPOCH_WEEKDAY = WEEKDAYS.indexOf('thu');

/** Whether a store is open at `now`, and when that changes. */
export function openingAt(timetable: Timetable, now: Date): Opening {
  const { openHours, timeZone, closedDates = [] } = timetable;
  if (!openHours && closedDates.length === 0) return { openNow: true, closesAt: null, opensAt: null };

  const wallNow = toWallTime(now.getTime(), timeZone);
  const today = Math.floor(wallNow / DAY_MS);
  // Yesterday's span may still be running, and each closed date may put off the next opening by a week.
  const spans = openSpans(timetable, today - 1, today + DAYS_AHEAD * (closedDates.length + 1));
  const inAWeek = wallNow + DAYS_AHEAD * DAY_MS;
  for (const span of mergeTouching(spans, inAWeek)) {
    // Time zone look-ups are slow, so skip spans that are over even allowing for a change of the clocks.
    if (span.to < wallNow - 2 * HOUR_MS) continue;
    const closes = toInstant(span.to, timeZone);
    if (closes <= now.getTime()) continue;

    const opens = toInstant(span.from, timeZone);
    if (opens >= closes) continue;
    if (opens > now.getTime()) return { openNow: false, closesAt: null, opensAt: new Date(opens) };
    return { openNow: true, closesAt: span.to > inAWeek ? null : new Date(closes), opensAt: null };
  }
  return { openNow: false, closesAt: null, opensAt: null };
}

/**
 * When an order placed at `now` is packed, which is never while the store is closed. `opensAt` is the opening that the
 * order has to wait for, if any.
 */
export function planPacking(
  store: Timetable & { prepMinutes: number },
  now: Date,
): { packedAt: Date; opensAt: Date | null } {
  const packFrom = (start: Date): Date => new Date(start.getTime() + store.prepMinutes * MINUTE_MS);
  const { opensAt } = openingAt(store, now);
  const packedAt = packFrom(opensAt ?? now);
  const reopensAt = openingAt(store, packedAt).opensAt;
  if (!reopensAt) return { packedAt, opensAt };
  // An order that takes longer than the store is open has had its time by the reopening.
  const { closesAt } = openingAt(store, reopensAt);
  const fits = !closesAt || packFrom(reopensAt) < closesAt;
  return { packedAt: fits ? packFrom(reopensAt) : reopensAt, opensAt: reopensAt };
}

/** The open spans that begin on these days, in order. A closed date has none, and ends the night before at midnight. */
export function* openSpans({ openHours, closedDates }: Timetable, firstDay: number, lastDay: number): Generator<Span> {
  const closedDays = new Set(closedDates?.map((date) => Date.parse(date) / DAY_MS));
  for (let day = firstDay; day <= lastDay; day += 1) {
    if (closedDays.has(day)) continue;
    const weekday = WEEKDAYS[(day + EPOCH_WEEKDAY) % WEEKDAYS.length]!;
    const latest = closedDays.has(day + 1) ? (day + 1) * DAY_MS : Infinity;
    const spans = (openHours ? (openHours[weekday] ?? []) : ALL_DAY).map(([opens, closes]) => {
      const from = day * DAY_MS + sinceMidnight(opens);
      const to = day * DAY_MS + sinceMidnight(closes);
      return { from, to: Math.min(to > from ? to : to + DAY_MS, latest) };
    });
    yield* spans.sort((one, other) => one.from - other.from);
  }
}

/** A span stops growing once it has passed `farEnough`, since a store that never closes has no last one. */
function* mergeTouching(spans: Iterable<Span>, farEnough: number): Generator<Span> {
  let last: Span | undefined;
  for (const span of spans) {
    if (last && span.from <= last.to && last.to <= farEnough) {
      last.to = Math.max(last.to, span.to);
      continue;
    }
    if (last) yield last;
    last = span;
  }
  if (last) yield last;
}

function sinceMidnight(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}
