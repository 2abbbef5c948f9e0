// SWIFT MT940 statements. Each is a run of tagged fields: :25: account, :60: opening balance, :61: entry,
// :86: that entry's details, :62: closing balance.
import { isValidIBAN } from 'ibantools';
import type { Statement, StatementFile } from '../../../core/contract/bank-statements';
import { quote } from '../tables/table';
import { damaged, type Place } from './damage';
import { type Booking, calendarDay, readPlainCents, toStatement } from './statement';

interface Field {
  /** Without its letter: "60" for both :60F: and :60M:. */
  tag: string;
  lines: string[];
  place: Place;
}

type Details = Pick<Booking, 'text' | 'senderName' | 'senderAccount' | 'reversal'>;

const TAG = /^(?:\{.*\{4:)?:(\d\d|NS)[A-Z]?:/;
/** Only these follow an entry's details. Another line that looks like a tag is their text, such as a time cut in two. */
const TAGS_AFTER_DETAILS = ['60', '61', '62', '86', '90', 'NS'];
const END_OF_MESSAGE = /^-(\}.*|XXX)?\s*$/;
const BALANCE = /^([CD])\d{6}([A-Z]{3})?(.*)$/;
const ENTRY =
  /^(?<valued>\d{6})(?<booked>\d{4})? {0,4}(?<mark>R?[CD])[A-Z]? ?(?<amount>[\d,.]+)(?<type>[NFS][A-Z\d ]{3})(?<references>.*)$/;
/** German banks' transaction codes for a direct debit and a transfer that come back. */
const RETURN_CODES = ['109', '159'];
const SLASHED_KEYS = /\/(CNTP|REMI|NAME|IBAN|RTRN)\//;

function splitFields(text: string): Field[] {
  const fields: Field[] = [];
  let open: Field | undefined;
  for (const [index, line] of text.split('\n').entries()) {
    const tag = TAG.exec(line);
    const isInDetails = open?.tag === '86' && fields.at(-2)?.tag === '61';
    if (tag && (!isInDetails || TAGS_AFTER_DETAILS.includes(tag[1]!))) {
      open = { tag: tag[1]!, lines: [line.slice(tag[0].length)], place: { kind: 'line', line: index + 1 } };
      fields.push(open);
    } else if (END_OF_MESSAGE.test(line)) open = undefined;
    else open?.lines.push(line);
  }
  return fields;
}

function readBalance({ lines: [line = ''], place }: Field): { cents: number; currency: string } {
  const [, mark, currency = '', amount = ''] = BALANCE.exec(line.trim()) ?? [];
  if (!mark) throw damaged(place, 'notBalance', quote(line));
  return { cents: readPlainCents(amount, place) * (mark === 'C' ? 1 : -1), currency };
}

/** A three-digit code, then numbered subfields: "166?20text?21more text?31IBAN?32name". */
function readNumberedDetails(details: string, separator: string): Details {
  const [code = '', ...subfields] = details.split(new RegExp(`\\${separator}(?=\\d\\d)`));
  const contentOf = (numbers: RegExp): string =>
    subfields
      .filter((subfield) => numbers.test(subfield))
      .map((subfield) => subfield.slice(2))
      .join('');
  return {
    text: contentOf(/^(2\d|6[0-5])/) || contentOf(/^00/),
    senderName: contentOf(/^3[23]/),
    senderAccount: contentOf(/^38/) || contentOf(/^31/),
    reversal: RETURN_CODES.includes(code),
  };
}

/** Keys between slashes, as Dutch banks write them: "/CNTP/IBAN/BIC/name//REMI/text". */
function readSlashedDetails(details: string): Details {
  const counterparty = /\/CNTP\/([^/]*)\/[^/]*\/([^/]*)/.exec(details);
  return {
    text: details,
    senderName: counterparty?.[2] ?? /\/NAME\/([^/]*)/.exec(details)?.[1] ?? '',
    senderAccount: counterparty?.[1] ?? /\/IBAN\/([^/]*)/.exec(details)?.[1] ?? '',
    reversal: details.includes('/RTRN/'),
  };
}

function readDetails(lines: string[]): Details {
  // Lines are cut at a fixed width, even in the middle of a subfield's number.
  const joined = lines.join('').trim();
  const separator = /^(?:\d{3})?([?>~<^])\d\d/.exec(joined)?.[1];
  if (separator) return readNumberedDetails(joined, separator);
  if (SLASHED_KEYS.test(joined)) return readSlashedDetails(joined);
  const text = lines.join(' ');
  const ibans = new Set(text.match(/\b[A-Z]{2}\d\d[A-Z\d]{11,30}\b/g)?.filter((word) => isValidIBAN(word)));
  return { text, senderName: '', senderAccount: ibans.size === 1 ? [...ibans][0]! : '', reversal: false };
}

function readDays(valued: string, booked: string | undefined, place: Place): Pick<Booking, 'bookedOn' | 'valuedOn'> {
  const [year = 0, month = 0, day = 0, bookedMonth = 0, bookedDay = 0] = (valued + (booked ?? ''))
    .match(/../g)!
    .map(Number);
  // Banks that count interest in months of 30 days write value dates up to 30 February.
  const valuedOn =
    calendarDay(year, month, day) ?? (month === 2 && day <= 30 && day > 28 ? calendarDay(year, 2, 28) : undefined);
  // The booking date has no year, and may lie across New Year from the value date.
  const bookedOn = booked
    ? calendarDay(year + Math.round((month - bookedMonth) / 12), bookedMonth, bookedDay)
    : valuedOn;
  if (!valuedOn || !bookedOn) throw damaged(place, 'notDate', quote(valued + (booked ?? '')));
  return { bookedOn, valuedOn };
}

function readEntry({ lines: [line = '', supplement = ''], place }: Field, detailLines: string[]): Booking {
  const parts = ENTRY.exec(line.trimStart())?.groups;
  if (!parts) throw damaged(place, 'notEntry', quote(line));
  const { valued = '', booked, mark = '', amount = '', type, references = '' } = parts;
  const [ownersReference = '', bankId = ''] = references.split('//');
  const details = readDetails(detailLines);
  return {
    ...readDays(valued, booked, place),
    // "RD" takes back a debit, so it brings money in.
    cents: readPlainCents(amount, place) * (mark === 'C' || mark === 'RD' ? 1 : -1),
    currency: '',
    reversal: mark.startsWith('R') || type === 'NRTI' || details.reversal,
    text: `${details.text} ${ownersReference.replace('NONREF', '')} ${supplement}`,
    senderName: details.senderName,
    senderAccount: details.senderAccount || supplement,
    bankId,
  };
}

function readStatement(fields: Field[], account: string): Statement {
  const opening = fields.find(({ tag }) => tag === '60');
  const closing = fields.at(-1)!;
  if (!opening) throw damaged(closing.place, 'noOpening');
  // Such an entry is left from a message with no balances, such as an MT942 report of what is not yet booked.
  const stray = fields.slice(0, fields.indexOf(opening)).find(({ tag }) => tag === '61');
  if (stray) throw damaged(stray.place, 'noClosing');
  const entries: { field: Field; detailLines: string[][] }[] = [];
  for (const field of fields) {
    if (field.tag === '61') entries.push({ field, detailLines: [] });
    if (field.tag === '86' || field.tag === 'NS') entries.at(-1)?.detailLines.push(field.lines);
    if (field.tag === '60' && field !== opening) throw damaged(opening.place, 'noClosing');
  }
  const { cents: openingCents, currency } = readBalance(opening);
  return toStatement(
    { account, currency, openingCents, closingCents: readBalance(closing).cents },
    entries.map(({ field, detailLines }) => readEntry(field, detailLines.flat())),
  );
}

export function readMt940(text: string): StatementFile {
  const statements: Statement[] = [];
  let account = '';
  let fields: Field[] = [];
  for (const field of splitFields(text)) {
    fields.push(field);
    if (field.tag === '25') account = field.lines[0]!;
    if (field.tag === '62') {
      statements.push(readStatement(fields, account));
      fields = [];
    }
  }
  const unfinished = fields.find(({ tag }) => ['20', '25', '60', '61'].includes(tag));
  if (unfinished || statements.length === 0) {
    throw damaged(unfinished?.place ?? null, 'noClosing');
  }
  return { format: 'mt940', statements, ambiguousDate: null };
}
