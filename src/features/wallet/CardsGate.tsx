import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { useServerConfig } from '@/queries/config';
import { useProfile } from '@/state/session';

/** A link can open a card screen for a guest, or in a shop that takes no cards. */
export function CardsGate({ title, children }: { title: string; children: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const { cardsEnabled } = useServerConfig();
  if (useProfile() && cardsEnabled !== false) return children;
  return (
    <Screen title={title}>
      <SignInFirst reason={t('wallet.signInReason')}>
        <EmptyState icon="card-outline" title={t('errors.refusal.cards_unavailable')} />
      </SignInFirst>
    </Screen>
  );
}
