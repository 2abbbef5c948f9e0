// Finds what a text means: as typed, else with its spelling corrected, else without one of its words, else by its initials.
import type { Db } from '../../../db/types';
import { findCandidates, RANKED_MAX, resultKeyOf, type Scope } from './candidates';
import { withoutCapital } from './entry';
import { tierQueries } from './index-queries';
import { type Catalogues, readLexicon } from './lexicon';
import { type Candidate, hasWholeWord, type Match, rank } from './rank';
import {
  correctionsOf,
  isUnknown,
  type Lexicon,
  type Reading,
  readingsOf,
  requiredWords,
  type Sought,
} from './readings';
import { withoutDoubles } from '../../../text/typos';
import { isNumber } from './words';

/** A word that so few products have may be a typo of the store's own. */
const FEW_MATCHES = 4;
const BRAND_SHARE = 0.9;
const LOOSENED_MAX_WORDS = 4;

export interface Searcher {
  lexicon: Lexicon & Catalogues;
  /** That of the searched store, as the first run found it. */
  storeVersion: string | null;
  run(readings: Reading[]): Promise<Outcome>;
}

export interface Outcome {
  readings: Reading[];
  matches: Match[];
  /** More products may match than were ranked. */
  isPartial: boolean;
  /** Typed words that were read as other words, or as "" where left out. */
  replaced?: Map<string, string>;
  /** Products that match as typed are among the matches too. */
  keepsTyped?: boolean;
}

function rankDistinct(candidates: Candidate[], readings: Reading[], scope: Scope): Match[] {
  const distinct = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const key = resultKeyOf(candidate, scope);
    const twin = distinct.get(key);
    const isNearer = (candidate.distanceKm ?? 0) < (twin?.distanceKm ?? 0);
    if (!twin || (candidate.inStock === twin.inStock ? isNearer : candidate.inStock)) distinct.set(key, candidate);
  }
  return rank([...distinct.values()], readings);
}

function rankedMaxFor([reading]: Reading[], { vocabulary }: Lexicon): number {
  const text = reading!.map(({ word }) => word).join(' ');
  return text.length === 2 && !vocabulary.has(text) ? RANKED_MAX.forTwoLetters : RANKED_MAX.usual;
}

export async function openSearcher(db: Db, scope: Scope): Promise<Searcher> {
  const lexicon = await readLexicon(db, scope);
  const searcher: Searcher = {
    lexicon,
    storeVersion: null,
    async run(readings) {
      const mayMatch = readings.some((reading) => !reading.some((sought) => isUnknown(sought, lexicon)));
      if (!mayMatch) return { readings, matches: [], isPartial: false };
      const found = await findCandidates(
        db,
        tierQueries(readings, lexicon),
        rankedMaxFor(readings, lexicon),
        scope,
        lexicon,
      );
      searcher.storeVersion ??= found.storeVersion;
      return { readings, matches: rankDistinct(found.candidates, readings, scope), isPartial: found.isPartial };
    },
  };
  return searcher;
}

const exactly = (word: string): Sought => ({ word, forms: [word], kinds: new Set(), holders: new Set(), starts: [] });

/** Word by word, the spelling that most products have. A word that matches as typed gives way only to twice as many. */
async function likeliestWords(searcher: Searcher, asTyped: Reading, corrections: string[][]): Promise<string[]> {
  if (corrections.flat().length === 1) return asTyped.map(({ word }, at) => corrections[at]![0] ?? word);
  const anySpelling = asTyped.map((sought, at) => ({ ...sought, forms: [...sought.forms, ...corrections[at]!] }));
  let { matches } = await searcher.run([anySpelling]);
  return asTyped.map((sought, at) => {
    const candidates = matches.map(({ candidate }) => candidate);
    const typedMatches = rank(candidates, [[sought]]);
    let likeliest = sought.word;
    matches = typedMatches;
    for (const word of corrections[at]!) {
      const found = rank(candidates, [[exactly(word)]]);
      if (found.length > matches.length && found.length >= 2 * typedMatches.length)
        [likeliest, matches] = [word, found];
    }
    return likeliest;
  });
}

async function correct(searcher: Searcher, typed: Outcome): Promise<Outcome> {
  const { lexicon } = searcher;
  const asTyped = typed.readings[0]!;
  const hasMatches = typed.matches.length > 0;
  // A word that finds products by being their start is unfinished, not misspelled.
  const corrections = asTyped.map((sought) =>
    hasMatches && !lexicon.vocabulary.has(sought.word) ? [] : correctionsOf(sought, lexicon),
  );
  if (corrections.flat().length === 0) return typed;

  const words = await likeliestWords(searcher, asTyped, corrections);
  const replaced = new Map(
    asTyped.flatMap(({ word }, at) => (word === words[at] ? [] : [[word, words[at]!] as const])),
  );
  if (replaced.size === 0) return typed;
  const corrected = await searcher.run(readingsOf(words, lexicon));
  if (corrected.matches.length < Math.max(1, 2 * typed.matches.length)) return typed;
  if (!corrected.matches.some(({ candidate }) => hasWholeWord(candidate, corrected.readings))) return typed;
  if (!hasMatches) return { ...corrected, replaced };

  // "mozarella" can only mean mozzarella, but someone who types "batter" wants it before butter.
  const isSameWord = [...replaced].every(([from, to]) => withoutDoubles(from) === withoutDoubles(to));
  const both = isSameWord ? [...corrected.matches, ...typed.matches] : [...typed.matches, ...corrected.matches];
  const matches = [...new Map(both.map((match) => [match.candidate.id, match])).values()];
  const readings = [...corrected.readings, ...typed.readings];
  const candidates = matches.map(({ candidate }) => candidate);
  return {
    ...corrected,
    readings,
    matches: isSameWord ? rank(candidates, readings) : matches,
    replaced,
    keepsTyped: true,
  };
}

/** Products that have every word of `text`, or a likely correction of it. */
export async function findMatches(searcher: Searcher, text: string): Promise<Outcome> {
  const words = requiredWords(text, searcher.lexicon);
  if (words.length === 0) return { readings: [], matches: [], isPartial: false };
  const typed = await searcher.run(readingsOf(words, searcher.lexicon));
  return typed.matches.length > FEW_MATCHES ? typed : correct(searcher, typed);
}

/** A brand stands in its own field or opens its products' names, and is in few other places. */
function isBrand({ readings, matches, isPartial }: Outcome): boolean {
  const word = readings[0]![0]!.word;
  const branded = matches.filter(({ candidate }) => {
    const [name = '', label = ''] = candidate.outline.split('|');
    return [name, label].some((text) => withoutCapital(text).split(' ', 1)[0] === word);
  });
  return !isPartial && branded.length > FEW_MATCHES && branded.length >= BRAND_SHARE * matches.length;
}

/** Price lists shorten what many names repeat: "TP" for toilet paper. Initials with a vowel may be a word of their own. */
async function findByInitials(searcher: Searcher, words: string[]): Promise<Outcome | undefined> {
  const initials = words.map((word) => word[0]).join('');
  if (/[^a-z]|[aeiouy]/.test(initials) || !searcher.lexicon.vocabulary.has(initials)) return undefined;
  const outcome = await searcher.run([[exactly(initials)]]);
  if (outcome.matches.filter(({ isNamed }) => isNamed).length <= FEW_MATCHES) return undefined;
  return { ...outcome, replaced: new Map(words.map((word, at) => [word, at === 0 ? initials : ''])) };
}

/**
 * For a text that finds nothing, what it finds with one word less. That is never its noun, since "red wine" is no
 * reason to show red peppers, unless a brand is left: "Barilla pasta" may be called only "Barilla penne".
 */
export async function loosen(searcher: Searcher, text: string): Promise<Outcome | undefined> {
  const { lexicon } = searcher;
  const words = requiredWords(text, lexicon);
  const isNegated = lexicon.grammars.some(({ negations }) => words.some((word) => negations.has(word)));
  const mostWords = Math.min(LOOSENED_MAX_WORDS, text.split(/\s+/).length);
  if (words.length < 2 || words.length > mostWords || isNegated) return undefined;

  const without = async (at: number): Promise<Outcome> => ({
    ...(await searcher.run(readingsOf(words.toSpliced(at, 1), lexicon))),
    replaced: new Map([[words[at]!, '']]),
  });
  const mayBeNoun = (word: string): boolean => !isNumber(word) && word.length > 2;
  const isNounFirst = lexicon.grammars.every(({ noun }) => noun === 'first');
  const nounAt = isNounFirst ? words.findIndex(mayBeNoun) : words.findLastIndex(mayBeNoun);
  if (nounAt === -1) return undefined;
  const withoutNoun = await without(nounAt);
  if (isBrand(withoutNoun)) return withoutNoun;
  for (const at of words.keys()) {
    const outcome = at === nounAt ? undefined : await without(at);
    if (outcome?.matches[0]?.isNamed) return outcome;
  }
  return findByInitials(searcher, words);
}
