import type { Order } from '@core/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';
import { AmountRow } from '@/components/lists/AmountRow';
import { Separator } from '@/components/layout/Separator';

interface OrderTotalsProps {
  amounts: Pick<Order, 'subtotal' | 'deliveryFee' | 'total'> & { finalTotal?: string };
  mode: Order['mode'];
  testID: string;
}

export function OrderTotals({ amounts, mode, testID }: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { total, finalTotal = total } = amounts;
  const changed = finalTotal !== total;
  const feeLabel = mode === 'delivery' ? t('orders.deliveryFee') : t('orders.mode.pickup');
  return (
    <>
      <AmountRow label={t('cart.subtotal')} value={money(amounts.subtotal)} testID={`${testID}-subtotal`} />
      <AmountRow label={feeLabel} value={money(amounts.deliveryFee)} testID={`${testID}-fee`} />
      {changed && <AmountRow label={t('orders.orderedTotal')} value={money(total)} />}
      <Separator />
      <AmountRow
        strong
        label={t(changed ? 'orders.finalTotal' : 'orders.total')}
        value={money(finalTotal)}
        testID={`${testID}-total`}
      />
    </>
  );
}
