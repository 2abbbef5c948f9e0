import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { EmailChange } from '@/features/account/EmailChange';

export default function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('account.email.title')} testID="change-email-screen">
      <EmailChange />
    </ShopperScreen>
  );
}
