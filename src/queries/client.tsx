import { focusManager, onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { isCutOff, onConnectivityChange, watchNetwork } from '@/api/connectivity';
import { Unanswered } from '@/api/errors';
import { onWipe } from '@/state/device-storage';
import { CACHE_LIFETIME_MS, savedCache } from './saved-cache';

// "always" keeps requests from pausing offline: a read fails and shows Retry, and a payment is never queued.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 1 && error instanceof Unanswered && !isCutOff(),
    },
    // A finished mutation would otherwise hold its password or card number in memory.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

onWipe(() => queryClient.clear());
onlineManager.setEventListener(onConnectivityChange);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

export function restoreSavedCache(): Promise<void> {
  return persistQueryClientRestore({ queryClient, ...savedCache });
}

/** Call it after the session is restored: saving drops whatever is not the current shopper's. */
export function saveCacheFromNowOn(): void {
  persistQueryClientSubscribe({ queryClient, ...savedCache });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(watchNetwork, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
