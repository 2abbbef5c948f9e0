import type { Place } from '../../../core/contract/catalogue';
import { distanceMetres } from '../../../core/rules/distance';
import { LANGUAGES } from '../../../core/rules/languages';
import type { Db } from '../../db/types';
import { foldText, placeKey } from '../../text/fold-text';
import { isCorrectable, isMisspellingOf } from '../../text/typos';
import { findStoreCities, findStorePostcodes, findStoresNextTo } from '../../modules/catalogue/store-places';
import { findCities } from '../../modules/places/cities';
import { findPostcodes } from '../../modules/places/postcodes';

/** A place, with the name or postcode under which it was found. */
type Match = Place & { key: string };

const PLACES_MAX = 10;
const CITIES_CONSIDERED = 100;
const WORDS_CONSIDERED = 6;
const NEAR_A_STORE_METRES = 100_000;
/** Fewer letters are more likely the start of a name nearby than the whole of one far away. */
const FINISHED_NAME_MIN_LENGTH = 4;
const DISTRICT_MIN_LENGTH = 3;
const SAME_PLACE_METRES = 30_000;

function isSamePlace(a: Match, b: Match): boolean {
  return a.key === b.key && distanceMetres(a, b) < SAME_PLACE_METRES;
}

/** Postcode files often hold only the district: 1012 for "1012AB", SW1A for "SW1A 1AA". "10115 Berlin" gives 10115. */
function districtsIn(folded: string): string[] {
  const words = folded.split(/[\s,-]+/).filter((word) => /\d/.test(word));
  const districts = words.flatMap((word) => [word, word.replace(/(?<=^\d+)[a-z]+$|(?<=^[a-z].+)\d[a-z]{2}$/, '')]);
  return districts.map(placeKey);
}

async function matchPostcodes(db: Db, folded: string): Promise<Match[]> {
  const key = placeKey(folded);
  const districts = districtsIn(folded);
  const imported = await findPostcodes(db, key, districts, PLACES_MAX);
  const ofStores = await findStorePostcodes(db, key, districts, PLACES_MAX);
  const onlyOfStores = ofStores.filter((match) => !imported.some((other) => isSamePlace(match, other)));
  if (imported.length + ofStores.length > 0) return [...imported, ...onlyOfStores];
  // With no postcode file, a shopper's own postcode still finds a store's in the same district.
  const district = districts[1] ?? '';
  return district.length >= DISTRICT_MIN_LENGTH ? findStorePostcodes(db, district, [], PLACES_MAX) : [];
}

/** Cities with a store come first, at GeoNames' centre where it knows them. */
async function citiesNamed(db: Db, start: string, fits: (name: string) => boolean = () => true): Promise<Match[]> {
  const cities = await findCities(start, CITIES_CONSIDERED, fits);
  const withStores = (await findStoreCities(db, start, CITIES_CONSIDERED))
    .filter(({ key }) => fits(key))
    .map((match) => cities.find((city) => isSamePlace(city, match)) ?? match);
  return [...new Set([...withStores, ...cities])];
}

/** Cities by a misspelled name, or by one shortened with an apostrophe, as "A'dam" is. */
async function citiesNamedLike(db: Db, text: string): Promise<Match[]> {
  const [, start, end] = /^(\p{L}{1,2})'(\p{L}{3,})$/u.exec(text) ?? [];
  if (start && end) return citiesNamed(db, start, (name) => name.endsWith(end));
  const key = placeKey(text);
  const fits = (name: string): boolean => Math.abs(name.length - key.length) <= 2 && isMisspellingOf(key, name);
  return isCorrectable(key) ? citiesNamed(db, [...key].slice(0, 2).join(''), fits) : [];
}

/** The longest run of words that names a city, as in "Damrak 1 Amsterdam Netherlands". */
async function citiesAmong(db: Db, words: string[]): Promise<Match[]> {
  const exactly = (run: string): Promise<Match[]> => citiesNamed(db, placeKey(run), (name) => name === placeKey(run));
  for (let length = Math.min(words.length, 4); length > 0; length--) {
    const found: Match[] = [];
    for (let at = 0; at + length <= words.length; at++) {
      const run = words.slice(at, at + length).join(' ');
      // Two letters are more likely a postcode's or a country's than a town.
      if (/^[a-z]{0,2}$/.test(placeKey(run))) continue;
      const exact = await exactly(run);
      const isInDoubt = run.includes("'") || (exact.length === 0 && (length === 1 || length === words.length));
      found.push(...(isInDoubt ? await citiesNamedLike(db, run) : []), ...exact);
    }
    if (found.length > 0) return found;
  }
  return [];
}

async function matchCities(db: Db, folded: string): Promise<Match[]> {
  // What follows a comma is a region or a country.
  const name = folded.split(',', 1)[0]!.trim();
  const begun = placeKey(name) === '' ? [] : await citiesNamed(db, placeKey(name));
  if (begun.length > 0) return name.includes("'") ? [...(await citiesNamedLike(db, name)), ...begun] : begun;
  const words = folded.split(/[\s,]+/).filter((word) => placeKey(word) !== '' && !/\d/.test(word));
  return citiesAmong(db, words.slice(-WORDS_CONSIDERED));
}

const countryNames = new Map<string, string[]>();

/** Whether the text ends in this country's code, or in its name in one of the app's languages. */
function namesCountry(folded: string, country: string): boolean {
  if (!/^[A-Z]{2}$/.test(country) || !/[\s,]/.test(folded)) return false;
  if (!countryNames.has(country)) {
    const names = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }).of(country)!);
    countryNames.set(country, [country, ...names].map(foldText));
  }
  return countryNames.get(country)!.some((name) => folded.replaceAll(',', ' ').endsWith(` ${name}`));
}

/** First the country that was named, then whole names, then places near a store. Ties keep their order. */
async function likeliestFirst(db: Db, matches: Match[], folded: string): Promise<Match[]> {
  if (matches.length < 2) return matches;
  const stores = await findStoresNextTo(db, matches);
  const key = placeKey(folded.split(',', 1)[0]!);
  const isSpelledOut = key.length >= FINISHED_NAME_MIN_LENGTH && !folded.includes("'");
  const merit = (match: Match): number =>
    8 * Number(namesCountry(folded, match.country)) +
    2 * Number(stores.some((store) => distanceMetres(store, match) <= NEAR_A_STORE_METRES)) +
    (isSpelledOut ? 4 : 1) * Number(match.key === key);
  return matches
    .map((match) => ({ match, merit: merit(match) }))
    .sort((a, b) => b.merit - a.merit)
    .map(({ match }) => match);
}

export async function searchPlaces(db: Db, text: string): Promise<Place[]> {
  const folded = foldText(text);
  if (placeKey(folded) === '') return [];
  const [postcodes = [], cities = []] = await Promise.all(
    [matchPostcodes, matchCities].map(async (match) => likeliestFirst(db, await match(db, folded), folded)),
  );
  // A postcode says more than the city beside it.
  const all = /\d/.test(folded) && postcodes.length > 0 ? postcodes : [...cities, ...postcodes];
  const distinct = new Map(all.map((place) => [[place.name, place.postcode, place.lat, place.lng].join(), place]));
  return [...distinct.values()].slice(0, PLACES_MAX);
}
