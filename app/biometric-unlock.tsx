import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { BiometricSetup } from '@/features/account/BiometricSetup';

export default function BiometricUnlockScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('auth.biometrics.title')} testID="biometrics-screen">
      <BiometricSetup />
    </ShopperScreen>
  );
}
