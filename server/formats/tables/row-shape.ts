import { type Cell, columnName, isBlank, type Row, type RowNote, type Table } from './table';

/** Makes a check for rows whose cells have slipped, where a price would be read from the wrong column. */
export function shapeCheck({ headings, rows, delimiter }: Table): (row: Row) => RowNote | null {
  if (delimiter === null) return () => null;
  // Some exports end every row, or only the header, with a delimiter.
  const usualWidth = commonestWidth(rows.map(({ cells }) => cells)).width;
  const fewest = Math.min(usualWidth, headings.findLastIndex(Boolean) + 1);
  const most = Math.max(usualWidth, headings.length);

  return ({ number, cells }) => {
    const runaway = cells.findIndex((cell, column) => holdsRows(cell, column, cells.length, delimiter));
    if (runaway !== -1) {
      return { row: number, column: columnName(headings, runaway), reason: { key: 'runawayQuote' } };
    }
    const tooMany = cells.length > most || !cells.slice(headings.length).every(isBlank);
    if (!tooMany && cells.length >= fewest) return null;
    const values = { expected: headings.length, found: cells.length, delimiter: JSON.stringify(delimiter) };
    return { row: number, column: null, reason: { key: tooMany ? 'tooManyCells' : 'tooFewCells', values } };
  };
}

/** Two stray quotes in one column make a single cell of the end of one row, the start of another and all between. */
function holdsRows(cell: Cell, column: number, width: number, delimiter: string): boolean {
  if (typeof cell !== 'string' || !cell.includes('\n')) return false;
  const lines = cell.split('\n').map((line) => line.split(delimiter));
  const hasFigure = lines.flat().some((part) => /^[^\p{L}]*\d[^\p{L}]*$/u.test(part));
  return hasFigure && lines[0]!.length === width - column && lines.at(-1)!.length === column + 1;
}

/** How many cells most rows have, and how many rows have them. A row of one cell is a title, and does not count. */
export function commonestWidth(grid: Cell[][]): { width: number; rows: number } {
  const counts = new Map<number, number>();
  for (const { length } of grid) if (length > 1) counts.set(length, (counts.get(length) ?? 0) + 1);
  const [width = 0, rows = 0] = [...counts].sort((one, other) => other[1] - one[1])[0] ?? [];
  return { width, rows };
}
