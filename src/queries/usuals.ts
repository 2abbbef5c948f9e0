import type { ProductFilters, Usual } from '@core/contract/catalogue';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { allItems, BY_CURSOR } from './paging';
import { applyFilters } from './product-filters';
import { READABLE_OFFLINE } from './saved-cache';
import { useShopperScope } from './shopper-scope';

export function useUsuals(storeId: string, filters: ProductFilters): UseInfiniteQueryResult<Usual[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('products', 'usuals', storeId),
    queryFn: () => callSignedIn('GET /usuals', { query: { storeId } }),
    select: (data) => applyFilters(allItems(data), filters),
    staleTime: 0,
    meta: READABLE_OFFLINE,
  });
}
