import type { Product } from '@core/contract/catalogue';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { ProductCard } from './ProductCard';
import { Skeleton } from '@/components/feedback/Skeleton';

interface ProductGridProps {
  query: UseInfiniteQueryResult<Product[]>;
  empty: ReactNode;
  /** For a list that mixes stores. */
  namesStores?: boolean;
  testID?: string;
}

const TWO_COLUMNS_FROM = 280;
const CARD_WIDTH = 190;

function columnsFor(width: number): number {
  return width < TWO_COLUMNS_FROM ? 1 : Math.max(2, Math.floor(width / CARD_WIDTH));
}

export function ProductGrid({ namesStores, ...grid }: ProductGridProps): ReactElement {
  return (
    <PagedGrid
      columnsFor={columnsFor}
      renderItem={(product) => <ProductCard product={product} namesStore={namesStores} />}
      rowHeight={290}
      skeleton={
        <Card>
          <Skeleton height={136} corner="input" />
          <Skeleton width="85%" />
          <Skeleton width="60%" height={12} />
          <Skeleton width="40%" height={24} />
        </Card>
      }
      {...grid}
    />
  );
}
