import { router } from 'expo-router';

/** Opens an order in the Orders tab, from anywhere. */
export function openOrder(id: string): void {
  router.navigate(`/(tabs)/(orders)/order/${id}`);
}

/** Also closes the screens that led to the payment, so that none of them is waiting in its tab. */
export function landOnOrder(id: string): void {
  if (router.canDismiss()) router.dismissAll();
  openOrder(id);
}
