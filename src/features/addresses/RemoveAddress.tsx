import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useAction } from '@/components/feedback/use-action';
import { removeAddress } from '@/queries/addresses';
import { confirm } from '@/state/dialog';

export function RemoveAddress({ id, onRemoved }: { id: string; onRemoved: () => void }): ReactElement {
  const { t } = useTranslation();
  const removal = useAction(() => removeAddress(id).then(onRemoved));

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('addresses.remove.title'),
      message: t('addresses.remove.message'),
      confirmLabel: t('addresses.remove.confirm'),
      destructive: true,
    });
    if (sure) removal.run();
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-outline"
      label={t('addresses.remove.action')}
      busy={removal.busy}
      onPress={() => void ask()}
      testID="address-remove"
    />
  );
}
