import { type Cell, columnName, isBlank, type Row, type RowProblem, type Table } from './table';

/** Makes a check for rows whose cells have slipped, where a price would be read from the wrong column. */
export function shapeCheck({ headings, rows, delimiter }: Table): (row: Row) => RowProblem | null {
  if (delimiter === null) return () => null;
  const usualWidth = commonestWidth(rows);
  const fewest = Math.min(usualWidth, headings.findLastIndex(Boolean) + 1);
  const most = Math.max(usualWidth, headings.length);

  return ({ number, cells }) => {
    const runaway = cells.findIndex((cell, column) => holdsRows(cell, column, cells.length, delimiter));
    if (runaway !== -1) {
      const cause = 'a quote opens here and runs on over the rows below. Close or remove it.';
      return { row: number, column: columnName(headings, runaway), cause };
    }
    const tooMany = cells.length > most || !cells.slice(headings.length).every(isBlank);
    if (!tooMany && cells.length >= fewest) return null;
    const advice = tooMany ? ` Put quotes round any value that holds ${JSON.stringify(delimiter)}.` : '';
    const cause = `the header has ${headings.length} cells, but this row has ${cells.length}.${advice}`;
    return { row: number, column: null, cause };
  };
}

/** Two stray quotes in one column make a single cell of the end of one row, the start of another and all between. */
function holdsRows(cell: Cell, column: number, width: number, delimiter: string): boolean {
  if (typeof cell !== 'string' || !cell.includes('\n')) return false;
  const lines = cell.split('\n').map((line) => line.split(delimiter));
  const hasFigure = lines.flat().some((part) => /^[^\p{L}]*\d[^\p{L}]*$/u.test(part));
  return hasFigure && lines[0]!.length === width - column && lines.at(-1)!.length === column + 1;
}

/** Some exports end every row, or only the header, with a delimiter. */
function commonestWidth(rows: Row[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of rows) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((one, other) => other[1] - one[1])[0]?.[0] ?? 0;
}
