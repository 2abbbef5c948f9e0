// Offline, a list that was never loaded is made from the products that the device holds from other lists.
import type { Product } from '@core/contract/catalogue';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCutOff } from '@/api/connectivity';
import { allItems, BY_CURSOR } from './paging';
import { listedProducts } from './product-cache';

export interface ProductList {
  query: UseInfiniteQueryResult<Product[]>;
  /** The list is from the device, and so may lack some of the store's products. */
  isFromDevice: boolean;
}

/** `fromServer`, or while that cannot be had, what `pick` chooses. `key` names what `pick` depends on. */
export function useOrHeldProducts(
  fromServer: ProductList['query'],
  key: unknown[],
  pick: (held: Product[]) => Product[] | Promise<Product[]>,
): ProductList {
  const isFromDevice = useCutOff() && (fromServer.data === undefined || fromServer.isPlaceholderData);
  const fromDevice = useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: ['products', 'held', ...key],
    queryFn: async () => ({ items: await pick(listedProducts().filter(({ active }) => active)), nextCursor: null }),
    select: allItems,
    enabled: isFromDevice,
    staleTime: 0,
    gcTime: 0,
  });
  return { query: isFromDevice ? fromDevice : fromServer, isFromDevice };
}
