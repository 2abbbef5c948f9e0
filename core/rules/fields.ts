// The rules of typed fields. Forms call them directly; the contract wraps them for the server.
import { normaliseDigits } from './digits';
import {
  CODE_LENGTH,
  EMAIL_MAX_LENGTH,
  NAME_MAX_LENGTH,
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  TOP_UP_MAX_CENTS,
  TOP_UP_MIN_CENTS,
} from './limits';
import { formatCents, type Money, readTypedAmount } from './money';

export type FieldProblem =
  | 'invalid'
  | 'required'
  | 'too_long'
  | 'email_invalid'
  | 'email_unchanged'
  | 'password_short'
  | 'password_long'
  | 'password_common'
  | 'password_unchanged'
  | 'code_incomplete'
  | 'phone_invalid'
  | 'iban_invalid'
  | 'amount_invalid'
  | 'amount_out_of_range'
  | 'card_number_invalid'
  | 'card_expiry_invalid'
  | 'card_cvc_invalid';

export type Reading<Value = string> = { ok: true; value: Value } | { ok: false; problem: FieldProblem };
export type FieldRule<Value = string> = (text: string) => Reading<Value>;

export function accept<Value>(value: Value): Reading<Value> {
  return { ok: true, value };
}

export function reject(problem: FieldProblem): Reading<never> {
  return { ok: false, problem };
}

function withinLength(text: string, maxLength: number): Reading {
  if (text === '') return reject('required');
  return text.length > maxLength ? reject('too_long') : accept(text);
}

/** One line of text. Line breaks and other control characters become a space. */
export function lineOfText(maxLength: number): FieldRule {
  return (text) => withinLength(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), maxLength);
}

export function paragraphs(maxLength: number): FieldRule {
  return (text) => withinLength(text.replace(/[^\P{Cc}\n\t]/gu, '').trim(), maxLength);
}

/** The same rule for a field that may be left empty. */
export function mayBeEmpty(rule: FieldRule): FieldRule {
  return (text) => {
    const reading = rule(text);
    return !reading.ok && reading.problem === 'required' ? accept('') : reading;
  };
}

export const readName = lineOfText(NAME_MAX_LENGTH);

/** Normalising a run of accents takes time that grows with its square, so longer text is refused first. */
export const NORMALISED_MAX_LENGTH = 1000;

// Leaves out every character that means something in a mail header, so that an e-mail is always one recipient.
const EMAIL = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

/** The one place where an e-mail address is trimmed and lower-cased. Dots and +tags are kept. */
export function readEmail(text: string): Reading {
  if (text.length > NORMALISED_MAX_LENGTH) return reject('email_invalid');
  const email = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  if (email === '') return reject('required');
  const wellFormed = email.length <= EMAIL_MAX_LENGTH && EMAIL.test(email) && !/^\.|\.\.|\.@/.test(email);
  return wellFormed ? accept(email) : reject('email_invalid');
}

/** Kept as the store writes it on its door, with or without a country code. */
export function readStorePhone(text: string): Reading {
  const reading = lineOfText(40)(text);
  const isDiallable = reading.ok && /^\+?\d{3,15}$/.test(normaliseDigits(reading.value).replace(/[()./\p{Pd}]/gu, ''));
  return isDiallable ? reading : reject('phone_invalid');
}

/** Keyboards compose accents differently, so passwords are compared in one normal form. */
export function readPassword(text: string): Reading {
  if (text.length > NORMALISED_MAX_LENGTH) return reject('password_long');
  const password = text.normalize('NFKC');
  if (password === '') return reject('required');
  return [...password].length > PASSWORD_MAX_LENGTH ? reject('password_long') : accept(password);
}

export function readNewPassword(text: string): Reading {
  const reading = readPassword(text);
  return reading.ok && [...reading.value].length < PASSWORD_MIN_LENGTH ? reject('password_short') : reading;
}

export function readCode(text: string): Reading {
  const code = normaliseDigits(text);
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? accept(code) : reject('code_incomplete');
}

export function readTopUpAmount(text: string): Reading<Money> {
  if (text.trim() === '') return reject('required');
  const cents = readTypedAmount(text);
  if (cents === null) return reject('amount_invalid');
  return cents < TOP_UP_MIN_CENTS || cents > TOP_UP_MAX_CENTS
    ? reject('amount_out_of_range')
    : accept(formatCents(cents));
}
