import type { Category, ProductFilters, SearchPage } from '@core/contract/catalogue';
import { distanceMetres, type Position } from '@core/rules/distance';
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import { queryClient } from './client';
import { type ProductList, useOrHeldProducts } from './held-products';
import { allItems, BY_CURSOR } from './paging';
import { PRODUCT_LISTS } from './product-cache';
import { applyFilters, filterQuery, NO_FILTERS } from './product-filters';
import { READABLE_OFFLINE } from './saved-cache';
import { searchOnDevice } from './search-on-device';
import { blurred, storesSeenLast } from './stores';

type ProductSearch = ProductList & Partial<Pick<SearchPage, 'correctedTo' | 'alsoSearched'>>;

/** Each text has its own cache entry, so a slow reply to an old one cannot replace a newer one. */
export function useProductSearch(
  q: string,
  storeId: string | undefined,
  near: Position | null,
  filters: ProductFilters = NO_FILTERS,
): ProductSearch {
  const position = near && !storeId ? blurred(near) : null;
  const key = ['search', q, storeId ?? position, filterQuery(filters)];
  const options = infiniteQueryOptions({
    ...BY_CURSOR,
    queryKey: [...PRODUCT_LISTS, ...key],
    queryFn: ({ pageParam: cursor }): Promise<SearchPage> =>
      callPublic('GET /products', { query: { q, storeId, cursor, ...position, ...filterQuery(filters) } }),
    getNextPageParam: ({ nextCursor }: SearchPage) => nextCursor ?? undefined,
    placeholderData: keepPreviousData,
    meta: READABLE_OFFLINE,
  });
  const firstPage = useInfiniteQuery({ ...options, select: ({ pages }) => pages[0] }).data;
  const fromServer = useInfiniteQuery({ ...options, select: allItems });
  const list = useOrHeldProducts(fromServer, key, (held) => {
    const categories = queryClient.getQueriesData<Category[]>({ queryKey: ['stores', 'categories'] });
    const stores = (position && storesSeenLast()) ?? [];
    const distances = new Map(stores.map((store) => [store.id, distanceMetres(position!, store) / 1000]));
    const offers = held
      .filter((product) => product.storeId === (storeId ?? product.storeId))
      .map((product) => ({ ...product, distanceKm: distances.get(product.storeId) ?? null, otherStoreCount: 0 }))
      .sort((a, b) => (a.distanceKm ?? 0) - (b.distanceKm ?? 0));
    const found = searchOnDevice(
      offers,
      categories.flatMap(([, ofStore]) => ofStore ?? []),
      q,
    );
    return applyFilters(found, filters);
  });
  return list.isFromDevice
    ? list
    : { ...list, correctedTo: firstPage?.correctedTo, alsoSearched: firstPage?.alsoSearched };
}
