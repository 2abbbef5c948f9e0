import { InvalidArgumentError } from 'commander';
import { formatCents, type Money, readTypedAmount } from '../../core/rules/money';
import { type OpenHours, type Weekday, WEEKDAYS } from '../../core/rules/opening-hours';
import type { SlotPlan } from '../../core/rules/slots';

export function storeId(text: string): string {
  if (/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text.trim())) return text.trim();
  throw new InvalidArgumentError("Give the store's id, which `stores list` shows.");
}

export function wholeNumberUpTo(max: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from 0 to ${max}.`);
  };
}

export function decimal(text: string): number {
  if (/^-?\d+([.,]\d+)?$/.test(text.trim())) return Number(text.replace(',', '.'));
  throw new InvalidArgumentError('Give a number, such as 52.52.');
}

export function fee(text: string): Money {
  const cents = readTypedAmount(text);
  if (cents === null) throw new InvalidArgumentError('Give an amount, such as 2.00.');
  return formatCents(cents);
}

export function timeZone(text: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new InvalidArgumentError('Give an IANA time zone, such as Europe/Berlin.');
  }
}

const DAY = `(${WEEKDAYS.join('|')})`;
const DAYS_AND_SPANS = new RegExp(`^${DAY}(?:-${DAY})?\\s+(.+)$`);
const TIME = '((?:[01]?\\d|2[0-3]):[0-5]\\d|24:00)';
const SPAN = new RegExp(`^${TIME}\\s*-\\s*${TIME}$`);
export const HOURS_EXAMPLE = 'mon-fri 08:00-13:00,15:00-20:00; sat 09:00-14:00';

/** Days that are not named are closed. Commander turns a null from here into "", so "always" stays a word. */
export function weeklyHours(text: string): OpenHours | 'always' {
  const rules = text.toLowerCase().replaceAll('–', '-').trim().replace(/;$/, '');
  if (rules === 'always') return rules;
  const hours: OpenHours = {};
  for (const rule of rules.split(';')) {
    const [, first, last = first, spans = ''] = DAYS_AND_SPANS.exec(rule.trim()) ?? [];
    const times = spans.split(',').map(readSpan);
    const start = WEEKDAYS.indexOf(first as Weekday);
    const fromFirst = [...WEEKDAYS.slice(start), ...WEEKDAYS.slice(0, start)];
    for (const day of fromFirst.slice(0, fromFirst.indexOf(last as Weekday) + 1)) hours[day] = times;
  }
  return hours;
}

export const SLOTS_HELP = 'minutes/orders and any hours, as in "60/4" or "30/2 sat 09:00-13:00", or "off"';

export function slotPlan(text: string): SlotPlan | 'off' {
  if (text.trim().toLowerCase() === 'off') return 'off';
  const [, minutes, capacity, week] = /^(\d+)\s*\/\s*(\d+)(?:\s+(.+))?$/.exec(text.trim()) ?? [];
  const hours = week ? weeklyHours(week) : undefined;
  if (!minutes || hours === 'always') throw new InvalidArgumentError(`Write ${SLOTS_HELP}.`);
  return { minutes: Number(minutes), capacity: Number(capacity), hours };
}

/** The server checks that each is a date. */
export function dateList(text: string): string[] {
  return text.trim().toLowerCase() === 'none' ? [] : text.split(',').map((date) => date.trim());
}

function readSpan(text: string): [string, string] {
  const [, opens, closes] = SPAN.exec(text.trim()) ?? [];
  if (!opens || !closes) throw new InvalidArgumentError(`Write hours as "${HOURS_EXAMPLE}", or "always".`);
  return [opens.padStart(5, '0'), closes.padStart(5, '0')];
}
