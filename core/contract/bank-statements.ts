import { z } from 'zod';

export const STATEMENT_FORMATS = ['camt.052', 'camt.053', 'mt940', 'table'] as const;
export const STATEMENT_MAX_ENTRIES = 200_000;
export const ENTRY_TEXT_MAX_LENGTH = 2000;
export const ENTRY_FIELD_MAX_LENGTH = 140;

const signedAmount = z.string().regex(/^-?\d{1,13}\.\d\d$/);
const shortText = z.string().max(ENTRY_FIELD_MAX_LENGTH).nullable();
const day = z.iso.date().regex(/^(19|20)/);

const statementEntry = z.object({
  bookedOn: day,
  valuedOn: day,
  /** Below zero only for a reversal that takes money out. */
  amount: signedAmount,
  /** The total of the batch that it is a part of. */
  batchAmount: signedAmount.nullable(),
  currency: shortText,
  reversal: z.boolean(),
  text: z.string().max(ENTRY_TEXT_MAX_LENGTH),
  senderName: shortText,
  senderIban: shortText,
  /** The bank's own name for the entry. Not every bank gives one, and not all are unique. */
  bankId: shortText,
});
export type StatementEntry = z.output<typeof statementEntry>;

const statement = z.object({
  /** An IBAN or a national account number. Null, like `currency`, when the file does not say. */
  account: shortText,
  currency: shortText,
  /** `moved` is the sum of all booked entries, outgoing ones too. */
  balances: z.object({ opening: signedAmount, moved: signedAmount, closing: signedAmount }).nullable(),
  /** Each day with a booked entry, outgoing ones too, and the balance before the first of them. */
  days: z
    .array(z.object({ day, opening: signedAmount.nullable() }))
    .max(STATEMENT_MAX_ENTRIES)
    .default([]),
  /** Booked entries that bring money in or are reversals. */
  entries: z.array(statementEntry).max(STATEMENT_MAX_ENTRIES),
});
export type Statement = z.output<typeof statement>;

/** What is read from a bank's file. Its outgoing payments are left out, so they never reach the server. */
export const statementFile = z.object({
  format: z.enum(STATEMENT_FORMATS),
  statements: z.array(statement).min(1).max(STATEMENT_MAX_ENTRIES),
  /** A date, as the file writes it, that was read day first though no date in the file proves that order. */
  ambiguousDate: shortText.default(null),
});
export type StatementFile = z.output<typeof statementFile>;
