import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { useErrorText } from '@/components/feedback/use-error-text';
import { removeAddress } from '@/queries/addresses';
import { confirm } from '@/state/dialog';
import { showToast } from '@/state/toast';

export function RemoveAddress({ id, onRemoved }: { id: string; onRemoved: () => void }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const removal = useMutation({
    mutationFn: () => removeAddress(id),
    onSuccess: onRemoved,
    onError: (error) => showToast(errorText(error), 'danger'),
  });

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: t('addresses.remove.title'),
      message: t('addresses.remove.message'),
      confirmLabel: t('addresses.remove.confirm'),
      destructive: true,
    });
    if (sure) removal.mutate();
  }

  return (
    <Button
      variant="dangerText"
      icon="trash-outline"
      label={t('addresses.remove.action')}
      busy={removal.isPending}
      onPress={() => void ask()}
      testID="address-remove"
    />
  );
}
