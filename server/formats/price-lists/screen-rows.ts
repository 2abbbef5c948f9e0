// Sorts out the rows that are no products, or that cannot be read at all, before any work is done on their cells.
import { shapeCheck } from '../tables/row-shape';
import { type Cell, columnName, isBlank, quote, type Row, type RowNote, type Table, textOf } from '../tables/table';
import type { Columns, Field } from './headings';
import type { Platform } from './platforms';
import { loneCell, totalLabel } from './survey';

/** What became of the rows that did not load as they stand. */
export interface RowNotes {
  /** Bad rows, which stop an import. */
  refused: RowNote[];
  /** Rows that are no products. */
  skipped: RowNote[];
  /** Rows that load, but not quite as the file gave them. */
  warnings: RowNote[];
}

export interface ProductRow extends Row {
  /** The title above it, in a list that is divided into sections. */
  section?: string;
}

// These are above the fields' own limits, since markup and padding are still to be taken out.
const MAX_CELL_LENGTH = 2000;
const LONGER_CELLS: Partial<Record<Field, number>> = {
  description: 100_000,
  ingredients: 10_000,
  storage: 10_000,
  barcode: 10_000,
  labels: 10_000,
};
const MAX_TITLE_LENGTH = 60;

export function screenRows(table: Table, columns: Columns, platform: Platform | null, notes: RowNotes): ProductRow[] {
  const checkShape = shapeCheck(table);
  const checkLengths = lengthCheck(table, { ...columns, ...platform?.roles });
  // A lone cell further down is as likely a note, or a product that lacks its price.
  const hasSections =
    titleOf(table.rows[0]!, columns) !== null && table.rows.filter((row) => titleOf(row, columns)).length > 1;
  const rows: ProductRow[] = [];
  let section: string | undefined;

  for (const row of table.rows) {
    const title = titleOf(row, columns);
    if (title !== null) {
      notes.skipped.push({ row: row.number, column: null, reason: { key: 'title', values: { value: quote(title) } } });
      if (hasSections && title.length <= MAX_TITLE_LENGTH)
        section = title.replace(/^[-=*#_\s]+|[-=*#_:\s]+$/g, '') || section;
    } else if (isTotal(row.cells, columns)) {
      notes.skipped.push({ row: row.number, column: null, reason: { key: 'total' } });
    } else {
      const problem = checkLengths(row) ?? checkShape(row);
      if (problem) notes.refused.push(problem);
      else rows.push(section ? { ...row, section } : row);
    }
  }
  return rows;
}

/** The text of a row that holds nothing else, unless it looks like a code or a figure. */
function titleOf(row: Row, columns: Columns): string | null {
  const column = loneCell(row);
  if (column === -1 || !(columns.costPrice ?? columns.stock)) return null;
  const text = textOf(row.cells[column]);
  // A whole row stands in one cell when it was typed with another separator, or when a quote swallowed it.
  const isRunTogether = /[;,|~\t]\d+[.,]\d\d\b/.test(text);
  return isRunTogether || (/\d/.test(text) && !text.includes(' ')) ? null : text;
}

/** A yoghurt may be called Total too, but it has a code or a pack size beside that word. */
function isTotal(cells: Cell[], { sku = [], barcode = [], name = [], unit = [] }: Columns): boolean {
  const label = totalLabel(cells);
  if (label === -1) return false;
  const others = (columns: number[]): string[] =>
    columns.filter((column) => column !== label).map((column) => textOf(cells[column]));
  // A spreadsheet sums every column of figures, barcodes and weights included.
  const codes = name.includes(label) ? [...sku, ...barcode] : sku;
  return others([...codes, ...name]).every(isBlank) && !others(unit).some((text) => /\p{L}/u.test(text));
}

function lengthCheck({ headings }: Table, used: Record<string, number[]>): (row: Row) => RowNote | null {
  const limits = Object.entries(used).flatMap(([use, columns]) =>
    columns.map((column) => ({ column, limit: LONGER_CELLS[use as Field] ?? MAX_CELL_LENGTH })),
  );
  return ({ number, cells }) => {
    const over = limits.find(({ column, limit }) => textOf(cells[column]).length > limit);
    if (!over) return null;
    const { length } = textOf(cells[over.column]);
    return { row: number, column: columnName(headings, over.column), reason: { key: 'tooLong', values: { length } } };
  };
}
