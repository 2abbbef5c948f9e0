import { notifyManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Unanswered } from '@/api/errors';
import { queryClient } from './client';

const FAILED_READS: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => state.error instanceof Unanswered && state.error.reason === 'server_error',
};

function subscribe(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

/** Whether the server answered with a fault to something that an open screen shows. */
export function useHasFailedReads(): boolean {
  return useSyncExternalStore(subscribe, () => queryClient.getQueryCache().findAll(FAILED_READS).length > 0);
}

export function retryFailedReads(): Promise<void> {
  return queryClient.refetchQueries(FAILED_READS);
}
