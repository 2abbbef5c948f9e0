import type { Product, ProductFilters } from '@core/contract/catalogue';
import type { MarkKind, ProductMarks } from '@core/contract/product-marks';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { queryClient } from './client';
import { allItems, BY_CURSOR } from './paging';
import { applyFilters, NO_FILTERS } from './product-filters';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';

const PATHS = { favourite: '/favourites/:productId', stockAlert: '/stock-alerts/:productId' } as const;

/** Newest first. Without a store, those of every store. */
export function useFavourites(
  storeId?: string,
  filters: ProductFilters = NO_FILTERS,
): UseInfiniteQueryResult<Product[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('products', 'favourites', storeId ?? null),
    queryFn: () => callSignedIn('GET /favourites', { query: { storeId } }),
    select: (data) => applyFilters(allItems(data), filters),
    meta: READABLE_OFFLINE,
  });
}

export function useIsMarked(kind: MarkKind, productId: string): boolean {
  const { data } = useQuery({
    ...useShopperScope('product-marks'),
    queryFn: () => callSignedIn('GET /product-marks'),
    staleTime: 0,
    meta: READABLE_OFFLINE,
  });
  return data?.[kind].includes(productId) ?? false;
}

/** Shows the change at once, and takes it back if the server does not accept it. */
export async function setMark(kind: MarkKind, productId: string, marked: boolean): Promise<void> {
  const queryKey = shopperKey('product-marks');
  const show = (shown: boolean): void =>
    void queryClient.setQueryData<ProductMarks>(
      queryKey,
      (marks) =>
        marks && { ...marks, [kind]: [...marks[kind].filter((id) => id !== productId), ...(shown ? [productId] : [])] },
    );

  await queryClient.cancelQueries({ queryKey });
  show(marked);
  try {
    await callSignedIn(`${marked ? 'PUT' : 'DELETE'} ${PATHS[kind]}`, { params: { productId } });
  } catch (error) {
    show(!marked);
    throw error;
  } finally {
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: shopperKey('products', 'favourites') });
  }
}
