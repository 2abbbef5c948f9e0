import type { Basket, Order, Quote, Receipt } from '@core/contract/orders';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { sendOnce } from '@/api/send-once';
import { reloadAddresses } from './addresses';
import { queryClient } from './client';
import { allItems, BY_CURSOR } from './paging';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';
import { reloadWallet } from './wallet';

export type OrderSegment = 'current' | 'past';

/** Newest first. Without a segment, every order. */
export function useOrders(segment?: OrderSegment): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('orders', 'list', segment ?? 'all'),
    queryFn: ({ pageParam: cursor }) => callSignedIn('GET /orders', { query: { segment, cursor } }),
    select: allItems,
    meta: READABLE_OFFLINE,
  });
}

const LATEST_ORDERS = 4;

/** The newest few, which are far lighter to load than a whole page. */
export function useLatestOrders(): UseInfiniteQueryResult<Order[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('orders', 'list', 'latest'),
    queryFn: () => callSignedIn('GET /orders', { query: { limit: LATEST_ORDERS } }),
    select: allItems,
    meta: READABLE_OFFLINE,
  });
}

function listedOrder(id: string): Order | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: shopperKey('orders', 'list') })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? allItems<Order>(state.data as never) : []))
    .find((order) => order.id === id);
}

export function fetchOrder(id: string): Promise<Order> {
  return callSignedIn('GET /orders/:id', { params: { id } });
}

/** Starts from the order as a list last showed it, so that it opens at once, and offline too. */
export function useOrder(id: string): UseQueryResult<Order> {
  return useQuery({
    ...useShopperScope('orders', 'one', id),
    queryFn: () => fetchOrder(id),
    initialData: () => listedOrder(id),
    initialDataUpdatedAt: 1,
    staleTime: 0,
    meta: READABLE_OFFLINE,
  });
}

export function useReceipt(id: string): UseQueryResult<Receipt> {
  return useQuery({
    ...useShopperScope('orders', 'receipt', id),
    queryFn: () => callSignedIn('GET /orders/:id/receipt', { params: { id } }),
    staleTime: 0,
    meta: READABLE_OFFLINE,
  });
}

export function rememberOrder(order: Order): void {
  const queryKey = ['shopper', order.userId, 'orders', 'one', order.id];
  queryClient.setQueryDefaults(queryKey.slice(0, -1), { meta: READABLE_OFFLINE });
  queryClient.setQueryData(queryKey, order);
}

export function rememberedOrder(id: string): Order | undefined {
  return queryClient.getQueryData(shopperKey('orders', 'one', id));
}

/** Any change to an order may have moved money too, so the wallet is loaded with it. */
export async function reloadOrdersAndWallet(): Promise<void> {
  await Promise.all([queryClient.invalidateQueries({ queryKey: shopperKey('orders') }), reloadWallet()]);
}

/** Reloads after a refusal too, since that means the order has moved on. */
export async function cancelOrder(id: string): Promise<void> {
  const findCancelled = (): Promise<Order | undefined> =>
    fetchOrder(id).then((order) => (order.status === 'Cancelled' ? order : undefined));
  try {
    rememberOrder(
      await sendOnce(`cancel ${id}`, () => callSignedIn('POST /orders/:id/cancel', { params: { id } }), findCancelled),
    );
  } finally {
    void reloadOrdersAndWallet();
  }
}

/** Today's prices, stock and fee. `addressVersion` changes when the address moves, which asks for a new quote. */
export function useQuote(basket: Basket | null, addressVersion: string): UseQueryResult<Quote> {
  const { queryKey, enabled } = useShopperScope('quote', basket, addressVersion);
  return useQuery({
    queryKey,
    queryFn: () =>
      callSignedIn('POST /orders/quote', { body: basket as Basket }).catch((error: unknown) => {
        // The address may have been removed on another device, or the store may have changed its terms.
        if (isRefusal(error))
          void Promise.all([reloadAddresses(), queryClient.invalidateQueries({ queryKey: ['stores', 'one'] })]);
        throw error;
      }),
    enabled: enabled && basket !== null,
    staleTime: 0,
    gcTime: 0,
  });
}
