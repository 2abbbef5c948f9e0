import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { CardFields, useCardForm } from '@/domains/payments/CardFields';
import { Screen } from '@/components/layout/Screen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SignInFirst } from '@/domains/identity/SignInFirst';
import { useProfile } from '@/state/session';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { useServerConfig } from '@/queries/config';
import { showToast } from '@/state/toast';

export function NewCard(): ReactElement {
  const { t } = useTranslation();
  const { demo = false, cardsEnabled = true } = useServerConfig();
  const signedIn = useProfile() !== null;
  const [saved, setSaved] = useState(false);
  const form = useCardForm(true, () => {
    showToast(t('wallet.cards.added'));
    setSaved(true);
  });
  useDiscardGuard(form.dirty && !saved);
  useEffect(() => {
    if (saved) goBack('/wallet');
  }, [saved]);

  return (
    <Screen
      title={t('wallet.cards.add')}
      footer={
        signedIn &&
        cardsEnabled && (
          <SubmitButton form={form} label={t('wallet.cards.save')} disabled={saved} testID="new-card-submit" />
        )
      }
      testID="new-card-screen"
    >
      <SignInFirst reason={t('wallet.signInReason')}>
        {cardsEnabled ? (
          <CardFields form={form} demo={demo} />
        ) : (
          <EmptyState icon="card-outline" title={t('errors.refusal.cards_unavailable')} />
        )}
      </SignInFirst>
    </Screen>
  );
}
