// Tells an entry that was imported before from a second, equal transfer. Banks' own ids cannot do that alone: some
// formats have none, and some banks give two entries the same one. So equal entries of one day are counted: each
// stored one accounts for one in the file, and those that are left over are new.
import { createHash } from 'node:crypto';
import { groupBy } from '../../../core/rules/group-by';
import type { BankEntryRow } from './schema';

export type Repeat = 'certain' | 'possible';
type Test = (entry: BankEntryRow, stored: BankEntryRow) => boolean;

/** It takes no secret, so that a change of the server's secret cannot make old entries look new. */
export function fingerprintOf(amountCents: number, currency: string, references: string[]): string {
  return createHash('sha256')
    .update([amountCents, currency, ...references.toSorted()].join())
    .digest('base64url');
}

function differ(one: string | null, other: string | null): boolean {
  return one !== null && other !== null && one !== other;
}

/** Ids and texts are written differently in each format, so they are compared only within one. */
const areDistinct: Test = (entry, stored) =>
  entry.format === stored.format &&
  (differ(entry.bankId, stored.bankId) || differ(entry.senderIban, stored.senderIban));
const lookAlike: Test = (entry, stored) =>
  !differ(entry.senderIban, stored.senderIban) && (entry.format !== stored.format || !differ(entry.text, stored.text));

/** The surest pairs are made first, so that a weaker match cannot take their stored entry. */
const ROUNDS: { day: 'bookedOn' | 'valuedOn'; matches: Test; repeat: Repeat }[] = [
  {
    day: 'bookedOn',
    repeat: 'certain',
    matches: (entry, stored) => entry.bankId === stored.bankId && entry.text === stored.text,
  },
  {
    day: 'bookedOn',
    repeat: 'certain',
    matches: (entry, stored) => entry.bankId !== null && entry.bankId === stored.bankId,
  },
  { day: 'bookedOn', repeat: 'certain', matches: lookAlike },
  { day: 'bookedOn', repeat: 'possible', matches: () => true },
  // A file that gives only the value date has it as its booking date too.
  { day: 'valuedOn', repeat: 'possible', matches: (entry, stored) => entry.format !== stored.format },
];

/** `stored` holds the entries of earlier imports. An entry that is not in the result is new. */
export function findRepeats(entries: BankEntryRow[], stored: BankEntryRow[]): Map<BankEntryRow, Repeat> {
  const repeats = new Map<BankEntryRow, Repeat>();
  const unpaired = new Set(stored.toReversed());
  for (const { day, matches, repeat } of ROUNDS) {
    const candidates = groupBy([...unpaired], (row) => row.fingerprint + row[day]);
    for (const entry of entries.filter((each) => !repeats.has(each))) {
      const equals = candidates.get(entry.fingerprint + entry[day]) ?? [];
      const at = equals.findLastIndex((row) => !areDistinct(entry, row) && matches(entry, row));
      if (at === -1) continue;
      unpaired.delete(equals.splice(at, 1)[0]!);
      repeats.set(entry, repeat);
    }
  }

  // MT940 and CSV show a batch as one entry, where camt gave its parts.
  const batches = new Set(
    stored
      .filter(({ format }) => format !== entries[0]?.format)
      .map(({ bookedOn, batchCents }) => `${bookedOn} ${batchCents}`),
  );
  for (const entry of entries) {
    if (!repeats.has(entry) && batches.has(`${entry.bookedOn} ${entry.amountCents}`)) repeats.set(entry, 'possible');
  }
  return repeats;
}
