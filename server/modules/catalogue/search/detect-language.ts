import { foldText } from '../../../text/fold-text';
import { grammarOf, hasGrammar } from './grammar';

/** Letter patterns say little about a few names, so each of these makes a language so many times likelier. */
const ODDS = { englishInPlainLetters: 3000, spokenInCountry: 1000, eachOwnPreposition: 20 };
const PREPOSITIONS_COUNTED = 2;
/** The model's opinion counts once for so many characters, since it is as sure of three words as of a hundred. */
const TRUSTED_CHARACTERS = 40;
const TRUST_MAX = 2;
/** Brands and units are in Latin letters everywhere, so a fifth of the words in another script settles it. */
const OTHER_SCRIPT_SHARE = 1 / 5;
/** English loses its head start as the share of accented words nears this. */
const ACCENTED_SHARE = 1 / 16;

function isSpokenIn(country: string, language: string): boolean {
  if (!/^[A-Z]{2}$/.test(country)) return false;
  return new Intl.Locale('und', { region: country }).maximize().language === new Intl.Locale(language).language;
}

/** The ISO 639-3 code of the likeliest language of these product names, among those that have a grammar. */
export async function detectLanguage(names: string[], country: string): Promise<string> {
  // A word or brand that many names repeat is no more evidence than if one had it.
  const words = [
    ...new Set(
      names
        .join(' ')
        .toLowerCase()
        .match(/[\p{L}\p{M}]{2,}/gu),
    ),
  ];
  if (words.length === 0) return 'eng';
  const inOtherScript = words.filter((word) => !/\p{Script=Latin}/u.test(word));
  const accented = words.filter((word) => /[^a-z]/i.test(word));
  const plainness = Math.max(0, 1 - accented.length / words.length / ACCENTED_SHARE);
  const foreignWords = words.map(foldText).filter((word) => !grammarOf('eng').prepositions.has(word));

  function oddsOf(language: string): number {
    const prepositions = foreignWords.filter((word) => grammarOf(language).prepositions.has(word));
    return (
      (language === 'eng' ? ODDS.englishInPlainLetters ** plainness : 1) *
      (isSpokenIn(country, language) ? ODDS.spokenInCountry : 1) *
      ODDS.eachOwnPreposition ** Math.min(prepositions.length, PREPOSITIONS_COUNTED)
    );
  }

  // Unpacking its model would slow every start.
  const { default: lande } = await import('lande');
  const trust = Math.min(words.join(' ').length / TRUSTED_CHARACTERS, TRUST_MAX);
  const guesses = lande((inOtherScript.length > words.length * OTHER_SCRIPT_SHARE ? inOtherScript : words).join(' '))
    .filter(([language]) => hasGrammar(language))
    .map(([language, chance]) => ({ language, score: chance ** trust * oddsOf(language) }));
  return guesses.sort((a, b) => b.score - a.score)[0]!.language;
}
