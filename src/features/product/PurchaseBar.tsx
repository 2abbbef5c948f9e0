import type { Product } from '@core/contract/catalogue';
import { stockForSale, availabilityOf } from '@core/rules/availability';
import { formatCents, lineTotalCents } from '@core/rules/money';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Stepper } from '@/components/controls/Stepper';
import { useFormat } from '@/domains/formats/use-format';
import { addToCart } from '@/domains/catalogue/add-to-cart';
import { useQtyInCart } from '@/state/cart';
import { showToast } from '@/state/toast';
import { sizes, spacing } from '@/theme';
import { usePriceText } from '@/domains/catalogue/use-pack-text';
import { useMark } from './use-mark';

/** The width that is not available for the button's words: the stepper, the gaps and the padding. */
const TAKEN_WIDTH = 3 * sizes.touch + 2 * spacing.lg + spacing.sm + 2 * spacing.md;
const LETTER_WIDTH = 8.2;
const CHINESE = /[\u4e00-\u9fff]/g;

/** Estimated, not measured, so that the wording never jumps. A Chinese character is two letters wide. */
function widthOf(words: string): number {
  return (words.length + (words.match(CHINESE)?.length ?? 0)) * LETTER_WIDTH;
}

function StockAlert({ productId }: { productId: string }): ReactElement {
  const { t } = useTranslation();
  const { marked, toggle, busy } = useMark('stockAlert', productId);
  return marked ? (
    <Button
      guarded
      variant="outlined"
      label={t('product.stockAlert.cancel')}
      onPress={toggle}
      busy={busy}
      testID="product-alert-cancel"
    />
  ) : (
    <Button
      icon="mail-outline"
      label={t('product.stockAlert.ask')}
      onPress={toggle}
      busy={busy}
      testID="product-alert"
    />
  );
}

/** Says how price and stock have changed since the page opened or the last Add. `wanted` includes the cart's quantity. */
function useChangeNotice(product: Product, wanted: number): { message: string; acknowledge: () => void } {
  const { t } = useTranslation();
  const format = useFormat();
  const [seen, setSeen] = useState(product);
  const availability = availabilityOf(product);
  const stock = stockForSale(product);
  const sentences: string[] = [];

  if (product.costPrice !== seen.costPrice) {
    const prices = { before: format.money(seen.costPrice), now: format.money(product.costPrice) };
    sentences.push(t('product.changed.price', prices));
  }
  // Stock changes all day. Mention it only when few are left, or fewer than the shopper wants.
  const fewMatter = stock > 0 && stock !== stockForSale(seen) && (availability === 'low' || stock < wanted);
  if (fewMatter) sentences.push(t('product.changed.low', { count: stock }));
  else if (availability !== availabilityOf(seen) && availability !== 'low') {
    sentences.push(t(`product.changed.${availability}`));
  }

  return { message: sentences.join('\n'), acknowledge: () => setSeen(product) };
}

export function PurchaseBar({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const inCart = useQtyInCart(product.id);
  const [wanted, setWanted] = useState(1);
  const change = useChangeNotice(product, inCart + wanted);
  const stock = stockForSale(product);
  const room = stock - inCart;
  const qty = Math.max(1, Math.min(wanted, room));
  const total = usePriceText(product)(formatCents(lineTotalCents(product.costPrice, qty)));
  const { width, fontScale } = useWindowDimensions();
  const wordings = [t('product.addToCart', { total }), t('product.addShort', { total })];
  // Where no wording fits beside the stepper, the button shows a cart icon and the total.
  const wording = wordings.find((words) => widthOf(words) * fontScale <= width - TAKEN_WIDTH);

  async function add(): Promise<void> {
    if (!(await addToCart(product, qty))) return;
    setWanted(1);
    change.acknowledge();
  }

  return (
    <>
      {change.message ? <Notice tone="caution" message={change.message} testID="product-change" /> : null}
      {product.active && stock === 0 && <StockAlert productId={product.id} />}
      {!product.active && (
        <Button
          variant="outlined"
          icon="storefront-outline"
          label={t('product.browseStore')}
          onPress={() => router.push(`/store/${product.storeId}`)}
        />
      )}
      {stock > 0 && (
        <View style={styles.bar}>
          <Stepper
            label={t('product.quantity')}
            value={qty}
            onChange={setWanted}
            max={room}
            disabled={room < 1}
            onOverMax={() => showToast(t('product.mostYouCanAdd', { number: format.number(room) }), 'caution')}
            testID="product-qty"
          />
          <Button
            // When all of the stock is in the cart, the button looks inactive, but a press still explains why.
            variant={room < 1 ? 'quiet' : 'filled'}
            icon={wording ? undefined : 'cart'}
            label={wording ?? total}
            aria-label={wording ?? wordings[0]}
            onPress={() => void add()}
            style={styles.add}
            testID="product-add"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  add: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
