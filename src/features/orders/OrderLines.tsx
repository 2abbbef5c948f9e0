import type { Order, OrderLine } from '@core/contract/orders';
import { formatCents, lineTotalCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { onServer } from '@/api/server-url';
import { Card } from '@/components/layout/Card';
import { FoldedRows } from '@/components/lists/FoldedRows';
import { OrderTotals } from '@/domains/orders/OrderTotals';
import { Picture } from '@/components/content/Picture';
import { Separator } from '@/components/layout/Separator';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useFormat } from '@/domains/formats/use-format';
import { radius, spacing } from '@/theme';
import { useLineChanges, useLinePricing } from './use-line-text';

function Line({ line, changes }: { line: OrderLine; changes: string[] }): ReactElement {
  const { money } = useFormat();
  const pricing = useLinePricing();
  const { productId, name, thumbnailUrl, qty, unitPrice } = line;
  return (
    <Touchable onPress={() => router.push(`/product/${productId}`)} style={styles.line} testID="order-line">
      {thumbnailUrl ? <Picture uri={onServer(thumbnailUrl)} style={styles.picture} /> : null}
      <View style={styles.words}>
        <Text weight="bold">{name}</Text>
        <View style={styles.figures}>
          <Text variant="secondary" tone="muted" style={styles.count}>
            {pricing(line, qty)}
          </Text>
          <Text weight="bold">{money(line.finalAmount ?? formatCents(lineTotalCents(unitPrice, qty)))}</Text>
        </View>
        {changes.map((change) => (
          <Text key={change} variant="secondary" weight="bold" tone="caution">
            {change}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

/** The lines that differ from what was ordered come first, and are never folded away. */
export function OrderLines({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const changesOf = useLineChanges();
  const lines = order.lines.map((line) => ({ line, changes: changesOf(line) }));
  const changed = lines.filter(({ changes }) => changes.length > 0);
  const asOrdered = lines.filter(({ changes }) => changes.length === 0);
  return (
    <Card heading={t('orders.lines')}>
      <OrderTotals amounts={order} mode={order.mode} testID="order" />
      <Separator />
      <FoldedRows atLeast={changed.length} testID="order-all-lines">
        {[...changed, ...asOrdered].map((props) => (
          <Line key={props.line.productId} {...props} />
        ))}
      </FoldedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 44, height: 44, padding: spacing.xs, borderRadius: radius.input },
  words: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
  count: { flexGrow: 1, flexShrink: 1 },
});
