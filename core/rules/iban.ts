import { isValidIBAN } from 'ibantools';
import { normaliseDigits } from './digits';
import { accept, type Reading, reject } from './fields';

const TYPED_MAX_LENGTH = 100;

/** Reads an IBAN as people type or paste it. Gives it in capitals and without spaces. */
export function readIban(text: string): Reading {
  if (text.length > TYPED_MAX_LENGTH) return reject('too_long');
  const iban = normaliseDigits(text)
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/^IBAN/, '');
  return isValidIBAN(iban) ? accept(iban) : reject('iban_invalid');
}
