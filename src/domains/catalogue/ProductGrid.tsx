import type { Product } from '@core/contract/catalogue';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { spacing } from '@/theme';
import { Card } from '@/components/layout/Card';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { mostLackPictures } from './most-lack-pictures';
import { ProductCard } from './ProductCard';
import { ProductRow } from './ProductRow';
import { Skeleton } from '@/components/feedback/Skeleton';

interface ProductGridProps {
  query: UseInfiniteQueryResult<Product[]>;
  empty: ReactNode;
  /** For a list that mixes stores. */
  namesStores?: boolean;
  /** Offline, the list is made from what the device holds, and says so. */
  isFromDevice?: boolean;
  /** Said above the products. */
  notice?: string;
  testID?: string;
}

/** Narrower than this, half the width cannot hold a stepper. */
const TWO_COLUMNS_FROM = 320;
const CARD_WIDTH = 190;
const ROW_WIDTH = 360;

const CARDS = {
  Item: ProductCard,
  rowHeight: 290,
  columnsFor: (width: number) => (width < TWO_COLUMNS_FROM ? 1 : Math.max(2, Math.floor(width / CARD_WIDTH))),
};
const ROWS = {
  Item: ProductRow,
  rowHeight: 110,
  dense: true,
  columnsFor: (width: number) => Math.floor(width / ROW_WIDTH),
};

export function ProductGrid({ namesStores, isFromDevice, notice, empty, ...grid }: ProductGridProps): ReactElement {
  const { t } = useTranslation();
  const message = isFromDevice ? t('shop.onDevice.notice') : notice;
  const { Item, ...layout } = mostLackPictures(grid.query.data) ? ROWS : CARDS;
  return (
    <PagedGrid
      {...layout}
      renderItem={(product) => <Item product={product} namesStore={namesStores} />}
      skeleton={
        <Card>
          <Skeleton height={136} corner="input" />
          <Skeleton width="85%" />
          <Skeleton width="60%" height={12} />
          <Skeleton width="40%" height={24} />
        </Card>
      }
      header={
        message && grid.query.data?.length ? (
          <View style={styles.notice}>
            <Notice message={message} announced testID="products-notice" />
          </View>
        ) : undefined
      }
      empty={
        isFromDevice ? (
          <EmptyState
            icon="cloud-offline-outline"
            title={t('shop.onDevice.none.title')}
            message={t('shop.onDevice.none.message')}
          />
        ) : (
          empty
        )
      }
      {...grid}
    />
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs } });
