import type { ReactElement } from 'react';
import { Card } from '@/components/layout/Card';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SkeletonGroup } from '@/components/feedback/SkeletonGroup';

/** The skeleton of the lower sections and, when nothing of the product is known yet, of the picture and name too. */
export function DetailSkeleton({ withPicture = false }: { withPicture?: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      {withPicture && (
        <>
          <Skeleton height={220} corner="card" />
          <Skeleton width="70%" height={28} />
          <Skeleton width="35%" height={36} />
        </>
      )}
      <Card>
        <Skeleton width="30%" height={14} />
        <Skeleton height={44} />
        <Skeleton height={44} />
        <Skeleton height={44} />
      </Card>
    </SkeletonGroup>
  );
}
