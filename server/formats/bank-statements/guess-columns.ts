// The columns of a bank's table whose headings are missing or unknown, as far as its cells leave no doubt.
import { decimalMarkOf } from '../tables/read-number';
import { isBlank, type Table, textOf } from '../tables/table';
import { INCOMING, isDate, NOT_BOOKED, OUTGOING, readCents, REVERSAL, splitSign } from './table-cells';
import { type Column, currencyNamedIn, findColumns } from './table-columns';

/** Loose enough to fit a damaged amount too, which is then named, and no other column is taken in its place. */
const FIGURE = /^(?:[A-Z]{3} ?)?[^\p{L}\d]{0,3}\d[^\p{L}:]{0,20}[A-Z]{0,3}$/u;
const LONG_NUMBER = /^\d[\d -]{6,}$/;
const ONE_WORD = /^\p{L}+$/u;
const STATUS = new RegExp(`^(?:${NOT_BOOKED.source})\\p{L}{0,3}$`, 'iu');

/**
 * Whether each balance follows from the one beside it and an amount, from old to new or from new to old.
 * A row shows the balance either before or after its entry.
 */
function isRunningBalance(amountCells: string[], balanceCells: string[], shown: 'before' | 'after'): boolean {
  const mark = decimalMarkOf([...amountCells, ...balanceCells].map((cell) => splitSign(cell).figure));
  const centsOf = (cells: string[]): number[] => cells.map((cell) => readCents(cell, mark) ?? NaN);
  const [amounts, balances] = [centsOf(amountCells), centsOf(balanceCells)];
  const steps = balances.slice(1).map((balance, at) => balance - balances[at]!);
  const [down, up] = shown === 'after' ? [1, 0] : [0, 1];
  return (
    steps.some((step) => step !== 0) &&
    (steps.every((step, at) => step === amounts[at + down]) || steps.every((step, at) => -step === amounts[at + up]))
  );
}

export function guessColumns({ headings, rows }: Table): Record<Column, number[]> {
  const texts = headings.map((_, at) => rows.map(({ cells }) => textOf(cells[at])));
  const left = new Set(headings.keys());
  function take(fits: (cells: string[]) => boolean): number[] {
    const places = [...left].filter((at) => fits(texts[at]!));
    for (const at of places) left.delete(at);
    return places;
  }
  const mostly = (fits: (text: string) => boolean) => (cells: string[]) =>
    cells.filter(fits).length > cells.filter(Boolean).length / 2;

  const dates = take(mostly(isDate));
  const figures = take(mostly((text) => FIGURE.test(text) && !LONG_NUMBER.test(text)));
  // Beside signed amounts, a column that also has other words names the kind of entry.
  const isSigned = figures.some((at) => texts[at]!.some((text) => splitSign(text).sign < 0));
  const isDirection = (text: string): boolean => INCOMING.test(text) || OUTGOING.test(text);
  const direction = take((cells) => (isSigned ? cells.every(isDirection) : mostly(isDirection)(cells)));
  const isDebit = (row: number): boolean => direction.some((at) => OUTGOING.test(texts[at]![row]!));
  const signed = (amount: number): string[] =>
    texts[amount]!.map((text, row) => (isDebit(row) ? `-${splitSign(text).figure}` : text));
  const balancesFor = (amount: number, shown: 'before' | 'after'): number[] =>
    figures.filter((at) => at !== amount && isRunningBalance(signed(amount), texts[at]!, shown));
  const isProven = (at: number): boolean => balancesFor(at, 'after').length + balancesFor(at, 'before').length > 0;
  // An unknown heading may mean "paid out" or "balance", so its figures must show by a sign that they go both ways.
  const standsAlone = (at: number): boolean =>
    figures.length === 1 && (isBlank(headings[at]) || signed(at).some((text) => splitSign(text).sign < 0));
  const amounts = figures.filter((at) => standsAlone(at) || isProven(at));
  const balance = amounts.flatMap((at) => balancesFor(at, 'after'));
  // A date that some rows lack is the booking date, which an entry gets only once it is booked.
  const blanksIn = (at: number): number => texts[at]!.filter(isBlank).length;
  dates.sort((one, other) => blanksIn(other) - blanksIn(one));
  // Unsigned figures beside an empty column may be either half of "paid out" and "paid in".
  const mayBePaidOut = (at: number): boolean =>
    texts[at]!.every((text) => splitSign(text).sign > 0) &&
    [at - 1, at + 1].some((next) => texts[next]?.every(isBlank));
  return {
    ...findColumns([]),
    bookedOn: dates.slice(0, 1),
    valuedOn: dates.slice(1, 2),
    amount: amounts.length === 1 && !mayBePaidOut(amounts[0]!) ? amounts : [],
    // Some banks give the balance both before and after each entry.
    balance: balance.length === 1 ? balance : [],
    direction,
    currency: take(mostly((text) => currencyNamedIn(text) === text)),
    status: take((cells) => cells.some((text) => STATUS.test(text)) && mostly((text) => ONE_WORD.test(text))(cells)),
    type: [...left].filter((at) => texts[at]!.some((text) => REVERSAL.test(text))),
    text: [...left],
  };
}
