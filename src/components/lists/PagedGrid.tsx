import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from 'expo-router';
import { useErrorText } from '@/components/feedback/use-error-text';
import { useTheme } from '@/components/layout/use-theme';
import { sizes, spacing } from '@/theme';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';
import { List } from './List';
import { PullToRefresh } from './PullToRefresh';

interface PagedGridProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** How many columns fit a width. The width is divided by the font scale, so large text gets fewer columns. */
  columnsFor: (width: number) => number;
  renderItem: (item: Item) => ReactNode;
  /** About how tall a row is, so that the first frame draws one screenful and no more. */
  rowHeight: number;
  /** Sets the rows closer together. */
  dense?: boolean;
  /** The shape of one item while the first page loads. */
  skeleton: ReactNode;
  empty: ReactNode;
  header?: ReactElement;
  testID?: string;
}

const SKELETON_ROWS = 3;

function inRows<Item>(items: Item[], columns: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
}

/** Loads the next page. A list reports its end only once, so that is remembered through a refresh or an outage. */
function useNextPage(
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

/** A grid that loads pages as it scrolls. Each list item is a whole row, so that columns mirror in right-to-left text. */
export function PagedGrid<Item extends { id: string }>(props: PagedGridProps<Item>): ReactElement {
  const { query, columnsFor, renderItem, rowHeight, dense, skeleton, empty, header, testID } = props;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { colors } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const columns = Math.max(1, columnsFor(Math.min(width, sizes.wide) / Math.max(1, fontScale)));
  const screenful = Math.ceil(height / rowHeight);
  const { loadMore, onEndReached } = useNextPage(query, screenful * columns);

  const row = (cell: (column: number) => ReactNode, key?: number): ReactElement => (
    <View key={key} style={[styles.row, dense && styles.dense]}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={styles.cell}>
          {cell(column)}
        </View>
      ))}
    </View>
  );
  const loading = (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROWS }, (_, index) => row(() => skeleton, index))}
    </SkeletonGroup>
  );
  const footer = query.isFetchNextPageError ? (
    <Notice
      tone="caution"
      message={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: loadMore, busy: query.isFetching }}
    />
  ) : (
    query.hasNextPage && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
  );

  return (
    <List
      data={inRows(query.data ?? [], columns)}
      keyExtractor={([first]) => first!.id}
      renderItem={({ item: items }) => row((column) => items[column] && renderItem(items[column]))}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={query} skeleton={loading}>
          {() => empty}
        </Loaded>
      }
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      screenful={screenful}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md / 2, paddingHorizontal: spacing.lg },
  dense: { paddingVertical: spacing.xs / 2 },
  cell: { flex: 1 },
  skeleton: { gap: 0 },
  footer: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
