import { createHash } from 'node:crypto';
import { z } from 'zod';
import { normaliseDigits } from '../../../core/rules/digits';
import { formatCents, type Money, readTypedAmount } from '../../../core/rules/money';

export type FieldValue = string | number | boolean | string[] | null | undefined;

/** A posted form. What a reader cannot make sense of is passed on, so that the contract refuses it on its field. */
export interface Typed {
  text(name: string): string;
  /** Null when the field is blank. */
  optional(name: string): string | null;
  list(name: string): string[];
  checked(name: string): boolean;
  amount(name: string): Money;
  number(name: string): number;
  /** Whether the field differs from what the form showed. Saving only those keeps a colleague's edits to the rest. */
  changed(name: string): boolean;
}

/** A value as a browser would post it. */
export function asPosted(value: FieldValue): string[] {
  if (Array.isArray(value)) return value;
  if (value === null || value === undefined || value === false) return [];
  return [value === true ? 'on' : String(value)];
}

/** A short stand-in for a field's value, which a form carries so that `changed` can compare with it. */
export function fingerprint(name: string, values: string[]): string {
  return createHash('sha256').update(`${name}=${values.toSorted()}`).digest('base64url').slice(0, 10);
}

const postedFields = z.record(z.string(), z.union([z.string(), z.array(z.string())])).catch({});

export function readTyped(body: unknown): Typed {
  const fields = postedFields.parse(body);
  const list = (name: string): string[] => [fields[name] ?? []].flat().map((value) => value.replaceAll('\r\n', '\n'));
  const text = (name: string): string => list(name)[0] ?? '';
  return {
    list,
    text,
    optional: (name) => text(name).trim() || null,
    checked: (name) => text(name) !== '',
    amount(name) {
      const cents = readTypedAmount(text(name));
      return cents === null ? text(name) : formatCents(cents);
    },
    number(name) {
      // "1.000" and "1,000" could each be one or a thousand.
      const digits = normaliseDigits(text(name)).replace(',', '.');
      return /^\d+(\.\d+)?$/.test(digits) && !/^[1-9]\d{0,2}\.\d{3}$/.test(digits) ? Number(digits) : NaN;
    },
    changed: (name) =>
      !text('_shown')
        .split(' ')
        .includes(fingerprint(name, list(name))),
  };
}
