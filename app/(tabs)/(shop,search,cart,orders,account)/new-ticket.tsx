import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SignInFirst } from '@/components/SignInFirst';
import { TicketForm } from '@/features/support/TicketForm';

export default function NewTicketScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.write')} testID="ticket-screen">
      <SignInFirst reason={t('support.signInReason')}>
        <TicketForm />
      </SignInFirst>
    </Screen>
  );
}
