import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import { spacing } from '@/theme';

export function CardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.cards}>
      {[160, 120, 140].map((height) => (
        <Skeleton key={height} height={height} corner="card" />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
