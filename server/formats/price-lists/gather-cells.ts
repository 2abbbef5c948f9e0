// Makes one cell for each field out of the columns that were chosen for it.
import { parsePackSize } from '../../../core/rules/pack-size';
import { isFigure } from '../tables/read-number';
import { type Cell, isBlank, type Row, textOf } from '../tables/table';
import { type Columns, DRAINED_HEADINGS, type Field, keysOf, sizeKey, splitMeasure } from './headings';
import { isBlankOrZero } from './pricing';
import type { ProductRow } from './screen-rows';
import { yesOrNo } from './yes-or-no';

const PER_MEASURE = /(?:\/|\b(?:per|pro|je|au|por) ) ?((?:\d+ ?)?(?:k?g|m?l|lb))\b/i;

/** A row with its cells by field, still as the file wrote them. */
export interface Listing {
  row: Row;
  cells: Partial<Record<Field, Cell>>;
}

/** Of a field's columns, the one that counts in this row. */
export function decidingColumn({ cells }: Row, field: Field, columns: number[]): number {
  if (columns.length === 1) return columns[0]!;
  // Some lists move a price on offer to another column, and leave a blank or a zero in the usual one.
  const isEmpty = field === 'costPrice' ? isBlankOrZero : isBlank;
  const saysNo = field === 'active' ? columns.find((column) => yesOrNo(cells[column]) === false) : undefined;
  return saysNo ?? columns.find((column) => !isEmpty(cells[column])) ?? columns[0]!;
}

export function gatherCells(rows: ProductRow[], headings: string[], columns: Columns, mapped: Columns): Listing[] {
  const measures = headings.map((heading) => splitMeasure(heading).measure);
  const drained = columns.unit?.find((at) => keysOf(DRAINED_HEADINGS).includes(sizeKey(headings[at] ?? '')));

  function cellOf(row: Row, field: Field, from: number[]): Cell {
    const textAt = (column: number): string => textOf(row.cells[column]);
    switch (field) {
      case 'name':
        return from.map(textAt).join(' ');
      case 'variant':
      case 'barcode':
        return from.map(textAt).join('\n');
      case 'unit': {
        const sizeAt = (at: number): string =>
          measures[at] && isFigure(textAt(at)) ? `${textAt(at)} ${measures[at]}` : textAt(at);
        const parts = from.filter((at) => at !== drained).map(sizeAt);
        const size = mapped.unit || parts.length === 1 ? parts.join(' ') : packSizeAmong(parts.filter(Boolean));
        if (drained === undefined || !parsePackSize(sizeAt(drained))) return size;
        // The heading's own words keep the pack size in the list's language.
        const statement = `${splitMeasure(headings[drained]!).words.replaceAll('_', ' ')} ${sizeAt(drained)}`;
        return size ? `${size} (${statement})` : statement;
      }
      case 'labels':
        return from.map((column) => labelsIn(textAt(column), headings[column]!)).join('\n');
      default:
        return row.cells[decidingColumn(row, field, from)] ?? '';
    }
  }

  const fields = Object.entries(columns) as [Field, number[]][];
  // Under "Price per kg", with no pack sizes, a kilogram is what is sold.
  const pricedMeasure = columns.unit ? undefined : PER_MEASURE.exec(headings[columns.costPrice?.[0] ?? -1] ?? '')?.[1];
  return rows.map((row) => {
    const cells: Listing['cells'] = {};
    for (const [field, from] of fields) cells[field] = cellOf(row, field, from);
    if (pricedMeasure) cells.unit = pricedMeasure;
    if (row.section && isBlank(cells.category)) cells.category = row.section;
    return { row, cells };
  });
}

/** Columns such as "Size" and "Unit" may hold "500 g" and "jar", or "500" and "g". */
function packSizeAmong(parts: string[]): string {
  const figure = parts.find(isFigure);
  const word = parts.find((part) => !/\d/.test(part));
  const sizes = parts.filter((part) => /\d/.test(part) && !isFigure(part));
  return sizes.find((size) => parsePackSize(size)) ?? sizes[0] ?? [figure, word].filter(Boolean).join(' ');
}

/** A column lists labels, or is headed by one and says yes or no. */
function labelsIn(text: string, heading: string): string {
  const answer = yesOrNo(text);
  if (answer === undefined) return text;
  return answer ? heading : 'none';
}
