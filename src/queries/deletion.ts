import type { Reply, RequestOf } from '@core/contract';
import type { Attempt } from '@core/contract/accounts';
import type { DeletionPreview } from '@core/contract/deletion';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { callSignedIn } from '@/api/client';
import { queryClient } from './client';
import { refreshProfile } from './profile';
import { shopperKey, useShopperScope } from './shopper-scope';

const RECHECK_EVERY_MS = 3000;

export function isBlocked({ activeOrders, paymentInFlight }: DeletionPreview): boolean {
  return activeOrders.length > 0 || paymentInFlight;
}

/** Read afresh whenever its screen comes into view, and again and again while something blocks deletion. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const { queryKey, enabled } = useShopperScope('deletion');
  const focused = useIsFocused();
  return useQuery({
    queryKey,
    enabled: enabled && focused,
    queryFn: () => callSignedIn('GET /account/deletion'),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data && isBlocked(state.data) ? RECHECK_EVERY_MS : false),
  });
}

export function refreshDeletionPreview(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: shopperKey('deletion') });
}

export function requestDeletionCode(requestKey: string): Promise<Attempt> {
  return callSignedIn('POST /account/deletion/code', { body: { requestKey } });
}

export function requestDeletion(body: RequestOf<'DELETE /account'>['body']): Promise<Reply<'DELETE /account'>> {
  return callSignedIn('DELETE /account', { body });
}

export async function withdrawDeletion(): Promise<void> {
  await callSignedIn('DELETE /account/deletion');
  await refreshProfile();
}

export function fetchAccountExport(): Promise<Reply<'GET /account/export'>> {
  return callSignedIn('GET /account/export');
}
