import type { ServerConfig } from '@core/contract/server-info';
import { queryOptions, useQuery } from '@tanstack/react-query';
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
