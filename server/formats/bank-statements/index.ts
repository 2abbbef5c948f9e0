import { extname } from 'node:path';
import type { StatementFile } from '../../../core/contract/bank-statements';
import { decodeText, type NamedFile } from '../tables/decode-text';
import { readTable } from '../tables/read-table';
import { FileError } from '../tables/reasons';
import { readCamt } from './camt';
import { DamagedStatement } from './damage';
import { readMt940 } from './mt940';
import { readBankTable } from './table';
import type { DateOrder } from './table-cells';
import { isBankHeading } from './table-columns';

const NOT_TEXT = ['.xlsx', '.xls', '.ods', '.pdf', '.zip', '.gz'];
const TABLE_OPTIONS = { encoding: 'utf-8', isKnownHeading: isBankHeading, anyHeader: true };

export interface StatementOptions {
  encoding?: string;
  dates?: DateOrder;
}

/** Reads a bank's file, whose content tells its format. A damaged one throws an OperatorError that names the place. */
export async function readStatementFile(
  file: NamedFile,
  { encoding = 'utf-8', dates }: StatementOptions = {},
): Promise<StatementFile> {
  // The table reader opens a workbook, and says what to do with the other kinds.
  if (NOT_TEXT.includes(extname(file.name).toLowerCase()))
    return readBankTable(await readTable(file, TABLE_OPTIONS), '', dates);

  // Amounts, dates, accounts and references are ASCII, so an unreadable letter in a name need not stop an import.
  const decoded = decodeText(file, encoding);
  const text = decoded.text.replaceAll('\ufffd', '_');
  if (text.trimStart().startsWith('<')) return readCamt(text.trimStart());
  if (/^:(25|60F|61):/m.test(text)) return readMt940(text);
  const table = await readTable({ name: file.name, bytes: Buffer.from(text) }, TABLE_OPTIONS);
  try {
    return readBankTable(table, text.split('\n', Math.max(table.rows[0]!.number - 2, 0)).join('\n'), dates);
  } catch (error) {
    throw decoded.misencoded ? blameEncoding(error, encoding) : error;
  }
}

/** A "£" or "€" in another encoding spoils its amount, and the cure is to name the encoding. */
function blameEncoding(error: unknown, encoding: string): unknown {
  if (!(error instanceof DamagedStatement)) return error;
  const { place, value } = error.damage;
  if (place?.kind !== 'cell' || !value.includes('_')) return error;
  return new FileError('wrongEncoding', { row: place.row!, column: place.column!, encoding: encoding.toUpperCase() });
}
