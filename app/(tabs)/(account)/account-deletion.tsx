import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { AccountDeletion } from '@/features/deletion/AccountDeletion';

export default function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('deletion.title')} testID="deletion-screen">
      <AccountDeletion />
    </ShopperScreen>
  );
}
