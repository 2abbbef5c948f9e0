import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/BackButton';
import { CardFields } from '@/components/CardFields';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { useCardForm } from '@/hooks/use-card-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useServerConfig } from '@/queries/config';
import { showToast } from '@/state/toast';

export function NewCard(): ReactElement {
  const { t } = useTranslation();
  const { demo = false } = useServerConfig();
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
      footer={<SubmitButton form={form} label={t('wallet.cards.save')} disabled={saved} testID="new-card-submit" />}
      testID="new-card-screen"
    >
      <CardFields form={form} demo={demo} />
    </Screen>
  );
}
