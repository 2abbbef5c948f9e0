import type { CartItem } from '@core/contract/cart';
import { stockForSale } from '@core/rules/availability';
import { formatCents, toCents } from '@core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { onServer } from '@/api/server-url';
import { Card } from '@/components/layout/Card';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { Picture } from '@/components/content/Picture';
import { Stepper } from '@/components/controls/Stepper';
import { Text } from '@/components/content/Text';
import { Touchable } from '@/components/controls/Touchable';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';
import { AllergenWarning } from '@/domains/catalogue/AllergenWarning';
import { brandBesideName } from '@/domains/catalogue/brand';
import { usePackText, usePriceText } from '@/domains/catalogue/use-pack-text';
import { rememberProduct } from '@/queries/products';
import { setCartLine } from '@/state/cart';
import { showToast } from '@/state/toast';
import { radius, spacing } from '@/theme';
import { itemTotalCents } from './cart-totals';

export function CartLine({ item }: { item: CartItem }): ReactElement {
  const { product, qty, priceSnapshot } = item;
  const { name } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const pack = usePackText(product);
  const priceText = usePriceText(product);
  const stock = stockForSale(product);

  function open(): void {
    rememberProduct(product);
    router.push(`/product/${product.id}`);
  }

  function remove(): void {
    setCartLine(product, 0);
    showToast(t('cart.line.removed', { name }), 'info', {
      label: t('common.undo'),
      onPress: () => setCartLine(product, qty, priceSnapshot),
    });
  }

  return (
    <Card style={styles.card} testID="cart-line">
      <Touchable onPress={open} style={styles.product} testID="cart-line-open">
        {product.thumbnailUrl ? <Picture uri={onServer(product.thumbnailUrl)} style={styles.picture} /> : null}
        <View style={styles.words}>
          <Text weight="bold">{name}</Text>
          <Text variant="secondary" tone="muted" testID="cart-line-pack">
            {joinFacts(pack.line, brandBesideName(product))}
          </Text>
        </View>
      </Touchable>
      <AllergenWarning product={product} />
      {toCents(priceSnapshot) !== toCents(product.costPrice) && (
        <Notice
          tone="caution"
          message={t('cart.line.priceChanged', {
            was: format.money(priceSnapshot),
            now: format.money(product.costPrice),
          })}
        />
      )}
      {stock === 0 && <Notice tone="danger" message={t('cart.line.soldOut')} />}
      {stock > 0 && qty > stock && (
        <Notice
          tone="caution"
          message={t('cart.line.fewerThanAsked', { qty, stock })}
          action={{
            label: t('cart.line.takeFewer', { stock }),
            onPress: () => setCartLine(product, stock, priceSnapshot),
          }}
        />
      )}
      <View style={styles.bottom}>
        {stock > 0 && (
          <>
            <Stepper
              label={t('cart.line.quantity', { name })}
              value={Math.min(qty, stock)}
              max={stock}
              onChange={(wanted) => setCartLine(product, wanted, priceSnapshot)}
              onOverMax={() => showToast(t('cart.line.shortStock', { stock }), 'caution')}
              testID="cart-line-qty"
            />
            <Text weight="heavy" align="end" style={styles.total} testID="cart-line-total">
              {priceText(formatCents(itemTotalCents(item)))}
            </Text>
          </>
        )}
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t('cart.line.remove', { name })}
          onPress={remove}
          guarded
          testID="cart-line-remove"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginBottom: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 44, height: 44, padding: spacing.xs, borderRadius: radius.tag },
  words: { flex: 1 },
  bottom: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  total: { flexGrow: 1 },
});
