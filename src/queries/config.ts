import type { ServerConfig } from '@core/contract/server-info';
import { useQuery } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import { READABLE_OFFLINE } from './saved-cache';

/** Empty until the server has answered once. */
export function useServerConfig(): Partial<ServerConfig> {
  const { data } = useQuery({
    queryKey: ['config'],
    queryFn: () => callPublic('GET /config'),
    staleTime: 5 * 60_000,
    meta: READABLE_OFFLINE,
  });
  return data ?? {};
}
