import { extname } from 'node:path';
import { OperatorError } from '../../config/operator-error';
import { findHeader, type Header } from './find-header';
import { misencodingCause, decodeText, type NamedFile, refuseLargeFile, refuseManyLines } from './decode-text';
import { DELIMITERS, splitText } from './split-text';
import { type Cell, columnName, describeProblem, isBlank, quote, type Table, textOf } from './table';

const MAX_WORKBOOK_MEGABYTES = 50;
const OPENING_CHARACTERS = 100_000;
const OTHER_FORMATS = ['.xls', '.xlsb', '.ods', '.numbers', '.pdf', '.zip', '.gz', '.json', '.xml'];

export interface TableOptions {
  encoding: string;
  sheet?: string;
  /** The header is the row with the most such headings, and at least two. */
  isKnownHeading: (heading: string) => boolean;
}

/** Reads a CSV, TSV or xlsx file from its header down, without its empty rows. */
export async function readTable(file: NamedFile, options: TableOptions): Promise<Table> {
  const extension = extname(file.name).toLowerCase();
  if (OTHER_FORMATS.includes(extension)) {
    throw new OperatorError(`A ${extension} file cannot be imported. Unpack or save it as CSV, TSV or xlsx.`);
  }
  return extension === '.xlsx' ? readWorkbook(file, options) : readDelimited(file, options);
}

function readDelimited(file: NamedFile, { encoding, isKnownHeading }: TableOptions): Table {
  const { text, misencoded } = decodeText(file, encoding);
  if (text.trim() === '') throw new OperatorError(`${file.name} is empty.`);

  // The delimiter is the one that reveals the headings, which title rows and decimal commas cannot upset.
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    header: findHeader(splitText(text.slice(0, OPENING_CHARACTERS), delimiter), isKnownHeading),
  })).sort((one, other) => other.header.known - one.header.known || other.header.width - one.header.width);
  const { delimiter, header } = best!;

  const grid = splitText(text, delimiter);
  if (misencoded) throw misencodedCell(grid, header, encoding);
  return tableBelow(header, grid, delimiter);
}

function misencodedCell(grid: string[][], header: Header, encoding: string): OperatorError {
  const isDamaged = (cell: string): boolean => cell.includes('\ufffd');
  const index = grid.findIndex((cells) => cells.some(isDamaged));
  const column = columnName(header.headings, grid[index]?.findIndex(isDamaged) ?? 0);
  return new OperatorError(describeProblem({ row: index + 1, column, cause: misencodingCause(encoding) }));
}

async function readWorkbook(file: NamedFile, { sheet: wanted, isKnownHeading }: TableOptions): Promise<Table> {
  refuseLargeFile(file.name, file.bytes.length, MAX_WORKBOOK_MEGABYTES);
  const { default: readSheets } = await import('read-excel-file/node');
  const workbook = await readSheets(file.bytes).catch((error: Error) => {
    throw new OperatorError(`${file.name} cannot be read as an xlsx workbook: ${error.message}`);
  });

  const sheets = workbook
    .filter(({ sheet }) => wanted === undefined || sheet === wanted)
    .map(({ sheet, data }) => {
      refuseManyLines(data.length);
      const grid = data.map((cells) => cells.map(workbookCell));
      return { name: sheet, grid, header: findHeader(grid, isKnownHeading) };
    });
  const withHeader = sheets.filter(({ header }) => header.found);
  const chosen = withHeader[0] ?? sheets[0];
  if (!chosen || withHeader.length > 1) {
    const names = workbook.map(({ sheet }) => quote(sheet)).join(', ');
    throw new OperatorError(`Choose one of the workbook's sheets with --sheet: ${names}.`);
  }
  return tableBelow(chosen.header, chosen.grid, null);
}

function workbookCell(value: unknown): Cell {
  // Spreadsheets show 15 digits; beyond them lies the noise of binary fractions.
  if (typeof value === 'number') return Number.isInteger(value) ? value : Number(value.toPrecision(15));
  return value instanceof Date ? value.toJSON().slice(0, 10) : String(value ?? '');
}

function tableBelow(header: Header, grid: Cell[][], delimiter: string | null): Table {
  if (!header.found)
    throw new OperatorError(
      `No row of known headings is among the first 50. Row ${header.index + 1} has: ${header.headings.map(quote).join(', ')}`,
    );
  const { headings, index } = header;
  // Lists that were printed in pages, or joined together, repeat their header.
  const repeatsHeader = (cells: Cell[]): boolean => headings.every((heading, at) => textOf(cells[at]) === heading);
  const rows = grid
    .map((cells, at) => ({ number: at + 1, cells }))
    .filter(({ cells }, at) => at > index && !cells.every(isBlank) && !repeatsHeader(cells));
  if (rows.length === 0) throw new OperatorError(`The file has no rows below its headings in row ${index + 1}.`);
  return { headings, rows, delimiter };
}
