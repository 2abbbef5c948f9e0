// Writes readings as the tsqueries that the index answers.
import type { Lexicon, Reading, Sought } from './readings';
import { anyOf, initialsTerm, leadingTerm, otherTerm } from './terms';
import type { Vocabulary } from './vocabulary';
import { isNumber } from './words';

const COMPLETIONS_MAX = 12;

type Term = (word: string) => string;

const wholeTerms = ({ forms, kinds }: Sought, term: Term): string[] => [...forms, ...kinds].map(term);

/** The index skips through a whole word's products but reads all of a prefix's, so a few completions are spelled out. */
function partTerms({ forms, holders, starts }: Sought, term: Term, vocabulary: Vocabulary): string[] {
  const begun = starts.flatMap((start) => {
    const completions = isNumber(start) ? undefined : vocabulary.startingWith(start);
    if (!completions || completions.length > COMPLETIONS_MAX) return `${term(start)}:*`;
    return completions.filter((word) => !forms.includes(word)).map(term);
  });
  return [...[...holders].map(term), ...begun];
}

/** Every product that matches. */
export function matchQuery(readings: Reading[], vocabulary: Vocabulary): string {
  const anywhere = (sought: Sought): string =>
    anyOf(
      [leadingTerm, otherTerm].flatMap((term) => [...wholeTerms(sought, term), ...partTerms(sought, term, vocabulary)]),
    );
  return anyOf(readings.map((reading) => reading.map(anywhere).join('&')));
}

/**
 * The same products in tiers, the most promising first. One word can match a tenth of a catalogue, so its matches are
 * taken by where it stands in the name, and short names first. Several words narrow the search enough by themselves.
 */
export function tierQueries(readings: Reading[], { vocabulary, grammars }: Lexicon): string[] {
  const [[sought, ...moreWords] = [], ...writtenApart] = readings;
  if (!sought || moreWords.length > 0) return [matchQuery(readings, vocabulary)];
  const inShortName = initialsTerm(sought.word);
  const [leading, other] = [anyOf(wholeTerms(sought, leadingTerm)), anyOf(wholeTerms(sought, otherTerm))];
  // A word that opens a name has both terms. Where nouns come last, it only describes the product.
  const [asNoun, elsewhere] = grammars.every(({ noun }) => noun === 'last')
    ? [`${leading}&!${anyOf(sought.forms.map(otherTerm))}`, other]
    : [leading, `${other}&!${leading}`];
  const leads = anyOf([asNoun, ...writtenApart.map((reading) => matchQuery([reading], vocabulary))]);
  const whole = [`${leads}&${inShortName}`, `${leads}&!${inShortName}`, elsewhere];

  const partLeads = partTerms(sought, leadingTerm, vocabulary);
  if (partLeads.length === 0) return whole;
  return [
    ...whole,
    ...(sought.word.length === 2 ? [inShortName, `${anyOf(partLeads)}&!${inShortName}`] : [anyOf(partLeads)]),
    anyOf(partTerms(sought, otherTerm, vocabulary)),
  ];
}
