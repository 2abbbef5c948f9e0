import type { Nutrition } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/components/lists/AmountRow';
import { Card } from '@/components/layout/Card';
import { useFormat } from '@/domains/formats/use-format';
import { spacing } from '@/theme';

/** In the order of an EU label. */
const NUTRIENTS = ['energyKcal', 'fat', 'saturates', 'carbohydrate', 'sugars', 'fibre', 'protein', 'salt'] as const;

export function NutritionCard({ nutrition }: { nutrition: Nutrition }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function amountOf(nutrient: (typeof NUTRIENTS)[number]): string {
    const amount = nutrition[nutrient];
    if (amount === undefined) return t('product.facts.notProvided');
    return t(nutrient === 'energyKcal' ? 'product.nutrition.kcal' : 'product.nutrition.grams', {
      amount: format.number(amount, 3),
    });
  }

  return (
    <Card heading={t(`product.nutrition.${nutrition.per}`)} testID="product-nutrition">
      {NUTRIENTS.map((nutrient) => (
        <View key={nutrient} style={(nutrient === 'saturates' || nutrient === 'sugars') && styles.part}>
          <AmountRow label={t(`product.nutrition.${nutrient}`)} value={amountOf(nutrient)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ part: { paddingStart: spacing.lg } });
