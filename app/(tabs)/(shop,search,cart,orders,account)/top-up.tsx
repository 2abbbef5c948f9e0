import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsGate } from '@/features/wallet/CardsGate';
import { TopUp } from '@/features/wallet/TopUp';

export default function TopUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { amount } = useLocalSearchParams();
  return (
    <CardsGate title={t('wallet.topUp.action')}>
      <TopUp wanted={amount?.toString()} />
    </CardsGate>
  );
}
