import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useErrorText } from '@/components/feedback/use-error-text';
import { useFormat } from '@/domains/formats/use-format';
import { useWithdrawDeletion } from '@/queries/deletion';
import { refreshProfile } from '@/queries/profile';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';

function lookForRequest(): void {
  void refreshProfile();
}

/** A request, made on the web page, to be deleted once the active orders end. */
export function PendingDeletion(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const requestedAt = useProfile()?.deletionRequestedAt;
  const withdrawal = useWithdrawDeletion();
  useFocusEffect(lookForRequest);
  if (!requestedAt) return null;

  function withdraw(): void {
    withdrawal.mutateAsync().then(
      () => showToast(t('deletion.request.withdrawn')),
      (error: unknown) => showToast(errorText(error), 'danger'),
    );
  }

  return (
    <Notice
      tone="caution"
      title={t('deletion.request.title')}
      message={t('deletion.request.message', { date: format.date(requestedAt) })}
      action={{
        label: t('deletion.request.withdraw'),
        onPress: withdraw,
        busy: withdrawal.isPending,
        testID: 'deletion-withdraw',
      }}
      testID="deletion-pending"
    />
  );
}
