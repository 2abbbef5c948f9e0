import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callSignedIn } from '@/api/client';
import { useOnline } from '@/api/connectivity';
import { isRefusal, Unanswered } from '@/api/errors';
import { Button } from '@/components/controls/Button';
import { useErrorText } from '@/components/feedback/use-error-text';
import { shareExport } from '@/platform/export-file';
import { showToast } from '@/state/toast';

export function DownloadButton(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const download = useMutation({
    mutationFn: async () =>
      shareExport(JSON.stringify(await callSignedIn('GET /account/export'), null, 2), t('deletion.download')),
    onError(error) {
      showToast(
        isRefusal(error) || error instanceof Unanswered ? errorText(error) : t('deletion.downloadFailed'),
        'danger',
      );
    },
  });
  return (
    <Button
      variant="outlined"
      size="medium"
      icon="download-outline"
      label={t('deletion.download')}
      onPress={() => download.mutate()}
      busy={download.isPending}
      disabled={!online}
      testID="deletion-download"
    />
  );
}
