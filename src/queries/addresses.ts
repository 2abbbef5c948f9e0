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
export function reloadAddresses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: shopperKey('addresses') });
}

export async function addAddress(body: AddressInput): Promise<void> {
  const isIt = (saved: Address): boolean =>
    (['label', 'line1', 'postcode', 'city', 'lat', 'lng'] as const).every((part) => saved[part] === body[part]);
  await sendOnce(
    'address',
    () => callSignedIn('POST /addresses', { body }),
    async () => (await fetchAddresses()).find(isIt),
  );
  await reloadAddresses();
}

/** Reloads after a refusal too, since the address may have been removed on another device. */
export async function changeAddress(id: string, body: Partial<AddressInput>): Promise<void> {
  await callSignedIn('PATCH /addresses/:id', { params: { id }, body }).finally(reloadAddresses);
}

export async function removeAddress(id: string): Promise<void> {
  await callSignedIn('DELETE /addresses/:id', { params: { id } }).catch(ignoreMissing);
  await reloadAddresses();
}
