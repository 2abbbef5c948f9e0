import { extname } from 'node:path';
import { decodeText, type NamedFile, refuseLargeFile, refuseManyLines, wrongEncoding } from './decode-text';
import { findHeader, type Header, MAX_COLUMNS, ROWS_SEARCHED } from './find-header';
import { FileError, type ReasonKey } from './reasons';
import { commonestWidth } from './row-shape';
import { DELIMITERS, splitText } from './split-text';
import { type Cell, columnName, isBlank, quote, type Table, textOf } from './table';

const MAX_WORKBOOK_MEGABYTES = 50;
const OPENING_CHARACTERS = 100_000;
const OTHER_FORMATS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.zip', '.gz', '.json', '.xml'];

export interface TableOptions {
  encoding: string;
  sheet?: string;
  /** The header is the row with the most such headings, and at least two. */
  isKnownHeading: (heading: string) => boolean;
  /** Also reads a file whose headings are unknown or missing, so that its columns can be named by position. */
  anyHeader?: boolean;
}

interface Grid {
  grid: Cell[][];
  header: Header;
  delimiter: string | null;
}

/** Reads a CSV, TSV or xlsx file from its header down, without its empty rows. */
export async function readTable(file: NamedFile, options: TableOptions): Promise<Table> {
  const extension = extname(file.name).toLowerCase();
  if (OTHER_FORMATS.includes(extension)) {
    throw new FileError('otherFormat', { extension });
  }
  const read = extension === '.xlsx' ? await readWorkbook(file, options) : readDelimited(file, options);
  if (read.header.headings.length > MAX_COLUMNS) throw new FileError('tooManyColumns', { limit: MAX_COLUMNS });
  if (!read.header.found && !options.anyHeader) {
    const index = Math.max(read.header.index, 0);
    const headings = (read.grid[index] ?? []).slice(0, MAX_COLUMNS).map(quote).join(', ');
    throw new FileError('noHeader', { limit: ROWS_SEARCHED, row: index + 1, headings });
  }
  return tableOf(read);
}

function readDelimited(file: NamedFile, { encoding, isKnownHeading }: TableOptions): Grid {
  const { text, misencoded } = decodeText(file, encoding);
  if (text.trim() === '') throw new FileError('fileEmpty', { file: file.name });

  // The delimiter is the one that reveals the headings, which title rows and decimal commas cannot upset.
  // Where none does, it is the one that cuts the most rows into the same number of cells.
  const [best] = DELIMITERS.map((delimiter) => {
    const opening = splitText(text.slice(0, OPENING_CHARACTERS), delimiter);
    const header = findHeader(opening, isKnownHeading);
    return { delimiter, header, known: header.found ? header.known : 0, evenRows: commonestWidth(opening).rows };
  }).sort((one, other) => other.known - one.known || other.evenRows - one.evenRows);
  const { delimiter, header } = best!;

  const grid = splitText(text, delimiter);
  if (misencoded) throw misencodedCell(grid, header, encoding);
  return { header, grid, delimiter };
}

function misencodedCell(grid: string[][], header: Header, encoding: string): FileError {
  const isDamaged = (cell: string): boolean => cell.includes('\ufffd');
  const index = grid.findIndex((cells) => cells.some(isDamaged));
  const column = columnName(header.headings, grid[index]?.findIndex(isDamaged) ?? 0);
  return wrongEncoding(encoding, index + 1, column);
}

async function readWorkbook(file: NamedFile, { sheet: wanted, isKnownHeading }: TableOptions): Promise<Grid> {
  refuseLargeFile(file.name, file.bytes.length, MAX_WORKBOOK_MEGABYTES);
  const { default: readSheets } = await import('read-excel-file/node');
  const workbook = await readSheets(file.bytes).catch((error: Error) => {
    throw new FileError('brokenWorkbook', { file: file.name, detail: error.message });
  });

  const sheets = workbook
    .filter(({ sheet }) => wanted === undefined || sheet === wanted)
    .map(({ data }) => {
      refuseManyLines(data.length);
      const grid = data.map((cells) => cells.map(workbookCell));
      return { grid, header: findHeader(grid, isKnownHeading) };
    });
  const recognised = sheets.filter(({ header }) => header.found);
  const [chosen, rival] = recognised.length > 0 ? recognised : sheets.filter(({ grid }) => grid.length > 0);
  if (!chosen && sheets.length > 0) throw new FileError('fileEmpty', { file: file.name });
  if (!chosen || rival) {
    const names = workbook.map(({ sheet }) => sheet);
    throw new FileError('severalSheets', { sheets: names.map(quote).join(', ') }, { sheets: names });
  }
  return { ...chosen, delimiter: null };
}

function workbookCell(value: unknown): Cell {
  // Spreadsheets show 15 digits; beyond them lies the noise of binary fractions.
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15));
  return value instanceof Date ? value.toJSON().slice(0, 10) : String(value ?? '');
}

function tableOf({ header: { headings, index, found }, grid, delimiter }: Grid): Table {
  const table: Table = { headings, rows: [], skipped: [], delimiter };
  function whySkipped(cells: Cell[], at: number): ReasonKey | null {
    if (at <= index) return at < index ? 'aboveHeader' : 'takenAsHeader';
    // Lists that were printed in pages, or joined together, repeat their header.
    return index >= 0 && headings.every((heading, column) => textOf(cells[column]) === heading)
      ? 'repeatedHeader'
      : null;
  }
  for (const [at, cells] of grid.entries()) {
    if (cells.every(isBlank) || (found && at === index)) continue;
    const key = whySkipped(cells, at);
    if (key) table.skipped.push({ row: at + 1, column: null, reason: { key } });
    else table.rows.push({ number: at + 1, cells });
  }
  if (table.rows.length === 0) throw new FileError('noRows', { row: index + 1 });
  return table;
}
