import type { ProductDetail } from '@core/contract/catalogue';
import type { Allergen } from '@core/rules/allergens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { spacing } from '@/theme';

interface AllergenLineProps {
  label: string;
  /** Null is "not provided", which must never read as "none". */
  allergens: Allergen[] | null;
  testID: string;
}

function AllergenLine({ label, allergens, testID }: AllergenLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.line} testID={testID}>
      <Text>{label}</Text>
      <View style={styles.values}>
        {allergens === null && (
          <Text weight="bold" tone="caution">
            {t('product.facts.notProvided')}
          </Text>
        )}
        {allergens?.length === 0 && <Text weight="bold">{t('product.facts.noneDeclared')}</Text>}
        {allergens?.map((allergen) => (
          <Tag key={allergen} label={t(`product.allergen.${allergen}`)} tone="pending" />
        ))}
      </View>
    </View>
  );
}

export function AllergenCard({ allergens, mayContain }: Pick<ProductDetail, 'allergens' | 'mayContain'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card heading={t('product.facts.allergens')}>
      <AllergenLine label={t('product.facts.contains')} allergens={allergens} testID="product-contains" />
      <AllergenLine label={t('product.facts.mayContain')} allergens={mayContain} testID="product-may-contain" />
      {(allergens === null || mayContain === null) && (
        <Text variant="secondary" tone="muted">
          {t('product.facts.checkPack')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  values: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
