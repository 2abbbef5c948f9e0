import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/api/connectivity';
import { onStoredElsewhere } from '@/platform/other-tabs';
import { useCart } from '@/state/cart';
import { syncCart } from '@/queries/cart-sync';
import { useProfile } from '@/state/session';

/** Syncs at sign-in, on reconnection, after each edit and on return to the app. */
export function useCartSync(): void {
  const userId = useProfile()?.id;
  const online = useOnline();

  useEffect(() => {
    if (!userId || !online) return;
    void syncCart();
    const appState = AppState.addEventListener('change', (state) => state === 'active' && void syncCart());
    const stopWatching = useCart.subscribe((cart, before) => {
      const edited = cart.queue.length > 0 && cart.owner !== before.owner;
      const emptied = !cart.owner && cart.items.length === 0 && before.items.length > 0;
      if (edited || emptied) void syncCart();
    });
    return () => {
      appState.remove();
      stopWatching();
    };
  }, [userId, online]);

  useEffect(() => onStoredElsewhere('cart', () => void useCart.persist.rehydrate()), []);
}
