// How a card's number and date are written and judged while they are being typed.
import { isCardExpired } from '@core/rules/card';
import { normaliseDigits } from '@core/rules/digits';
import { accept, type FieldProblem, type Reading, reject } from '@core/rules/fields';
import cardValidator from 'card-validator';

const LONGEST_NUMBER = 19;
const USUAL_GAPS = [4, 8, 12];

export function digitsOf(text: string): string {
  return normaliseDigits(text).replace(/\D/g, '');
}

export function brandOf(text: string): string | undefined {
  return cardValidator.number(digitsOf(text)).card?.niceType;
}

/** Groups the digits as that brand prints them. */
export function formatCardNumber(text: string): string {
  const digits = digitsOf(text).slice(0, LONGEST_NUMBER);
  const gaps = cardValidator.number(digits).card?.gaps ?? USUAL_GAPS;
  return [...digits].map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('');
}

/** A problem only once the number is as long as its brand's usually are, or can belong to no brand. */
export function checkTypedNumber(text: string): FieldProblem | undefined {
  const digits = digitsOf(text);
  const { card, isValid, isPotentiallyValid } = cardValidator.number(digits);
  const looksComplete = card !== null && digits.length >= Math.min(16, Math.max(...card.lengths));
  return !isValid && (looksComplete || !isPotentiallyValid) ? 'card_number_invalid' : undefined;
}

/** Gives "MM/YY", also from "1/29", "429" and the "12/2029" that autofill writes. */
export function formatExpiry(text: string): string {
  const digits = digitsOf(normaliseDigits(text).replace(/^([2-9]|1(?=\D))/, '0$1'));
  const year = digits.length === 6 && digits.startsWith('20', 2) ? digits.slice(4) : digits.slice(2, 4);
  return year ? `${digits.slice(0, 2)}/${year}` : digits;
}

export function splitExpiry(expiry: string): { expMonth: number; expYear: number } {
  return { expMonth: Number(expiry.slice(0, 2)), expYear: 2000 + Number(expiry.slice(3)) };
}

export function readExpiry(text: string): Reading {
  if (text === '') return reject('required');
  const usable = /^(0[1-9]|1[0-2])\/\d\d$/.test(text) && !isCardExpired(splitExpiry(text), new Date());
  return usable ? accept(text) : reject('card_expiry_invalid');
}

export function checkTypedExpiry(text: string): FieldProblem | undefined {
  return text.length === 'MM/YY'.length && !readExpiry(text).ok ? 'card_expiry_invalid' : undefined;
}
