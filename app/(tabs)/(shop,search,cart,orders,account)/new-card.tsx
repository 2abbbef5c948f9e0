import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsGate } from '@/features/wallet/CardsGate';
import { NewCard } from '@/features/wallet/NewCard';

export default function NewCardScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CardsGate title={t('wallet.cards.add')}>
      <NewCard />
    </CardsGate>
  );
}
