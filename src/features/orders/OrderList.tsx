import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedGrid } from '@/components/lists/PagedGrid';
import { Segments } from '@/components/controls/Segments';
import { Skeleton } from '@/components/feedback/Skeleton';
import { type OrderSegment, useOrders } from '@/queries/orders';
import { spacing } from '@/theme';
import { OrderCard } from './OrderCard';

const SEGMENTS = ['current', 'past'] as const;

export function OrderList(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<OrderSegment>('current');
  // Both are loaded, so that both can be read offline.
  const lists = { current: useOrders('current'), past: useOrders('past') };
  const hasPast = segment === 'current' && Boolean(lists.past.data?.length);
  return (
    <>
      <View style={styles.segments}>
        <Segments
          label={t('orders.segments.label')}
          options={SEGMENTS.map((value) => ({ value, label: t(`orders.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
          testID="orders-segment"
        />
      </View>
      <PagedGrid
        key={segment}
        query={lists[segment]}
        columnsFor={() => 1}
        renderItem={(order) => <OrderCard order={order} />}
        rowHeight={140}
        skeleton={<Skeleton height={132} corner="card" />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={hasPast ? t('orders.empty.noneCurrent') : t('orders.empty.title')}
            message={t(`orders.empty.${segment}`)}
            action={{ label: t('cart.empty.action'), onPress: () => router.navigate('/shop') }}
          />
        }
        testID="orders-list"
      />
    </>
  );
}

const styles = StyleSheet.create({ segments: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs } });
