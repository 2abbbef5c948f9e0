import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { TicketForm } from '@/features/support/TicketForm';

export default function NewTicketScreen(): ReactElement {
  const { t } = useTranslation();
  const { order } = useLocalSearchParams<{ order?: string }>();
  return (
    <Screen title={t('support.write')} testID="ticket-screen">
      <SignInFirst reason={t('support.signInReason')}>
        <TicketForm aboutOrder={order} />
      </SignInFirst>
    </Screen>
  );
}
