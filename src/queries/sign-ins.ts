import type { SignedInDevice } from '@core/contract/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { ignoreMissing } from '@/api/send-once';
import { queryClient } from './client';
import { shopperKey, useShopperScope } from './shopper-scope';

export function useSignedInDevices(): UseQueryResult<SignedInDevice[]> {
  return useQuery({
    ...useShopperScope('sign-ins'),
    queryFn: async () => (await callSignedIn('GET /account/sign-ins')).items,
    staleTime: 0,
  });
}

/** Without an id, signs out every device but this one. */
export async function signOutElsewhere(id?: string): Promise<void> {
  if (id) await callSignedIn('DELETE /account/sign-ins/:id', { params: { id } }).catch(ignoreMissing);
  else await callSignedIn('DELETE /account/sign-ins');
  await queryClient.invalidateQueries({ queryKey: shopperKey('sign-ins') });
}
