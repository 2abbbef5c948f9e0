// The columns of a bank's table that has no headings, as far as its cells leave no doubt.
import { decimalMarkOf } from '../tables/read-number';
import { isBlank, type Table, textOf } from '../tables/table';
import { INCOMING, NOT_BOOKED, OUTGOING, readCents, readDate, REVERSAL, splitSign } from './table-cells';
import { type Column, currencyNamedIn, findColumns } from './table-columns';

/** Loose enough to fit a damaged amount too, which is then named, and no other column is taken in its place. */
const FIGURE = /^(?:[A-Z]{3} ?)?[^\p{L}\d]{0,3}\d[^\p{L}:]{0,20}[A-Z]{0,3}$/u;
const LONG_NUMBER = /^\d[\d -]{6,}$/;
const ONE_WORD = /^\p{L}+$/u;
const STATUS = new RegExp(`^(?:${NOT_BOOKED.source})\\p{L}{0,3}$`, 'iu');

const isDate = (text: string): boolean =>
  text.length > 5 && (readDate(text, 'dmy') ?? readDate(text, 'mdy')) !== undefined;

/** Whether each balance follows from the one beside it and an amount, from old to new or from new to old. */
function isRunningBalance(amountCells: string[], balanceCells: string[]): boolean {
  const mark = decimalMarkOf([...amountCells, ...balanceCells].map((cell) => splitSign(cell).figure));
  const centsOf = (cells: string[]): number[] => cells.map((cell) => readCents(cell, mark) ?? NaN);
  const [amounts, balances] = [centsOf(amountCells), centsOf(balanceCells)];
  const steps = balances.slice(1).map((balance, at) => balance - balances[at]!);
  return (
    steps.length > 0 &&
    (steps.every((step, at) => step === amounts[at + 1]) || steps.every((step, at) => -step === amounts[at]))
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
  const balancesFor = (amount: number): number[] =>
    figures.filter((at) => at !== amount && isRunningBalance(texts[amount]!, texts[at]!));
  const amounts = figures.length === 1 ? figures : figures.filter((at) => balancesFor(at).length > 0);
  const balance = amounts.flatMap(balancesFor);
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
    direction: take(mostly((text) => INCOMING.test(text) || OUTGOING.test(text))),
    currency: take(mostly((text) => currencyNamedIn(text) === text)),
    status: take((cells) => cells.some((text) => STATUS.test(text)) && mostly((text) => ONE_WORD.test(text))(cells)),
    type: [...left].filter((at) => texts[at]!.some((text) => REVERSAL.test(text))),
    text: [...left],
  };
}
