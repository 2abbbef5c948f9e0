import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
let store;
beforeAll(async () => {
  store = await server.openStore([
    { name: 'Milk', unit: '1 l', stock: 0 },
    { name: 'Whole milk', unit: '1 l', category: 'Milk and cheese' },
    { name: 'Organic semi-skimmed milk', unit: '1 l' },
    { name: 'Milk chocolate', unit: '100 g' },
    { name: 'Free-range eggs', unit: '6 pcs' },
    { name: 'Tomatoes', unit: '250 g' },
    { name: 'Flour', unit: '500 g' },
    { name: 'Flour', unit: '2 kg', barcode: '4006381333931' },
  ]);
});
const send = (text, caller = server) => caller.call(`POST /stores/${store.id}/match-list`, { body: { text } });
const bestOf = async (text, caller = server) =>
  (await ok(send(text, caller))).items.map(({ text: entry, qty, products: [best] }) => [
    entry,
    qty,
    best?.name,
    best?.unit,
  ]);

test('each entry gets its best match in stock and a number of packs, and what is not found stays', async () => {
  expect(await bestOf('2 milk, 12 eggs, 500 g tomatos\n☐ cheese\n- flour 2kg\n4006381333931')).toEqual([
    ['milk', 2, 'Whole milk', '1 l'],
    ['eggs', 2, 'Free-range eggs', '6 pcs'],
    ['tomatos', 2, 'Tomatoes', '250 g'],
    ['cheese', 1, undefined, undefined],
    ['flour', 1, 'Flour', '2 kg'],
    ['4006381333931', 1, 'Flour', '2 kg'],
  ]);
});

test('what a shopper bought before comes first, for them alone, if it is the thing asked for', async () => {
  const shopper = await server.signUp({ balance: '50.00' });
  for (const index of [2, 3, 3]) await ok(shopper.order(store.products[index]));
  expect((await bestOf('milk', shopper))[0][2]).toBe('Organic semi-skimmed milk');
  expect((await bestOf('milk', await server.signUp()))[0][2]).toBe('Whole milk');
});

test('an expired token is refused, so that the app renews it', async () => {
  const reply = await server.call(`POST /stores/${store.id}/match-list`, { body: { text: 'milk' }, token: 'stale' });
  expect(reply.status).toBe(401);
});

test('a list of more than 100 entries is refused, and the refusal names the limit', async () => {
  expect((await ok(send('milk\n'.repeat(100)))).items).toHaveLength(100);
  const { status, body } = await send('milk\n'.repeat(101));
  expect([status, body.error.message]).toEqual([400, expect.stringContaining('100 entries')]);
});
test.each([
  ['only starts a word', 'ham', [{ name: 'Hamburger buns' }]],
  ['is spread over a category and a start', 'toilet paper', [{ name: 'Paperstick swabs', category: 'Toilet goods' }]],
  ['is one slip from a word that describes', 'toaster', [{ name: 'Toasted sesame oil' }]],
])('an entry that %s is not found', async (_, text, products) => {
  const { id } = await server.openStore(products);
  const { items } = await ok(server.call(`POST /stores/${id}/match-list`, { body: { text } }));
  expect(items).toMatchObject([{ text, products: [], correctedTo: null }]);
});
