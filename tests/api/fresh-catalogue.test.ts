import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { products, stores } from '../../server/modules/catalogue/schema';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();

test('a page and a product show every change at once, whoever made it', async () => {
  const store = await server.openStore([{ name: 'apples' }, { name: 'pears' }, { name: 'plums' }]);
  const [apples, pears] = store.products;
  const page = (limit = 2) => ok(server.call(`GET /stores/${store.id}/products?limit=${limit}`));
  const detail = () => ok(server.call(`GET /products/${apples.id}`));
  const expectApples = async (fields) =>
    expect([(await page()).items[0], await detail()]).toMatchObject([fields, fields]);
  await expectApples({ stock: 50, costPrice: '4.00' });
  expect(await page(3)).toMatchObject({ items: [{}, {}, {}], nextCursor: null });

  await ok((await server.signUp({ balance: '20.00' })).order(apples, { qty: 2 }));
  await expectApples({ stock: 48 });
  await server.db.update(products).set({ priceCents: 450 }).where(eq(products.id, apples.id));
  await expectApples({ costPrice: '4.50' });
  await server.db.update(stores).set({ name: 'Renamed', baseFeeCents: 300 }).where(eq(stores.id, store.id));
  await expectApples({ storeName: 'Renamed' });
  expect((await detail()).store.baseFee).toBe('3.00');

  await server.db.update(products).set({ active: false }).where(eq(products.id, pears.id));
  expect(await page()).toMatchObject({ items: [{ name: 'apples' }, { name: 'plums' }], nextCursor: null });
});

test('products that are asked for together each get their own answer', async () => {
  const [apples, pears] = (await server.openStore([{ name: 'apples' }, { name: 'pears' }])).products;
  const ids = [pears.id, crypto.randomUUID(), apples.id.toUpperCase(), pears.id];
  const replies = await Promise.all(ids.map((id) => server.call(`GET /products/${id}`)));
  expect(replies.map(({ status, body }) => body.name ?? status)).toEqual(['pears', 404, 'apples', 'pears']);
});
