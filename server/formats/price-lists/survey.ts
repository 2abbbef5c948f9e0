import { type Cell, isBlank, type Row, type Table, textOf } from '../tables/table';
import { headingKey, keysOf } from './headings';

const VALUES_SAMPLED = 200;
export const SAMPLE_LENGTH = 100;
const TOTAL = /^((sub|grand)[ -]?)?(totals?|totale|totaal|sum|summe|gesamt|gesamtsumme|zwischensumme):?$/i;

/** A look over the columns that the operator has not chosen, for deciding what each of them holds. */
export interface Survey {
  table: Table;
  /** The rows that are neither titles nor totals. */
  rows: Row[];
  /** The columns with one of the listed headings, in the list's order. */
  headed(list: string, keyOf?: (heading: string) => string): number[];
  /** The first distinct values of a column, cut short. None means that it is empty. */
  valuesOf(column: number): string[];
}

const saysSomething = (cell: Cell): boolean => /[^\s=_–—-]/.test(String(cell ?? ''));

/** The position of a row's only filled cell, or -1 if it has several. Dashes, as in a ruled line, fill no further cell. */
export function loneCell({ cells }: Row): number {
  const first = cells.findIndex(saysSomething);
  if (first === -1) return cells.findIndex((cell) => !isBlank(cell));
  return first === cells.findLastIndex(saysSomething) ? first : -1;
}

/** The position of a row's first filled cell if that says "Total", and otherwise -1. */
export function totalLabel(cells: Cell[]): number {
  const first = cells.findIndex((cell) => !isBlank(cell));
  return TOTAL.test(textOf(cells[first])) ? first : -1;
}

export function surveyTable(table: Table, taken: number[]): Survey {
  const fullRows = table.rows.filter((row) => loneCell(row) === -1 && totalLabel(row.cells) === -1);
  const rows = fullRows.length > 0 ? fullRows : table.rows;
  const free = [...table.headings.keys()].filter((column) => table.headings[column] && !taken.includes(column));
  const samples = new Map<number, string[]>();

  function sample(column: number): string[] {
    const values = new Set<string>();
    for (const { cells } of rows) {
      const text = textOf(cells[column]);
      if (text && values.add(text.slice(0, SAMPLE_LENGTH)).size === VALUES_SAMPLED) break;
    }
    samples.set(column, [...values]);
    return [...values];
  }

  return {
    table,
    rows,
    headed(list, keyOf = headingKey) {
      const keys = table.headings.map((heading) => keyOf(heading));
      return [...new Set(keysOf(list))].flatMap((key) => free.filter((column) => keys[column] === key));
    },
    valuesOf: (column) => samples.get(column) ?? sample(column),
  };
}
