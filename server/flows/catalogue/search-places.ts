import type { Place } from '../../../core/contract/catalogue';
import { distanceMetres } from '../../../core/rules/distance';
import type { Db } from '../../db/types';
import { foldText, placeKey } from '../../text/fold-text';
import { findStoreCities, findStorePostcodes } from '../../modules/catalogue/store-places';
import { findCities } from '../../modules/places/cities';
import { findPostcodes } from '../../modules/places/postcodes';

/** A place, with the name or postcode under which it was found. */
type Match = Place & { key: string };

const PLACES_MAX = 10;
const DISTRICT_MIN_LENGTH = 3;
const SAME_PLACE_METRES = 30_000;

function isSamePlace(a: Match, b: Match): boolean {
  return a.key === b.key && distanceMetres(a, b) < SAME_PLACE_METRES;
}

function wholeMatchesFirst(matches: Match[], key: string): Match[] {
  return matches.toSorted((a, b) => Number(b.key === key) - Number(a.key === key));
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
  if (imported.length + ofStores.length > 0) return wholeMatchesFirst([...imported, ...onlyOfStores], key);
  // With no postcode file, a shopper's own postcode still finds a store's in the same district.
  const district = districts[1] ?? '';
  return district.length >= DISTRICT_MIN_LENGTH ? findStorePostcodes(db, district, [], PLACES_MAX) : [];
}

/** Cities with a store come before others that match as well, at GeoNames' centre where it knows them. */
async function matchCities(db: Db, folded: string): Promise<Match[]> {
  // What follows a comma is a region or a country.
  const key = placeKey(folded.split(',', 1)[0] ?? '');
  if (key === '') return [];
  const cities = await findCities(key, PLACES_MAX);
  const withStores = (await findStoreCities(db, key, PLACES_MAX)).map(
    (match) => cities.find((city) => isSamePlace(city, match)) ?? match,
  );
  return wholeMatchesFirst([...new Set([...withStores, ...cities])], key);
}

export async function searchPlaces(db: Db, text: string): Promise<Place[]> {
  const folded = foldText(text);
  if (placeKey(folded) === '') return [];
  const [postcodes, cities] = await Promise.all([matchPostcodes(db, folded), matchCities(db, folded)]);
  return (/\d/.test(folded) ? [...postcodes, ...cities] : [...cities, ...postcodes]).slice(0, PLACES_MAX);
}
