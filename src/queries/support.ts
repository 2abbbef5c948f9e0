import type { Reply, RequestOf } from '@core/contract';
import type { FaqItem, SupportTicket } from '@core/contract/support';
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callPublic, callSignedIn } from '@/api/client';
import { sendOnce } from '@/api/send-once';
import { useLanguage } from '@/i18n/use-language';
import { queryClient } from './client';
import { allItems, BY_CURSOR } from './paging';
import { READABLE_OFFLINE } from './saved-cache';
import { shopperKey, useShopperScope } from './shopper-scope';

const SELDOM_CHANGES = { staleTime: 3600_000, meta: READABLE_OFFLINE };

export function useFaq(): UseQueryResult<FaqItem[]> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['faq', language],
    queryFn: async () => (await callPublic('GET /faq', { query: { language } })).items,
    ...SELDOM_CHANGES,
  });
}

export function usePrivacyPolicy(): UseQueryResult<Reply<'GET /privacy'>> {
  const language = useLanguage();
  return useQuery({
    queryKey: ['privacy', language],
    queryFn: () => callPublic('GET /privacy', { query: { language } }),
    ...SELDOM_CHANGES,
  });
}

export function useTickets(): UseInfiniteQueryResult<SupportTicket[]> {
  return useInfiniteQuery({
    ...BY_CURSOR,
    ...useShopperScope('tickets'),
    queryFn: ({ pageParam: cursor }) => callSignedIn('GET /support/tickets', { query: { cursor } }),
    select: allItems,
    staleTime: 0,
  });
}

export async function sendTicket(body: RequestOf<'POST /support/tickets'>['body']): Promise<void> {
  const isIt = ({ subject, message, orderId, status }: SupportTicket): boolean =>
    status === 'open' && subject === body.subject && message === body.message && orderId === (body.orderId ?? null);
  await sendOnce(
    'ticket',
    () => callSignedIn('POST /support/tickets', { body }),
    async () => (await callSignedIn('GET /support/tickets')).items.find(isIt),
  );
  void queryClient.invalidateQueries({ queryKey: shopperKey('tickets') });
}
