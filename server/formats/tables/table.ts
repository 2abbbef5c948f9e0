import { safe } from '../../text/safe-text';

/** A workbook's number cells stay numbers, so that their decimal mark is never in doubt. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet shows it, counting from 1. */
  number: number;
  cells: Cell[];
}

export interface Table {
  headings: string[];
  rows: Row[];
  /** Null for a workbook. */
  delimiter: string | null;
}

/** Something wrong with one row, for the operator to read. */
export interface RowProblem {
  row: number;
  column: string | null;
  cause: string;
}

/** What a cell's reader returns in place of a value. It is not thrown, since a file may hold very many. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

const SHOWN_LENGTH = 60;

export function textOf(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

export function isBlank(cell: Cell | undefined): boolean {
  return textOf(cell) === '';
}

/** A value from the file, as it stands in a message. */
export function quote(cell: Cell): string {
  const text = safe(textOf(cell));
  return `"${text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text}"`;
}

export function columnName(headings: string[], column: number): string {
  return headings[column] || `#${column + 1}`;
}

export function describeProblem({ row, column, cause }: RowProblem): string {
  return `Row ${row}${column === null ? '' : `, column ${quote(column)}`}: ${cause}`;
}
