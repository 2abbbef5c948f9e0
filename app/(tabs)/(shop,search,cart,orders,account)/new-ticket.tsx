import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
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
