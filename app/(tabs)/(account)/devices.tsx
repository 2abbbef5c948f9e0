import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { SignedInDevices } from '@/features/account/SignedInDevices';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('account.devices.title')} testID="devices-screen">
      <SignedInDevices />
    </ShopperScreen>
  );
}
