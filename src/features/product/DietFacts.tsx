import type { Product } from '@core/contract/catalogue';
import type { Allergen } from '@core/rules/allergens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { AvoidedAllergensSheet } from '@/domains/catalogue/AvoidedAllergensSheet';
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
      <Text variant="secondary">{label}</Text>
      {allergens === null && (
        <Text variant="secondary" weight="bold" tone="caution">
          {t('product.facts.notProvided')}
        </Text>
      )}
      {allergens?.length === 0 && (
        <Text variant="secondary" weight="bold">
          {t('product.facts.noneDeclared')}
        </Text>
      )}
      {allergens?.map((allergen) => (
        <Tag key={allergen} label={t(`product.allergen.${allergen}`)} tone="pending" />
      ))}
    </View>
  );
}

/** Allergens and dietary labels, and the way to choose which allergens to be warned of. */
export function DietFacts({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  // A product that release 1.0.0 saved on the device lacks these until it is loaded again.
  const { allergens = null, mayContain = null, labels = [] } = product;
  return (
    <View style={styles.facts} testID="product-diet">
      <AllergenLine label={t('product.facts.allergensLine')} allergens={allergens} testID="product-contains" />
      <AllergenLine label={t('product.facts.mayContainLine')} allergens={mayContain} testID="product-may-contain" />
      <View style={styles.line}>
        {labels.map((label) => (
          <Tag
            key={label}
            label={t(`product.label.${label}`)}
            tone="finished"
            style={styles.label}
            testID="product-label"
          />
        ))}
        <Chip
          icon="options-outline"
          label={t('product.avoid.title')}
          onPress={() => setChoosing(true)}
          testID="product-avoid"
        />
      </View>
      {(allergens === null || mayContain === null) && (
        <Text variant="caption" tone="muted">
          {t('product.facts.checkPack')}
        </Text>
      )}
      {choosing && <AvoidedAllergensSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { alignSelf: 'center' },
  facts: { gap: spacing.xs },
});
