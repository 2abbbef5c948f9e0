import { and, eq, lte } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { products } from '../../server/modules/catalogue/schema';
import { searchHelpers } from '../support/search';
import { useServer } from '../support/server';
import { kmFromStore, ok, STORE_POSITION } from '../support/shop';

const server = useServer();
const { search, namesFor, storeWith, everyPage } = searchHelpers(server);

test('all stores give each product once, from the nearest store that has it, on every page', async () => {
  const jams = ['Quince jam', 'Quince jelly', 'Quince paste'].map((name) => ({ name }));
  const far = await server.openStore([{ name: 'Quince tart' }, ...jams], kmFromStore(577));
  const next = await server.openStore(jams, kmFromStore(5));
  const near = await server.openStore([{ ...jams[0], stock: 0 }, ...jams.slice(1)], kmFromStore(1));
  for (const q of ['quince', 'qiunce']) {
    expect(await everyPage('/products', { q, limit: 1, ...STORE_POSITION })).toMatchObject([
      { name: 'Quince jelly', storeId: near.id, distanceKm: 1, otherStoreCount: 2 },
      { name: 'Quince paste', storeId: near.id, distanceKm: 1, otherStoreCount: 2 },
      { name: 'Quince jam', storeId: next.id, distanceKm: 5, otherStoreCount: 1 },
      { name: 'Quince tart', storeId: far.id, distanceKm: 577, otherStoreCount: 0 },
    ]);
  }
});

test('more matches than are ranked still put the best first, and are paged without gaps or repeats', async () => {
  const names = [...Array.from({ length: 330 }, (_, index) => `Dried medlar slices ${index}`), 'Medlars'];
  const [store] = [await storeWith(names), await storeWith(names)];
  for (const scope of [{ storeId: store.id }, {}, STORE_POSITION]) {
    const found = (await everyPage('/products', { q: 'medlar', limit: 70, ...scope })).map(({ name }) => name);
    expect([found[0], found.toSorted()]).toEqual(['Medlars', names.toSorted()]);
    const begun = await everyPage('/products', { q: 'me', limit: 40, ...scope });
    expect(begun.map(({ name }) => name).toSorted()).toEqual(names.toSorted());
  }
});

test("one store's product is found among more copies of others than are read", async () => {
  const names = Array.from({ length: 60 }, (_, index) => `Sloes ${index}`);
  for (let stores = 0; stores < 9; stores++) await storeWith(names);
  const position = kmFromStore(-300);
  await server.openStore([{ name: 'Wild sloes' }], position);
  expect(await everyPage('/products', { q: 'sloes' })).toHaveLength(61);
  expect((await ok(search({ q: 'sloes', ...position }))).items[0].name).toBe('Wild sloes');
});

describe('with more matches than are read at once', () => {
  const many = (count, name) => Array.from({ length: count }, (_, index) => `${name} ${index} g`);

  test('the best come first and pages stay the same, wherever the rows lie on disk', async () => {
    const best = ['Rowan tea 20 bags', 'Smoked rowan tea 500 g'];
    const store = await storeWith([...many(500, 'Loose leaf rowan tea'), ...best]);
    const scopes = [{ storeId: store.id }, {}, STORE_POSITION];
    const firstPages = () => Promise.all(scopes.map((scope) => ok(search({ q: 'rowan tea', limit: 100, ...scope }))));
    const before = await firstPages();
    for (const { items } of before) expect(items.slice(0, 2).map(({ name }) => name)).toEqual(best);

    // Rewritten rows move to the end of the table.
    const firstRows = and(eq(products.storeId, store.id), lte(products.position, 300));
    await server.db.update(products).set({ held: 0 }).where(firstRows);
    expect(await firstPages()).toEqual(before);
  });

  test('a repeated search follows the catalogue when its short names are withdrawn', async () => {
    const [short, long] = [many(400, 'Lovage salt'), many(30, 'Fine smoked lovage salt')];
    const store = await storeWith([...short, ...long]);
    const firstNames = async () => (await ok(search({ q: 'lovage salt', limit: 30 }))).items.map(({ name }) => name);
    const first = await firstNames();
    expect([await firstNames(), first.filter((name) => short.includes(name))]).toEqual([first, first]);
    await store.stock(
      store.products.filter(({ name }) => short.includes(name)).map(({ sku }) => ({ sku, active: false })),
    );
    expect((await firstNames()).toSorted()).toEqual(long.toSorted());
  });

  test('the thing itself is found among shorter names that open with it', async () => {
    const store = await storeWith([...many(500, 'Elderflower cordial'), 'Fresh wild elderflower']);
    expect((await namesFor('elderflower', store))[0]).toBe('Fresh wild elderflower');
  });

  test("the nearest stores' products come first, and a far store's are all there", async () => {
    const position = kmFromStore(-900);
    await server.openStore(
      many(450, 'Samphire').map((name) => ({ name })),
      kmFromStore(577),
    );
    await server.openStore([{ name: 'Fresh marsh samphire' }], position);
    const names = async () =>
      (await everyPage('/products', { q: 'samphire', limit: 100, ...position })).map(({ name }) => name);
    expect((await names())[0]).toBe('Fresh marsh samphire');

    const pickled = many(35, 'Pickled wild rock samphire').map((name) => ({ name }));
    for (let km = 1; km <= 10; km++) await server.openStore(pickled, kmFromStore(-900 - km));
    const found = await names();
    expect([found[0], found.findIndex((name) => name.startsWith('Samphire'))]).toEqual(['Fresh marsh samphire', 36]);
    expect([found.length, new Set(found).size]).toEqual([486, 486]);
  });
});
