import type { Place } from '@core/contract/catalogue';
import { distanceMetres } from '@core/rules/distance';

const SAME_TOWN_METRES = 30_000;

/** Countries share postcodes, so one is believed only when it lies near a city of the name typed. */
export function suggestPlace(byPostcode: Place[], byCity: Place[], postcode: string): Place | null {
  const typed = postcode.replace(/[\s-]/g, '').toUpperCase();
  // A search also finds postcodes that merely start with what was typed.
  const postcodes = byPostcode.filter(
    (place) => place.postcode && typed.startsWith(place.postcode.replace(/[\s-]/g, '').toUpperCase()),
  );
  if (!byCity[0]) return postcodes[0] ?? null;
  return postcodes.find((place) => byCity.some((city) => distanceMetres(place, city) <= SAME_TOWN_METRES)) ?? byCity[0];
}
