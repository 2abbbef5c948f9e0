import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { CART_MAX_LINES } from '../../core/rules/limits';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const set = (seq, product, qty) => ({ seq, type: 'set', productId: product.id, qty, priceSnapshot: product.costPrice });
const add = (seq, product, qty) => ({ ...set(seq, product, qty), type: 'add' });
const summary = ({ items }) => items.map(({ qty, product }) => `${qty} ${product.name}`);

function deviceOf(shopper) {
  const deviceId = randomUUID();
  return async (...edits) => summary(await ok(shopper.call('POST /cart/edits', { body: { deviceId, edits } })));
}

async function scene() {
  const store = await server.openStore([{ name: 'apples' }, { name: 'pears' }, { name: 'plums' }]);
  const shopper = await server.signUp();
  const [apples, pears, plums] = store.products;
  return { store, shopper, phone: deviceOf(shopper), tablet: deviceOf(shopper), apples, pears, plums };
}

test('edits apply in the order they were made, and a line keeps its place', async () => {
  const { phone, apples, pears, plums } = await scene();
  expect(await phone(set(3, pears, 5), set(1, pears, 1), set(2, apples, 2))).toEqual(['5 pears', '2 apples']);
  expect(await phone(set(4, pears, 0))).toEqual(['2 apples']);
  expect(await phone({ seq: 5, type: 'clear' }, set(6, plums, 1))).toEqual(['1 plums']);
});

test('a queue that is sent again does not undo what another device did meanwhile', async () => {
  const { phone, tablet, apples, pears } = await scene();
  await phone(set(1, apples, 1), set(2, apples, 2));
  await tablet(set(1, apples, 9));
  expect(await phone(set(1, apples, 1))).toEqual(['9 apples']);
  expect(await phone(set(2, apples, 2), set(3, pears, 1))).toEqual(['9 apples', '1 pears']);
});

test('two devices that edit at once lose nothing and end with the same cart', async () => {
  const { shopper, phone, tablet, apples, pears, plums } = await scene();
  await Promise.all([phone(set(1, apples, 1)), tablet(set(1, pears, 2)), deviceOf(shopper)(set(1, plums, 3))]);
  expect((await phone()).toSorted()).toEqual(['1 apples', '2 pears', '3 plums']);
  expect(await tablet()).toEqual(await phone());
});

test("another store's product is skipped until the cart is cleared, also when the reply was lost", async () => {
  const { shopper, phone, apples } = await scene();
  const [tea] = (await server.openStore([{ name: 'tea' }])).products;
  await phone(set(1, apples, 1));
  const deviceId = randomUUID();
  const send = (...edits) => ok(shopper.call('POST /cart/edits', { body: { deviceId, edits } }));
  const edits = [add(1, tea, 1), set(2, tea, 2), set(3, { ...tea, id: randomUUID() }, 1)];
  const reply = await send(...edits);
  expect(summary(reply)).toEqual(['1 apples']);
  expect(reply.skipped).toEqual([
    { seq: 1, reason: 'other_store' },
    { seq: 2, reason: 'other_store' },
    { seq: 3, reason: 'unknown_product' },
  ]);
  expect(await send(...edits)).toEqual(reply);
  expect(summary(await send({ seq: 4, type: 'clear' }, add(5, tea, 2)))).toEqual(['2 tea']);
});

test('additions from several devices add up, each one once', async () => {
  const { shopper, phone, tablet, apples } = await scene();
  await phone(set(1, apples, 6));
  await Promise.all([
    tablet(add(1, apples, 2)),
    tablet(add(1, apples, 2)),
    deviceOf(shopper)(add(1, apples, 1), add(1, apples, 1)),
  ]);
  expect(await phone()).toEqual(['9 apples']);
});

test('taking leaves what another device added, and never goes below nothing', async () => {
  const { phone, tablet, apples, pears, plums } = await scene();
  const take = (seq, product, qty) => ({ ...set(seq, product, qty), type: 'take' });
  await phone(set(1, apples, 6), set(2, pears, 1));
  const edits = [take(1, apples, 2), take(2, pears, 3), take(3, plums, 1)];
  await tablet(...edits);
  expect(await tablet(...edits)).toEqual(['4 apples']);
});

test("a line keeps the price that the shopper saw beside today's, for that shopper only", async () => {
  const { store, shopper, phone, apples } = await scene();
  await phone(set(1, apples, 3));
  await store.stock([{ sku: apples.sku, costPrice: '7.00', stock: 1 }]);
  expect((await ok(shopper.call('GET /cart'))).items).toMatchObject([
    { storeId: store.id, qty: 3, priceSnapshot: '4.00', product: { costPrice: '7.00', stock: 1 } },
  ]);
  expect(await deviceOf(await server.signUp())()).toEqual([]);
  expect((await server.call('GET /cart')).status).toBe(401);
});

test('a full cart takes no new line', async () => {
  const { products } = await server.openStore(Array.from({ length: CART_MAX_LINES + 1 }, () => ({})));
  const phone = deviceOf(await server.signUp());
  expect(await phone(...products.map((product, index) => set(index + 1, product, 1)))).toHaveLength(CART_MAX_LINES);
});
