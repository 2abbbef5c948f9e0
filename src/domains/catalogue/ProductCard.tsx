import type { Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { onServer } from '@/api/server-url';
import { SoldAt } from './SoldAt';
import { useAvailability } from './use-availability';
import { usePackText, usePriceText } from './use-pack-text';
import { AllergenWarning } from './AllergenWarning';
import { makeStyles } from '@/components/layout/use-theme';
import { brandBesideName } from './brand';
import { CartControl } from './CartControl';
import { radius, sizes, spacing } from '@/theme';
import { Picture } from '@/components/content/Picture';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';

const PICTURE_HEIGHT = 152;

export function ProductCard({ product, namesStore }: { product: Product; namesStore?: boolean }): ReactElement {
  const styles = useStyles();
  const availability = useAvailability(product);
  const brand = brandBesideName(product);
  const pack = usePackText(product);
  const priceText = usePriceText(product);
  const forSale = stockForSale(product) > 0;

  return (
    <View style={styles.card} testID="product-card">
      <Touchable role="link" style={styles.opener} onPress={() => router.push(`/product/${product.id}`)}>
        <View style={styles.words}>
          <Text weight="bold" numberOfLines={2} testID="product-card-name">
            {product.name}
          </Text>
          {brand ? (
            <Text variant="caption" tone="muted" numberOfLines={1} testID="product-card-brand">
              {brand}
            </Text>
          ) : null}
          {namesStore && <SoldAt product={product} />}
          <AllergenWarning brief product={product} />
          <Text variant="caption" tone="muted" numberOfLines={3} style={styles.pack} testID="product-card-pack">
            {pack.line}
          </Text>
          <Text variant="heading" testID="product-card-price">
            {priceText(product.costPrice)}
          </Text>
        </View>
        <View style={styles.well}>
          <Picture uri={onServer(product.thumbnailUrl)} style={[styles.picture, !forSale && styles.faded]} />
          <View style={styles.tags}>
            <Tag label={availability.text} tone={availability.tagTone} />
          </View>
        </View>
      </Touchable>
      <CartControl product={product} style={styles.control} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.soft },
  // Reversed, so that a screen reader says the name before the badge on the picture.
  opener: { flexGrow: 1, flexDirection: 'column-reverse', borderRadius: radius.card, overflow: 'hidden' },
  well: { height: PICTURE_HEIGHT, backgroundColor: colors.well },
  picture: { flex: 1, paddingTop: spacing.xxl, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  faded: { opacity: 0.45 },
  tags: { position: 'absolute', inset: spacing.sm + 2 },
  words: { flexGrow: 1, gap: 2, padding: spacing.md },
  pack: { marginTop: 'auto' },
  // Over the picture, where it can grow into a stepper without moving anything.
  control: {
    position: 'absolute',
    end: 3,
    top: PICTURE_HEIGHT - sizes.touch - 3,
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1.5px ${colors.accentFill}`,
  },
}));
