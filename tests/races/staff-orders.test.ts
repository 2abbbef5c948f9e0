import { afterEach, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { brokenRules, byCard, cancel, QR, reload, shopperAndApples, testCard, topUp } from '../support/money';
import { close, countsOf, handOver, line, makeReady, orderLines, refund, tick } from '../support/picking';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

/** Sends `count` requests at once, and gives how often each outcome came. */
async function race(count, send) {
  const tally = {};
  for (const name of (await Promise.all(Array.from({ length: count }, (_, index) => send(index)))).map(outcome)) {
    tally[name] = (tally[name] ?? 0) + 1;
  }
  return tally;
}

test('two managers refund 12.00 each of 20.00 at once: one succeeds', async () => {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const order = await handOver(server, await ok(ann.order(apples, { qty: 5 })));
  expect(await race(2, () => refund(server, order, { amount: '12.00' }))).toEqual({
    201: 1,
    '409 refund_too_large': 1,
  });
  expect(await race(5, () => refund(server, order, { amount: '1.00' }, order.id))).toEqual({ 201: 5 });
  expect(await ann.balance()).toBe('13.00');
});

test('pickers at once: every tick on its own line is kept, and of two whole picks one is', async () => {
  const [ann, { products }] = await Promise.all([
    server.signUp({ balance: '50.00' }),
    server.openStore(Array(8).fill({})),
  ]);
  const order = await orderLines(
    ann,
    products.map((product) => [product]),
  );
  expect(await race(8, (index) => tick(server, order, line(products[index], index % 2)))).toEqual({ 200: 8 });
  const { lines, version } = await reload(server, order);
  expect(lines.map(({ pickedQty }) => pickedQty)).toEqual([0, 1, 0, 1, 0, 1, 0, 1]);

  const pickShort = (index) =>
    server.staff(`POST /staff/orders/${order.id}/pick`, { body: { version, lines: [line(products[index], 0)] } });
  expect(await race(2, pickShort)).toEqual({ 200: 1, '409 order_changed': 1 });
});

test('an order is either completed or closed, and only once', async () => {
  const { ann, apples } = await shopperAndApples(server, '4.00');
  const order = await makeReady(server, await ok(ann.order(apples)));
  const end = (index) => (index % 2 ? close(server, order) : server.moveOrder(order, 'Completed'));
  expect(await race(6, end)).toEqual({ 200: 1, '409 illegal_move': 5 });
  const { closedReason } = await reload(server, order);
  expect([await ann.balance(), await countsOf(server, apples)]).toEqual(
    closedReason ? ['4.00', [50, 0, 50]] : ['0.00', [49, 0, 49]],
  );
});

test('imports beside orders and cancellations lose no hold and make no stock', async () => {
  const [ann, store] = await Promise.all([server.signUp({ balance: '50.00' }), server.openStore()]);
  const [apples] = store.products;
  await race(10, async (index) => {
    const [placed] = await Promise.all([
      ann.order(apples),
      store.stock([{ sku: 'SKU-0', stock: 50, brand: `Farm ${index}` }]),
    ]);
    return index % 2 ? cancel(ann, placed.body) : placed;
  });
  expect(await countsOf(server, apples)).toEqual([50, 5, 45]);
});

test('ten unpaid orders of 200.00 at once: two fit the limit', async () => {
  const [ann, { products }] = await Promise.all([server.signUp(), server.openStore([{ costPrice: '200.00' }])]);
  expect(await race(10, () => ann.order(products[0], { payment: QR }))).toEqual({ 201: 2, '409 over_limit': 8 });
});

test('30 card orders, or 30 top-ups, at once: charges in flight count toward the limits', async () => {
  const { ann, apples } = await shopperAndApples(server);
  const payment = byCard(await testCard(ann, 'declines'));
  expect(await race(30, () => ann.order(apples, { payment }))).toEqual({ 201: 3, '409 too_many_unpaid': 27 });

  const bo = await server.signUp();
  const card = await testCard(bo, 'declines');
  expect(await race(30, () => topUp(bo, card, '5.00'))).toEqual({
    '402 card_declined': 5,
    '429 too_many_requests': 25,
  });
});
