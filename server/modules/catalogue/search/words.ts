// Words are cut here and handed to PostgreSQL ready-made, because its own parser depends on the locale.
import { foldText } from '../../../text/fold-text';

const WORD_MAX_LENGTH = 40;

const UNSPACED = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}ー`;
const LETTER = String.raw`(?:(?![${UNSPACED}])[\p{L}\p{M}])`;
const NUMBER = String.raw`\p{N}+(?:\.\p{N}+)?%?`;
/** "Jerry's" is one word, and "d'olive" is two. */
const POSSESSIVE = `(?:'${LETTER}{1,2}(?!${LETTER}))?`;
const WORD = new RegExp(`[${UNSPACED}]+|${NUMBER}|${LETTER}+${POSSESSIVE}`, 'gu');
/** A typed `_`, or a `%` that follows no number, is part of its word, so it finds only names that have it. */
const TYPED_WORD = new RegExp(`[${UNSPACED}]+|${NUMBER}|(?:${LETTER}|[_%])+${POSSESSIVE}`, 'gu');
const PUNCTUATED_WORD = new RegExp(`${LETTER}+(?:[-&']${LETTER}+)+`, 'gu');
const STARTS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
const ARABIC_ARTICLE = /^(?:[وب]?ال)(?=.{2})/;

/** Writes "3,5 %" as "3.5%". */
export function tidyNumbers(text: string): string {
  return text.replace(/(?<=\p{Nd}),(?=\p{Nd})/gu, '.').replace(/(?<=\p{Nd})\s%/gu, '%');
}

/** Scripts without spaces are cut into overlapping pairs, so that a word is found anywhere in a name. */
function pairsOf(run: string): string[] {
  const characters = [...run];
  return characters.length === 1 ? characters : characters.slice(1).map((next, index) => characters[index] + next);
}

function clip(word: string): string {
  return word.length > WORD_MAX_LENGTH ? [...word].slice(0, WORD_MAX_LENGTH).join('') : word;
}

function cut(text: string, pattern: RegExp): string[] {
  return (foldText(text).match(pattern) ?? []).flatMap((word) =>
    STARTS_UNSPACED.test(word) ? pairsOf(word) : clip(word.replace("'", '').replace(ARABIC_ARTICLE, '')),
  );
}

export function wordsOf(text: string): string[] {
  return cut(text, WORD);
}

export function typedWordsOf(query: string): string[] {
  return cut(tidyNumbers(query), TYPED_WORD);
}

/** Other ways to type what is there: "mms" for "M&M's", an Arabic word with its article, a last Chinese character. */
export function variantsOf(text: string): string[] {
  const folded = foldText(text);
  const joined = (folded.match(PUNCTUATED_WORD) ?? []).map((word) => clip(word.replace(/[-&']/g, '')));
  const uncut = (folded.match(WORD) ?? []).flatMap((word) => {
    if (STARTS_UNSPACED.test(word)) return [...word].slice(-1);
    return ARABIC_ARTICLE.test(word) ? clip(word.replace("'", '')) : [];
  });
  return [...joined, ...uncut, ...(/_|(?<!\d)%/.test(folded) ? typedWordsOf(text) : [])];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Whether the word at `at` is a number or its unit. What follows an opening number, as in "6 eggs", is no unit. */
export function isAmount(words: string[], at: number): boolean {
  const before = words[at - 1] ?? '';
  return isNumber(words[at]!) || (at > 1 && isNumber(before) && !before.endsWith('%'));
}
