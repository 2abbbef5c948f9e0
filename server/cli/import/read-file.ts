import { readFile, stat } from 'node:fs/promises';
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { OperatorError } from '../../config/operator-error';

export const MAX_LINES = 600_000;
const MAX_TEXT_MEGABYTES = 200;
/** Further down, a NUL is only an old system's padding. */
const NUL_IN_FIRST_LINE = /^\n*[^\n\0]*\0/;

interface FileText {
  text: string;
  /** Some bytes were not in the encoding, and stand in `text` as U+FFFD. */
  misencoded: boolean;
}

export async function readBytes(file: string, maxMegabytes: number): Promise<Buffer> {
  const found = await stat(file);
  if (found.isDirectory()) throw new OperatorError(`${file} is a folder. Name a file.`);
  if (found.size > maxMegabytes * 1024 * 1024) {
    throw new OperatorError(`${file} is larger than the limit of ${maxMegabytes} MB.`);
  }
  return readFile(file);
}

/** A file's text, with every kind of line end as "\n". A byte-order mark overrules `encoding`. */
export async function readText(file: string, encoding: string): Promise<FileText> {
  const label = normalizeEncoding(encoding);
  if (!label || label === 'replacement') {
    throw new OperatorError(`--encoding "${encoding}" is not known. Examples: utf-8, windows-1252, shift_jis.`);
  }
  const bytes = await readBytes(file, MAX_TEXT_MEGABYTES);
  const decode = (fatal: boolean): string =>
    new TextDecoder(getBOMEncoding(bytes) ?? label, { fatal }).decode(bytes).replace(/\r\n?/g, '\n');

  let read: FileText;
  try {
    read = { text: decode(true), misencoded: false };
  } catch {
    read = { text: decode(false), misencoded: true };
  }
  if (NUL_IN_FIRST_LINE.test(read.text)) {
    throw new OperatorError(
      `${file} is not ${encoding.toUpperCase()} text: it holds NUL bytes. For UTF-16, add --encoding utf-16le or utf-16be. ` +
        'A workbook needs a name that ends in .xlsx, and an archive must be unpacked.',
    );
  }
  refuseManyLines(countLines(read.text));
  return read;
}

export function misencodingCause(encoding: string): string {
  return `the bytes are not ${encoding.toUpperCase()}. Name the file's encoding, as in --encoding windows-1252.`;
}

export function refuseManyLines(lines: number): void {
  if (lines > MAX_LINES) {
    throw new OperatorError(`The file has more than ${MAX_LINES.toLocaleString('en')} lines. Split it into parts.`);
  }
}

function countLines(text: string): number {
  let lines = 0;
  for (let end = text.indexOf('\n'); end !== -1; end = text.indexOf('\n', end + 1)) lines += 1;
  return lines;
}
