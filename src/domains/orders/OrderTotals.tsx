import type { Order } from '@core/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';
import { AmountRow } from '@/components/lists/AmountRow';
import { Separator } from '@/components/layout/Separator';

interface OrderTotalsProps {
  amounts: Pick<Order, 'subtotal' | 'deliveryFee' | 'total'>;
  mode: Order['mode'];
  testID: string;
}

export function OrderTotals({ amounts, mode, testID }: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const feeLabel = mode === 'delivery' ? t('orders.deliveryFee') : t('orders.mode.pickup');
  return (
    <>
      <AmountRow label={t('cart.subtotal')} value={money(amounts.subtotal)} testID={`${testID}-subtotal`} />
      <AmountRow label={feeLabel} value={money(amounts.deliveryFee)} testID={`${testID}-fee`} />
      <Separator />
      <AmountRow strong label={t('orders.total')} value={money(amounts.total)} testID={`${testID}-total`} />
    </>
  );
}
