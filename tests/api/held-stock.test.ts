import { afterEach, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { brokenRules, byCard, cancel, QR, reload, retry, shopperAndApples, testCard } from '../support/money';
import { countsOf, makeReady } from '../support/picking';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

test('stock 3, order 3, import 3 again, cancel: nothing is sold twice, and 3 are left', async () => {
  const [ann, store] = await Promise.all([server.signUp({ balance: '50.00' }), server.openStore([{ stock: 3 }])]);
  const [apples] = store.products;
  const order = await ok(ann.order(apples, { qty: 3 }));
  await store.stock([{ sku: 'SKU-0', stock: 3, brand: 'Orchard' }]);
  expect(await countsOf(server, apples)).toEqual([3, 3, 0]);
  for (const route of [`GET /stores/${store.id}/products`, `GET /products?q=apples&storeId=${store.id}`]) {
    expect((await ok(server.call(route))).items).toMatchObject([{ stock: 0 }]);
  }
  expect(outcome(await ann.order(apples))).toBe('409 quote_changed');
  await ok(cancel(ann, order));
  expect(await countsOf(server, apples)).toEqual([3, 0, 3]);
});

test('a count below what is held shows as none, and packing takes it no lower', async () => {
  const [ann, store] = await Promise.all([server.signUp({ balance: '50.00' }), server.openStore()]);
  const order = await ok(ann.order(store.products[0], { qty: 3 }));
  await store.stock([{ sku: 'SKU-0', stock: 1 }]);
  expect(await countsOf(server, store.products[0])).toEqual([1, 3, 0]);
  await makeReady(server, order);
  expect(await countsOf(server, store.products[0])).toEqual([0, 0, 0]);
});

test('by default unpaid orders add up to 500.00, and a card order is at most 2,500.00', async () => {
  const [ann, store] = await Promise.all([server.signUp(), server.openStore([{ costPrice: '100.00', stock: 100 }])]);
  const [hamper] = store.products;
  const [pays, declines] = [byCard(await testCard(ann, 'pays')), byCard(await testCard(ann, 'declines'))];
  await ok(ann.order(hamper, { qty: 3, payment: QR }));
  expect((await ann.order(hamper, { qty: 3, payment: QR })).body.error).toMatchObject({
    code: 'over_limit',
    reason: 'unpaid',
    limit: '500.00',
    left: '200.00',
  });
  expect((await ann.order(hamper, { qty: 26, payment: pays })).body.error).toMatchObject({
    code: 'over_limit',
    reason: 'card',
    left: '2500.00',
  });
  await ok(ann.order(hamper, { qty: 25, payment: pays }));
  expect(await countsOf(server, hamper)).toEqual([100, 28, 72]);

  const failed = await ok(ann.order(hamper, { qty: 3, payment: declines }));
  expect(outcome(await retry(ann, failed, QR))).toBe('409 over_limit');
  await ok(server.staff(`PATCH /staff/stores/${store.id}`, { body: { unpaidLimit: '600.00' } }));
  await ok(retry(ann, failed, QR));
});

test('a barred shopper can still pay first, or order unpaid elsewhere', async () => {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const order = await ok(ann.order(apples));
  const bar = (barred) => ok(server.staff(`POST /staff/orders/${order.id}/bar-shopper`, { body: { barred } }));
  expect((await bar(true)).shopperBarred).toBe(true);
  expect((await ann.order(apples, { payment: QR })).body.error).toMatchObject({ code: 'over_limit', reason: 'barred' });
  await ok(ann.order(apples));
  await ok(ann.order((await server.openStore()).products[0], { payment: QR }));
  await bar(false);
  await ok(ann.order(apples, { payment: QR }));
});

test('only an unpaid order that is still Processing 48 hours after it was due is cancelled', async () => {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const orders = [
    await ok(ann.order(apples, { payment: QR })),
    await ok(ann.order(apples, { payment: QR })),
    await ok(ann.order(apples)),
  ];
  await ok(server.moveOrder(orders[1], 'Confirmed'));
  await server.advanceClock(48 * 3600);
  expect(await countsOf(server, apples)).toEqual([50, 3, 47]);
  await server.advanceClock(26 * 60);
  expect(await Promise.all(orders.map((order) => reload(server, order)))).toMatchObject([
    { status: 'Cancelled', closedReason: 'left_unpaid' },
    { status: 'Confirmed' },
    { status: 'Processing' },
  ]);
  expect(await countsOf(server, apples)).toEqual([50, 2, 48]);
});
