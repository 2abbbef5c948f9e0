import type { ReactElement } from 'react';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** A column of cards that are still loading. */
export function CardsSkeleton({ heights }: { heights: readonly number[] }): ReactElement {
  return (
    <SkeletonGroup>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} corner="card" />
      ))}
    </SkeletonGroup>
  );
}
