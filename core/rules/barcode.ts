import { isGTIN, isValid, upcE } from 'gtin';

import { normaliseDigits } from './digits';

type GtinReading = { gtins: string[] } | { problem: 'check_digit' | 'not_a_barcode' };

const GTIN_LENGTH = 14;
const COULD_BE_UPC_E = /^[01]\d{7}$/;

/**
 * Reads an EAN-8, EAN-13, UPC-A, UPC-E or GTIN-14 as the 14-digit number that all of its forms share.
 * Eight digits can be right as both an EAN-8 and a UPC-E, so the answer is a list, likeliest first.
 */
export function readGtin(text: string): GtinReading {
  const digits = normaliseDigits(text).replace(/-/g, '');
  if (!digits || !isGTIN(digits) || /^0+$/.test(digits)) return { problem: 'not_a_barcode' };

  const gtins = possibleForms(digits)
    .filter((form) => isValid(form))
    .map((form) => form.padStart(GTIN_LENGTH, '0'));
  return gtins.length > 0 ? { gtins } : { problem: 'check_digit' };
}

function possibleForms(digits: string): string[] {
  if (!COULD_BE_UPC_E.test(digits)) return [digits];
  // An EAN-8 that starts with 0 is only for use inside one shop, while nearly every UPC-E starts with 0.
  return digits.startsWith('0') ? [upcE.expand(digits), digits] : [digits, upcE.expand(digits)];
}

/** GS1 leaves these ranges to each shop, so one number means different products in different shops. */
export function isShopsOwnGtin(gtin: string): boolean {
  return /^(?:02|00[24]|0{6}[02])/.test(gtin);
}

/**
 * What a scale label may stand for, likeliest first. It is an EAN-13 of a prefix from 20 to 29, an item number of five
 * digits (or of four, and a check digit for the price), a price or weight, and a check digit. A price list gives the
 * product either that code with the price left at zero, or the item number as its SKU.
 */
export function readScaleLabel(gtin: string): { gtins: string[]; skus: string[] } | null {
  if (!gtin.startsWith('02')) return null;
  const withoutPrice = (start: string): string[] =>
    [...'0123456789'].map((digit) => start.padEnd(GTIN_LENGTH - 1, '0') + digit).filter((code) => isValid(code));
  const itemNumber = gtin.slice(3, 8);
  return {
    gtins: [gtin.slice(0, 8), gtin.slice(0, 7)].flatMap(withoutPrice),
    skus: [gtin.slice(1, 8), itemNumber, itemNumber.replace(/^0+/, '')],
  };
}
