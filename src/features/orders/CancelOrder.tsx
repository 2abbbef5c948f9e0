import type { Order } from '@core/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/api/connectivity';
import { Button } from '@/components/controls/Button';
import { Text } from '@/components/content/Text';
import { useAction } from '@/components/feedback/use-action';
import { useFormat } from '@/domains/formats/use-format';
import { cancelOrder } from '@/queries/orders';
import { confirm } from '@/state/dialog';

export function CancelOrder({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const online = useOnline();
  const { run: cancel, busy } = useAction(() => cancelOrder(order.id));

  async function ask(): Promise<void> {
    const unpaid = order.paymentState === 'unpaid';
    const confirmed = await confirm({
      title: t('orders.cancel.title'),
      message: unpaid ? t('orders.cancel.noRefund') : t('orders.cancel.refund', { amount: money(order.total) }),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
      destructive: true,
    });
    if (confirmed) cancel();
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
