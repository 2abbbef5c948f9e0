import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/use-action';
import { useFormat } from '@/domains/formats/use-format';
import { withdrawDeletion } from '@/queries/deletion';
import { refreshProfile } from '@/queries/profile';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';

function lookForRequest(): void {
  void refreshProfile();
}

/** A request, made here or on the web page, to be deleted once the active orders end. */
export function PendingDeletion(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const requestedAt = useProfile()?.deletionRequestedAt;
  const withdrawal = useAction(() => withdrawDeletion().then(() => showToast(t('deletion.request.withdrawn'))));
  useFocusEffect(lookForRequest);
  if (!requestedAt) return null;

  return (
    <Notice
      tone="caution"
      title={t('deletion.request.title')}
      message={t('deletion.request.message', { date: format.date(requestedAt) })}
      action={{
        label: t('deletion.request.withdraw'),
        onPress: () => withdrawal.run(),
        busy: withdrawal.busy,
        testID: 'deletion-withdraw',
      }}
      testID="deletion-pending"
    />
  );
}
