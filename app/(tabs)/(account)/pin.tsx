import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { PinChange } from '@/features/account/PinChange';

export default function PinScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShopperScreen title={t('account.pin.title')} testID="pin-screen">
      <PinChange />
    </ShopperScreen>
  );
}
