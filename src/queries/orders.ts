import type { Order } from '@core/contract/orders';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { allItems, BY_CURSOR } from './paging';
import { READABLE_OFFLINE } from './saved-cache';
import { useShopperScope } from './shopper-scope';

export type OrderSegment = 'current' | 'past';

/** Newest first. Without a segment, every order. */
export function useOrders(segment?: OrderSegment): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('orders', 'list', segment ?? 'all'),
    queryFn: ({ pageParam: cursor }) => callSignedIn('GET /orders', { query: { segment, cursor } }),
    select: allItems,
    meta: READABLE_OFFLINE,
  });
}
