// Words are found here and handed to PostgreSQL ready-made, because its own parser depends on the locale.
import { foldText } from '../../text/fold-text';

const WORD_MAX_LENGTH = 40;
const QUERY_MAX_WORDS = 12;

const UNSPACED = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}ー`;
const LETTER = String.raw`(?:(?![${UNSPACED}])[\p{L}\p{M}])`;
const NUMBER = String.raw`\p{N}+(?:\.\p{N}+)?`;
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
const WORD = new RegExp(`[${UNSPACED}]+|${NUMBER}%?|${LETTER}+(?:'${LETTER}+)*`, 'gu');
/** A typed `_`, or a `%` that follows no number, is part of its word, so it finds only names that have it. */
const TYPED_WORD = new RegExp(`[${UNSPACED}]+|${NUMBER}%?|(?:${LETTER}|[_%])+(?:'${LETTER}+)*`, 'gu');
const HYPHENATED = new RegExp(`${LETTER}+(?:[-&]${LETTER}+)+`, 'gu');
const MAY_HAVE_VARIANTS = new RegExp(`[-&'_%${UNSPACED}]|ال`, 'u');
const ARABIC_ARTICLE = /^(?:[وب]?ال)(?=.{2})/;

// What follows one of these describes the product without being it: "Tuna in olive oil", "Chocolate con leche".
const LINKING_WORDS =
  'with|in|for|without|con|sin|de|del|para|au|aux|avec|sans|a|mit|ohne|al|alla|di|com|ao|met|zonder';
const MORE_LINKING_WORDS = 'z|ze|w|s|sa|u|od|za|bez|ile|з|із|зі|для|без|مع';
const END_OF_SUBJECT = new RegExp(`(?<=\\S) (?:${LINKING_WORDS}|${MORE_LINKING_WORDS}|-) | بال|[,(،/]`);

function prepare(text: string): string {
  return foldText(text)
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/(?<=\d) %/g, '%');
}

/** Scripts without spaces are cut into overlapping pairs, so that a word is found anywhere in a name. */
function pairsOf(run: string): string[] {
  const characters = [...run];
  return characters.length === 1 ? characters : characters.slice(1).map((next, index) => characters[index] + next);
}

function clip(word: string): string {
  return word.length > WORD_MAX_LENGTH ? [...word].slice(0, WORD_MAX_LENGTH).join('') : word;
}

function wordsOf(prepared: string, pattern: RegExp): string[] {
  return (prepared.match(pattern) ?? []).flatMap((word) =>
    STARTS_UNSPACED.test(word) ? pairsOf(word) : clip(word.replaceAll("'", '').replace(ARABIC_ARTICLE, '')),
  );
}

/** Other ways to type what is there: "cocacola", "huile" for "l'huile", the last Chinese character alone. */
function variantsOf(prepared: string): string[] {
  if (!MAY_HAVE_VARIANTS.test(prepared)) return [];
  const joined = (prepared.match(HYPHENATED) ?? []).map((word) => clip(word.replace(/[-&]/g, '')));
  const parts = (prepared.match(WORD) ?? []).flatMap((word) => {
    if (STARTS_UNSPACED.test(word)) return [...word].slice(-1);
    return word.includes("'") || ARABIC_ARTICLE.test(word) ? word.split("'").map(clip) : [];
  });
  return [...joined, ...parts, ...(/[_%]/.test(prepared) ? wordsOf(prepared, TYPED_WORD) : [])];
}

/** The words that say what a product is: its name up to the first linking word, comma or amount. */
function subjectOf(preparedName: string): string[] {
  const words = wordsOf(preparedName.split(END_OF_SUBJECT, 1)[0] ?? '', WORD);
  const isAmount = (word: string): boolean => /^\d/.test(word);
  const amountAt = words.findIndex((word, index) => isAmount(word) && index > 0 && !isAmount(words[index - 1] ?? ''));
  return amountAt === -1 ? words : words.slice(0, amountAt);
}

interface SearchEntry {
  /** A tsvector. A is the last word of the subject, B the rest of it, C the rest of the name, D brand and pack size. */
  searchTerms: string;
  nameWordCount: number;
  words: string[];
}

export function storeTerm(storeId: string): string {
  return `'@${storeId}'`;
}

export function searchEntryOf(product: {
  storeId: string;
  name: string;
  brand: string | null;
  unit: string;
}): SearchEntry {
  const name = prepare(product.name);
  const label = prepare(`${product.brand ?? ''} ${product.unit}`);
  const nameWords = wordsOf(name, WORD);
  const subject = subjectOf(name);
  const weights = new Map<string, string>();
  const weigh = (words: string[], weight: string): void => words.forEach((word) => weights.set(word, weight));
  weigh([...wordsOf(label, WORD), ...variantsOf(label)], 'D');
  weigh([...nameWords, ...variantsOf(name)], 'C');
  weigh(subject, 'B');
  weigh(subject.slice(-1), 'A');
  const terms = [...weights].map(([word, weight]) => `'${word}':1${weight}`);
  return {
    searchTerms: [storeTerm(product.storeId), ...terms].join(' '),
    nameWordCount: nameWords.length,
    words: [...weights.keys()],
  };
}

export function typedWordsOf(query: string): string[] {
  return [...new Set(wordsOf(prepare(query), TYPED_WORD))].slice(0, QUERY_MAX_WORDS);
}

/** A tsquery for products of the same kind: for "Basil pesto", the other pestos. */
export function sameKindQuery(name: string): string {
  return `'${subjectOf(prepare(name)).at(-1) ?? '@'}':AB`;
}
