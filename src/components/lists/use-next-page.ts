import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

/** Loads the next page. A list reports its end only once, so that is remembered through a refresh or an outage. */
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
  // A list that is too short to scroll may never report its end.
  const atEnd = data !== undefined && (endReachedAt === data.length || data.length <= itemsInView);
  const due = atEnd && hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (due) void fetchNextPage({ cancelRefetch: false });
  }, [due, fetchNextPage]);

  return {
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
    // A browser gives a covered screen no height, so its list would always seem to be at its end.
    onEndReached: () => navigation.isFocused() && setEndReachedAt(data?.length),
  };
}
