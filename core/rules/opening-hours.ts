import { DAY_MS, toInstant, toWallTime } from './wall-clock';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `HH:MM` pairs in the store's time zone. A span that does not end after it starts runs past midnight. */
export type OpenHours = Partial<Record<Weekday, [string, string][]>>;

interface Opening {
  openNow: boolean;
  /** Null when closed, or open round the clock. */
  closesAt: Date | null;
  /** Null when open, or closed all week. */
  opensAt: Date | null;
}

interface Span {
  from: number;
  to: number;
}

const DAYS_AHEAD = 7;
const HOUR_MS = 3_600_000;
// Day 0 of the epoch was a Thursday.
const EPOCH_WEEKDAY = WEEKDAYS.indexOf('thu');

/** Whether a store is open at `now`, and when that changes. A store without hours is always open. */
export function openingAt(hours: OpenHours | null, timeZone: string, now: Date): Opening {
  if (!hours) return { openNow: true, closesAt: null, opensAt: null };

  const wallNow = toWallTime(now.getTime(), timeZone);
  for (const span of mergeTouching(spansAround(hours, wallNow))) {
    // Time zone look-ups are slow, so skip spans that are over even allowing for a change of the clocks.
    if (span.to < wallNow - 2 * HOUR_MS) continue;
    const closes = toInstant(span.to, timeZone);
    if (closes <= now.getTime()) continue;

    const opens = toInstant(span.from, timeZone);
    if (opens >= closes) continue;
    if (opens > now.getTime()) return { openNow: false, closesAt: null, opensAt: new Date(opens) };
    const neverCloses = span.to - span.from >= DAYS_AHEAD * DAY_MS;
    return { openNow: true, closesAt: neverCloses ? null : new Date(closes), opensAt: null };
  }
  return { openNow: false, closesAt: null, opensAt: null };
}

/** Lists the open spans in wall time, from yesterday's (which may still be running) to a week ahead. */
function spansAround(hours: OpenHours, wallNow: number): Span[] {
  const today = Math.floor(wallNow / DAY_MS);
  const spans: Span[] = [];
  for (let day = today - 1; day <= today + DAYS_AHEAD; day += 1) {
    const weekday = WEEKDAYS[(day + EPOCH_WEEKDAY) % WEEKDAYS.length];
    for (const [opens, closes] of (weekday && hours[weekday]) ?? []) {
      const from = day * DAY_MS + sinceMidnight(opens);
      const to = day * DAY_MS + sinceMidnight(closes);
      spans.push({ from, to: to > from ? to : to + DAY_MS });
    }
  }
  return spans.sort((one, other) => one.from - other.from);
}

function mergeTouching(spans: Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of spans) {
    const last = merged[merged.length - 1];
    if (last && span.from <= last.to) last.to = Math.max(last.to, span.to);
    else merged.push(span);
  }
  return merged;
}

function sinceMidnight(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * 60_000;
}
