import type { Page } from '@core/contract/common';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | undefined>;

/** Spread into `useInfiniteQuery` for any of the server's lists. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined => page.nextCursor ?? undefined,
};

export function allItems<Item>(data: InfiniteData<{ items: Item[] }>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
