import { expect, test } from 'vitest';
import { cancel } from '../support/money';
import { orderLines } from '../support/picking';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const named = (...names) => names.map((name) => ({ name, costPrice: '1.00' }));
const usualsOf = async (shopper, query = '') =>
  (await ok(shopper.call(`GET /usuals${query}`))).items.map(({ name, usualQty, costPrice }) => [
    name,
    usualQty,
    costPrice,
  ]);

test("usuals are a shopper's own, most often bought first, in the usual quantity at today's price", async () => {
  const store = await server.openStore(named('Milk', 'Eggs', 'Cake', 'Rhubarb'));
  const [milk, eggs, cake, rhubarb] = store.products;
  const ann = await server.signUp({ balance: '100.00' });
  await orderLines(ann, [[milk, 2], [rhubarb]]);
  await orderLines(ann, [[milk, 2]]);
  await orderLines(ann, [
    [eggs, 20],
    [milk, 9],
  ]);
  await ok(cancel(ann, await orderLines(ann, [[cake]])));
  await orderLines(ann, [(await server.openStore(named('Tea'))).products]);
  await store.stock([
    { sku: milk.sku, costPrice: '1.20' },
    { sku: rhubarb.sku, active: false },
  ]);

  expect(await usualsOf(ann, `?storeId=${store.id}`)).toEqual([
    ['Milk', 2, '1.20'],
    ['Eggs', 20, '1.00'],
  ]);
  expect((await usualsOf(ann)).map(([name]) => name)).toEqual(['Milk', 'Tea', 'Eggs']);
  expect(await usualsOf(await server.signUp())).toEqual([]);
});

test('alternatives are in stock, of the same kind first, and offered once orders hold the whole shelf', async () => {
  const { products } = await server.openStore([
    { name: 'Barn eggs', stock: 1 },
    { name: 'Butter' },
    { name: 'Duck eggs', stock: 0 },
    { name: 'Organic eggs' },
  ]);
  const namesAt = async (path, part) =>
    (await ok(server.call(`GET /products/${products[0].id}${path}`)))[part].map(({ name }) => name);
  expect(await namesAt('/similar', 'items')).toEqual(['Organic eggs', 'Butter']);
  await ok((await server.signUp({ balance: '10.00' })).order(products[0]));
  expect(await namesAt('', 'similar')).toEqual(['Organic eggs', 'Butter']);
});

test('alternatives are nearest in size first, and in a broad category only of the same kind', async () => {
  const { products } = await server.openStore([
    { name: 'White sugar', unit: '1 kg' },
    { name: 'Vanilla sugar', unit: '10 g' },
    ...Array.from({ length: 200 }, (_, index) => ({ name: `Salt ${index}` })),
    { name: 'Cane sugar', unit: '750 g' },
  ]);
  const { items } = await ok(server.call(`GET /products/${products[0].id}/similar`));
  expect(items.map(({ name }) => name)).toEqual(['Cane sugar', 'Vanilla sugar']);
});
