import { stockForSale } from '@core/rules/availability';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/content/Text';
import { Button } from '@/components/controls/Button';
import { Stepper } from '@/components/controls/Stepper';
import { Card } from '@/components/layout/Card';
import { Separator } from '@/components/layout/Separator';
import { ProductRow } from '@/domains/catalogue/ProductRow';
import { useOwnDirection } from '@/domains/formats/use-own-direction';
import { spacing } from '@/theme';
import { buyable, type Choice, choose, writeEntry } from './list-choices';

/** One entry of the list with its product, which unfolds to the other matches. */
export function MatchCard({ choice, onChange }: { choice: Choice; onChange: (choice: Choice) => void }): ReactElement {
  const { t } = useTranslation();
  const ownDirection = useOwnDirection();
  const [unfolded, setUnfolded] = useState(false);
  const { match, product, qty } = choice;
  const stock = stockForSale(product);
  const others = buyable(match).filter(({ id }) => id !== product.id);

  return (
    <Card style={styles.card} testID="list-match">
      <View style={styles.entry}>
        <Text variant="secondary" tone="muted" style={[styles.written, styles.besideButton]}>
          {t('shop.list.entry', { text: ownDirection(writeEntry(match)) })}
        </Text>
        {others.length > 0 && (
          <Button
            variant="text"
            size="small"
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={t('shop.list.others')}
            aria-label={t('shop.list.othersFor', { text: match.text })}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            testID="list-others"
          />
        )}
      </View>
      <ProductRow
        product={product}
        control={
          <Stepper
            label={t('cart.line.quantity', { name: product.name })}
            value={Math.min(qty, stock)}
            min={0}
            max={stock}
            onChange={(wanted) => onChange({ ...choice, qty: wanted })}
            testID="list-qty"
          />
        }
      />
      {qty > stock && (
        <Text variant="secondary" weight="bold" tone="caution" style={styles.written}>
          {t('cart.line.fewerThanAsked', { qty, stock })}
        </Text>
      )}
      {unfolded &&
        others.map((other) => (
          <View key={other.id}>
            <Separator />
            <ProductRow
              product={other}
              control={
                <Button
                  variant="quiet"
                  size="small"
                  label={t('shop.list.choose')}
                  aria-label={t('shop.list.chooseNamed', { name: other.name })}
                  onPress={() => {
                    onChange(choose(match, other));
                    setUnfolded(false);
                  }}
                />
              }
            />
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.sm, padding: spacing.xs + 2, paddingTop: 0 },
  entry: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  besideButton: { flexGrow: 1, flexBasis: '45%' },
  written: { flexShrink: 1, paddingStart: spacing.md, paddingVertical: spacing.sm },
});
