import type { Place } from '@core/contract/catalogue';
import { distanceMetres, type Position } from '@core/rules/distance';

const SAME_TOWN_METRES = 30_000;
const DISTRICT_REACH_METRES = 5000;
const CITY_REACH_METRES = 10_000;

/** The same postcode exists in several countries, so one is used only if it lies near the city that was typed. */
export function suggestPlace(byPostcode: Place[], byCity: Place[], postcode: string): Place | null {
  const typed = postcode.replace(/[\s-]/g, '').toUpperCase();
  // A search also finds postcodes that merely start with what was typed.
  const postcodes = byPostcode.filter(
    (place) => place.postcode && typed.startsWith(place.postcode.replace(/[\s-]/g, '').toUpperCase()),
  );
  if (!byCity[0]) return postcodes[0] ?? null;
  return postcodes.find((place) => byCity.some((city) => distanceMetres(place, city) <= SAME_TOWN_METRES)) ?? byCity[0];
}

/** Whether a position can belong to the suggested postcode or, with none, to any city of the name typed. */
export function liesNear(position: Position, suggested: Place, byCity: Place[]): boolean {
  if (suggested.postcode) return distanceMetres(position, suggested) <= DISTRICT_REACH_METRES;
  return byCity.some(
    (city) => distanceMetres(position, city) <= (city.small ? DISTRICT_REACH_METRES : CITY_REACH_METRES),
  );
}
