import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { PasswordChangeForm } from '@/features/account/PasswordChangeForm';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('account.password.title')} testID="change-password-screen">
      <PasswordChangeForm />
    </ShopperScreen>
  );
}
