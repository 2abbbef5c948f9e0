import { useDefaultAddress } from '@/queries/addresses';
import { usePlace, type ShopperPlace } from '@/state/place';

/** Where distances are measured from: the place chosen in Shop, or else the default address. */
export function useShopperPlace(): ShopperPlace | null {
  const chosen = usePlace((state) => state.place);
  const address = useDefaultAddress();
  return chosen ?? (address ? { lat: address.lat, lng: address.lng, name: address.line1 } : null);
}
