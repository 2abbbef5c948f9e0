import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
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

/** Mount it after the session is restored. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(watchNetwork, []);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedCache}>
      {children}
    </PersistQueryClientProvider>
  );
}
