import type { CartItem } from '@core/contract/cart';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountRow } from '@/components/lists/AmountRow';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/lists/List';
import { PullToRefresh } from '@/components/lists/PullToRefresh';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { syncCart } from '@/queries/cart-sync';
import { spacing } from '@/theme';
import { subtotalCents } from './cart-totals';
import { CartLine } from './CartLine';

export function CartLines({ items, first }: { items: CartItem[]; first: CartItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <List
      data={items}
      keyExtractor={(item) => item.productId}
      renderItem={({ item }) => <CartLine item={item} />}
      screenful={6}
      refreshControl={<PullToRefresh onRefresh={syncCart} />}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.store}
      ListHeaderComponent={
        <RowGroup>
          <Row
            icon="storefront-outline"
            label={first.product.storeName}
            detail={t('cart.keepShopping')}
            onPress={() => router.push(`/store/${first.storeId}`)}
            testID="cart-store"
          />
        </RowGroup>
      }
      ListFooterComponent={
        <Card testID="cart-summary">
          <AmountRow strong label={t('cart.subtotal')} value={format.money(formatCents(subtotalCents(items)))} />
          <Text variant="secondary" tone="muted">
            {t('cart.feeNote')}
          </Text>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  store: { marginBottom: spacing.md },
});
