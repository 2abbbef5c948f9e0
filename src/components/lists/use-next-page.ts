import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** A list reports its end only once, so the wish for more is kept until a page arrives: past a refresh or an outage. */
export function useNextPage(
  query: UseInfiniteQueryResult<unknown[]>,
  itemsInView: number,
): {
  loadMore: () => void;
  onEndReached: () => void;
} {
  const navigation = useNavigation();
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const [endReachedAt, setEndReachedAt] = useState<number>();
  // One too short to scroll may never report it.
  const atEnd = data !== undefined && (endReachedAt === data.length || data.length <= itemsInView);
  const due = atEnd && hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, fetchNextPage]);

  return {
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    // A browser gives a screen beneath the open one no height, so its end always seems near.
    onEndReached: () => navigation.isFocused() && setEndReachedAt(data?.length),
  };
}
