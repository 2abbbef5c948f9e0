import type { Order } from '@core/contract/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onServer } from '@/api/server-url';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/content/Icon';
import { Picture } from '@/components/content/Picture';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { useDueText } from '@/domains/orders/use-due-text';
import { useStore } from '@/queries/stores';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { STATUS_LOOKS } from './status-looks';

const PICTURES_SHOWN = 3;

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = useStoreClock(useStore(order.storeId).data?.timeZone);
  const dueText = useDueText(order);
  const styles = useStyles();
  const count = order.lines.reduce((sum, line) => sum + line.qty, 0);
  // A closed order keeps its last status, which would read as if it were still on its way.
  const isClosed = Boolean(order.closedReason) && STATUS_LOOKS[order.status].tone !== 'failed';
  return (
    <Card onPress={() => router.push(`/order/${order.id}`)} testID="order-card">
      <View>
        <View style={styles.spread}>
          <Text variant="heading">{t('orders.number', { number: order.number })}</Text>
          {isClosed ? (
            <Tag label={t('orders.closed.label')} tone="neutral" />
          ) : (
            <Tag label={t(`orders.status.${order.status}`)} tone={STATUS_LOOKS[order.status].tone} />
          )}
        </View>
        <View style={styles.spread}>
          <Text variant="secondary" tone="muted" style={styles.shrink}>
            {order.store.name}
          </Text>
          <Text variant="secondary" tone="muted">
            {clock.past(order.createdAt)}
          </Text>
        </View>
        {dueText !== undefined && (
          <Text variant="secondary" weight="bold">
            {dueText}
          </Text>
        )}
      </View>
      <View style={styles.bottom}>
        <View style={styles.pictures}>
          {order.lines
            .filter((line) => line.thumbnailUrl)
            .slice(0, PICTURES_SHOWN)
            .map((line) => (
              <Picture key={line.productId} uri={onServer(line.thumbnailUrl)} style={styles.picture} />
            ))}
        </View>
        <View style={styles.figures}>
          <Text variant="heading" align="end">
            {format.money(order.finalTotal ?? order.total)}
          </Text>
          <Text variant="secondary" tone="muted" align="end">
            {t('orders.items', { count })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shrink: { flexShrink: 1 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  bottom: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pictures: { flexDirection: 'row', paddingEnd: spacing.md },
  picture: {
    width: 48,
    height: 48,
    marginEnd: -spacing.md,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
  },
  figures: { flex: 1 },
}));
