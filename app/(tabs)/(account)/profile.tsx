import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { ProfileForm } from '@/features/account/ProfileForm';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('account.profile.title')} testID="profile-screen">
      <ProfileForm />
    </ShopperScreen>
  );
}
