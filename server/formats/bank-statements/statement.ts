// What the readers of all formats share.
import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import {
  ENTRY_FIELD_MAX_LENGTH,
  ENTRY_TEXT_MAX_LENGTH,
  type Statement,
  type StatementEntry,
} from '../../../core/contract/bank-statements';
import { groupBy } from '../../../core/rules/group-by';
import { formatCents } from '../../../core/rules/money';
import { quote } from '../tables/table';
import { damaged, type Place } from './damage';

/** A booked entry in either direction. A text that the file does not give is empty. */
export interface Booking {
  bookedOn: string;
  valuedOn: string;
  cents: number;
  batchCents?: number;
  currency: string;
  reversal: boolean;
  text: string;
  senderName: string;
  senderAccount: string;
  bankId: string;
}

export interface StatementHead {
  account: string;
  currency: string;
  openingCents?: number;
  closingCents?: number;
}

const NO_BANK_ID = /^(NONREF|NOTPROVIDED|0+)$/i;

/** Reads an unsigned amount with a decimal point or comma and no grouping, as camt and MT940 write it. */
export function readPlainCents(text: string, place: Place): number {
  const parts = /^(?=[.,]?\d)0{0,18}(\d{0,11})(?:[.,](\d{0,2})0{0,3})?$/.exec(text);
  if (!parts) throw damaged(place, 'notAmount', quote(text));
  return Number(parts[1]) * 100 + Number((parts[2] ?? '').padEnd(2, '0'));
}

/** "2027-01-31", or undefined when there is no such day. */
export function calendarDay(year: number, month: number, day: number): string | undefined {
  const fullYear = year < 100 ? year + (year < 80 ? 2000 : 1900) : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const exists = fullYear >= 1900 && fullYear < 2100 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

function oneLine(text: string, maxLength = ENTRY_FIELD_MAX_LENGTH): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  // The cut may leave half of a character behind.
  return line.slice(0, maxLength).replace(/\p{Cs}/gu, '');
}

function toEntry(booking: Booking): StatementEntry {
  const iban = electronicFormatIBAN(oneLine(booking.senderAccount)) ?? '';
  return {
    bookedOn: booking.bookedOn,
    valuedOn: booking.valuedOn,
    amount: formatCents(booking.cents),
    batchAmount: booking.batchCents === undefined ? null : formatCents(booking.batchCents),
    currency: oneLine(booking.currency) || null,
    reversal: booking.reversal,
    text: oneLine(booking.text, ENTRY_TEXT_MAX_LENGTH),
    senderName: oneLine(booking.senderName) || null,
    senderIban: isValidIBAN(iban) ? iban : null,
    bankId: oneLine(booking.bankId).replace(NO_BANK_ID, '') || null,
  };
}

const sumOf = (bookings: Booking[]): number => bookings.reduce((sum, { cents }) => sum + cents, 0);

function daysOf(bookings: Booking[], openingCents: number | undefined): Statement['days'] {
  const byDay = groupBy(bookings, ({ bookedOn }) => bookedOn);
  let movedCents = 0;
  return [...byDay.keys()].sort().map((day) => {
    const opening = openingCents === undefined ? null : formatCents(openingCents + movedCents);
    movedCents += sumOf(byDay.get(day)!);
    return { day, opening };
  });
}

/** Outgoing payments count toward the balances, and nothing else of them is kept. */
export function toStatement(
  { account, currency, openingCents, closingCents }: StatementHead,
  bookings: Booking[],
): Statement {
  const moved = formatCents(sumOf(bookings));
  const hasBalances = openingCents !== undefined && closingCents !== undefined;
  return {
    account: oneLine(account) || null,
    currency: oneLine(currency) || null,
    balances: hasBalances ? { opening: formatCents(openingCents), moved, closing: formatCents(closingCents) } : null,
    days: daysOf(bookings, openingCents),
    entries: bookings.filter(({ cents, reversal }) => cents > 0 || (cents < 0 && reversal)).map(toEntry),
  };
}

/** Older files name an account by its national number, at times after a bank code or before a currency's letters or digits. */
export function namesAccount(account: string, iban: string): boolean {
  const compact = account.toUpperCase().replace(/[\s.-]/g, '');
  if (/(^|\/)[A-Z]{2}\d\d[A-Z\d]{11}/.test(compact)) return compact.includes(iban);
  const number = (compact.match(/\d+/g)?.at(-1) ?? '').replace(/^0+/, '');
  return (number.length >= 4 && iban.includes(number)) || (number.length >= 10 && iban.endsWith(number.slice(0, -3)));
}
