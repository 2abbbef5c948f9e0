import { beforeAll, expect, test } from 'vitest';
import { distanceMetres } from '../../core/rules/distance';
import { demoStores } from '../../server/demo/data';
import { DEMO_SHOPPER, seedDemo } from '../../server/demo/seed';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const get = (path) => ok(server.call(`GET ${path}`));

beforeAll(async () => {
  await Promise.all([seedDemo(server.ctx), seedDemo(server.ctx)]);
  await seedDemo(server.ctx);
});

test('the demo has each store once, with pictures, price history and other stores', async () => {
  const { items: stores } = await get('/stores?lat=52.3737&lng=4.8828');
  expect(stores).toHaveLength(demoStores().length);
  const [apples] = (await get(`/products?q=gala&storeId=${stores[0].id}`)).items;
  const page = await get(`/products/${apples.id}`);
  expect(page.priceHistory.length).toBeGreaterThan(1);
  expect(page.otherStores.length).toBeGreaterThan(0);
  expect((await server.app.inject(page.thumbnailUrl)).statusCode).toBe(200);
  expect((await get('/geo/search?q=1012+ab')).items).toMatchObject([{ name: 'Amsterdam', postcode: '1012' }]);
});

test('the demo shopper can sign in, and has an address nearby, a card, one top-up and a past order', async () => {
  const { accessToken: token } = await ok(server.call('POST /auth/login', { body: DEMO_SHOPPER }));
  const own = (path) => ok(server.call(`GET ${path}`, { token }));
  const distances = (await own('/addresses')).items.map((address) => distanceMetres(address, demoStores()[0].store));
  expect(distances).toEqual([expect.closeTo(1200, -2)]);
  expect((await own('/cards')).items[0].last4).toBe('4242');
  expect(await own('/wallet')).toMatchObject({ balance: '50.00', items: [{ type: 'topup' }] });
  expect((await own('/orders')).items.map(({ status, lines }) => [status, lines.length])).toEqual([['Completed', 25]]);
});
