import type { Address, AddressInput } from '@core/contract/addresses';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { queryClient } from './client';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    ...useShopperScope('addresses'),
    queryFn: async () => (await callSignedIn('GET /addresses')).items,
    meta: READABLE_OFFLINE,
  });
}

export function useDefaultAddress(): Address | undefined {
  return useAddresses().data?.find((address) => address.isDefault);
}

/** One change can move the default, so the whole list is loaded again. */
function reloadAddresses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: shopperKey('addresses') });
}

/** Adds an address, or changes the one with that id. */
export async function saveAddress(body: AddressInput, id?: string): Promise<void> {
  await (id
    ? callSignedIn('PATCH /addresses/:id', { params: { id }, body })
    : callSignedIn('POST /addresses', { body }));
  await reloadAddresses();
}

export async function removeAddress(id: string): Promise<void> {
  await callSignedIn('DELETE /addresses/:id', { params: { id } });
  await reloadAddresses();
}
