import type { Field } from './headings';
import type { Columns } from './map-columns';
import { type CellValues, type Habits, readCell } from './read-cells';
import { shortCodesAreBarcodes, shortestForm } from './read-codes';
import { currencySignOf, type DecimalMark, decimalMarkOf } from '../tables/read-number';
import { shapeCheck } from '../tables/row-shape';
import {
  type Cell,
  columnName,
  isBlank,
  quote,
  type Row,
  type RowProblem,
  type Table,
  textOf,
  Unreadable,
} from '../tables/table';

/** What may serve as a SKU from the barcode column, though it is no barcode. Words such as "n/a" may not. */
const STORE_CODE = /^(?=.*\d)[\w-]{1,50}$/;

/** One product as the file gives it. */
export interface Entry {
  row: number;
  sku: string;
  barcodes: string[];
  values: Omit<CellValues, 'sku' | 'barcode'>;
}

export interface RowOptions {
  decimal?: DecimalMark;
  stock?: number;
}

interface ReadRows {
  entries: Entry[];
  refused: RowProblem[];
  /** Rows that load, but without something that the file gave. */
  warnings: RowProblem[];
}

export function readRows(table: Table, columns: Columns, options: RowOptions): ReadRows {
  const result: ReadRows = { entries: [], refused: [], warnings: [] };
  const checkShape = shapeCheck(table);
  const habits = habitsOf(table, columns, options.decimal);
  const fields = Object.keys(columns) as Field[];
  const problem = (row: Row, field: Field, cause: string): RowProblem => ({
    row: row.number,
    column: columnName(table.headings, columnsFor(row, field, columns)[0]!),
    cause,
  });

  function readRow(row: Row): Entry | RowProblem {
    const read: CellValues = options.stock === undefined ? {} : { stock: options.stock };
    for (const field of fields) {
      const cell = cellOf(row, field, columns);
      if (isBlank(cell) && field === 'costPrice') return problem(row, field, 'the price is blank.');
      if (isBlank(cell)) continue;
      const value = readCell(field, cell, habits);
      if (value instanceof Unreadable) return problem(row, field, value.cause);
      (read as Record<Field, unknown>)[field] = value;
    }

    const { sku: ownSku, barcode: { valid, others } = { valid: [], others: [] }, ...values } = read;
    const sku = ownSku || (valid[0] ? shortestForm(valid[0]) : others.find((code) => STORE_CODE.test(code)));
    if (!sku) return problem(row, columns.sku ? 'sku' : 'barcode', 'the row has neither a SKU nor a barcode.');
    for (const code of others) {
      const cause = `${quote(code)} is not a valid barcode (length or check digit), so a scan will not find it.`;
      result.warnings.push(problem(row, 'barcode', cause));
    }
    return { row: row.number, sku, barcodes: valid, values };
  }

  for (const row of table.rows) {
    const reading = checkShape(row) ?? readRow(row);
    if ('cause' in reading) result.refused.push(reading);
    else result.entries.push(reading);
  }
  return result;
}

function cellOf(row: Row, field: Field, columns: Columns): Cell {
  const cells = columnsFor(row, field, columns).map((column) => row.cells[column] ?? '');
  return cells.length === 1 ? cells[0]! : cells.join(' ');
}

/** Some lists move a price on offer to another column, and leave a blank or a zero in the usual one. */
function columnsFor({ cells }: Row, field: Field, columns: Columns): number[] {
  const all = columns[field] ?? [];
  if (field !== 'costPrice' || all.length < 2) return all;
  return [all.find((column) => !/^[0.,]*$/.test(textOf(cells[column]))) ?? all[0]!];
}

function habitsOf({ rows }: Table, columns: Columns, givenMark: DecimalMark | undefined): Habits {
  const cellsOf = (field: Field): Cell[] => (columns[field] ? rows.map((row) => cellOf(row, field, columns)) : []);
  const prices = cellsOf('costPrice');
  const priceMark = givenMark ?? decimalMarkOf(prices);
  return {
    priceMark,
    currencySign: currencySignOf(prices.find(currencySignOf) ?? ''),
    // Stock figures seldom show a decimal mark, so the prices beside them settle it.
    stockMark: givenMark ?? decimalMarkOf(cellsOf('stock')) ?? priceMark,
    padsShortCodes: shortCodesAreBarcodes(cellsOf('barcode')),
  };
}
