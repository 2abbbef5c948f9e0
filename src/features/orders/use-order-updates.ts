import type { OrderEvent } from '@core/contract/orders';
import type { OrderStatus } from '@core/rules/order-status';
import { useEffect } from 'react';
import { isOnline } from '@/api/connectivity';
import { i18n } from '@/i18n';
import { clearNotifications, onOrderNotificationTap, showOrderNotification } from '@/platform/notifications';
import { createLocalPushChannel } from '@/platform/push-channel';
import { fetchOrder, reloadOrdersAndWallet, rememberedOrder, useOrders } from '@/queries/orders';
import { useMoneyRequest } from '@/queries/money-request';
import { useProfile } from '@/state/session';
import { showToast, type ToastTone } from '@/state/toast';
import { openOrder } from '@/domains/orders/open-order';

const TONES: Partial<Record<OrderStatus, ToastTone>> = { Cancelled: 'info', PaymentFailed: 'danger' };

/** A status that the shopper's own payment has just caused is already on their screen, so it is not announced. */
function followsOwnPayment({ id, orderId, status }: OrderEvent): boolean {
  if (status !== 'PaymentFailed') return status === 'Processing';
  const seen = rememberedOrder(orderId)?.events.some((event) => event.id === id);
  return seen || useMoneyRequest.getState().openKey !== null;
}

async function announce(event: OrderEvent): Promise<void> {
  if (followsOwnPayment(event)) return;
  const { id, orderId, status } = event;
  const { number, events } = await fetchOrder(orderId);
  // When several events arrive together, only the newest is announced.
  if (events.at(-1)?.id !== id) return;
  const text = i18n.t('orders.update', { number, status: i18n.t(`orders.status.${status}`) });
  const shown = await showOrderNotification(orderId, i18n.t('orders.notifications.channel'), text);
  if (!shown) showToast(text, TONES[status]);
}

/** Keeps orders and the balance live on every screen, and tells the shopper of each new status. */
export function useOrderUpdates(): void {
  const userId = useProfile()?.id;
  // Loading current orders here makes them readable offline, even if the Orders tab was never opened.
  useOrders('current');

  useEffect(() => {
    if (!userId) return;
    const channel = createLocalPushChannel(() => isOnline() && void reloadOrdersAndWallet());
    // The screens show the status even when its announcement fails.
    channel.onMessage((event) => void announce(event).catch(() => {}));
    channel.register();
    const stopTaps = onOrderNotificationTap(openOrder);
    return () => {
      channel.unregister();
      stopTaps();
      clearNotifications();
    };
  }, [userId]);
}
