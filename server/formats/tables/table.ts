import { safe } from '../../text/safe-text';
import { explain, FileError, type Reason } from './reasons';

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
  /** Rows that are neither empty, nor a recognised header, nor among `rows`. */
  skipped: RowNote[];
  /** Null for a workbook. */
  delimiter: string | null;
}

/** Something wrong with one row, for the operator to read. */
export interface RowProblem {
  row: number;
  column: string | null;
  cause: string;
}

/** Why a row was refused or skipped, or what to know about one that loaded. */
export interface RowNote {
  row: number;
  column: string | null;
  reason: Reason;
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
  const text = safe(textOf(cell).slice(0, SHOWN_LENGTH + 1));
  return `"${text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text}"`;
}

export function columnName(headings: string[], column: number): string {
  return headings[column] || `#${column + 1}`;
}

/** What to call each column in a list to choose from: its heading, or else its value in the first full row. */
export function columnLabels({ headings, rows }: Table): string[] {
  const example = rows.find(({ cells }) => !isBlank(cells[1]))?.cells ?? [];
  return headings.map((heading, column) => safe((heading || textOf(example[column])).slice(0, SHOWN_LENGTH)));
}

/** An error that choosing a column puts right. */
export function columnError(table: Table, key: Reason['key'], values?: Reason['values']): FileError {
  return new FileError(key, values, { columns: columnLabels(table) });
}

export function inEnglish({ row, column, reason }: RowNote): RowProblem {
  return { row, column, cause: explain(reason).replace(/^[A-Z]/, (letter) => letter.toLowerCase()) };
}

export function describeProblem({ row, column, cause }: RowProblem): string {
  return `Row ${row}${column === null ? '' : `, column ${quote(column)}`}: ${cause}`;
}
