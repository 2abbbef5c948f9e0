import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';

/** Closes the screen that filled the cart, so that it is not still there when the shopper returns to this tab. */
export function leaveForCart(): void {
  if (router.canDismiss()) router.dismiss();
  router.navigate('/cart');
}

/** Guarded, so that a double tap on the button before it cannot skip what the screen has to say. */
export function GoToCartButton(): ReactElement {
  const { t } = useTranslation();
  return <Button guarded label={t('cart.goTo')} onPress={leaveForCart} testID="go-to-cart" />;
}
