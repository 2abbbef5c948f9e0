import type { Order } from '@core/contract/orders';
import { formatCents, lineTotalCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { onServer } from '@/api/server-url';
import { Card } from '@/components/layout/Card';
import { OrderTotals } from '@/domains/orders/OrderTotals';
import { Picture } from '@/components/content/Picture';
import { Separator } from '@/components/layout/Separator';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useFormat } from '@/domains/formats/use-format';
import { radius, spacing } from '@/theme';

export function OrderLines({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  return (
    <Card heading={t('orders.lines')}>
      {order.lines.map(({ productId, name, thumbnailUrl, qty, unitPrice }) => (
        <Touchable
          key={productId}
          onPress={() => router.push(`/product/${productId}`)}
          style={styles.line}
          testID="order-line"
        >
          <Picture uri={onServer(thumbnailUrl)} style={styles.picture} />
          <View style={styles.words}>
            <Text weight="bold">{name}</Text>
            <Text variant="secondary" tone="muted">{`${number(qty)} × ${money(unitPrice)}`}</Text>
          </View>
          <Text weight="bold">{money(formatCents(lineTotalCents(unitPrice, qty)))}</Text>
        </Touchable>
      ))}
      <Separator />
      <OrderTotals amounts={order} mode={order.mode} testID="order" />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 52, height: 52, padding: spacing.xs, borderRadius: radius.input },
  words: { flex: 1 },
});
