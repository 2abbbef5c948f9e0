import type { Address } from '@core/contract/addresses';
import type { Place } from '@core/contract/catalogue';
import { normaliseDigits } from '@core/rules/digits';
import type { Position } from '@core/rules/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '@/components/forms/use-debounced';
import { findPlaces, usePlaces } from '@/queries/places';
import { placeName } from '@/domains/places/place-name';
import { suggestPlace } from './suggest-place';

export interface AddressPosition extends Position {
  approximate: boolean;
  /** Where it came from, in words. */
  source: string;
}

export interface PositionChoice {
  position: AddressPosition | null;
  choose: (position: AddressPosition) => void;
  choosePlace: (place: Place) => void;
  /** The position to save. It waits for a suggestion that is still on its way. */
  settle: () => Promise<AddressPosition | null>;
  chosen: boolean;
}

/** What the shopper chose wins. Next is the saved position, until the address moves; then the postcode's or city's centre. */
export function useAddressPosition(typed: Pick<Address, 'postcode' | 'city'>, saved?: Address): PositionChoice {
  const { t } = useTranslation();
  const [chosen, choose] = useState<AddressPosition>();
  const postcode = normaliseDigits(typed.postcode);
  const city = typed.city.trim();
  const settledPostcode = useDebounced(postcode);
  const byPostcode = usePlaces(settledPostcode).data ?? [];
  const byCity = usePlaces(useDebounced(city)).data ?? [];

  const centreOf = (place: Place): AddressPosition => ({
    lat: place.lat,
    lng: place.lng,
    approximate: true,
    source: t('addresses.position.centreOf', { place: `${placeName(place)} (${place.country})` }),
  });
  const suggest = (postcodes: Place[], cities: Place[], code: string): AddressPosition | null => {
    const place = suggestPlace(postcodes, cities, code);
    return place && centreOf(place);
  };

  const unmoved = saved && normaliseDigits(saved.postcode) === postcode && saved.city === city;
  const kept = unmoved
    ? { ...saved, source: t(saved.approximate ? 'addresses.position.savedCentre' : 'addresses.position.saved') }
    : undefined;
  const known = chosen ?? kept;

  return {
    position: known ?? suggest(byPostcode, byCity, settledPostcode),
    choose,
    choosePlace: (place) => choose(centreOf(place)),
    settle: async () => known ?? suggest(...(await Promise.all([findPlaces(postcode), findPlaces(city)])), postcode),
    chosen: chosen !== undefined,
  };
}
