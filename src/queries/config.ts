import type { DocumentBlock, DocumentName, ServerConfig } from '@core/contract/server-info';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import { READABLE_OFFLINE } from './saved-cache';

export const configQuery = queryOptions({
  queryKey: ['config'],
  queryFn: () => callPublic('GET /config'),
  staleTime: 5 * 60_000,
  meta: READABLE_OFFLINE,
});

/** Empty until the server has answered once. */
export function useServerConfig(): Partial<ServerConfig> {
  return useQuery(configQuery).data ?? {};
}

export function useOperatorDocument(name: DocumentName): UseQueryResult<DocumentBlock[]> {
  return useQuery({
    queryKey: ['document', name],
    queryFn: async () => (await callPublic('GET /documents/:name', { params: { name } })).blocks,
    meta: READABLE_OFFLINE,
  });
}
