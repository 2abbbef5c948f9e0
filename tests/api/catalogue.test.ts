import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { productLink } from '../../core/rules/scanned-code';
import { findStore, presentStore } from '../../server/modules/catalogue/stores';
import { useServer } from '../support/server';
import { kmFromStore, ok } from '../support/shop';

const DAY = 86_400;
const server = useServer();
const get = (path) => ok(server.call(`GET ${path}`));
const names = ({ items }) => items.map(({ name }) => name);
const lookUp = (query) => server.call(`GET /products/lookup?${new URLSearchParams(query)}`);

describe('stores', () => {
  test('come nearest first, across the date line too, a page at a time', async () => {
    for (const [name, lng] of Object.entries({ Far: 178, Across: -179.9, Near: 179.95 })) {
      await server.openStore([{}], { name, lat: 0, lng });
    }
    const first = await get('/stores?lat=0&lng=179.99&limit=2');
    expect(names(first)).toEqual(['Near', 'Across']);
    expect(first.items[0]).toMatchObject({ distanceKm: 4.448, openNow: true });
    expect(names(await get(`/stores?lat=0&lng=179.99&limit=1&cursor=${first.nextCursor}`))).toEqual(['Far']);
  });

  test('come nearest first in the far north, where a flat map misleads', async () => {
    const places = { North: [80.5, 0], South: [79.4, 0], East: [80, 2], 'Further north': [81, 0] };
    for (const [name, [lat, lng]] of Object.entries(places)) await server.openStore([{}], { name, lat, lng });
    expect(names(await get('/stores?lat=80&lng=0&limit=1'))).toEqual(['East']);
    expect(names(await get('/stores?lat=80&lng=0&limit=4'))).toEqual(['East', 'North', 'South', 'Further north']);
  });

  test('come by name without a position, and half a position is refused', async () => {
    for (const name of ['áardvark', 'áardvark']) await server.openStore([{}], { name });
    const first = await get('/stores?limit=1');
    expect(first.items).toMatchObject([{ name: 'áardvark', distanceKm: null }]);
    const second = await get(`/stores?limit=2&cursor=${first.nextCursor}`);
    expect(names(second)).toEqual(['áardvark', 'Across']);
    expect(second.items[0].id).not.toBe(first.items[0].id);
    expect((await server.call('GET /stores?lat=1')).body.error.fields).toEqual({ lng: 'required' });
  });

  test('a Berlin store open Friday 18:00 to 02:00 is open at 23:30 UTC', async () => {
    const { id } = await server.openStore([{}], {
      timeZone: 'Europe/Berlin',
      openHours: { fri: [['18:00', '02:00']] },
    });
    const at = async (time) => presentStore(await findStore(server.db, id), new Date(time));
    expect(await at('2027-01-08T23:30Z')).toMatchObject({ openNow: true, closesAt: '2027-01-09T01:00:00.000Z' });
    expect(await at('2027-01-09T01:00Z')).toMatchObject({ openNow: false, opensAt: '2027-01-15T17:00:00.000Z' });
  });

  test.each(['/stores/ID', '/stores/ID/categories', '/stores/ID/products', '/products/ID'])(
    'an unknown id in %s is not found',
    async (path) => {
      expect((await server.call(`GET ${path.replace('ID', randomUUID())}`)).status).toBe(404);
    },
  );
});

test('a store lists what is on sale, in its own order, by page and by category', async () => {
  const { id, products } = await server.openStore([
    { name: 'Rye', category: 'Bread' },
    { name: 'Pears' },
    { name: 'Old tea', category: 'Tea', active: false },
    { name: 'Bagels', category: 'Bread', stock: 0 },
  ]);
  expect(names(await get(`/stores/${id}/categories`))).toEqual(['Bread', 'Fruit']);
  const first = await get(`/stores/${id}/products?limit=2`);
  const second = await get(`/stores/${id}/products?limit=2&cursor=${first.nextCursor}`);
  expect([names(first), names(second), second.nextCursor]).toEqual([['Rye', 'Pears'], ['Bagels'], null]);
  expect(names(await get(`/stores/${id}/products?categoryId=${products[0].categoryId}`))).toEqual(['Rye', 'Bagels']);
  expect((await server.call(`GET /stores/${id}/products?cursor=nonsense`)).status).toBe(400);
  const ids = [products[2].id, randomUUID(), products[0].id];
  expect(names(await get(`/products/batch?ids=${ids}`))).toEqual(['Old tea', 'Rye']);
});

describe('the product page', () => {
  test.each([
    ['1.29', '400 g', { amount: '3.23', per: 'kg' }],
    ['4.49', '6 x 330 ml', { amount: '2.27', per: 'l' }],
    ['0.89', '1,5 L', { amount: '0.59', per: 'l' }],
    ['1234.50', 'a good handful', null],
  ])('%s for %s has one unit price in the list and on the page', async (costPrice, unit, unitPrice) => {
    const { id, products } = await server.openStore([{ costPrice, unit }]);
    expect((await get(`/stores/${id}/products`)).items[0]).toMatchObject({ costPrice, unit, unitPrice });
    expect(await get(`/products/${products[0].id}`)).toMatchObject({ costPrice, unit, unitPrice });
  });

  test('allergens that are not provided differ from none declared', async () => {
    const { products } = await server.openStore([{}, { allergens: [], mayContain: ['nuts'] }]);
    expect(await get(`/products/${products[0].id}`)).toMatchObject({ allergens: null, mayContain: null });
    expect(await get(`/products/${products[1].id}`)).toMatchObject({ allergens: [], mayContain: ['nuts'] });
  });

  test('dates a first price, and keeps it in the history when it changes', async () => {
    const store = await server.openStore([{ costPrice: '1.00' }]);
    const history = async () => (await get(`/products/${store.products[0].id}`)).priceHistory;
    const [first] = await history();
    await server.advanceClock(DAY);
    await store.stock([{ sku: 'SKU-0', stock: 3 }]);
    expect(await history()).toEqual([{ costPrice: '1.00', at: first.at }]);
    await store.stock([{ sku: 'SKU-0', costPrice: '2.00' }]);
    expect(await history()).toMatchObject([first, { costPrice: '2.00' }]);
  });

  test('shows the price of 90 days ago and each change since', async () => {
    const store = await server.openStore([{ costPrice: '1.00' }]);
    for (const [days, costPrice] of [
      [10, '2.00'],
      [95, '3.00'],
      [0, '4.00'],
      [1, '4.00'],
    ]) {
      await server.advanceClock(days * DAY);
      await store.stock([{ sku: 'SKU-0', costPrice, stock: days }]);
    }
    const { priceHistory, priceSetAt } = await get(`/products/${store.products[0].id}`);
    expect(priceHistory.map(({ costPrice }) => costPrice)).toEqual(['2.00', '3.00', '4.00']);
    expect(priceSetAt).toBe(priceHistory[2].at);
    expect(server.ctx.clock.now() - new Date(priceSetAt)).toBeGreaterThanOrEqual(DAY * 1000);
  });

  test('lists the same barcode at stores nearby, in stock first', async () => {
    const sell = (name, km, item = {}) =>
      server.openStore([{ barcode: '4006381333931', ...item }], { name, ...kmFromStore(km) });
    const here = await sell('Here', 0);
    await sell('Sold out', 1, { stock: 0 });
    await sell('Further', 3, { barcode: '04006381333931' });
    await sell('Nearer', 2, { costPrice: '3.50' });
    await sell('Delisted', 1, { active: false });
    await sell('Another town', 80);
    const { otherStores, similar } = await get(`/products/${here.products[0].id}`);
    expect(otherStores.map(({ storeName }) => storeName)).toEqual(['Nearer', 'Further', 'Sold out']);
    expect(otherStores[0]).toMatchObject({ costPrice: '3.50', stock: 50, distanceKm: 2 });
    expect(similar).toEqual([]);
  });

  test('a product that is no longer sold still opens, with alternatives in stock', async () => {
    const { products } = await server.openStore([
      { name: 'Gala apples', active: false },
      { name: 'Pears' },
      { name: 'Cox apples', stock: 0 },
      { name: 'Jazz apples' },
      { name: 'Dried apples', category: 'Snacks' },
    ]);
    const { active, similar } = await get(`/products/${products[0].id}`);
    expect([active, names({ items: similar })]).toEqual([false, ['Jazz apples', 'Pears']]);
  });
});

describe('looking up a code', () => {
  test.each([
    ['050000463916', ['050000463916', '0050000463916', '00050000463916', '٠٥٠٠٠٠ ٤٦٣٩١٦']],
    ['042100005264', ['04252614']],
    ['9521234543213', ['https://example.com/01/09521234543213/10/A?17=261231']],
    ['96385074', ['96385074']],
  ])('every form of %s finds one product', async (barcode, codes) => {
    const { products } = await server.openStore([{ barcode }]);
    for (const code of [...codes, productLink('https://shop.example', products[0].id)]) {
      expect((await ok(lookUp({ code }))).items).toMatchObject([{ id: products[0].id }]);
    }
  });

  test("prefers the cart's store, and otherwise lists the stores that sell it", async () => {
    const code = '5000112637922';
    const open = (name, item) => server.openStore([item], { name });
    const delisted = await open('A', { barcode: code, active: false });
    const soldOut = await open('B', { barcode: code, stock: 0 });
    await open('C', { otherBarcodes: [code] });
    const sellers = async (storeId) => (await ok(lookUp({ code, storeId }))).items.map(({ storeName }) => storeName);
    expect(await sellers(soldOut.id)).toEqual(['B']);
    expect(await sellers(delisted.id)).toEqual(['C', 'B']);
  });

  test('says why a code finds nothing', async () => {
    expect((await lookUp({ code: '050000463917' })).body.error.code).toBe('barcode_check_digit');
    expect((await lookUp({ code: 'https://example.com/offer' })).body.error.code).toBe('code_unknown');
    expect((await ok(lookUp({ code: '4012345678901' }))).items).toEqual([]);
  });
});
