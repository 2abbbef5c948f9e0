import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ShopperScreen } from '@/features/account/ShopperScreen';
import { AccountDeletion } from '@/features/deletion/AccountDeletion';

export default function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  return (
    <ShopperScreen title={t('deletion.title')} scrollRef={scroller} testID="deletion-screen">
      <AccountDeletion onNextStep={() => scroller.current?.scrollTo({ y: 0, animated: false })} />
    </ShopperScreen>
  );
}
