import { normaliseDigits } from '../../../core/rules/digits';
import { Unreadable } from './reasons';
import { type Cell, quote } from './table';

export type DecimalMark = '.' | ',';

const MAX_NUMBER_LENGTH = 40;
const CURRENCY_WORDS = new Set([
  ...Intl.supportedValuesOf('currency').map((code) => code.toLowerCase()),
  ...['euro', 'euros', 'zł', 'kr', 'kč', 'kn', 'lei', 'fr', 'tl', 'rs', 'грн', '元', 'ש"ח'],
]);

/** `1,234` and `1.234`: a thousand and more, or one and a bit. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FORMS: Record<DecimalMark, RegExp> = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:[, ']\d{3})+)(?:\.(\d*))?$/,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d*))?$/,
};
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]\d{1,2}$/i;

export function isCurrency(word: string): boolean {
  return CURRENCY_WORDS.has(word.toLowerCase()) || (/^[A-Z]{0,2}\p{Sc}([A-Z]{2})?$/u.test(word) && word !== '¢');
}

/** The decimal mark that a column's own figures prove, if they all agree. */
export function decimalMarkOf(cells: Cell[]): DecimalMark | null {
  const proven = new Set<DecimalMark>();
  for (const cell of cells) {
    const figure = typeof cell === 'string' ? figureOf(cell) : '';
    const fitsPoint = FORMS['.'].test(figure);
    if (fitsPoint !== FORMS[','].test(figure)) proven.add(fitsPoint ? '.' : ',');
  }
  return proven.size === 1 ? [...proven][0]! : null;
}

export function currencySignOf(cell: Cell): string | undefined {
  return /\p{Sc}/u.exec(String(cell))?.[0];
}

export function isFigure(text: string): boolean {
  return text.length <= MAX_NUMBER_LENGTH && typeof readNumber(text, '.') === 'number';
}

/** Reads a number that is not negative. `mark` is used only where the figure alone could be read two ways. */
export function readNumber(cell: Cell, mark: DecimalMark | null): number | Unreadable {
  const figure = typeof cell === 'number' ? String(cell) : figureOf(cell);
  if (/^[-−][\d.,]/.test(figure)) return new Unreadable('belowZero', { value: quote(cell) });
  if (typeof cell === 'number') return cell;
  if (EXPONENT.test(figure)) return Number(figure.replace(',', '.'));

  if (AMBIGUOUS.test(figure) && !mark) {
    const readings = { large: figure.replace(/[.,]/, ''), small: Number(figure.replace(',', '.')) };
    return new Unreadable('ambiguousNumber', { value: quote(cell), ...readings });
  }
  const parts = (mark && FORMS[mark].exec(figure)) || FORMS['.'].exec(figure) || FORMS[','].exec(figure);
  if (!parts) return new Unreadable('notNumber', { value: quote(cell) });
  const [, whole = '', fraction = ''] = parts;
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}0`);
}

/** The figure in a cell, in ASCII and without its currency. Spaces inside it stay, so that "1 29" is never 129. */
function figureOf(cell: string): string {
  const trimmed = cell.trim();
  if (/^[\d.,]*$/.test(trimmed) || trimmed.length > MAX_NUMBER_LENGTH) return trimmed;
  return trimmed
    .replace(/\S+/g, normaliseDigits)
    .replace(/\s+/g, ' ')
    .replace(/[’\u066c]/g, "'")
    .replace(/^'/, '')
    .replace(/^([^\d\s.,-]+)(?:\.? |(?=[\d.,-]))/, (all, word: string) => (isCurrency(word) ? '' : all))
    .replace(/ ?([^\d\s.,-]+)\.?$/, (all, word: string) => (isCurrency(word) ? '' : all))
    .replace(/(?<=\d)[.,][-–]$/, '');
}
