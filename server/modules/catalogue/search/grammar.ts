// What search knows of each language: plural endings, small linking words, and where a name puts its noun.
import { foldText } from '../../../text/fold-text';

export interface Grammar {
  /** "Leche entera", "Whole milk", or German's "Frische Milch fettarm", where it is the last word with a capital. */
  noun: 'first' | 'last' | 'capitalised';
  /** Whether nouns are freely written together, so that "Vollmilch" is as much milk as "Milch" is. */
  compounds: boolean;
  /** Endings that stand in for each other in the singular and the plural. */
  endings: string[][];
  /** What follows one of these describes the product without being it: "Tuna in olive oil". */
  prepositions: Set<string>;
  /** Prepositions that turn the meaning round, and so cannot be left out of a search. */
  negations: Set<string>;
}

const listOf = (words: string): string[] => foldText(words).split(' ').filter(Boolean);

function grammar(
  noun: Grammar['noun'],
  endings: string,
  prepositions = '',
  negations = '',
  compounds = false,
): Grammar {
  return {
    noun,
    compounds,
    endings: listOf(endings).map((group) => group.split('/')),
    prepositions: new Set(listOf(`${prepositions} ${negations}`)),
    negations: new Set(listOf(negations)),
  };
}

const ENGLISH = grammar(
  'last',
  '/s y/ies i/ies o/os/oes ch/ches sh/shes x/xes ss/sses f/ves fe/ves',
  'with w in for of on',
  'without no',
);
const SERBO_CROATIAN = grammar('first', '/i/a/ovi/evi a/e o/a ac/ci ak/ci k/ci h/si', 's sa u od za', 'bez');

/** By ISO 639-3 code. The app's languages, and those of other price lists that the importer reads. */
const GRAMMARS: Record<string, Grammar> = {
  eng: ENGLISH,
  spa: grammar('first', '/s l/les n/nes r/res d/des y/yes z/ces', 'con de del para al a en sabor', 'sin'),
  fra: grammar('first', '/s u/ux al/aux', 'a au aux avec de d du des en pour', 'sans'),
  deu: grammar('capitalised', '/e/en/er /s l/ln r/rn', 'mit in im für aus vom von zum nach', 'ohne', true),
  ita: grammar(
    'first',
    'o/i a/e e/i io/i co/chi ca/che go/ghi ga/ghe cia/ce ovo/ova',
    'con di d al all alla ai in per da',
    'senza',
  ),
  por: grammar('first', '/s r/res z/zes ão/ões/ães l/is m/ns', 'com de do da para ao em sabor', 'sem'),
  nld: grammar(
    'last',
    '/s/en/eren aat/aten oon/onen aan/anen eer/eren oot/oten ood/oden f/ven s/zen/ssen',
    'met in voor van',
    'zonder',
    true,
  ),
  pol: grammar('first', '/y/i/e a/y/i/e o/a ek/ki', 'z ze w do dla o', 'bez'),
  tur: grammar('last', '/lar/ler/ı/u/sı/su/ları/leri k/ğı/ğu', 'ile'),
  ukr: grammar('first', '/и/і а/и/і о/а е/я я/і ок/ки ець/ці', 'з із зі для в у', 'без'),
  ara: grammar('first', '/ة/ات/ون/ين', 'مع في من', 'بدون'),
  hin: grammar('last', '/ें/ों ा/े/ों ी/ियां/ियों'),
  cmn: grammar('last', ''),
  hrv: SERBO_CROATIAN,
  srp: SERBO_CROATIAN,
};

/** The ways to write "&". Shoppers use their own language's in any catalogue. */
const CONJUNCTIONS = new Set(listOf('and n und y et e en i ve і та و और'));
const PREPOSITIONS = new Set(Object.values(GRAMMARS).flatMap(({ prepositions }) => [...prepositions]));
/** German "Eis" is no plural of "Ei". */
const shortestStem = (endings: string[]): number => (endings.includes('s') ? 3 : 1);
const FORM_MIN_LENGTH = 2;

export function hasGrammar(language: string): boolean {
  return language in GRAMMARS;
}

export function grammarOf(language: string | null): Grammar {
  return GRAMMARS[language ?? ''] ?? ENGLISH;
}

export function isConjunction(word: string): boolean {
  return CONJUNCTIONS.has(word);
}

export function isPrepositionAnywhere(word: string): boolean {
  return PREPOSITIONS.has(word);
}

/**
 * A light stemmer: a word with each ending that its singular or plural could have. Most of these are no words, and the
 * catalogue says which are. English endings count everywhere, for "chips" and "cookies".
 */
export function numberFormsOf(word: string, grammars: Grammar[]): string[] {
  return [...new Set([...grammars, ENGLISH])]
    .flatMap(({ endings }) => endings)
    .flatMap((group) =>
      group
        .filter((ending) => word.endsWith(ending) && word.length - ending.length >= shortestStem(group))
        .flatMap((ending) => group.map((other) => word.slice(0, word.length - ending.length) + other)),
    )
    .filter((form) => form.length >= FORM_MIN_LENGTH);
}
