// A bank's CSV or xlsx export.
import type { Statement, StatementFile } from '../../../core/contract/bank-statements';
import { groupBy } from '../../../core/rules/group-by';
import { findWalletReferences } from '../../../core/rules/wallet-reference';
import { type DecimalMark, decimalMarkOf } from '../tables/read-number';
import { type Cell, columnName, isBlank, quote, type Row, type Table, textOf } from '../tables/table';
import { type Damage, damaged } from './damage';
import { guessColumns } from './guess-columns';
import { type Booking, type StatementHead, toStatement } from './statement';
import {
  type DateOrder,
  dateOrderOf,
  INCOMING,
  NOT_BOOKED,
  OUTGOING,
  readCents,
  readDate,
  REVERSAL,
  splitSign,
} from './table-cells';
import { type Column, currencyNamedIn, findColumns } from './table-columns';

const SUMMARY =
  /^((opening|closing) balance|(grand |sub)?totals?|summe|totaal|(anfangs|end|begin|eind)saldo|(alter |neuer )?kontostand):?$/i;
const IBAN_SHAPE = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/;

interface Layout {
  headings: string[];
  columns: Record<Column, number[]>;
  mark: DecimalMark | null;
  order: DateOrder;
}

type TableBooking = Booking & { row: number; account: string; balanceCents: number | undefined };

function cellOf({ cells }: Row, places: number[]): Cell {
  return cells[places[0] ?? -1] ?? '';
}

function refuseCell(row: Row, { headings, columns }: Layout, column: Column, cause: Damage['cause']): never {
  const name = quote(columnName(headings, columns[column][0] ?? 0));
  throw damaged({ kind: 'cell', row: row.number, column: name }, cause, quote(cellOf(row, columns[column])));
}

function readAmount(row: Row, layout: Layout): number {
  const cell = (column: Column): Cell => cellOf(row, layout.columns[column]);
  const centsIn = (column: Column): number =>
    readCents(cell(column), layout.mark) ?? refuseCell(row, layout, column, 'notAmount');
  if (layout.columns.amount.length === 0) {
    if (isBlank(cell('moneyOut'))) return centsIn('moneyIn');
    return (isBlank(cell('moneyIn')) ? 0 : centsIn('moneyIn')) - Math.abs(centsIn('moneyOut'));
  }
  const cents = centsIn('amount');
  const direction = textOf(cell('direction'));
  if (OUTGOING.test(direction || textOf(cell('type')))) return -Math.abs(cents);
  if (cents <= 0 || layout.columns.direction.length === 0 || INCOMING.test(direction)) return cents;
  return refuseCell(row, layout, 'direction', 'notDirection');
}

/** Notes, totals and balances stand among the entries of some exports, and so do entries that are not booked. */
function isBookedEntry(row: Row, { columns }: Layout): boolean {
  const date = textOf(cellOf(row, columns.bookedOn));
  if (NOT_BOOKED.test(`${date} ${cellOf(row, columns.status)}`)) return false;
  if (findWalletReferences(row.cells.join(' ')).length > 0) return true;
  const hasAmount = [columns.amount, columns.moneyIn, columns.moneyOut].some((places) => !isBlank(cellOf(row, places)));
  return (hasAmount || /^\d+[-/.]\d/.test(date)) && !row.cells.some((cell) => SUMMARY.test(textOf(cell)));
}

function readRow(row: Row, layout: Layout): TableBooking {
  const { columns, headings, order, mark } = layout;
  if (!row.cells.slice(headings.length).every(isBlank)) throw damaged({ kind: 'row', row: row.number }, 'extraCells');
  const text = (column: Column): string => textOf(cellOf(row, columns[column]));
  const bookedOn = readDate(text('bookedOn'), order) ?? refuseCell(row, layout, 'bookedOn', 'notDate');
  const valuedOn = readDate(text('valuedOn'), order);
  const balanceCents = readCents(cellOf(row, columns.balance), mark);
  const amountPlace = columns.amount[0] ?? columns.moneyIn[0]!;
  // A reference counts in any column, since not every bank's heading for the message is known.
  const isText = (cell: Cell, at: number): boolean =>
    columns.text.includes(at) || findWalletReferences(textOf(cell)).length > 0;
  return {
    bookedOn,
    valuedOn: valuedOn ?? bookedOn,
    cents: readAmount(row, layout),
    currency: currencyNamedIn(`${headings[amountPlace]} ${row.cells[amountPlace]} ${text('currency')}`) ?? '',
    reversal: REVERSAL.test(text('type')) || text('returnReason') !== '',
    text: row.cells.filter(isText).join(' '),
    senderName: text('senderName'),
    senderAccount: text('senderAccount'),
    bankId: text('bankId'),
    row: row.number,
    account: text('ownAccount'),
    balanceCents,
  };
}

/** From a running balance. The rows may run from old to new or from new to old. */
function balancesOf(bookings: TableBooking[]): Pick<StatementHead, 'openingCents' | 'closingCents'> {
  const [top, bottom] = [bookings[0]!, bookings.at(-1)!];
  if (top.balanceCents === undefined || bottom.balanceCents === undefined) return {};
  const downward = { openingCents: top.balanceCents - top.cents, closingCents: bottom.balanceCents };
  const upward = { openingCents: bottom.balanceCents - bottom.cents, closingCents: top.balanceCents };
  const moved = bookings.reduce((sum, { cents }) => sum + cents, 0);
  const fitting = [downward, upward].find(({ openingCents, closingCents }) => openingCents + moved === closingCents);
  return fitting ?? (top.bookedOn <= bottom.bookedOn ? downward : upward);
}

/** One for each account, and a new one wherever the headings come again, as they do in joined downloads. */
function toStatements(bookings: TableBooking[], titleAccount: string, { skipped }: Table): Statement[] {
  if (bookings.length === 0) return [toStatement({ account: titleAccount, currency: '' }, [])];
  const restarts = skipped.filter(({ reason }) => reason.key === 'repeatedHeader').map(({ row }) => row);
  let page = 0;
  const groups = groupBy(bookings, ({ row, account }) => {
    while ((restarts[page] ?? Infinity) < row) page += 1;
    return `${page} ${account}`;
  });
  return [...groups.values()].map((own) => {
    const currency = own.every((booking) => booking.currency === own[0]!.currency) ? own[0]!.currency : '';
    return toStatement({ account: own[0]!.account || titleAccount, currency, ...balancesOf(own) }, own);
  });
}

/** Where no amount has a sign, debit and credit are marked elsewhere, and perhaps under a heading that is not known. */
function unnamedDirections({ headings, rows }: Table, columns: Layout['columns']): number[] {
  if (rows.some((row) => splitSign(cellOf(row, columns.amount)).sign < 0)) return [];
  return [...headings.keys()].filter((at) => {
    const words = rows.map(({ cells }) => textOf(cells[at])).filter(Boolean);
    if (!words.every((word) => INCOMING.test(word) || OUTGOING.test(word))) return false;
    // One letter or a dash in every row may mean anything.
    const hasCredit = words.some((word) => INCOMING.test(word));
    return words.some((word) => OUTGOING.test(word) && (hasCredit || word.length > 1));
  });
}

function requireColumns(table: Table): Layout['columns'] {
  const { headings, rows } = table;
  const columns = headings.every(isBlank) ? guessColumns(table) : findColumns(headings);
  columns.bookedOn.push(...columns.valuedOn);
  if (columns.bookedOn.length === 0 || columns.amount.length + columns.moneyIn.length === 0)
    throw damaged(null, 'unknownColumns', '"Date", "Amount"');
  // Some banks mark debit and credit in a column without a heading, after the amount.
  const next = columns.amount
    .slice(0, 1)
    .map((at) => at + 1)
    .filter((at) => headings[at] === '');
  if (rows.some((row) => OUTGOING.test(textOf(cellOf(row, next))))) columns.direction.push(...next);
  if (columns.direction.length === 0) columns.direction = unnamedDirections(table, columns);
  return columns;
}

/** `title` is the text above the headings, where some banks name the account. */
export function readBankTable(table: Table, title: string, dates: DateOrder | undefined): StatementFile {
  const { headings, rows } = table;
  const columns = requireColumns(table);
  const cellsIn = (...kinds: Column[]): Cell[] =>
    kinds.flatMap((kind) => rows.map((row) => cellOf(row, columns[kind])));
  const figures = cellsIn('amount', 'moneyIn', 'moneyOut', 'balance').map((cell) => splitSign(cell).figure);
  // A zero is often written in a way of its own, so it proves nothing.
  const mark = decimalMarkOf(figures.filter((figure) => /[1-9]/.test(String(figure))));
  const { order, ambiguous = null } = dates
    ? { order: dates }
    : dateOrderOf(cellsIn('bookedOn', 'valuedOn').map(textOf));
  const layout = { headings, columns, mark, order };

  const entries = rows.filter((row) => isBookedEntry(row, layout));
  const last = entries.at(-1);
  if (
    last &&
    last.cells.length < headings.length &&
    entries.every((row) => row === last || row.cells.length > last.cells.length) &&
    entries.length > 1
  ) {
    throw damaged({ kind: 'row', row: last.number }, 'missingCells');
  }
  const statements = toStatements(
    entries.map((row) => readRow(row, layout)),
    IBAN_SHAPE.exec(title)?.[0] ?? '',
    table,
  );
  return { format: 'table', statements, ambiguousDate: ambiguous };
}
