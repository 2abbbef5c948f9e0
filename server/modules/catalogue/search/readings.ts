// Turns typed words into the catalogue's words that they may stand for.
import { type Grammar, isConjunction, numberFormsOf } from './grammar';
import { isCorrectable } from '../../../text/typos';
import type { Vocabulary } from './vocabulary';
import { isNumber, typedWordsOf } from './words';

const QUERY_MAX_WORDS = 12;
const READINGS_MAX = 12;
const COMPOUNDS_MAX = 120;
const CORRECTIONS_MAX = 8;
const PART_MIN_LENGTH = 3;
/** A part this long is seldom inside another word by chance. */
const TELLING_LENGTH = 5;

/** The words and languages of the catalogues that are searched. */
export interface Lexicon {
  vocabulary: Vocabulary;
  grammars: Grammar[];
}

/** One word of a search, and the catalogue's words that match it. */
export interface Sought {
  word: string;
  /** The word itself, its singular or plural, and its other spellings. */
  forms: string[];
  /** Compounds that end in it, and so are a kind of it: "vollmilch". */
  kinds: Set<string>;
  /** Compounds that only hold it: "vollmilchschokolade". */
  holders: Set<string>;
  /** Any word that starts with one of these matches too. */
  starts: string[];
}

/** One way to understand a search. A product must match each of its words. */
export type Reading = Sought[];

/** The words that a product must have. "And", "with" and their like may be missing from its name. */
export function requiredWords(query: string, { grammars }: Lexicon): string[] {
  const words = typedWordsOf(query);
  const isOptional = (word: string, index: number): boolean =>
    index > 0 &&
    (isConjunction(word) ||
      grammars.some(({ prepositions, negations }) => prepositions.has(word) && !negations.has(word)));
  return words.filter((word, index) => !isOptional(word, index)).slice(0, QUERY_MAX_WORDS);
}

/** "oe" is how "ö" is typed on a keyboard without it. */
function spellingsOf(word: string): string[] {
  const plain = word.replace(/(?<=[ao]|(?<![aeqg])u)e/g, '');
  return plain === word ? [word] : [word, plain];
}

/** A word's other spellings, with their singulars and plurals, whether or not any product has them. */
function possibleFormsOf(word: string, grammars: Grammar[]): string[] {
  if (isNumber(word)) return [];
  const mayHaveUmlaut = word.length > TELLING_LENGTH || grammars.some(({ compounds }) => compounds);
  const spellings = mayHaveUmlaut ? spellingsOf(word) : [word];
  return [...new Set(spellings.flatMap((spelling) => [spelling, ...numberFormsOf(spelling, grammars)]))];
}

function formsOf(word: string, { vocabulary, grammars }: Lexicon): string[] {
  return possibleFormsOf(word, grammars).filter((form) => vocabulary.has(form));
}

/** Whether `part` is a piece of `word` and not just some of its letters, as "ice" is of "juice". */
function isPartOf(word: string, part: string, { vocabulary }: Lexicon): boolean {
  const front = word.slice(0, word.lastIndexOf(part));
  if (front.length < PART_MIN_LENGTH) return false;
  const isEnd = word.endsWith(part);
  if (part.length + Number(isEnd) >= TELLING_LENGTH) return true;
  // Two letters end many words by chance, as in "Mil-ka", so they need a longer word before them.
  const shortestFront = PART_MIN_LENGTH + Number(part.length < PART_MIN_LENGTH);
  // A letter or two may join the parts: "Frühstück-s-ei".
  const fronts = [front, front.slice(0, -1), front.slice(0, -2)].filter(
    ({ length }, cut) => length >= shortestFront + cut,
  );
  return (isEnd || part.length > PART_MIN_LENGTH) && fronts.some((start) => vocabulary.has(start));
}

function seekWhole(word: string, lexicon: Lexicon): Sought {
  return {
    word,
    forms: [...new Set([word, ...formsOf(word, lexicon)])],
    kinds: new Set(),
    holders: new Set(),
    starts: [],
  };
}

function seek(word: string, lexicon: Lexicon): Sought {
  const { forms } = seekWhole(word, lexicon);
  const hasCompounds = lexicon.grammars.some(({ compounds }) => compounds);
  const parts = possibleFormsOf(word, lexicon.grammars).filter((form) => {
    // "Ei" and "Öl" end compounds. Two letters that open with a consonant are just a last syllable: "Alas-ka".
    if (form.length < PART_MIN_LENGTH) return hasCompounds && forms.includes(form) && /^[aeiou]/.test(form);
    return form.length >= TELLING_LENGTH || forms.includes(form);
  });
  const compounds = new Set(
    parts.flatMap((part) => lexicon.vocabulary.containing(part).filter((other) => isPartOf(other, part, lexicon))),
  );
  const isKind = (compound: string): boolean => parts.some((part) => compound.endsWith(part));
  const kinds = [...compounds].filter(isKind).slice(0, COMPOUNDS_MAX);
  const holders = [...compounds].filter((compound) => !isKind(compound)).slice(0, COMPOUNDS_MAX - kinds.length);
  return {
    word,
    forms,
    kinds: new Set(kinds),
    holders: new Set(holders),
    starts: word.length > TELLING_LENGTH ? spellingsOf(word) : [word],
  };
}

/** "oat meal" as "oatmeal". */
function joinedReadings(reading: Reading, lexicon: Lexicon): Reading[] {
  return reading.slice(1).flatMap(({ word }, index) => {
    const joined = seek(reading[index]!.word + word, lexicon);
    const isKnown = joined.kinds.size > 0 || joined.forms.some((form) => lexicon.vocabulary.has(form));
    return isKnown ? [reading.toSpliced(index, 2, joined)] : [];
  });
}

/** "icecream" as "ice cream". */
function splitReadings(reading: Reading, lexicon: Lexicon): Reading[] {
  return reading.flatMap(({ word }, index) => {
    const splits: Reading[] = [];
    for (let at = PART_MIN_LENGTH; at <= word.length - PART_MIN_LENGTH; at++) {
      const parts = [word.slice(0, at), word.slice(at)];
      if (parts.every((part) => formsOf(part, lexicon).length > 0)) {
        splits.push(reading.toSpliced(index, 1, ...parts.map((part) => seekWhole(part, lexicon))));
      }
    }
    return splits;
  });
}

/** The words as typed, then written together or apart. */
export function readingsOf(words: string[], lexicon: Lexicon): Reading[] {
  const asTyped = words.map((word) => seek(word, lexicon));
  return [asTyped, ...joinedReadings(asTyped, lexicon), ...splitReadings(asTyped, lexicon)].slice(0, READINGS_MAX);
}

/** Whether no product of any store can match. Numbers and single letters are not in the vocabulary. */
export function isUnknown({ word, forms, kinds, holders, starts }: Sought, { vocabulary }: Lexicon): boolean {
  if (isNumber(word) || word.length < 2 || kinds.size + holders.size > 0) return false;
  return (
    !forms.some((form) => vocabulary.has(form)) && starts.every((start) => vocabulary.startingWith(start)?.length === 0)
  );
}

export function correctionsOf({ word, forms }: Sought, { vocabulary }: Lexicon): string[] {
  const corrections = isCorrectable(word) ? vocabulary.correctionsOf(word) : [];
  return corrections.filter((correction) => !forms.includes(correction)).slice(0, CORRECTIONS_MAX);
}
