import { countSlips, isMisspellingOf, spellingsByEar, withoutDoubles } from '../../../text/typos';

const KEY_SOURCE_LENGTH = 4;
const FRAGMENT_LENGTH = 3;
const BEGUN_MIN_LENGTH = 6;

/** The first four letters, less each in turn. Two words that are one slip apart always share one of these. */
function typoKeysOf(word: string): string[] {
  const start = [...withoutDoubles(word)].slice(0, KEY_SOURCE_LENGTH);
  if (start.length < KEY_SOURCE_LENGTH) return [start.join('')];
  return start.map((_, index) => start.toSpliced(index, 1).join(''));
}

/** Every three letters after a word's first two. A space stands for its end. */
function fragmentsOf(word: string): string[] {
  const inner = `${word.slice(2)} `;
  return Array.from({ length: inner.length - FRAGMENT_LENGTH + 1 }, (_, at) => inner.slice(at, at + FRAGMENT_LENGTH));
}

function file(shelves: Map<string, string[]>, keys: string[], word: string): void {
  for (const key of keys) {
    const shelf = shelves.get(key);
    if (!shelf) shelves.set(key, [word]);
    else if (shelf.at(-1) !== word) shelf.push(word);
  }
}

const shortestFirst = (a: string, b: string): number => a.length - b.length || (a < b ? -1 : 1);

/** The words of all catalogues. No answer depends on the order in which they were added. */
export class Vocabulary {
  private readonly words = new Set<string>();
  private readonly byTypoKey = new Map<string, string[]>();
  private readonly byStart = new Map<string, string[]>();
  private readonly byFragment = new Map<string, string[]>();

  add(word: string): void {
    if (this.words.has(word)) return;
    this.words.add(word);
    file(this.byTypoKey, typoKeysOf(word), word);
    file(this.byStart, [word.slice(0, FRAGMENT_LENGTH)], word);
    file(this.byFragment, fragmentsOf(word), word);
  }

  get size(): number {
    return this.words.size;
  }

  has(word: string): boolean {
    return this.words.has(word);
  }

  /** Undefined when `start` is too short to look up. */
  startingWith(start: string): string[] | undefined {
    if (start.length < FRAGMENT_LENGTH) return undefined;
    return (this.byStart.get(start.slice(0, FRAGMENT_LENGTH)) ?? []).filter((word) => word.startsWith(start));
  }

  /** Words that have `part` after their start. A part of two letters must be their end. */
  containing(part: string): string[] {
    const shelf = this.byFragment.get(`${part} `.slice(0, FRAGMENT_LENGTH)) ?? [];
    return shelf.filter((word) => word.includes(part, 2)).sort(shortestFirst);
  }

  /** Words that `typed` may be a misspelling of, or failing those, a misspelled start of. */
  correctionsOf(typed: string): string[] {
    const near = [...new Set(typoKeysOf(typed).flatMap((key) => this.byTypoKey.get(key) ?? []))];
    const others = near.filter((word) => !word.startsWith(typed) && word.length >= typed.length - 2);
    const whole = others.filter((word) => word.length <= typed.length + 3 && isMisspellingOf(typed, word));
    const byEar = this.has(typed) ? [] : spellingsByEar(typed).filter((word) => this.has(word));
    const closest = [...new Set([...whole.filter((word) => countSlips(typed, word) === 1), ...byEar])];
    if (closest.length > 0) return closest.sort(shortestFirst);
    if (whole.length > 0 || typed.length < BEGUN_MIN_LENGTH) return whole.sort(shortestFirst);
    const isBegun = (word: string): boolean =>
      [0, 1].some((longer) => isMisspellingOf(typed, word.slice(0, typed.length + longer)));
    return others.filter(isBegun).sort(shortestFirst);
  }
}
