// A "wall time" is what the clocks of a time zone show, counted in milliseconds as if that were UTC.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** An older phone knows these zones only by the name that they had before. */
const FORMER_NAMES: Partial<Record<string, string>> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'Asia/Yangon': 'Asia/Rangoon',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function toWallTime(instant: number, timeZone: string): number {
  return instant + offsetAt(instant, timeZone);
}

/** The date in a time zone, as days since 1970. */
export function dayAt(instant: number, timeZone: string): number {
  return Math.floor(toWallTime(instant, timeZone) / DAY_MS);
}

/** A time that the clocks show twice is its first occurrence; one that they skip moves forward with them. */
export function toInstant(wallTime: number, timeZone: string): number {
  const offsetBefore = offsetAt(wallTime - DAY_MS, timeZone);
  if (offsetAt(wallTime - offsetBefore, timeZone) === offsetBefore) return wallTime - offsetBefore;
  const offsetAfter = offsetAt(wallTime + DAY_MS, timeZone);
  return wallTime - (offsetAt(wallTime - offsetAfter, timeZone) === offsetAfter ? offsetAfter : offsetBefore);
}

function offsetAt(instant: number, timeZone: string): number {
  const shown = formatterFor(timeZone).format(instant);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (shown.match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) - Math.floor(instant / 60_000) * 60_000;
}

function isKnownZone(timeZone: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** A phone that knows a zone by neither name uses its own, since shoppers are seldom far from their store. */
function formatterFor(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: [timeZone, FORMER_NAMES[timeZone]].find(isKnownZone),
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}
