// A wallet's reference is an ISO 11649 creditor reference: "RF", two check digits, and here twelve random digits.

export const WALLET_REFERENCE_DIGITS = 12;
const CANDIDATE = new RegExp(`RF\\d{${WALLET_REFERENCE_DIGITS + 2}}`, 'g');
/** "RF00", with its letters written as the standard's numbers. */
const PREFIX_AS_DIGITS = '271500';

export function makeWalletReference(digits: string): string {
  const remainder = [...(digits + PREFIX_AS_DIGITS)].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0);
  return `RF${String(98 - remainder).padStart(2, '0')}${digits}`;
}

/** The different valid references in a text. Banks and people put spaces, dashes and line breaks anywhere in them. */
export function findWalletReferences(text: string): string[] {
  const candidates =
    text
      .toUpperCase()
      .replace(/[^A-Z\d]/g, '')
      .match(CANDIDATE) ?? [];
  return [...new Set(candidates)].filter((candidate) => makeWalletReference(candidate.slice(4)) === candidate);
}

/** A reference or an IBAN as it is printed. */
export function inGroupsOfFour(text: string): string {
  return text.replace(/.{4}(?!$)/g, '$& ');
}
