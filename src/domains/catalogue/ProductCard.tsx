import type { Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { onServer } from '@/api/server-url';
import { SoldAt } from './SoldAt';
import { useAvailability } from './use-availability';
import { useFormat } from '@/domains/formats/use-format';
import { usePackText, usePriceText } from './use-pack-text';
import { AllergenWarning } from './AllergenWarning';
import { makeStyles } from '@/components/layout/use-theme';
import { addToCart } from './add-to-cart';
import { useQtyInCart } from '@/state/cart';
import { radius, sizes, spacing } from '@/theme';
import { Icon } from '@/components/content/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { Picture } from '@/components/content/Picture';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';

export function ProductCard({ product, namesStore }: { product: Product; namesStore?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const availability = useAvailability(product);
  const pack = usePackText(product);
  const priceText = usePriceText(product);
  const inCart = useQtyInCart(product.id);
  const forSale = stockForSale(product) > 0;

  return (
    <View style={styles.card} testID="product-card">
      <Touchable role="link" style={styles.opener} onPress={() => router.push(`/product/${product.id}`)}>
        <View style={styles.words}>
          <Text weight="bold" numberOfLines={2} testID="product-card-name">
            {product.name}
          </Text>
          {namesStore && <SoldAt product={product} />}
          <AllergenWarning brief product={product} />
          <Text variant="caption" tone="muted" numberOfLines={3} style={styles.pack} testID="product-card-pack">
            {pack.line}
          </Text>
          <View style={styles.priceLine}>
            <Text variant="heading" testID="product-card-price">
              {priceText(product.costPrice)}
            </Text>
            <View style={styles.roomForButton} />
          </View>
        </View>
        <View style={styles.well}>
          <Picture uri={onServer(product.thumbnailUrl)} style={[styles.picture, !forSale && styles.faded]} />
          <View style={styles.tags}>
            <Tag label={availability.text} tone={availability.tagTone} />
            {inCart > 0 && (
              <View role="img" aria-label={t('product.inCart', { count: inCart })} style={styles.inCart}>
                <Icon name="cart" size={16} tone="accent" />
                <Text variant="caption" weight="heavy">
                  {format.number(inCart)}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Touchable>
      {forSale && (
        <IconButton
          variant="filled"
          icon="add"
          label={t('product.addNamed', { name: product.name })}
          onPress={() => void addToCart(product, 1)}
          style={styles.add}
          testID="product-card-add"
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.soft },
  // Reversed, so that a screen reader says the name before the badge on the picture.
  opener: { flexGrow: 1, flexDirection: 'column-reverse', borderRadius: radius.card, overflow: 'hidden' },
  well: { height: 152, backgroundColor: colors.well },
  picture: { flex: 1, paddingTop: spacing.xxl, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  faded: { opacity: 0.45 },
  tags: { position: 'absolute', inset: spacing.sm + 2, justifyContent: 'space-between' },
  inCart: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, gap: 2, padding: spacing.md, paddingBottom: spacing.sm },
  pack: { marginTop: 'auto' },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  roomForButton: { width: sizes.touch - spacing.xs, height: sizes.touch, marginStart: 'auto' },
  add: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
}));
