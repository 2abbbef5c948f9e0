import { isCurrency } from '../tables/read-number';
import { type RowNote, type Table, textOf } from '../tables/table';

const MARK = /\p{Sc}|(?<!\p{L})[A-Z]{3}(?!\p{L})/u;

/** Nothing is converted, so each sign or code in the price column that is not `currency`'s gets one warning. */
export function warnOfOtherCurrencies({ headings, rows }: Table, columns: number[], currency: string): RowNote[] {
  const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const ownMarks = currency + new Intl.NumberFormat('en', style).format(0);
  const warnings = new Map<string, RowNote>();
  for (const column of columns) {
    const heading = headings[column] ?? '';
    for (const { number, cells } of rows) {
      const mark = MARK.exec(`${textOf(cells[column])} ${heading}`)?.[0];
      if (!mark || ownMarks.includes(mark) || warnings.has(mark) || !isCurrency(mark)) continue;
      const values = { sign: mark, currency };
      warnings.set(mark, { row: number, column: heading, reason: { key: 'otherCurrency', values } });
    }
  }
  return [...warnings.values()];
}
