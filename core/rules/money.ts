import { normaliseDigits } from './digits';

/** Money on the wire: a decimal string such as "4.00". Inside, money is whole cents. */
export type Money = string;

export function toCents(amount: Money): number {
  const [whole = '', fraction = ''] = amount.replace('-', '').split('.');
  const cents = Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
  return amount.startsWith('-') ? -cents : cents;
}

export function formatCents(cents: number): Money {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Divides whole numbers that are not negative, rounding half-up, without passing through a fraction. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

/** The VAT that is inside an amount, at a percentage with up to three decimals, rounded half-up. */
export function vatInside(grossCents: number, rate: number): number {
  const thousandths = Math.round(rate * 1000);
  const cents = shareOf(Math.abs(grossCents), thousandths, 100_000 + thousandths);
  return grossCents < 0 ? -cents : cents;
}

/** `cents × part ÷ whole`, rounded half-up. It is exact even where the product is too large for a number. */
export function shareOf(cents: number, part: number, whole: number): number {
  return Number((BigInt(cents) * BigInt(part * 2) + BigInt(whole)) / BigInt(whole * 2));
}

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

export function lineTotalCents(unitPrice: Money, qty: number): number {
  return toCents(unitPrice) * qty;
}

/** Reads an amount as people type it. "1.000" and "1,000" are ambiguous, so they give null. */
export function readTypedAmount(text: string): number | null {
  const amount = normaliseDigits(text).replace(',', '.');
  return /^(\d{1,9}(\.\d{0,2})?|\.\d{1,2})$/.test(amount) ? toCents(amount) : null;
}
