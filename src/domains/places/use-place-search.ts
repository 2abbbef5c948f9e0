import type { Place } from '@core/contract/catalogue';
import { SEARCH_MAX_LENGTH, SEARCH_MIN_LENGTH } from '@core/rules/limits';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '@/queries/places';
import { useDebounced } from '@/components/forms/use-debounced';

interface PlaceSearch {
  /** Spread onto a SearchField. */
  field: { label: string; value: string; onChangeText: (text: string) => void; maxLength: number; testID: string };
  /** Null until enough has been typed. */
  results: UseQueryResult<Place[]> | null;
}

export function usePlaceSearch(): PlaceSearch {
  const { t } = useTranslation();
  const [value, onChangeText] = useState('');
  const text = useDebounced(value.trim());
  const results = usePlaces(text);
  return {
    field: { label: t('shop.place.search'), value, onChangeText, maxLength: SEARCH_MAX_LENGTH, testID: 'place-search' },
    results: text.length >= SEARCH_MIN_LENGTH ? results : null,
  };
}
