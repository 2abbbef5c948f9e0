import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '@/state/session';

export const CACHE_LIFETIME_MS = 14 * 24 * 3600 * 1000;
const PAGES_KEPT = 4;
/** Android cannot read back an entry of more than 2 MB, and a character takes up to three bytes. */
const CHARACTERS_KEPT = 600_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

function asSaved(query: SavedQuery): SavedQuery {
  const data = query.state.data as Partial<InfiniteData<unknown>>;
  const firstPages = { pages: data.pages?.slice(0, PAGES_KEPT), pageParams: data.pageParams?.slice(0, PAGES_KEPT) };
  // A query whose refresh failed is saved as a success, so that its earlier data is still readable after a restart.
  const settled = { status: 'success', error: null, fetchFailureReason: null, fetchFailureCount: 0 } as const;
  return { ...query, state: { ...query.state, ...settled, data: data.pageParams ? firstPages : data } };
}

/** Keeps the newest entries that fit. Writes are delayed, so the owner is checked again here. */
function serialize(client: PersistedClient): string {
  const ownerId = useSession.getState().profile?.id;
  let room = CHARACTERS_KEPT;
  const queries = client.clientState.queries
    .filter(({ queryKey }) => queryKey[0] !== 'shopper' || queryKey[1] === ownerId)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(asSaved)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Only queries with `meta: READABLE_OFFLINE` reach the disk. */
export const READABLE_OFFLINE = { readableOffline: true } as const;

export const savedCache: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize }),
  maxAge: CACHE_LIFETIME_MS,
  // Change this when the shape of a saved reply changes.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.readableOffline === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
