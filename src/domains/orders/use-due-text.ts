import type { Order } from '@core/contract/orders';
import { useTranslation } from 'react-i18next';
import { useStoreClock } from '@/domains/formats/use-store-clock';
import { useStore } from '@/queries/stores';

/** "Pickup: Tomorrow, 10:00–11:00", while there is a time to wait for. */
export function useDueText(order: Order): string | undefined {
  const { t } = useTranslation();
  const clock = useStoreClock(useStore(order.storeId).data?.timeZone);
  const { current, status, slot, mode } = order;
  if (!current || status === 'PaymentFailed' || (status === 'ReadyForPickup' && !slot)) return undefined;
  return t(`orders.${slot ? 'slot' : 'estimate'}.${mode}`, { time: clock.promised(order) });
}
