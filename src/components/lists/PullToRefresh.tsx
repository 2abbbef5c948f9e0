import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/components/layout/use-theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing'> {
  onRefresh: () => Promise<unknown>;
}

/** A list's refreshControl. It spins for a pull only, never for a reload in the background. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...rest}
    />
  );
}
