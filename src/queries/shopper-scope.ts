import { useProfile, useSession } from '@/state/session';

type ShopperKey = readonly ['shopper', string | undefined, ...unknown[]];

/** The key of something that belongs to the signed-in shopper, for use outside a component. */
export function shopperKey(...parts: unknown[]): ShopperKey {
  return ['shopper', useSession.getState().profile?.id, ...parts];
}

/** Spread into a query's options. It puts the shopper's id in the key, and disables the query for a guest. */
export function useShopperScope(...parts: unknown[]): { queryKey: ShopperKey; enabled: boolean } {
  const id = useProfile()?.id;
  return { queryKey: ['shopper', id, ...parts], enabled: id !== undefined };
}
