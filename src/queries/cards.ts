import type { RequestOf } from '@core/contract';
import type { SavedCard } from '@core/contract/payments';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { Unanswered } from '@/api/errors';
import { ignoreMissing } from '@/api/send-once';
import { queryClient } from './client';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';

async function fetchCards(): Promise<SavedCard[]> {
  return (await callSignedIn('GET /cards')).items;
}

/** The default comes first. */
export function useCards(): UseQueryResult<SavedCard[]> {
  return useQuery({
    ...useShopperScope('cards'),
    queryFn: fetchCards,
    staleTime: 0,
    meta: READABLE_OFFLINE,
  });
}

function reloadCards(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: shopperKey('cards') });
}

/** The number and security code go straight to the server, and never into a cache or a store. */
export async function tokeniseCard(body: RequestOf<'POST /cards'>['body']): Promise<SavedCard> {
  const send = (): Promise<SavedCard> => callSignedIn('POST /cards', { body });
  // The server saves a card only once, so after a lost reply it is safe to send it again.
  const card = await send().catch((error: unknown) => (error instanceof Unanswered ? send() : Promise.reject(error)));
  if (body.save) await reloadCards();
  return card;
}

export async function makeCardDefault(id: string): Promise<void> {
  await callSignedIn('POST /cards/:id/default', { params: { id } });
  await reloadCards();
}

export async function removeCard(id: string): Promise<void> {
  await callSignedIn('DELETE /cards/:id', { params: { id } }).catch(ignoreMissing);
  await reloadCards();
}
