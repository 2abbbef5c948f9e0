import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { FileError } from './reasons';
import { quote } from './table';

export const MAX_LINES = 600_000;
const MAX_TEXT_MEGABYTES = 200;
/** Further down, a NUL is only an old system's padding. */
const NUL_IN_FIRST_LINE = /^\n*[^\n\0]*\0/;

interface FileText {
  text: string;
  /** Some bytes were not in the encoding, and stand in `text` as U+FFFD. */
  misencoded: boolean;
}

/** A file from disk or from an upload. */
export interface NamedFile {
  name: string;
  bytes: Buffer;
}

export function refuseLargeFile(name: string, bytes: number, maxMegabytes = MAX_TEXT_MEGABYTES): void {
  if (bytes > maxMegabytes * 1024 * 1024) throw new FileError('fileTooLarge', { file: name, limit: maxMegabytes });
}

/** A file's text, with every kind of line end as "\n". A byte-order mark overrules `encoding`. */
export function decodeText({ name, bytes }: NamedFile, encoding: string): FileText {
  const label = normalizeEncoding(encoding);
  if (!label || label === 'replacement') {
    throw new FileError('unknownEncoding', { value: quote(encoding) });
  }
  const decode = (fatal: boolean): string =>
    new TextDecoder(getBOMEncoding(bytes) ?? label, { fatal }).decode(bytes).replace(/\r\n?/g, '\n');

  let read: FileText;
  try {
    read = { text: decode(true), misencoded: false };
  } catch {
    read = { text: decode(false), misencoded: true };
  }
  if (NUL_IN_FIRST_LINE.test(read.text)) {
    throw new FileError('notText', { file: name, encoding: encoding.toUpperCase() });
  }
  refuseManyLines(countLines(read.text));
  return read;
}

export function wrongEncoding(encoding: string, row: number, column: string): FileError {
  return new FileError('wrongEncoding', { row, column: quote(column), encoding: encoding.toUpperCase() });
}

export function refuseManyLines(lines: number): void {
  if (lines > MAX_LINES) {
    throw new FileError('tooManyLines', { limit: MAX_LINES.toLocaleString('en') });
  }
}

function countLines(text: string): number {
  let lines = 0;
  for (let end = text.indexOf('\n'); end !== -1; end = text.indexOf('\n', end + 1)) lines += 1;
  return lines;
}
