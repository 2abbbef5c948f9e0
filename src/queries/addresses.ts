import type { Address, AddressInput } from '@core/contract/addresses';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { ignoreMissing, sendOnce } from '@/api/send-once';
import { queryClient } from './client';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';

async function fetchAddresses(): Promise<Address[]> {
  return (await callSignedIn('GET /addresses')).items;
}

export function useAddresses(): UseQueryResult<Address[]> {
  return useQuery({
    ...useShopperScope('addresses'),
    queryFn: fetchAddresses,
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

function addAddress(body: AddressInput): Promise<Address> {
  const isIt = (saved: Address): boolean =>
    (['label', 'line1', 'postcode', 'city', 'lat', 'lng'] as const).every((part) => saved[part] === body[part]);
  return sendOnce(
    'address',
    () => callSignedIn('POST /addresses', { body }),
    async () => (await fetchAddresses()).find(isIt),
  );
}

/** Adds an address, or changes the one with that id. */
export async function saveAddress(body: AddressInput, id?: string): Promise<void> {
  await (id ? callSignedIn('PATCH /addresses/:id', { params: { id }, body }) : addAddress(body));
  await reloadAddresses();
}

export async function removeAddress(id: string): Promise<void> {
  await callSignedIn('DELETE /addresses/:id', { params: { id } }).catch(ignoreMissing);
  await reloadAddresses();
}
