import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ProductGrid } from '@/domains/catalogue/ProductGrid';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { useFavourites } from '@/queries/product-marks';

export default function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const empty = (
    <EmptyState
      icon="heart-outline"
      title={t('product.favourite.none')}
      message={t('product.favourite.howTo')}
      action={{ label: t('cart.empty.action'), onPress: () => router.navigate('/shop') }}
    />
  );
  return (
    <Screen title={t('product.favourite.title')} scroll={false} wide testID="favourites-screen">
      <SignInFirst reason={t('product.favourite.signIn')}>
        <ProductGrid query={favourites} empty={empty} namesStores />
      </SignInFirst>
    </Screen>
  );
}
