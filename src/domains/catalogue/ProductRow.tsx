import type { Product } from '@core/contract/catalogue';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { onServer } from '@/api/server-url';
import { Picture } from '@/components/content/Picture';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useLargeText } from '@/components/layout/use-large-text';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, sizes, spacing } from '@/theme';
import { AllergenWarning } from './AllergenWarning';
import { brandBesideName } from './brand';
import { CartControl } from './CartControl';
import { SoldAt } from './SoldAt';
import { useAvailability } from './use-availability';
import { usePackText, usePriceText } from './use-pack-text';

interface ProductRowProps {
  product: Product;
  namesStore?: boolean;
  /** Takes the add button's place. */
  control?: ReactNode;
}

/** A product in a third of a card's height. Its name has the whole width, since names often differ only at the end. */
export function ProductRow({ product, namesStore, control }: ProductRowProps): ReactElement {
  const styles = useStyles();
  const availability = useAvailability(product);
  const brand = brandBesideName(product);
  const pack = usePackText(product);
  const priceText = usePriceText(product);
  const stacked = useLargeText();

  return (
    <View style={styles.row} testID="product-card">
      <Touchable role="link" style={styles.opener} onPress={() => router.push(`/product/${product.id}`)}>
        <View style={styles.top}>
          {product.thumbnailUrl && !stacked ? (
            <Picture uri={onServer(product.thumbnailUrl)} style={styles.picture} />
          ) : null}
          <View style={styles.names}>
            <Text variant="secondary" weight="bold" style={styles.shrink} testID="product-card-name">
              {product.name}
            </Text>
            {brand ? (
              <Text variant="caption" tone="muted" style={styles.shrink} testID="product-card-brand">
                {brand}
              </Text>
            ) : null}
          </View>
        </View>
        {namesStore && <SoldAt product={product} />}
        <AllergenWarning brief product={product} />
        <View style={!stacked && styles.besideControl}>
          <Text variant="caption" tone="muted" testID="product-card-pack">
            {pack.line}
          </Text>
          <View style={styles.priceLine}>
            <Text weight="heavy" testID="product-card-price">
              {priceText(product.costPrice)}
            </Text>
            <Text variant="caption" weight="bold" tone={availability.tone}>
              {availability.text}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={stacked ? styles.controlBelow : styles.control}>{control ?? <CartControl product={product} />}</View>
    </View>
  );
}

const wrapping = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm } as const;

const useStyles = makeStyles(({ colors }) => ({
  row: { flexGrow: 1, borderRadius: radius.input, backgroundColor: colors.card },
  opener: { flexGrow: 1, paddingTop: spacing.xs + 2, paddingBottom: spacing.xs, paddingHorizontal: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picture: { width: 36, height: 36, borderRadius: radius.tag },
  names: { ...wrapping, flex: 1 },
  shrink: { flexShrink: 1 },
  priceLine: wrapping,
  // Leaves room for a stepper from the start, so that adding moves nothing.
  besideControl: { justifyContent: 'center', minHeight: sizes.touch, marginTop: 'auto', marginEnd: 3 * sizes.touch },
  control: { position: 'absolute', end: spacing.sm, bottom: spacing.xs },
  controlBelow: { alignSelf: 'flex-end', padding: spacing.sm, paddingTop: 0 },
}));
