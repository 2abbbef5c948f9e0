import type { Store } from '@core/contract/catalogue';
import { delivers, planDelivery } from '@core/rules/delivery';
import { distanceMetres, type Position } from '@core/rules/distance';
import { formatCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/content/Icon';
import { StatusLine } from '@/components/content/StatusLine';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { useLargeText } from '@/components/layout/use-large-text';
import { useOpening } from '@/domains/catalogue/use-opening';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { joinFacts } from '@/domains/formats/join-facts';

export function StoreCard({ store, near }: { store: Store; near: Position | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const opening = useOpening(store);
  const largeText = useLargeText();

  function deliveryText(): string {
    if (!delivers(store)) return t('shop.store.noDelivery');
    if (!near) return t('shop.store.deliveryFrom', { fee: format.money(store.baseFee) });
    const delivery = planDelivery(store, near);
    if (!delivery) return t('product.getting.outside');
    return t('shop.store.deliveryAbout', { fee: format.money(formatCents(delivery.feeCents)) });
  }

  return (
    <Card onPress={() => router.push(`/store/${store.id}`)} style={styles.card} testID="store-card">
      <View style={styles.top}>
        {!largeText && (
          <View style={styles.sign}>
            <Icon name="storefront" size={28} tone="accent" />
          </View>
        )}
        <View style={styles.words}>
          <View style={styles.nameLine}>
            <Text variant="heading" numberOfLines={2} style={styles.words}>
              {store.name}
            </Text>
            {near && (
              <Text variant="secondary" weight="heavy" tone="accent">
                {format.distance(distanceMetres(store, near) / 1000)}
              </Text>
            )}
          </View>
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {joinFacts(store.line1, store.city)}
          </Text>
          <StatusLine text={opening.text} tone={opening.open ? 'good' : 'caution'} />
        </View>
      </View>
      <View style={styles.terms}>
        <Tag label={deliveryText()} />
        <Tag label={t(store.pickupEnabled ? 'shop.store.pickup' : 'shop.store.noPickup')} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sign: { padding: spacing.md + 2, borderRadius: radius.input, backgroundColor: colors.well },
  words: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
