// A download may begin or end in the middle of a day, as "everything since the last one" does. Equal entries in two such
// files may then be one transfer or two. So each entry of a file's first and last day records what the file showed of it.
import type { Statement } from '../../../core/contract/bank-statements';

export interface DayPart {
  /** The file also has an earlier day, or a later one. */
  hasStart: boolean;
  hasEnd: boolean;
  /** The account's balance where this part begins. */
  opening: string | null;
  /** The fingerprint of a different entry in this part. */
  companion: string | null;
}

interface Entry {
  format: string;
  fingerprint: string;
  bookedOn: string;
  dayPart: DayPart | null;
}

/** Sets `dayPart` on the entries of one download, whose statements list these days. */
export function markDayParts(entries: Entry[], days: Statement['days']): void {
  const dates = [...days.map(({ day }) => day), ...entries.map(({ bookedOn }) => bookedOn)].sort();
  const [first, last] = [dates[0], dates.at(-1)];
  for (const edge of new Set([first, last])) {
    const opening = days.find(({ day }) => day === edge)?.opening ?? null;
    const part = entries.filter(({ bookedOn }) => bookedOn === edge);
    const [one, other = null] = new Set(part.map(({ fingerprint }) => fingerprint));
    for (const entry of part) {
      const companion = entry.fingerprint === one ? other : one!;
      entry.dayPart = { hasStart: edge !== first, hasEnd: edge !== last, opening, companion };
    }
  }
}

/** Whether one of two files surely holds all that the other shows of a day. */
export function coverEachOther({ dayPart: one }: Entry, { dayPart: other }: Entry): boolean {
  return !one || !other || (one.hasStart && other.hasStart) || (one.hasEnd && other.hasEnd);
}

/** Whether the two files may show different parts of the day. `isInFile` asks the file that `entry` is from. */
export function mayBeOtherPart(
  entry: Entry,
  stored: Entry,
  isInFile: (entry: Pick<Entry, 'fingerprint' | 'bookedOn'>) => boolean,
): boolean {
  if (coverEachOther(entry, stored)) return false;
  const { opening, companion, hasStart, hasEnd } = stored.dayPart!;
  if (entry.format === stored.format && opening && entry.dayPart!.opening) return opening !== entry.dayPart!.opening;
  // A file that has what stood beside the stored entry overlaps the earlier file.
  return companion ? !isInFile({ ...stored, fingerprint: companion }) : hasStart || hasEnd;
}
