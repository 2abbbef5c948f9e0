import { ok } from './shop';

export function searchHelpers(server) {
  const search = (query) => server.call(`GET /products?${new URLSearchParams(query)}`);
  const namesFor = async (q, { id }) => (await ok(search({ q, storeId: id }))).items.map(({ name }) => name);
  const storeWith = (names) => server.openStore(names.map((name) => (typeof name === 'string' ? { name } : name)));

  async function everyPage(path, query) {
    const items = [];
    let cursor;
    do {
      const page = await ok(server.call(`GET ${path}?${new URLSearchParams({ ...query, ...(cursor && { cursor }) })}`));
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { search, namesFor, storeWith, everyPage };
}
