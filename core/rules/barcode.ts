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
