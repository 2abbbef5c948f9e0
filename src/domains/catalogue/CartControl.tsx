import type { Product, Usual } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type StyleProp, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Stepper } from '@/components/controls/Stepper';
import { makeStyles } from '@/components/layout/use-theme';
import { setCartLine, useQtyInCart } from '@/state/cart';
import { showToast } from '@/state/toast';
import { radius } from '@/theme';
import { addToCart } from './add-to-cart';

interface CartControlProps {
  product: Product & Partial<Usual>;
  /** How many the button adds. The default is the usual quantity, or one. */
  addQty?: number;
  style?: StyleProp<ViewStyle>;
}

/** The stepper shows what was added. A toast would cover the search field just as the next product is typed. */
function sayAloud(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** An add button. Once the product is in the cart, it is a stepper that goes down to none. */
export function CartControl({ product, addQty, style }: CartControlProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const inCart = useQtyInCart(product.id);
  const stock = stockForSale(product);
  const { name, usualQty = 1 } = product;

  if (inCart > 0) {
    return (
      <View role="group" aria-label={name} style={[styles.stepper, style]}>
        <Stepper
          label={t('cart.line.quantity', { name })}
          value={inCart}
          min={0}
          max={stock}
          onChange={(wanted) => setCartLine(product, wanted)}
          onOverMax={() => showToast(t('cart.line.shortStock', { stock }), 'caution')}
          testID="product-card-qty"
        />
      </View>
    );
  }
  if (stock === 0) return null;

  const qty = Math.min(addQty ?? usualQty, stock);
  const button = { onPress: () => void addToCart(product, qty, sayAloud), style, testID: 'product-card-add' };
  return qty > 1 ? (
    <Button size="small" icon="add" label={String(qty)} aria-label={t('shop.usuals.add', { qty, name })} {...button} />
  ) : (
    <IconButton variant="filled" icon="add" label={t('product.addNamed', { name })} {...button} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: { borderRadius: radius.pill, backgroundColor: colors.card },
}));
