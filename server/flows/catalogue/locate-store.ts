import type { Position } from '../../../core/rules/distance';
import { SEARCH_MAX_LENGTH } from '../../../core/rules/limits';
import type { Db } from '../../db/types';
import { findCities } from '../../modules/places/cities';
import { placeKey } from '../../text/fold-text';
import { searchPlaces } from './search-places';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const WITH_COMMA = String.raw`(-?\d{1,3},\d+)`;
/** Latitude, then longitude. A link's marker comes before the centre of its view. */
const POSITION_PATTERNS = [
  String.raw`!3d${DEGREES}!4d${DEGREES}`,
  String.raw`mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`(?:geo:|@|[?&](?:q|ll|query|coordinate)=)${DEGREES}(?:,|%2C)${DEGREES}`,
  String.raw`#map=\d+/${DEGREES}/${DEGREES}`,
  // "52,37" alone is one number with a decimal comma.
  String.raw`^(?!${WITH_COMMA.slice(1, -1)}$)\(?${DEGREES}[,;\s]+${DEGREES}\)?$`,
  String.raw`^\(?${WITH_COMMA}[,;]?\s+${WITH_COMMA}\)?$`,
].map((pattern) => new RegExp(pattern));
const CITIES_CONSIDERED = 100;

interface Locality {
  city: string;
  postcode: string;
  country: string;
}

function readPosition(text: string): Position | undefined {
  const [, lat, lng] = POSITION_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  return lat && lng ? { lat: Number(lat.replace(',', '.')), lng: Number(lng.replace(',', '.')) } : undefined;
}

async function centreOf(db: Db, { city, postcode, country }: Locality): Promise<Position | undefined> {
  if (Math.max(city.length, postcode.length) > SEARCH_MAX_LENGTH) return undefined;
  const district = (await searchPlaces(db, postcode)).find(
    (place) => place.country === country && place.postcode && placeKey(postcode).startsWith(placeKey(place.postcode)),
  );
  if (district) return district;
  const key = placeKey(city);
  const named = key ? await findCities(key, CITIES_CONSIDERED, (name) => name === key) : [];
  const cities = named.filter((one) => one.country === country);
  const byMainName = cities.filter(({ name }) => placeKey(name) === key);
  return [byMainName, cities].find((matches) => matches.length === 1)?.[0];
}

/**
 * The position in a map link or a pair of coordinates. If that text is blank, the centre of the postcode or else the
 * city. Undefined if the text cannot be read, or the country has no such city or several.
 */
export async function locateStore(db: Db, text: string, locality: Locality): Promise<Position | undefined> {
  const position = text.trim() ? readPosition(text.trim()) : await centreOf(db, locality);
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180
    ? { lat: position.lat, lng: position.lng }
    : undefined;
}
