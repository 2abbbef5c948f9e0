import type { Store } from '@core/contract/catalogue';
import { useLatestOrders } from '@/queries/orders';
import { useStore } from '@/queries/stores';
import { useCartStoreId } from '@/state/cart';

/** The store of the cart, or else of the latest order. */
export function useShopperStore(): Store | undefined {
  const cartStoreId = useCartStoreId();
  const latestOrder = useLatestOrders().data?.[0];
  return useStore(cartStoreId ?? latestOrder?.storeId).data;
}
