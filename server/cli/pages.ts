import { setImmediate as letRequestOut } from 'node:timers/promises';
import type { Page } from '../../core/contract/common';

type FetchPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

/** Walks a list of any length, fetching the next page while the caller works on this one. */
export async function* everyPage<Item>(fetchPage: FetchPage<Item>): AsyncGenerator<Item[]> {
  let next: Promise<Page<Item>> | null = fetchPage(undefined);
  while (next) {
    const page: Page<Item> = await next;
    next = page.nextCursor ? fetchPage(page.nextCursor) : null;
    // A failure is thrown when its page's turn comes, and is of no interest if the caller stops before that.
    next?.catch(() => {});
    await letRequestOut();
    yield page.items;
  }
}

export async function allItems<Item>(fetchPage: FetchPage<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of everyPage(fetchPage)) items.push(...page);
  return items;
}

export async function* everyItem<Item>(fetchPage: FetchPage<Item>): AsyncGenerator<Item> {
  for await (const page of everyPage(fetchPage)) yield* page;
}
