import type { Page } from '../../core/contract/common';

type FetchPage<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

/** Walks a list of any length, holding one page at a time. */
export async function* everyPage<Item>(fetchPage: FetchPage<Item>): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export async function allItems<Item>(fetchPage: FetchPage<Item>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of everyPage(fetchPage)) items.push(...page);
  return items;
}

export async function* everyItem<Item>(fetchPage: FetchPage<Item>): AsyncGenerator<Item> {
  for await (const page of everyPage(fetchPage)) yield* page;
}
