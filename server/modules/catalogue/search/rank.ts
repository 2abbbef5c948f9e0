// Orders the candidates of one search. docs/search.md says what each part of the score is for.
import { type Grammar, grammarOf } from './grammar';
import { findNouns, type NameWord, NOUN_CHANCE, readOutline } from './nouns';
import type { Reading, Sought } from './readings';

export interface Candidate {
  id: string;
  /** The transaction that last wrote the product. */
  writtenBy: string;
  twinKey: string;
  outline: string;
  language: string;
  inStock: boolean;
  position: number;
  distanceKm: number | null;
}

export interface Match {
  candidate: Candidate;
  score: number;
  /** The search names the product itself, and not something that it contains or tastes of. */
  isNamed: boolean;
  isInName: boolean;
  /** A word is only in a category of several things, as "eggs" is for milk in "Dairy and eggs". */
  isGuess: boolean;
  figures: string[];
  /** How often the other matches in its category have the figures of its name. */
  usualness: number;
}

/** How well a word of a product matches a typed one. */
const QUALITY = { typed: 1, form: 0.96, kind: 0.93, kindWhereRare: 0.7, start: 0.45, holder: 0.3 };
/** What is left of that outside the name. */
const OUTSIDE_NAME = { category: 0.5, label: 0.4 };
const WEIGHT = {
  quality: 10,
  noun: 4,
  order: 3,
  eachOtherWord: -0.35,
  nounOfCategory: 2.5,
  wholeCategory: 2,
  categoryVote: 4,
  /** A flavour is named in the singular, so "Raspberries" say more about where the fruit is sold than "Raspberry". */
  pluralVoter: 2,
  soldOut: -1,
  rewritten: -0.3,
  farAway: -12,
};
const REVERSED_ORDER = 0.4;
const OTHER_WORDS = { most: 8, whenNotInName: 2, forPreposition: 2 };
/** At this distance a store loses half of `WEIGHT.farAway`. */
const FAR_AWAY_KM = 100;
const VOTERS_PER_CATEGORY = 20;
const UNNAMED_SHARE = 0.75;
/** As if the name had the sought noun, and the most other words that count. */
const SCORE_BY_CATEGORY =
  WEIGHT.quality +
  WEIGHT.noun +
  WEIGHT.order +
  WEIGHT.nounOfCategory +
  WEIGHT.wholeCategory +
  WEIGHT.eachOtherWord * OTHER_WORDS.most;

function qualityOf(word: string, sought: Sought, grammar: Grammar): number {
  if (word === sought.word) return QUALITY.typed;
  if (sought.forms.includes(word)) return QUALITY.form;
  if (sought.kinds.has(word)) return grammar.compounds ? QUALITY.kind : QUALITY.kindWhereRare;
  if (sought.starts.some((start) => word.startsWith(start))) return QUALITY.start;
  return sought.holders.has(word) ? QUALITY.holder : 0;
}

/** Whether a sought word is whole in the name or brand, or all are in the category. "Egg" only starts "Eggplant". */
export function hasWholeWord({ outline, language }: Candidate, readings: Reading[]): boolean {
  const grammar = grammarOf(language);
  const { name, label, categoryOutline } = readOutline(outline, language);
  const isIn = (words: string[]) => (sought: Sought) =>
    words.some((word) => qualityOf(word, sought, grammar) > QUALITY.start);
  const ownWords = [...name.map(({ word }) => word), ...label];
  if (readings.some((reading) => reading.some(isIn(ownWords)))) return true;
  const categoryWords = findNouns(categoryOutline, grammar).map(({ word }) => word);
  return readings.some((reading) => reading.every(isIn(categoryWords)));
}

/** How a name or category answers one reading. */
interface Fit {
  /** For each sought word. */
  qualities: number[];
  nounChance: number;
  /** The share of neighbouring sought words that are neighbours here too, in the same order. */
  order: number;
  otherWords: number;
  /** The text has a sought word in a longer form than some product has, and so in the plural. */
  isPlural: boolean;
}

function fit(text: NameWord[], reading: Reading, grammar: Grammar): Fit {
  const content = text.filter(({ isFiller }) => !isFiller);
  const result: Fit = {
    qualities: [],
    nounChance: 0,
    order: reading.length > 1 ? 0 : 1,
    otherWords: content.length,
    isPlural: false,
  };
  // "Sal para lavavajillas" opens with its noun as "Sal marina fina" does, but is further from plain salt.
  if (grammar.noun === 'first' && reading.length === 1 && content.at(-1)?.nounChance === NOUN_CHANCE.afterPreposition)
    result.otherWords += OTHER_WORDS.forPreposition;
  let previousAt = NaN;
  for (const sought of reading) {
    let best = { quality: 0, merit: 0, at: NaN, chance: 0, word: '' };
    for (const candidate of text) {
      let quality = qualityOf(candidate.word, sought, grammar);
      if (quality === 0) continue;
      const at = candidate.isFiller ? NaN : content.indexOf(candidate);
      // Only a compound can answer two typed words: "Pear halves" are not "half and half".
      if (at === previousAt && quality >= QUALITY.form) quality = QUALITY.holder;
      // "Sahnejoghurt Erdbeere" is a yoghurt, whatever follows.
      const isKind = quality === QUALITY.kind && candidate.nounChance >= NOUN_CHANCE.otherCapitalised;
      const chance = isKind ? NOUN_CHANCE.sure * QUALITY.kind : candidate.nounChance;
      const merit = quality + (at === previousAt + 1 ? 0.3 : 0) + chance / 5;
      if (merit > best.merit) best = { quality, merit, at, chance, word: candidate.word };
    }
    const step = best.at - previousAt;
    const follows = step === 1 || (step === 0 && best.quality > QUALITY.holder);
    if (follows || step === -1) result.order += (follows ? 1 : REVERSED_ORDER) / (reading.length - 1);
    if (best.at >= 0 && result.otherWords > 0) result.otherWords--;
    result.qualities.push(best.quality);
    result.nounChance = Math.max(result.nounChance, best.chance * best.quality);
    result.isPlural ||= best.quality >= QUALITY.form && sought.forms.some(({ length }) => length < best.word.length);
    previousAt = best.at;
  }
  return result;
}

function scoreOf(qualities: number[], name: Fit, category: Fit): number {
  const isInName = name.qualities.some(Boolean);
  const inCategory = Math.min(...category.qualities);
  return (
    (WEIGHT.quality * qualities.reduce((sum, quality) => sum + quality)) / qualities.length +
    WEIGHT.noun * name.nounChance +
    WEIGHT.order * (isInName ? name : category).order +
    WEIGHT.eachOtherWord * (isInName ? Math.min(name.otherWords, OTHER_WORDS.most) : OTHER_WORDS.whenNotInName) +
    WEIGHT.nounOfCategory * inCategory * category.nounChance +
    WEIGHT.wholeCategory * (category.otherWords === 0 ? inCategory : 0)
  );
}

interface Category {
  fits: Fit[];
  isMixed: boolean;
  /** The search is the category's whole name. */
  isSought: boolean;
  matches: Match[];
  /** Scores by name, so that one product in five sizes votes once. */
  voters: Map<string, number>;
}

function readCategory(outline: string, readings: Reading[], grammar: Grammar): Category {
  const words = findNouns(outline, grammar, { isList: true });
  const fits = readings.map((reading) => fit(words, reading, grammar));
  return {
    fits,
    isSought: fits.some(({ otherWords, qualities }) => otherWords === 0 && Math.min(...qualities) >= QUALITY.form),
    isMixed: words.filter(({ nounChance }) => nounChance === NOUN_CHANCE.sure).length > 1,
    matches: [],
    voters: new Map(),
  };
}

function scoreByCategory(candidates: Candidate[], readings: Reading[]): Category[] {
  const categories = new Map<string, Category>();
  for (const candidate of candidates) {
    const grammar = grammarOf(candidate.language);
    const {
      name: words,
      nameWithoutAmounts,
      figures,
      label,
      categoryOutline,
    } = readOutline(candidate.outline, candidate.language);
    if (!categories.has(categoryOutline))
      categories.set(categoryOutline, readCategory(categoryOutline, readings, grammar));
    const { fits, isMixed, matches, voters } = categories.get(categoryOutline)!;
    let best: Match | undefined;
    let vote = 0;
    for (const [index, reading] of readings.entries()) {
      const [name, category] = [fit(words, reading, grammar), fits[index]!];
      const qualities = reading.map(
        (sought, at) =>
          Math.max(name.qualities[at]!, OUTSIDE_NAME.category * category.qualities[at]!) ||
          OUTSIDE_NAME.label * Math.max(...label.map((word) => qualityOf(word, sought, grammar))),
      );
      if (qualities.includes(0)) continue;
      const score = scoreOf(qualities, name, category) + (index > 0 ? WEIGHT.rewritten : 0);
      if (best && best.score >= score) continue;
      vote = score + (name.isPlural ? WEIGHT.pluralVoter : 0);
      const isGuess = isMixed && category.qualities.some((quality, at) => quality > 0 && name.qualities[at] === 0);
      best = {
        candidate,
        score,
        figures,
        usualness: 0,
        isGuess,
        isInName: name.qualities.some(Boolean),
        isNamed: name.nounChance > NOUN_CHANCE.sure / 2,
      };
    }
    if (!best) continue;
    matches.push(best);
    voters.set(nameWithoutAmounts, vote);
  }
  return [...categories.values()];
}

/** Few things in "Fruit" are called fruit, yet they are what it means, more than a drink called "Fruit and milk" is. */
function nameByCategory({ isSought, matches, voters }: Category): void {
  const unnamed = matches.filter(({ isInName }) => !isInName);
  if (!isSought || unnamed.length < UNNAMED_SHARE * matches.length) return;
  for (const match of unnamed) {
    match.score = Math.max(match.score, SCORE_BY_CATEGORY);
    voters.set(match.candidate.twinKey, match.score);
  }
}

/** The category with the best names is where the thing is sold: "apple" means the fruit, not the juice called Apple. */
function votesFor({ voters }: Category): number {
  const best = [...voters.values()].sort((a, b) => b - a).slice(0, VOTERS_PER_CATEGORY);
  return Math.sqrt(best.reduce((sum, score) => sum + Math.exp(score), 0));
}

/** A store has most of the usual grade and size: many a "Milk 3.2% 1 l", and few of "Milk cocoa 200 ml". */
function markUsualness(matches: Match[]): void {
  const counts = new Map<string, number>();
  for (const { figures } of matches) for (const figure of figures) counts.set(figure, (counts.get(figure) ?? 0) + 1);
  for (const match of matches) for (const figure of match.figures) match.usualness += counts.get(figure)! - 1;
}

/** The candidates that match, best first. */
export function rank(candidates: Candidate[], readings: Reading[]): Match[] {
  const categories = scoreByCategory(candidates, readings);
  categories.forEach(nameByCategory);
  const votes = categories.map(votesFor);
  const mostVotes = Math.max(...votes);
  for (const [index, { matches }] of categories.entries()) {
    markUsualness(matches);
    for (const match of matches) {
      const { inStock, distanceKm } = match.candidate;
      match.score += (WEIGHT.categoryVote * votes[index]!) / mostVotes + (inStock ? 0 : WEIGHT.soldOut);
      if (distanceKm) match.score += (WEIGHT.farAway * distanceKm) / (distanceKm + FAR_AWAY_KM);
    }
  }
  const byShelf = (a: Candidate, b: Candidate): number => a.position - b.position || (a.twinKey < b.twinKey ? -1 : 1);
  return categories
    .flatMap(({ matches }) => matches)
    .sort((a, b) => b.score - a.score || b.usualness - a.usualness || byShelf(a.candidate, b.candidate));
}
