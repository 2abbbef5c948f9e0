import type { Address } from '@core/contract/addresses';
import type { Place } from '@core/contract/catalogue';
import { normaliseDigits } from '@core/rules/digits';
import { distanceMetres, type Position } from '@core/rules/distance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '@/components/forms/use-debounced';
import { findPlaces, usePlaces } from '@/queries/places';
import { placeName } from '@/domains/places/place-name';
import { useFormat } from '@/domains/formats/use-format';
import { ask, confirm } from '@/state/dialog';
import { liesNear, suggestPlace } from './suggest-place';

export interface AddressPosition extends Position {
  approximate: boolean;
  /** Where it came from, in words. */
  source: string;
}

export interface PositionChoice {
  position: AddressPosition | null;
  choose: (position: AddressPosition) => void;
  choosePlace: (place: Place) => void;
  /** Given when only the street was edited. Keeps the saved exact position, as after correcting a spelling. */
  keepSaved: (() => void) | undefined;
  /** The position to save. It looks up what was typed, and asks the shopper if that is far from the position chosen. */
  settle: () => Promise<AddressPosition | 'unchanged' | 'unknown' | 'undecided'>;
  chosen: boolean;
}

/**
 * The position is the one that the shopper chose in this form. Failing that it is the saved one, while the text still
 * describes it, and otherwise the centre of the postcode or city.
 */
export function useAddressPosition(
  typed: Pick<Address, 'line1' | 'postcode' | 'city'>,
  saved?: Address,
): PositionChoice {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, choose] = useState<AddressPosition>();
  const postcode = normaliseDigits(typed.postcode);
  const city = typed.city.trim();
  const settledPostcode = useDebounced(postcode);
  const suggested = suggestPlace(
    usePlaces(settledPostcode).data ?? [],
    usePlaces(useDebounced(city)).data ?? [],
    settledPostcode,
  );

  const centreOf = (place: Place): AddressPosition => ({
    lat: place.lat,
    lng: place.lng,
    approximate: true,
    source: t('addresses.position.centreOf', { place: `${placeName(place)} (${place.country})` }),
  });

  const inSameArea =
    saved && normaliseDigits(saved.postcode) === postcode && saved.city === city
      ? { ...saved, source: t(saved.approximate ? 'addresses.position.savedCentre' : 'addresses.position.saved') }
      : undefined;
  const kept = inSameArea?.approximate || inSameArea?.line1 === typed.line1.trim() ? inSameArea : undefined;

  /** An exact position cannot be checked against a place that we do not know, so the shopper is asked. */
  async function isMeant(position: AddressPosition): Promise<boolean> {
    if (position.approximate || (inSameArea && distanceMetres(position, inSameArea) === 0)) return true;
    return confirm({
      title: t('addresses.apart.title'),
      message: t('addresses.apart.unknownPlace', { place: city }),
      confirmLabel: t('addresses.apart.usePosition'),
    });
  }

  async function settle(): ReturnType<PositionChoice['settle']> {
    if (kept && !chosen) return 'unchanged';
    const [byPostcode, byCity] = await Promise.all([findPlaces(postcode), findPlaces(city)]);
    const place = suggestPlace(byPostcode, byCity, postcode);
    if (!chosen) return place ? centreOf(place) : 'unknown';
    if (!place) return (await isMeant(chosen)) ? chosen : 'undecided';
    if (liesNear(chosen, place, byCity)) return chosen;

    const words = { place: placeName(place), distance: format.distance(distanceMetres(chosen, place) / 1000) };
    const answer = await ask({
      title: t('addresses.apart.title'),
      message: t('addresses.apart.message', words),
      confirmLabel: t('addresses.apart.useTyped', words),
      cancelLabel: t('addresses.apart.usePosition'),
    });
    if (answer === 'dismissed') return 'undecided';
    return answer === 'confirmed' ? centreOf(place) : chosen;
  }

  return {
    position: chosen ?? kept ?? (suggested && centreOf(suggested)),
    choose,
    choosePlace: (place) => choose(centreOf(place)),
    keepSaved: inSameArea && !kept && !chosen ? () => choose(inSameArea) : undefined,
    settle,
    chosen: chosen !== undefined,
  };
}
