// Tells the words that say what a product is from those that describe it.
import { FifoMap } from 'toad-cache';
import { AMPERSAND, PAUSE, withoutCapital } from './entry';
import { type Grammar, grammarOf, isConjunction } from './grammar';
import { isAmount, isNumber } from './words';

export interface NameWord {
  word: string;
  /** From 0 to 1: how surely this word says what the product is. */
  nounChance: number;
  /** Amounts, "and" and "with" make a name neither longer nor part its other words. */
  isFiller: boolean;
}

export const NOUN_CHANCE = {
  sure: 1,
  /** German puts flavours last too: "Joghurt Erdbeere". */
  lastCapitalised: 0.8,
  otherCapitalised: 0.55,
  /** "Apple 100% juice", "Rice & broccoli". */
  contested: 0.55,
  describing: 0.25,
  afterPause: 0.2,
  afterPreposition: 0,
};

/** A long word that does not end as an adjective does. After the brand it is the product: "Bauer Fruchtjoghurt Banane". */
const COMPOUND_NOUN = /^.{8,}(?<!e[rs]?)$/;

/** Marks the noun of a phrase: the words up to a comma or a preposition. */
function markNoun(phrase: NameWord[], tokens: string[], grammar: Grammar): void {
  const places = phrase.flatMap(({ isFiller }, at) => (isFiller ? [] : at));
  const [first, last] = [places[0], places.at(-1)];
  if (first === undefined || last === undefined) return;
  const mark = (at: number, chance: number): void => {
    const before = phrase[at - 1]?.word ?? '';
    phrase[at]!.nounChance = before === AMPERSAND || isConjunction(before) ? chance * NOUN_CHANCE.contested : chance;
  };
  if (grammar.noun === 'last') {
    const beforeAmount = places.find((at) => isNumber(phrase[at + 1]?.word ?? '')) ?? last;
    const isShare = phrase[beforeAmount + 1]?.word.endsWith('%');
    mark(beforeAmount, isShare ? NOUN_CHANCE.contested : NOUN_CHANCE.sure);
    mark(last, NOUN_CHANCE.sure);
    return;
  }
  if (grammar.noun === 'capitalised') {
    const capitalised = places.filter((at) => tokens[at] !== phrase[at]!.word);
    for (const at of capitalised) mark(at, NOUN_CHANCE.otherCapitalised);
    mark(capitalised.at(-1) ?? last, NOUN_CHANCE.lastCapitalised);
    const compoundAt = capitalised.find((at) => at > first && COMPOUND_NOUN.test(phrase[at]!.word)) ?? last;
    for (const at of capitalised) if (at > compoundAt) mark(at, NOUN_CHANCE.describing);
  }
  // In German too a noun that opens the name is the product, since one that described it would be joined on.
  mark(first, NOUN_CHANCE.sure);
}

/** The "H" of "H-Milch", or the "ca." of "Banane ca. 200 g". */
function isAbbreviation(words: string[], at: number): boolean {
  return words[at]!.length === 1 || (words[at] === 'ca' && isNumber(words[at + 1] ?? ''));
}

function readPhrase(tokens: string[], grammar: Grammar, ceiling: number): NameWord[] {
  const words = tokens.map(withoutCapital);
  const phrase = words.map((word, at) => {
    const isLink = word === AMPERSAND || isConjunction(word) || grammar.prepositions.has(word);
    const isFiller =
      isAmount(words, at) ||
      (grammar.noun === 'capitalised' && isAbbreviation(words, at)) ||
      (isLink && !grammar.negations.has(word));
    return { word, isFiller, nounChance: isFiller ? 0 : NOUN_CHANCE.describing };
  });
  if (ceiling === NOUN_CHANCE.sure) markNoun(phrase, tokens, grammar);
  else for (const word of phrase) word.nounChance = Math.min(word.nounChance, ceiling);
  return phrase;
}

/** Reads the outline of a name, or with `isList` of a category such as "Cheese, eggs & milk", which has several nouns. */
export function findNouns(outline: string, grammar: Grammar, { isList = false } = {}): NameWord[] {
  const words: NameWord[] = [];
  let tokens: string[] = [];
  let ceiling = NOUN_CHANCE.sure;
  const endPhrase = (nextCeiling: number): void => {
    if (tokens.length === 0) return;
    words.push(...readPhrase(tokens, grammar, ceiling));
    [tokens, ceiling] = [[], nextCeiling];
  };
  for (const token of outline.split(' ')) {
    const word = withoutCapital(token);
    if (token === PAUSE || (isList && (token === AMPERSAND || isConjunction(word)))) {
      endPhrase(isList ? NOUN_CHANCE.sure : Math.min(ceiling, NOUN_CHANCE.afterPause));
      continue;
    }
    if (grammar.prepositions.has(word)) endPhrase(NOUN_CHANCE.afterPreposition);
    tokens.push(token);
  }
  endPhrase(ceiling);
  return words;
}

export interface Description {
  name: NameWord[];
  /** The same for all sizes of a product. */
  nameWithoutAmounts: string;
  /** The numbers in the name, each once. */
  figures: string[];
  /** The words of the brand and pack size. */
  label: string[];
  categoryOutline: string;
}

/** Each letter that a shopper types brings up many of the same products. */
const descriptions = new FifoMap<Description>(15_000);

export function readOutline(outline: string, language: string): Description {
  const key = `${language}|${outline}`;
  const known = descriptions.get(key);
  if (known) return known;
  // Cut from the key, because a piece of `outline` would keep the database's whole reply in memory.
  const [, nameOutline = '', label = '', categoryOutline = ''] = key.split('|');
  const name = findNouns(nameOutline, grammarOf(language));
  const nameWithoutAmounts = name.map(({ word, isFiller }) => (isFiller ? '' : word)).join('');
  const figures = [...new Set(name.map(({ word }) => word).filter(isNumber))];
  const description = { name, nameWithoutAmounts, figures, label: label.split(' '), categoryOutline };
  descriptions.set(key, description);
  return description;
}
