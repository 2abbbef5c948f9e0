import type { OrderStatus } from '@core/rules/order-status';
import type { IconName } from '@/components/content/Icon';
import type { TagTone } from '@/theme';

export const STATUS_LOOKS: Record<OrderStatus, { tone: TagTone; icon: IconName }> = {
  Processing: { tone: 'pending', icon: 'receipt' },
  Confirmed: { tone: 'underWay', icon: 'basket' },
  OutForDelivery: { tone: 'underWay', icon: 'bicycle' },
  ReadyForPickup: { tone: 'underWay', icon: 'bag-handle' },
  Completed: { tone: 'finished', icon: 'checkmark' },
  Cancelled: { tone: 'failed', icon: 'close' },
  PaymentFailed: { tone: 'failed', icon: 'alert' },
};
