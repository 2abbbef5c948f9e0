import type { ProductDetail } from '@core/contract/catalogue';
import { formatCents } from '@core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/content/Text';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';
import { priceSteps } from './price-steps';
import { StepChart } from './StepChart';

export function PriceHistory({ product, loadedAt }: { product: ProductDetail; loadedAt: number }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (product.priceHistory.length === 0) return null;

  const { lowCents, highCents, steps } = priceSteps(product.priceHistory, loadedAt);
  const range = { low: format.money(formatCents(lowCents)), high: format.money(formatCents(highCents)) };
  const since = { price: format.money(product.costPrice), date: format.date(product.priceSetAt) };

  return (
    <Card heading={t('product.history.heading')} testID="product-history">
      {lowCents === highCents ? (
        <Text>{t('product.history.unchanged', since)}</Text>
      ) : (
        <>
          <StepChart steps={steps} label={t('product.history.summary', { ...range, ...since })} />
          <View style={styles.legend}>
            <Text variant="secondary" tone="muted">
              {t('product.history.range', range)}
            </Text>
            <Text variant="secondary" tone="muted">
              {t('product.history.changedOn', { date: format.dayMonth(product.priceSetAt) })}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
