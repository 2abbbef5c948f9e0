import { queryClient } from './client';
import { configQuery } from './config';
import { productQuery, storeProductsQuery } from './products';
import { categoriesQuery, storeQuery } from './stores';

/** Waiting this long for the replies can save drawing the screen twice, first as a skeleton. */
const WORTH_WAITING_MS = 60;

/** Asks for what the screen at `path` will show, before it is drawn. public/first-paint.js has sent the same reads. */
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
  // Yield first, so that the timer starts after start-up has run. No reply can be handled before then.
  await Promise.resolve();
  await Promise.race([replies, new Promise((resolve) => setTimeout(resolve, WORTH_WAITING_MS))]);
}
