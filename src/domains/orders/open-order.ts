import { router } from 'expo-router';

/** Opens an order in the Orders tab, from anywhere. */
export function openOrder(id: string): void {
  router.navigate(`/(tabs)/(orders)/order/${id}`);
}

/** Opens an order after paying, and closes the payment's screens so that the shopper cannot come back to them. */
export function landOnOrder(id: string): void {
  if (router.canDismiss()) router.dismissAll();
  openOrder(id);
}
