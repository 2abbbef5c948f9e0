import { foldText } from '../../text/fold-text';
import { type DecimalMark, readNumber } from '../tables/read-number';
import { type Cell, textOf } from '../tables/table';
import { calendarDay } from './statement';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const INCOMING =
  /^(c|cr|crdt|[ck]r[eé]dit|k|h|haben|bij|in|incoming|deposit|eingang|einnahme|gutschrift|inkomend|abono|ingreso|entrata|accredito|\+)$/i;
export const OUTGOING =
  /^(d|dr|db|dbit|d[eé]b[ie]t|s|soll|af|out|outgoing|withdrawal|ausgang|ausgabe|belastung|lastschrift|uitgaand|cargo|gasto|uscita|addebito|-)$/i;
export const NOT_BOOKED =
  /pending|pdng|declined|failed|rejected|reverted|cancel|scheduled|reserved|reserviert|authori[sz]ed|autorizzat|storniert|vorgemerkt|ausstehend|offen|geweigerd|attente|refus|pendiente|attesa/i;
export const REVERSAL =
  /revers|return|stor+n|retour|r.{1,2}ck(.{1,2}berweisung|lastschrift|buchung|gabe)|terugboeking/i;

const MAX_CENTS = 1e13;
/** A spreadsheet that saves "1.25E+03" has lost the cents. */
const ROUNDED = /\de[+-]\d/i;
const MINUS = /^([^\d(]{0,5})[-−–]\s?|(?<=\d)\s?(?:[-−]|DR?|S)$|^\((?=.*\)$)|(?<=^\(.*)\)$/g;
const PLUS = /^(\D{0,5})\+\s?|(?<=\d)\s?(?:\+|CR?|H)$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const NAMED_MONTH = /^(?:(\d\d?)\.?[- ]([a-z]+)\.?|([a-z]+)\.? (\d\d?)),?[- ](\d{4}|\d\d)(?!\d)/;
/** Days since 1900, as a spreadsheet saves a date that has lost its format. */
const SPREADSHEET_DAY = /^[45]\d{4}$/;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** Banks write a sign before or after the figure, as brackets, or as a letter for debit or credit. */
export function splitSign(cell: Cell): { sign: number; figure: Cell } {
  if (typeof cell === 'number') return { sign: Math.sign(cell), figure: Math.abs(cell) };
  const text = textOf(cell).slice(0, 100).normalize('NFKC');
  const figure = text.replace(MINUS, '$1');
  return figure === text ? { sign: 1, figure: text.replace(PLUS, '$1') } : { sign: -1, figure };
}

export function readCents(cell: Cell, mark: DecimalMark | null): number | undefined {
  const { sign, figure } = splitSign(cell);
  if (ROUNDED.test(String(figure))) return undefined;
  // No amount has three decimals, so "1.000" is a thousand unless the file proves that the point is its decimal mark.
  const amount = readNumber(figure, mark ?? (/\.\d{3}/.test(String(figure)) ? ',' : '.'));
  const cents = typeof amount === 'number' ? amount * 100 : NaN;
  const isWhole = cents < MAX_CENTS && Math.abs(cents - Math.round(cents)) < 0.01;
  return isWhole ? sign * Math.round(cents) : undefined;
}

/** The order that a file's dates prove. Without proof it is day first, and `ambiguous` is a date that this may misread. */
export function dateOrderOf(cells: string[]): { order: DateOrder; ambiguous?: string } {
  const dates = cells.map((cell) => YEAR_LAST.exec(cell)).filter((date) => date !== null);
  if (dates.some((date) => Number(date[1]) > 12)) return { order: 'dmy' };
  // Only dates with slashes are ever written month first.
  const slashed = dates.filter((date) => date[2] === '/');
  if (slashed.some((date) => Number(date[3]) > 12)) return { order: 'mdy' };
  return { order: 'dmy', ambiguous: slashed.find((date) => Number(date[1]) !== Number(date[3]))?.[0] };
}

function yearMonthDay(text: string, order: DateOrder): (string | number | undefined)[] {
  if (SPREADSHEET_DAY.test(text))
    return new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().slice(0, 10).split('-');
  const iso = YEAR_FIRST.exec(text);
  if (iso) return [iso[1], iso[2] ?? iso[4], iso[3] ?? iso[5]];
  const short = YEAR_LAST.exec(text);
  if (short)
    return order === 'mdy' && short[2] !== '.' ? [short[4], short[1], short[3]] : [short[4], short[3], short[1]];
  const named = NAMED_MONTH.exec(foldText(text.slice(0, 40)));
  return named ? [named[5], MONTHS.indexOf((named[2] ?? named[3]!).slice(0, 3)) + 1, named[1] ?? named[4]] : [];
}

export function readDate(text: string, order: DateOrder): string | undefined {
  const [year, month, day] = yearMonthDay(text, order);
  return calendarDay(Number(year), Number(month), Number(day));
}

export const isDate = (text: string): boolean =>
  text.length > 5 && (readDate(text, 'dmy') ?? readDate(text, 'mdy')) !== undefined;
