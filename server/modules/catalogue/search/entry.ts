// What is stored with each product for search. Changing it needs a migration that fills `search_rebuilds`.
import { hash } from 'node:crypto';
import { FifoMap } from 'toad-cache';
import { isShopsOwnGtin } from '../../../../core/rules/barcode';
import { grammarOf, isPrepositionAnywhere } from './grammar';
import { bandTerm, initialsTerm, leadingTerm, otherTerm, storeTerm } from './terms';
import { isAmount, isNumber, tidyNumbers, variantsOf, wordsOf } from './words';

/** In an outline: punctuation that ends a phrase, the sign for "and", and the mark before a word with a capital. */
export const PAUSE = ',';
export const AMPERSAND = '&';
export const CAPITAL = '^';

const PIECE = /[,;:(/،，（&]|(?<= )[-–+](?= )|[^\s,;:(/،，（]+/g;
const PAUSES = /^[-–+,;:(/،，（]$/;
const ARABIC_WITH = /^بال/;

interface Piece {
  outline: string[];
  variants: string[];
}

/** A catalogue repeats a few thousand words, and cutting one costs far more than looking it up. */
const knownPieces = new FifoMap<Piece>(30_000);

function readPiece(text: string): Piece {
  if (PAUSES.test(text)) return { outline: [PAUSE], variants: [] };
  if (text === AMPERSAND) return { outline: [AMPERSAND], variants: [] };
  const words = /^\p{Lu}/u.test(text) ? wordsOf(text).map((word) => CAPITAL + word) : wordsOf(text);
  return { outline: ARABIC_WITH.test(text) ? [PAUSE, ...words] : words, variants: variantsOf(text) };
}

function readText(text: string): Piece {
  const whole: Piece = { outline: [], variants: [] };
  for (const part of tidyNumbers(text).match(PIECE) ?? []) {
    let piece = knownPieces.get(part);
    if (!piece) knownPieces.set(part, (piece = readPiece(part)));
    whole.outline.push(...piece.outline);
    whole.variants.push(...piece.variants);
  }
  return whole;
}

/** Brands, pack sizes and categories repeat as a whole. */
const knownTexts = new FifoMap<{ outline: string; words: string[]; variants: string[] }>(5_000);

function readRepeatedText(text: string): { outline: string; words: string[]; variants: string[] } {
  let known = knownTexts.get(text);
  if (!known) {
    const { outline, variants } = readText(text);
    knownTexts.set(text, (known = { outline: outline.join(' '), words: wordsIn(outline), variants }));
  }
  return known;
}

export function withoutCapital(token: string): string {
  return token.startsWith(CAPITAL) ? token.slice(1) : token;
}

const isWord = (token: string): boolean => token !== PAUSE && token !== AMPERSAND;
const wordsIn = (outline: string[]): string[] => outline.filter(isWord).map(withoutCapital);

/** These may be the product's noun in some language, as may the first word. */
function phraseEnds(outline: string[], tokens: string[]): string[] {
  return tokens.filter((token, index) => {
    if (!isWord(token) || isNumber(token)) return false;
    const next = tokens[index + 1] ?? PAUSE;
    const endsCapitals = token !== outline[index] && next === outline[index + 1];
    return next === PAUSE || isNumber(next) || isPrepositionAnywhere(next) || (endsCapitals && index > 0);
  });
}

const SHORT_NAME_MAX_WORDS = 2;
const WORDS_COUNTED = 9;

interface Described {
  storeId: string;
  name: string;
  brand: string | null;
  unit: string;
  category: string;
  gtins: string[];
}

export interface SearchEntry {
  searchTerms: string;
  searchOutline: string;
  nameWordCount: number;
  twinKey: string;
  /** For the vocabulary. */
  words: string[];
}

/** Its terms lack the band, which depends on the product's position. `termsWithBand` adds that. */
export function searchEntryOf(product: Described): SearchEntry {
  const name = readText(product.name);
  const label = readRepeatedText(`${product.brand ?? ''} ${product.unit}`);
  const category = readRepeatedText(product.category);
  const tokens = name.outline.map(withoutCapital);
  const [nameWords, labelWords] = [tokens.filter(isWord), label.words];
  const extraWords = [...labelWords, ...label.variants, ...name.variants];
  const words = [...new Set([...nameWords, ...extraWords, ...category.words])];
  const ends = phraseEnds(name.outline, tokens);
  const leading = words.filter((word) => ends.includes(word) || (word === tokens[0] && !isNumber(word)));
  const nameWordCount = Math.min(nameWords.filter((_, at) => !isAmount(nameWords, at)).length, WORDS_COUNTED);
  const terms = [
    storeTerm(product.storeId),
    ...leading.map(leadingTerm),
    ...words.filter((word) => !ends.includes(word)).map(otherTerm),
    ...(nameWordCount <= SHORT_NAME_MAX_WORDS ? leading.map(initialsTerm) : []),
  ];
  const identity =
    product.gtins.find((gtin) => !isShopsOwnGtin(gtin)) ??
    `${nameWords.join(' ') || product.name}|${labelWords.join(' ')}`;
  return {
    searchTerms: terms.join(' '),
    searchOutline: `${name.outline.join(' ')}|${extraWords.join(' ')}|${category.outline}`,
    nameWordCount,
    twinKey: hash('sha256', identity, 'base64url').slice(0, 15),
    words,
  };
}

export function termsWithBand(entry: Pick<SearchEntry, 'searchTerms' | 'nameWordCount'>, position: number): string {
  return `${entry.searchTerms} ${bandTerm(entry.nameWordCount, position)}`;
}

/** A tsquery for products of the same kind: for "Basil pesto", the other pestos. */
export function sameKindQuery(name: string, language: string | null): string {
  const tokens = readText(name).outline.map(withoutCapital);
  const end = tokens.findIndex(
    (token, index) => index > 0 && (token === PAUSE || isNumber(token) || isPrepositionAnywhere(token)),
  );
  const subject = wordsIn(end === -1 ? tokens : tokens.slice(0, end));
  return leadingTerm(subject.at(grammarOf(language).noun === 'first' ? 0 : -1) ?? '');
}
