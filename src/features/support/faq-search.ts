import type { FaqItem } from '@core/contract/support';
import { SEARCH_MAX_LENGTH } from '@core/rules/limits';
import Fuse from 'fuse.js';

const OPTIONS = {
  keys: [{ name: 'question', weight: 3 }, 'answer'],
  threshold: 0.25,
  ignoreLocation: true,
  ignoreDiacritics: true,
};
const SHORTEST_TELLING_WORD = 3;
const CHINESE = /[\u4e00-\u9fff]/;

/** Chinese has no spaces, and most of its words are two characters long, so every pair counts as one. */
function pairsIn(word: string): string[] {
  return [...word.slice(1)].map((_, start) => word.slice(start, start + 2));
}

/** Forgives typos. People type whole questions, so answers that match more of the words come first. */
export function searchFaq(items: FaqItem[], query: string): FaqItem[] {
  const words = query.slice(0, SEARCH_MAX_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu);
  if (!words) return items;
  const telling = words.flatMap((word) => {
    if (CHINESE.test(word)) return pairsIn(word);
    return word.length >= SHORTEST_TELLING_WORD ? word : [];
  });
  const fuse = new Fuse(items, OPTIONS);
  const points = new Map<FaqItem, number>();
  for (const word of telling.length > 0 ? telling : words) {
    // A rare word counts for more than a common one, and a close match for more than a loose one.
    fuse.search(word).forEach(({ item }, place, found) => {
      points.set(item, (points.get(item) ?? 0) + (2 - place / found.length) / found.length);
    });
  }
  return [...points].sort(([, a], [, b]) => b - a).map(([item]) => item);
}
