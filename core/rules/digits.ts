// In each of these scripts, zero's code point is a multiple of 16, so a digit's value is its code point modulo 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const DEVANAGARI_DIGITS = /[\u0966-\u096f]/g;
const BEYOND_ASCII = /[\u0080-\uffff]/;
const DEVANAGARI_ZERO = 0x966;
const SPACES_AND_DIRECTION_MARKS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069\u061c]/g;

/** Rewrites the digits and decimal signs in a text as ASCII. */
export function withAsciiDigits(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text;
  return text
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(DEVANAGARI_DIGITS, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',');
}

/** Rewrites a typed or pasted number with ASCII digits and no spaces. Other characters stay, for the caller to judge. */
export function normaliseDigits(text: string): string {
  return withAsciiDigits(text.replace(SPACES_AND_DIRECTION_MARKS, ''));
}
