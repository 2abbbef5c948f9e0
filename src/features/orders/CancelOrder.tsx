import type { Order } from '@core/contract/orders';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/content/Text';
import { useErrorText } from '@/components/feedback/use-error-text';
import { useFormat } from '@/domains/formats/use-format';
import { cancelOrder } from '@/queries/orders';
import { confirm } from '@/state/dialog';
import { showToast } from '@/state/toast';

export function CancelOrder({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const errorText = useErrorText();
  const online = useOnline();
  const [busy, setBusy] = useState(false);

  async function ask(): Promise<void> {
    const unpaid = order.paymentState === 'unpaid';
    const confirmed = await confirm({
      title: t('orders.cancel.title'),
      message: unpaid ? t('orders.cancel.noRefund') : t('orders.cancel.refund', { amount: money(order.total) }),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    setBusy(true);
    // A toast, because this button is gone once the order has moved on.
    await cancelOrder(order.id).catch((error: unknown) => showToast(errorText(error), 'danger'));
    setBusy(false);
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="close-circle-outline"
        label={t('orders.cancel.action')}
        busy={busy}
        disabled={!online}
        onPress={() => void ask()}
        testID="order-cancel"
      />
      {!online && (
        <Text variant="secondary" tone="muted" align="center">
          {t('orders.cancel.offline')}
        </Text>
      )}
    </>
  );
}
