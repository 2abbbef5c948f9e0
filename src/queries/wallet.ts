import type { Reply } from '@core/contract';
import type { Funding, WalletTxn } from '@core/contract/wallet';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { queryClient } from './client';
import { allItems, BY_CURSOR } from './paging';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';
import type { CardPayment } from '@core/contract/payments';

export type Wallet = Pick<Reply<'GET /wallet'>, 'balance' | 'pendingTopUps'>;

const PENDING_POLL_MS = 5000;

/** The balance only ever comes from the server. `expectingMoney` keeps asking for it. */
export function useWallet(expectingMoney = false): UseQueryResult<Wallet> {
  return useQuery({
    ...useShopperScope('wallet', 'balance'),
    queryFn: async () => {
      const before = queryClient.getQueryData<Wallet>(shopperKey('wallet', 'balance'));
      const { balance, pendingTopUps } = await callSignedIn('GET /wallet', { query: { limit: 1 } });
      // A top-up can settle by itself, and the list must then agree with the balance.
      if (before && before.balance !== balance) {
        void queryClient.invalidateQueries({ queryKey: shopperKey('wallet', 'list') }, { cancelRefetch: false });
      }
      return { balance, pendingTopUps };
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (expectingMoney || state.data?.pendingTopUps.length ? PENDING_POLL_MS : false),
    meta: READABLE_OFFLINE,
  });
}

export function useWalletTransactions(): UseInfiniteQueryResult<WalletTxn[]> {
  const balanceKey = useShopperScope('wallet', 'balance').queryKey;
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('wallet', 'list'),
    queryFn: async ({ pageParam: cursor }) => {
      const { items, nextCursor, balance, pendingTopUps } = await callSignedIn('GET /wallet', { query: { cursor } });
      // Pulling the list down refreshes the balance above it.
      queryClient.setQueryData<Wallet>(balanceKey, (shown) => shown && { balance, pendingTopUps });
      return { items, nextCursor };
    },
    select: allItems,
    staleTime: 0,
    meta: READABLE_OFFLINE,
  });
}

export function useCardPayments(enabled: boolean): UseInfiniteQueryResult<CardPayment[]> {
  const scope = useShopperScope('wallet', 'card-payments');
  return useInfiniteQuery({
    ...BY_CURSOR,
    queryKey: scope.queryKey,
    enabled: scope.enabled && enabled,
    queryFn: ({ pageParam: cursor }) => callSignedIn('GET /card-payments', { query: { cursor } }),
    select: allItems,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.some(({ outcome }) => outcome === 'pending') ? PENDING_POLL_MS : false,
  });
}

/** Kept on the device, since a shop's till may be out of reach of the network. */
export function useFunding(): UseQueryResult<Funding> {
  return useQuery({
    ...useShopperScope('funding'),
    queryFn: () => callSignedIn('GET /wallet/funding'),
    meta: READABLE_OFFLINE,
  });
}

/** Cards too, since a declined one stops being the default. */
export async function reloadWallet(): Promise<void> {
  await Promise.all(['wallet', 'cards'].map((name) => queryClient.invalidateQueries({ queryKey: shopperKey(name) })));
}
