import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';

export function ShoppingRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup heading={t('account.groups.shopping')}>
      <Row
        icon="person-outline"
        label={t('account.profile.title')}
        onPress={() => router.push('/profile')}
        testID="account-profile"
      />
      <Row
        icon="location-outline"
        label={t('account.addresses')}
        onPress={() => router.push('/addresses')}
        testID="account-addresses"
      />
      <Row
        icon="heart-outline"
        label={t('product.favourite.title')}
        onPress={() => router.push('/favourites')}
        testID="account-favourites"
      />
      <Row
        icon="wallet-outline"
        label={t('wallet.title')}
        onPress={() => router.push('/wallet')}
        testID="account-wallet"
      />
    </RowGroup>
  );
}
