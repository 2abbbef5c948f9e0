import { isValid, minify } from 'gtin';
import { readGtin } from '../../../core/rules/barcode';
import { normaliseDigits } from '../../../core/rules/digits';
import { type Cell, quote, textOf } from '../tables/table';
import { Unreadable } from '../tables/reasons';

const EXPONENT = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i;
const PLAIN_BARCODE = /^(?!0+$)\d{12,14}$/;

/** A barcode in a column that is formatted as amounts. */
const GROUPED_IN_THOUSANDS = /^\d{1,3}(?:[.,'’]\d{3}){2,4}$/;

interface Barcodes {
  valid: string[];
  /** A store's own codes, and those with a wrong check digit. */
  others: string[];
}

/** Undoes what spreadsheets and exports do to a code: `'0123'`, `="0123"`, `1.234E+03`, invisible marks. */
export function readProductCode(cell: Cell): string | Unreadable {
  const text = textOf(cell);
  if (/^[\w-]*$/.test(text)) return text;
  const code = text
    .replace(/\p{Cf}/gu, '')
    .replace(/^="(.*)"$/, '$1')
    .replace(/^['’`]|['’`]$/g, '')
    .trim()
    .replace(/^(\d{8,})[.,]0{1,2}$/, '$1');
  const [, first, rest = '', exponent] = EXPONENT.exec(code) ?? [];
  if (first === undefined || text.startsWith("'")) return code;
  if (rest.length === Number(exponent)) return first + rest;
  return new Unreadable('codeLostDigits', { value: quote(code) });
}

/**
 * Seven digits are an eight-digit barcode without its zero, or a store's own code. One in five of the latter passes
 * the check by chance, so the column as a whole decides.
 */
export function shortCodesAreBarcodes(cells: Cell[]): boolean {
  const short = cells.map(readProductCode).filter((code) => typeof code === 'string' && /^\d{7}$/.test(code));
  return short.filter((code) => 'gtins' in readGtin(`0${code}`)).length * 2 >= short.length;
}

export function readBarcodes(cell: Cell, padsShortCodes = true): Barcodes | Unreadable {
  const text = textOf(cell);
  if (PLAIN_BARCODE.test(text) && isValid(text)) return { valid: [text], others: [] };
  const barcodes: Barcodes = { valid: [], others: [] };
  for (const listed of text.split(/\n|[,;|](?=\s*\d{7})(?!\d+e\+)/i)) {
    const code = readProductCode(listed);
    if (code instanceof Unreadable) return code;
    const part = code.replace(/[.,]0{1,2}$/, '');
    const typed = normaliseDigits(part);
    const digits = withLeadingZeros(typed.replace(GROUPED_IN_THOUSANDS.test(typed) ? /\D/g : /-/g, ''), padsShortCodes);
    if (/^0*$/.test(digits)) continue;
    if ('gtins' in readGtin(digits)) barcodes.valid.push(digits);
    else barcodes.others.push(part.trim());
  }
  return barcodes;
}

/** The shortest form of a barcode, which is the same however many leading zeros it was written with. */
export function shortestForm(barcode: string): string {
  const reading = readGtin(barcode);
  return 'gtins' in reading ? minify(reading.gtins[0]!) : barcode;
}

/** A column kept as numbers loses its leading zeros. They do not change the check digit, which still has to fit. */
function withLeadingZeros(digits: string, padsShortCodes: boolean): string {
  if (digits.length === 7 && padsShortCodes) return `0${digits}`;
  return digits.length >= 9 ? digits.padStart(12, '0') : digits;
}
