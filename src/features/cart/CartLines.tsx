import type { CartItem } from '@core/contract/cart';
import type { Store } from '@core/contract/catalogue';
import { findAvoided } from '@core/rules/allergens';
import { delivers } from '@core/rules/delivery';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/components/lists/AmountRow';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/feedback/Notice';
import { List } from '@/components/lists/List';
import { PullToRefresh } from '@/components/lists/PullToRefresh';
import { Row } from '@/components/lists/Row';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { askAgainWhichCart, syncCart, useOtherCart } from '@/queries/cart-sync';
import { useStore } from '@/queries/stores';
import { useAvoidedAllergens } from '@/state/avoided-allergens';
import { spacing } from '@/theme';
import { subtotalCents } from './cart-totals';
import { CartLine } from './CartLine';

function feeNoteOf(store: Store | undefined): `cart.${'feeNote' | 'feeNoteDelivery' | 'feeNotePickup'}` {
  if (!store?.pickupEnabled) return 'cart.feeNoteDelivery';
  return delivers(store) ? 'cart.feeNote' : 'cart.feeNotePickup';
}

/** Keeps each line where it was first seen, so that one that is removed and brought back returns to its place. */
function useSteadyOrder(items: CartItem[]): CartItem[] {
  const [seen, setSeen] = useState(() => items.map(({ productId }) => productId));
  const order = [...new Set([...seen, ...items.map(({ productId }) => productId)])];
  if (order.length > seen.length) setSeen(order);
  return [...items].sort((one, other) => order.indexOf(one.productId) - order.indexOf(other.productId));
}

export function CartLines({ items, first }: { items: CartItem[]; first: CartItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore(first.storeId).data;
  const lines = useSteadyOrder(items);
  const otherStore = useOtherCart((other) => other.storeName);
  const avoided = useAvoidedAllergens();
  const withAvoided = items
    .map(({ product }) => findAvoided(product, avoided))
    .filter(({ contains, mayContain }) => contains.length + mayContain.length > 0).length;
  return (
    <List
      data={lines}
      keyExtractor={(item) => item.productId}
      renderItem={({ item }) => <CartLine item={item} />}
      screenful={6}
      refreshControl={<PullToRefresh onRefresh={syncCart} />}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          {otherStore ? (
            <Notice
              tone="caution"
              message={t('cart.twoCarts.notice', { store: otherStore })}
              action={{ label: t('cart.twoCarts.choose'), onPress: askAgainWhichCart, testID: 'cart-choose' }}
            />
          ) : null}
          {store?.paused && <Notice tone="caution" message={t('errors.refusal.store_paused')} testID="cart-paused" />}
          {withAvoided > 0 && (
            <Notice
              tone="danger"
              icon="warning"
              message={t('cart.withAvoided', { count: withAvoided })}
              testID="cart-avoided"
            />
          )}
          <Card style={styles.summary} testID="cart-summary">
            <AmountRow strong label={t('cart.subtotal')} value={format.money(formatCents(subtotalCents(items)))} />
            <Row
              icon="storefront-outline"
              label={first.product.storeName}
              detail={t('cart.keepShopping')}
              onPress={() => router.push(`/store/${first.storeId}`)}
              testID="cart-store"
            />
          </Card>
        </>
      }
      ListFooterComponentStyle={styles.notes}
      ListFooterComponent={
        <View testID="cart-notes">
          <Text variant="secondary" tone="muted">
            {t(feeNoteOf(store))}
          </Text>
          {items.some(({ product }) => product.soldByWeight) && (
            <Text variant="secondary" tone="muted">
              {t('cart.weighedNote')}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  notes: { padding: spacing.md },
  summary: { gap: 0, paddingBottom: spacing.xs },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
