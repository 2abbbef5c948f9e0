import type { Product } from '@core/contract/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusLine } from '@/components/content/StatusLine';
import { Text } from '@/components/content/Text';
import { useAvailability } from '@/domains/catalogue/use-availability';
import { useFormat } from '@/domains/formats/use-format';
import { usePackText, usePriceText } from '@/domains/catalogue/use-pack-text';
import { useQtyInCart } from '@/state/cart';
import { spacing } from '@/theme';
import { joinFacts } from '@/domains/formats/join-facts';
import { Notice } from '@/components/feedback/Notice';
import { AllergenWarning } from '@/domains/catalogue/AllergenWarning';
import { useIsMarked } from '@/queries/product-marks';
import { useProfile } from '@/state/session';

/** A name beyond this is set smaller and may be cut short, so that the price stays in view. */
export const LONG_NAME = 50;

interface SummaryProps {
  product: Product;
  /** When price and stock were last loaded, or zero if unknown. It is set only when they could not be refreshed. */
  staleSince?: number;
}

export function Summary({ product, staleSince }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { unitPrice } = usePackText(product);
  const availability = useAvailability(product);
  const inCart = useQtyInCart(product.id);
  const email = useProfile()?.email;
  const awaited = useIsMarked('stockAlert', product.id) && product.stock === 0;
  const pack = joinFacts(product.brand, product.unit);
  const long = product.name.length > LONG_NAME;
  const priceText = usePriceText(product);
  const { vatRate, deposit } = product;
  const included = joinFacts(
    vatRate != null && t('product.includes.vat', { rate: format.number(vatRate, 3) }),
    deposit && t('product.includes.deposit', { deposit: format.money(deposit) }),
  );

  return (
    <View style={styles.summary}>
      <Text heading={1} variant={long ? 'heading' : 'title'} numberOfLines={long ? 3 : undefined} testID="product-name">
        {product.name}
      </Text>
      <AllergenWarning product={product} />
      {pack ? (
        <Text tone="muted" numberOfLines={2} testID="product-pack">
          {pack}
        </Text>
      ) : null}
      <View style={styles.prices}>
        <Text variant="display" tone={product.active ? 'text' : 'muted'} testID="product-price">
          {priceText(product.costPrice)}
        </Text>
        {unitPrice ? (
          <Text tone="muted" testID="product-unit-price">
            {unitPrice}
          </Text>
        ) : null}
      </View>
      {included ? (
        <Text variant="secondary" tone="muted" testID="product-includes">
          {included}
        </Text>
      ) : null}
      {product.soldByWeight && (
        <Text variant="secondary" tone="muted" testID="product-weighed">
          {t('product.weighed')}
        </Text>
      )}
      <StatusLine
        text={joinFacts(availability.text, inCart > 0 && t('product.inCart', { count: inCart }))}
        tone={availability.tone}
        testID="product-availability"
      />
      {awaited && (
        <Notice
          tone="good"
          icon="mail"
          message={t('product.stockAlert.waiting', { email })}
          testID="product-alert-on"
        />
      )}
      {!product.active && (
        <Text variant="secondary" tone="muted">
          {t('product.withdrawnDetail', { store: product.storeName })}
        </Text>
      )}
      {staleSince !== undefined && (
        <Text variant="secondary" tone="muted" testID="product-age">
          {staleSince ? t('product.figuresAge', { age: format.age(staleSince) }) : t('product.figuresSaved')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
