import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/use-action';
import { shareExport } from '@/platform/export-file';
import { fetchAccountExport } from '@/queries/deletion';
import { showToast } from '@/state/toast';

export function DownloadButton(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const download = useAction(async () => {
    const json = JSON.stringify(await fetchAccountExport(), null, 2);
    await shareExport(json, t('deletion.download')).catch(() => showToast(t('deletion.downloadFailed'), 'danger'));
  });
  return (
    <Button
      variant="outlined"
      size="medium"
      icon="download-outline"
      label={t('deletion.download')}
      onPress={() => download.run()}
      busy={download.busy}
      disabled={!online}
      testID="deletion-download"
    />
  );
}
