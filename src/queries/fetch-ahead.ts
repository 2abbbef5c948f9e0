import { queryClient } from './client';
import { configQuery } from './config';
import { productQuery, storeProductsQuery } from './products';
import { categoriesQuery, storeQuery } from './stores';

/** A reply that comes this soon spares drawing the screen twice, first as a skeleton. */
const WORTH_WAITING_MS = 60;

/** Asks for what the screen at `path` will show, before it is drawn. */
export async function fetchAhead(path: string | undefined): Promise<void> {
  const [, screen, id] = /^\/(store|product)\/([\w-]+)$/.exec(path ?? '') ?? [];
  if (!id) return;
  const replies = Promise.all([
    queryClient.prefetchQuery(configQuery),
    ...(screen === 'product'
      ? [queryClient.prefetchQuery(productQuery(id))]
      : [
          queryClient.prefetchInfiniteQuery(storeProductsQuery(id, undefined)),
          queryClient.prefetchQuery(storeQuery(id)),
          queryClient.prefetchQuery(categoriesQuery(id)),
        ]),
  ]);
  // The wait starts once the script has run, since no reply can be read before that.
  await Promise.resolve();
  await Promise.race([replies, new Promise((resolve) => setTimeout(resolve, WORTH_WAITING_MS))]);
}
