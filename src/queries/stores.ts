import type { Category, OfferedSlot, Store } from '@core/contract/catalogue';
import type { Page } from '@core/contract/common';
import { distanceMetres, type Position } from '@core/rules/distance';
import type { OrderMode } from '@core/rules/order-status';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import { queryClient } from './client';
import { allItems, BY_CURSOR } from './paging';
import { READABLE_OFFLINE } from './saved-cache';

const LISTS = ['stores', 'list'] as const;

/** Three decimals are about 100 m: enough to sort stores, and too little to name a house. */
export function blurred({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function storesSeenLast(): Store[] | undefined {
  const lists = queryClient.getQueryCache().findAll({ queryKey: LISTS });
  const newest = lists.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)[0]?.state.data;
  return newest ? allItems(newest as InfiniteData<Page<Store>>) : undefined;
}

function nearestFirst(stores: Store[], near: Position | null): Store[] {
  return near ? [...stores].sort((a, b) => distanceMetres(a, near) - distanceMetres(b, near)) : stores;
}

/** A new place starts from the stores seen last, so that moving while offline never empties the list. */
export function useStores(near: Position | null): UseInfiniteQueryResult<Store[]> {
  const position = near && blurred(near);
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: [...LISTS, position],
    queryFn: ({ pageParam: cursor }) => callPublic('GET /stores', { query: { ...position, cursor } }),
    select: (data) => nearestFirst(allItems(data), near),
    initialData: () => {
      const items = storesSeenLast();
      return items && { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 1,
    meta: READABLE_OFFLINE,
  });
}

export function storeQuery(id: string): UseQueryOptions<Store> {
  return {
    queryKey: ['stores', 'one', id],
    queryFn: () => callPublic('GET /stores/:id', { params: { id } }),
    meta: READABLE_OFFLINE,
  };
}

export function useStore(id: string | null | undefined): UseQueryResult<Store> {
  return useQuery({
    ...storeQuery(id ?? ''),
    enabled: Boolean(id),
    initialData: () => storesSeenLast()?.find((store) => store.id === id),
    initialDataUpdatedAt: 1,
  });
}

/** Never kept, since places go from one minute to the next. */
export function useSlots(id: string, mode: OrderMode): UseQueryResult<OfferedSlot[]> {
  return useQuery({
    queryKey: ['stores', 'slots', id, mode],
    queryFn: async () => (await callPublic('GET /stores/:id/slots', { params: { id }, query: { mode } })).items,
    staleTime: 0,
    gcTime: 0,
  });
}

export function categoriesQuery(id: string): UseQueryOptions<Category[]> {
  return {
    queryKey: ['stores', 'categories', id],
    queryFn: async () => (await callPublic('GET /stores/:id/categories', { params: { id } })).items,
    meta: READABLE_OFFLINE,
  };
}

export function useCategories(id: string): UseQueryResult<Category[]> {
  return useQuery(categoriesQuery(id));
}
