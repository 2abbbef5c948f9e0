import { STOCK_MAX } from '../../../core/rules/limits';
import { formatCents } from '../../../core/rules/money';
import { PACK_UNITS } from '../../../core/rules/pack-units';
import { type DecimalMark, readNumber } from '../tables/read-number';
import { Unreadable } from '../tables/reasons';
import { type Cell, quote, textOf } from '../tables/table';
import { yesOrNo } from './yes-or-no';

const PRICE_MAX_CENTS = 9_999_999;
const NOT_COUNTED = /^([-–—?∞]|n\/?a|unlimited|on demand)$/i;

export function withinPriceLimit(cents: number, shown: Cell): number | Unreadable {
  return cents > PRICE_MAX_CENTS
    ? new Unreadable('aboveLimit', { value: quote(shown), limit: formatCents(PRICE_MAX_CENTS) })
    : cents;
}

export function readCents(cell: Cell, mark: DecimalMark | null): number | Unreadable {
  const amount = readNumber(cell, mark);
  if (amount instanceof Unreadable) return amount;
  const cents = withinPriceLimit(Math.round(amount * 100), cell);
  const isFiner = typeof cents === 'number' && Math.abs(amount * 100 - cents) > 1e-6;
  return isFiner ? new Unreadable('finerThanCent', { value: quote(cell) }) : cents;
}

/** A count as tills and people write it: "12.6", "24 pcs", "sold out". Any negative count gives -1, and none undefined. */
export function readStock(cell: Cell, mark: DecimalMark | null): number | undefined | Unreadable {
  const amount = readNumber(cell, mark);
  if (typeof amount === 'number') {
    return amount > STOCK_MAX ? new Unreadable('aboveLimit', { value: quote(cell), limit: STOCK_MAX }) : amount;
  }
  const text = textOf(cell);
  if (amount.key === 'belowZero' || /^(\([\d.,]+\)|[\d.,]*\d-)$/.test(text)) return -1;
  const [, count, word = ''] = /^(\d{1,7}) ?(\p{L}+)\.?$/u.exec(text) ?? [];
  const unit = PACK_UNITS.get(word.toLowerCase());
  if (unit && unit === PACK_UNITS.get('pcs')) return Number(count);
  if (yesOrNo(text) === false) return 0;
  return yesOrNo(text) || NOT_COUNTED.test(text) ? undefined : amount;
}

export function readVatRate(cell: Cell, isFraction: boolean): number | Unreadable {
  const figure = textOf(cell).replace('%', '');
  // No rate runs into thousands, so any mark is a decimal mark.
  const amount = readNumber(figure, figure.includes(',') ? ',' : '.');
  if (amount instanceof Unreadable) return amount;
  const rate = Number((isFraction ? amount * 100 : amount).toFixed(3));
  return rate > 100 ? new Unreadable('aboveLimit', { value: quote(cell), limit: 100 }) : rate;
}
