// Tells an entry that was imported before from a second, equal transfer. Banks' own ids cannot do that alone: some
// formats have none, and some banks give two entries the same one. So equal entries of one day are counted: each
// stored one accounts for one in the file, and those that are left over are new.
import { createHash } from 'node:crypto';
import { groupBy } from '../../../core/rules/group-by';
import { coverEachOther, mayBeOtherPart } from './day-parts';
import type { BankEntryRow } from './schema';

export type Repeat = 'certain' | 'possible';
type Test = (entry: BankEntryRow, stored: BankEntryRow, file: WholeFile) => boolean;
type Dated = Pick<BankEntryRow, 'fingerprint' | 'bookedOn'>;

/** How far a value date may lie from the booking date. */
export const NEARBY_DAYS = 7;

/** What is known of the file that is being imported, beyond the entries at hand. */
export interface WholeFile {
  has: (entry: Dated) => boolean;
  spans: (day: string) => boolean;
}

/** Entries with one key are "equal". */
export const keyOf = ({ fingerprint, bookedOn }: Dated): string => fingerprint + bookedOn;

export function wholeFileOf(entries: Dated[], days: string[]): WholeFile {
  const keys = new Set(entries.map(keyOf));
  const dates = days.toSorted();
  return { has: (entry) => keys.has(keyOf(entry)), spans: (day) => dates[0]! <= day && day <= dates.at(-1)! };
}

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

const areNearby: Test = (entry, stored) =>
  Math.abs(Date.parse(entry.bookedOn) - Date.parse(stored.bookedOn)) <= NEARBY_DAYS * 86_400_000;
const shareBankId: Test = (entry, stored, file) =>
  entry.bankId !== null && entry.bankId === stored.bankId && !areDistinct(entry, stored, file);
const couldBeOne: Test = (entry, stored, file) =>
  !areDistinct(entry, stored, file) && !mayBeOtherPart(entry, stored, file.has);
const shareText: Test = (entry, stored) => entry.bankId === stored.bankId && entry.text === stored.text;

/** The surest pairs are made first, so that a weaker match cannot take their stored entry. */
const ROUNDS: { key: (entry: BankEntryRow) => string; tests: Test[]; repeat: Repeat }[] = [
  { key: keyOf, repeat: 'certain', tests: [shareBankId, shareText] },
  { key: keyOf, repeat: 'certain', tests: [shareBankId] },
  { key: keyOf, repeat: 'certain', tests: [shareText, couldBeOne] },
  { key: keyOf, repeat: 'certain', tests: [lookAlike, couldBeOne] },
  { key: keyOf, repeat: 'possible', tests: [(...pair) => !areDistinct(...pair)] },
  // Both files must hold the entry, so its id changed: some banks number the entries of each download anew.
  { key: keyOf, repeat: 'possible', tests: [coverEachOther, lookAlike] },
  // A file that gives only the value date has it as its booking date too.
  {
    key: ({ fingerprint, valuedOn }) => fingerprint + valuedOn,
    repeat: 'possible',
    tests: [(entry, stored) => entry.format !== stored.format],
  },
  // One file may give only the value date and the other only the booking date, so the entry seems to have moved.
  {
    key: ({ fingerprint }) => fingerprint,
    repeat: 'possible',
    tests: [
      (entry, stored, file) => entry.format !== stored.format && file.spans(stored.bookedOn) && !file.has(stored),
      areNearby,
    ],
  },
];

/** An entry that a manager set aside as a repeat is no transfer, so it must not account for a real second one. */
function withoutDismissed(stored: BankEntryRow[], entries: BankEntryRow[]): BankEntryRow[] {
  const isReal = ({ state, reason }: BankEntryRow): boolean => state !== 'set_aside' || reason !== 'maybe_repeated';
  if (stored.every(isReal)) return stored;
  const [real, inFile] = [groupBy(stored.filter(isReal), keyOf), groupBy(entries, keyOf)];
  const fileHasMore = (key: string): boolean => (inFile.get(key)?.length ?? 0) > (real.get(key)?.length ?? Infinity);
  return stored.filter((row) => isReal(row) || !fileHasMore(keyOf(row)));
}

/** `stored` holds the entries of earlier imports. An entry that is not in the result is new. */
export function findRepeats(
  entries: BankEntryRow[],
  stored: BankEntryRow[],
  file: WholeFile,
): Map<BankEntryRow, Repeat> {
  const repeats = new Map<BankEntryRow, Repeat>();
  const unpaired = new Set(withoutDismissed(stored, entries).toReversed());
  // An entry that the file itself repeats comes last. If it took the stored one, the original would look new.
  const turns = [false, true].flatMap((isCopy) => {
    const group = entries.filter(({ reason }) => (reason === 'maybe_repeated') === isCopy);
    return group.length > 0 ? ROUNDS.map((round) => ({ ...round, group })) : [];
  });
  for (const { key, tests, repeat, group } of turns) {
    const candidates = groupBy([...unpaired], key);
    for (const entry of group.filter((each) => !repeats.has(each))) {
      const equals = candidates.get(key(entry)) ?? [];
      const at = equals.findLastIndex((row) => tests.every((passes) => passes(entry, row, file)));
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

/**
 * Whether a wallet may have got this money from an entry that reads differently: one whose file left out the reference,
 * or the total of the batch that this is a part of. `booked` holds entries that reached that wallet.
 */
export function mayBeBookedAsOther(entry: BankEntryRow, booked: BankEntryRow[], file: WholeFile): boolean {
  return booked.some(
    (row) =>
      [entry.amountCents, entry.batchCents].includes(row.amountCents) &&
      (row.bookedOn === entry.bookedOn || row.valuedOn === entry.valuedOn) &&
      !file.has(row),
  );
}
