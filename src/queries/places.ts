import type { Place } from '@core/contract/catalogue';
import { SEARCH_MAX_LENGTH, SEARCH_MIN_LENGTH } from '@core/rules/limits';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import { queryClient } from './client';

const PLACES_FRESH_MS = 10 * 60_000;

function placesQuery(text: string): { queryKey: string[]; queryFn: () => Promise<Place[]>; staleTime: number } {
  const q = text.trim().slice(0, SEARCH_MAX_LENGTH);
  return {
    queryKey: ['places', q],
    queryFn: async () =>
      q.length < SEARCH_MIN_LENGTH ? [] : (await callPublic('GET /geo/search', { query: { q } })).items,
    staleTime: PLACES_FRESH_MS,
  };
}

export function usePlaces(text: string): UseQueryResult<Place[]> {
  return useQuery({ ...placesQuery(text), placeholderData: keepPreviousData });
}

export function findPlaces(text: string): Promise<Place[]> {
  return queryClient.fetchQuery(placesQuery(text));
}
