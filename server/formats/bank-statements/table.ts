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
  isDate,
  NOT_BOOKED,
  OUTGOING,
  readCents,
  readDate,
  REVERSAL,
  splitSign,
} from './table-cells';
import { type Column, currencyNamedIn, findColumns } from './table-columns';

const SUMMARY =
  /^#?((opening|closing|beginning|ending) balance( as of .*)?|balance (brought|carried) forward|(grand |sub)?totals?|turnover|summe|totaal|(anfangs|end|tages|begin|eind)saldo|(alter |neuer )?kontostand|(ancien|nouveau) solde|saldo (ini[cz]iale?|finale?|pocz.tkowe|ko.cowe)):?$/i;
const IBAN_SHAPE = /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?\d{1,3})?\b/;

interface Layout {
  headings: string[];
  columns: Record<Column, number[]>;
  mark: DecimalMark | null;
  order: DateOrder;
  /** Some amount has a minus, so the others are money in, whatever their type is called. */
  isSigned: boolean;
}

type TableBooking = Booking & { row: number; account: string; balanceCents: number | undefined };

const unknownColumns = (): Error => damaged(null, 'unknownColumns', '"Date", "Amount"');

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
  const isInTwoColumns = isBlank(cell('amount')) && layout.columns.moneyIn.length > 0;
  if (isInTwoColumns) {
    if (isBlank(cell('moneyOut'))) return centsIn('moneyIn');
    return (isBlank(cell('moneyIn')) ? 0 : centsIn('moneyIn')) - Math.abs(centsIn('moneyOut'));
  }
  const cents = centsIn('amount');
  const direction = textOf(cell('direction'));
  if (OUTGOING.test(direction || (layout.isSigned ? '' : textOf(cell('type'))))) return -Math.abs(cents);
  if (cents <= 0 || layout.columns.direction.length === 0 || INCOMING.test(direction)) return cents;
  return refuseCell(row, layout, 'direction', 'notDirection');
}

/** Notes, totals and balances stand among the entries of some exports, and so do entries that are not booked. */
function isBookedEntry(row: Row, { columns }: Layout): boolean {
  const date = textOf(cellOf(row, columns.bookedOn));
  if (NOT_BOOKED.test(`${date} ${cellOf(row, columns.status)}`)) return false;
  // A transfer's message may be any word, even "Total".
  const isTransfer =
    IBAN_SHAPE.test(textOf(cellOf(row, columns.senderAccount))) && !isBlank(cellOf(row, columns.senderName));
  if (isTransfer || findWalletReferences(row.cells.join(' ')).length > 0) return true;
  const hasAmount = [columns.amount, columns.moneyIn, columns.moneyOut].some((places) => !isBlank(cellOf(row, places)));
  return (hasAmount || /^\d+[-/.]\d/.test(date)) && !row.cells.some((cell) => SUMMARY.test(textOf(cell)));
}

/** Some banks do not quote the message in their last column. An amount with its cents was not cut by a comma. */
function hasExtraCells(row: Row, { headings, columns }: Layout): boolean {
  const spillsOver = columns.text.includes(headings.length - 1) && /\.\d\d$/.test(textOf(cellOf(row, columns.amount)));
  return !spillsOver && !row.cells.slice(headings.length).every(isBlank);
}

function readRow(row: Row, layout: Layout): TableBooking {
  const { columns, headings, order, mark } = layout;
  if (hasExtraCells(row, layout)) throw damaged({ kind: 'row', row: row.number }, 'extraCells');
  const text = (column: Column): string => textOf(cellOf(row, columns[column]));
  const bookedOn = readDate(text('bookedOn'), order) ?? refuseCell(row, layout, 'bookedOn', 'notDate');
  const valuedOn = readDate(text('valuedOn'), order);
  const balanceCents = readCents(cellOf(row, columns.balance), mark);
  const amountPlace = columns.amount[0] ?? columns.moneyIn[0]!;
  // A reference counts in any column, since not every bank's heading for the message is known.
  const isText = (cell: Cell, at: number): boolean =>
    columns.text.includes(at) || at >= headings.length || findWalletReferences(textOf(cell)).length > 0;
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

const hasMinus = (rows: Row[], { amount }: Layout['columns']): boolean =>
  rows.some((row) => splitSign(cellOf(row, amount)).sign < 0);

/** Where no amount has a sign, debit and credit are marked elsewhere, and perhaps under a heading that is not known. */
function unnamedDirections({ headings, rows }: Table, columns: Layout['columns']): number[] {
  if (hasMinus(rows, columns)) return [];
  return [...headings.keys()].filter((at) => {
    const words = rows.map(({ cells }) => textOf(cells[at])).filter(Boolean);
    if (!words.every((word) => INCOMING.test(word) || OUTGOING.test(word))) return false;
    // One letter or a dash in every row may mean anything.
    const hasCredit = words.some((word) => INCOMING.test(word));
    return words.some((word) => OUTGOING.test(word) && (hasCredit || word.length > 1));
  });
}

/** Where the date or the amount has a heading that is not known, the cells may show which column it is. */
function namedColumns(table: Table): Layout['columns'] {
  const columns = findColumns(table.headings);
  const named = Object.values(columns).flat();
  const guess = (column: Column): number[] => guessColumns(table)[column].filter((at) => !named.includes(at));
  if (columns.bookedOn.length + columns.valuedOn.length === 0) columns.bookedOn = guess('bookedOn');
  if (columns.amount.length + columns.moneyIn.length === 0) columns.amount = guess('amount');
  return columns;
}

/** In a file without headings, a first row whose amount is negative passes for them. Its date gives it away. */
function withFirstRow(table: Table): Table {
  if (!table.headings.some(isDate)) return table;
  const taken = table.skipped.find(({ reason }) => reason.key === 'takenAsHeader');
  if (!taken) throw unknownColumns();
  const rows = [{ number: taken.row, cells: table.headings }, ...table.rows];
  return { ...table, headings: table.headings.map(() => ''), rows };
}

function requireColumns(table: Table): Layout['columns'] {
  const { headings, rows } = table;
  const columns = headings.every(isBlank) ? guessColumns(table) : namedColumns(table);
  columns.bookedOn.push(...columns.valuedOn);
  if (columns.bookedOn.length === 0 || columns.amount.length + columns.moneyIn.length === 0) throw unknownColumns();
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
export function readBankTable(read: Table, title: string, dates: DateOrder | undefined): StatementFile {
  const table = withFirstRow(read);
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
  const layout = { headings, columns, mark, order, isSigned: hasMinus(rows, columns) };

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
