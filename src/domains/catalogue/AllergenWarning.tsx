import { type Allergen, type DeclaredAllergens, findAvoided } from '@core/rules/allergens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { useTheme } from '@/components/layout/use-theme';
import { joinFacts } from '@/domains/formats/join-facts';
import { useAvoidedAllergens } from '@/state/avoided-allergens';
import { radius, spacing } from '@/theme';

/** Warns of allergens that the shopper avoids, or that the facts are missing. It never calls a product safe. */
export function AllergenWarning({
  product,
  brief,
}: {
  product: DeclaredAllergens;
  brief?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors, tags } = useTheme();
  const { contains, mayContain, incomplete } = findAvoided(product, useAvoidedAllergens());
  const found = contains.length + mayContain.length > 0;
  if (!found && !incomplete) return null;

  const named = (allergens: Allergen[]): string => joinFacts(...allergens.map((each) => t(`product.allergen.${each}`)));
  const sentences = [
    contains.length > 0 &&
      t(brief ? 'product.avoid.containsBrief' : 'product.avoid.contains', { allergens: named(contains) }),
    mayContain.length > 0 &&
      t(brief ? 'product.avoid.mayContainBrief' : 'product.avoid.mayContain', { allergens: named(mayContain) }),
    incomplete && t('product.avoid.incomplete'),
  ];
  const { text, fill } = tags[contains.length > 0 ? 'failed' : 'pending'];
  const color = found ? text : colors.muted;
  // A price list may lack the facts for every product. That is said quietly, so that a real warning stands out.
  return (
    <View style={[styles.line, found && [styles.warning, { backgroundColor: fill }]]} testID="allergen-warning">
      <Icon name={found ? 'warning' : 'help-circle'} size={16} color={color} />
      <Text variant="caption" weight={found ? 'heavy' : 'bold'} style={[styles.words, { color }]}>
        {sentences.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  warning: { marginVertical: spacing.xs, padding: spacing.sm, borderRadius: radius.tag },
  words: { flex: 1 },
});
