import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Unanswered } from '@/api/errors';
import { syncCart, useCartFailure } from './cart-sync';
import { queryClient } from './client';

const isFault = (error: unknown): boolean => error instanceof Unanswered && error.reason === 'server_error';

const FAILED_READS: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => isFault(state.error),
};

function subscribe(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

/** Whether the server answered with a fault to something that an open screen shows, the cart included. */
export function useHasFailedReads(): boolean {
  const cartFailed = useCartFailure(({ error }) => isFault(error));
  const readFailed = useSyncExternalStore(
    subscribe,
    () => queryClient.getQueryCache().findAll(FAILED_READS).length > 0,
  );
  return cartFailed || readFailed;
}

export async function retryFailedReads(): Promise<void> {
  await Promise.all([queryClient.refetchQueries(FAILED_READS), syncCart()]);
}
