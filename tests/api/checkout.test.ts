import { expect, test } from 'vitest';
import {
  askForPayment,
  basketOf,
  byCard,
  payRequest,
  QR,
  retry,
  shopperAndApples,
  stockOf,
  testCard,
  topUp,
  WALLET,
} from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();

test('acceptance 5 and 6: the delivery fee, and pickup beyond the radius', async () => {
  const [apples] = (await server.openStore()).products;
  const ann = await server.signUp();
  const quoteAt = async (km) =>
    ann.call('POST /orders/quote', {
      body: basketOf(apples, { mode: 'delivery', addressId: (await ann.addAddress(km)).id }),
    });

  expect((await quoteAt(4)).body).toMatchObject({
    subtotal: '4.00',
    deliveryFee: '4.00',
    total: '8.00',
    distanceKm: 4,
    changes: [],
  });
  expect((await quoteAt(1.35)).body.deliveryFee).toBe('2.68');
  expect((await quoteAt(10)).body.deliveryFee).toBe('7.00');
  expect(await quoteAt(12)).toMatchObject({ status: 422, body: { error: { code: 'outside_delivery_area' } } });
  expect(await ok(ann.call('POST /orders/quote', { body: basketOf(apples) }))).toMatchObject({
    deliveryFee: '0.00',
    total: '4.00',
  });
});

test('quotes that arrive together each get their own answer, and nothing of the others', async () => {
  const [[apples], [pears]] = [await server.openStore(), await server.openStore([{ costPrice: '1.50' }])].map(
    ({ products }) => products,
  );
  const [ann, bob, gone] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const [near, far] = [await ann.addAddress(4), await bob.addAddress(10)];
  await ok(gone.call('POST /auth/logout', { body: {} }));
  const asked = [
    [ann, basketOf(apples, { mode: 'delivery', addressId: near.id }), '8.00'],
    [bob, basketOf(pears, { mode: 'delivery', addressId: far.id }), '8.50'],
    [bob, basketOf(apples, { mode: 'delivery', addressId: near.id }), 404],
    [ann, basketOf(apples, { storeId: pears.storeId }), 404],
    [ann, basketOf(apples, { storeId: near.id }), 404],
    [gone, basketOf(apples), 401],
    [bob, basketOf(apples), '4.00'],
  ];
  const rush = Array(5).fill(asked).flat();
  const replies = await Promise.all(rush.map(([shopper, body]) => shopper.call('POST /orders/quote', { body })));
  expect(replies.map(({ status, body }) => body.total ?? status)).toEqual(rush.map(([, , expected]) => expected));
});

test('a basket that cannot be handed over is refused', async () => {
  const [apples] = (await server.openStore([{}], { pickupEnabled: false })).products;
  const other = await server.openStore();
  const ann = await server.signUp({ balance: '20.00' });
  expect((await ann.order(apples)).body.error.code).toBe('pickup_unavailable');
  expect((await ann.order(apples, { mode: 'delivery' })).body.error.fields).toEqual({ addressId: 'required' });
  expect((await ann.order(apples, { storeId: other.id })).status).toBe(404);
});

test('acceptance 7 and 8: the wallet pays only what it holds', async () => {
  const [apples] = (await server.openStore([{ costPrice: '8.00' }])).products;
  const poor = await server.signUp({ balance: '5.00' });
  expect(await poor.order(apples)).toMatchObject({
    status: 402,
    body: { error: { code: 'wallet_too_low', balance: '5.00' } },
  });
  expect(await stockOf(server, apples)).toBe(50);

  const ann = await server.signUp({ balance: '20.00' });
  const { status, body: order } = await ann.order(apples);
  expect(status).toBe(201);
  expect(order).toMatchObject({
    status: 'Processing',
    paymentState: 'paid',
    paidWith: 'wallet',
    total: '8.00',
    current: true,
  });
  expect(await ok(ann.call(`GET /orders/${order.id}`))).toEqual(order);
  expect(await ann.balance()).toBe('12.00');
  expect(await stockOf(server, apples)).toBe(49);
});

test('the same product on two lines is counted together against stock', async () => {
  const [apples] = (await server.openStore([{ stock: 3 }])).products;
  const ann = await server.signUp({ balance: '20.00' });
  const line = (qty) => ({ productId: apples.id, qty, priceSnapshot: '4.00' });

  const refused = await ann.order(apples, { lines: [line(2), line(2)], expectedTotal: '16.00' });
  expect(refused.body.error.quote.changes).toMatchObject([{ type: 'stock', was: 4, now: 3 }]);
  expect((await ok(ann.order(apples, { lines: [line(2), line(1)], expectedTotal: '12.00' }))).lines).toMatchObject([
    { qty: 3 },
  ]);
  expect(await stockOf(server, apples)).toBe(0);
});

test.each(['7.00', '4.00'])('added at 5.00, now %s: nothing is charged until the change is accepted', async (now) => {
  const store = await server.openStore([{ costPrice: '5.00' }]);
  const [added] = store.products;
  const ann = await server.signUp({ balance: '20.00' });
  const [repriced] = await store.stock([{ sku: 'SKU-0', costPrice: now }]);

  const { status, body } = await ann.order(added);
  expect([status, body.error.code]).toEqual([409, 'quote_changed']);
  expect(body.error.quote).toMatchObject({ total: now, changes: [{ type: 'price', was: '5.00', now }] });
  expect(await ann.balance()).toBe('20.00');
  expect((await ok(ann.order(repriced))).total).toBe(now);
});

test('a delisted product and a fee that the shopper has not seen stop the order', async () => {
  const store = await server.openStore([{}, {}]);
  const [apples, pears] = store.products;
  const ann = await server.signUp({ balance: '20.00' });
  await store.stock([{ sku: 'SKU-1', active: false }]);
  expect((await ann.order(pears)).body.error.quote).toMatchObject({ lines: [], changes: [{ type: 'stock', now: 0 }] });
  const delivery = { mode: 'delivery', addressId: (await ann.addAddress(4)).id, expectedTotal: '7.00' };
  expect((await ann.order(apples, delivery)).body.error).toMatchObject({
    code: 'quote_changed',
    quote: { total: '8.00' },
  });
});

test('price, fee or address edited after payment leave the order unchanged', async () => {
  const store = await server.openStore();
  const ann = await server.signUp({ balance: '20.00' });
  const address = await ann.addAddress(4);
  const order = await ok(
    ann.order(store.products[0], { mode: 'delivery', addressId: address.id, expectedTotal: '8.00' }),
  );

  await store.stock([{ sku: 'SKU-0', name: 'Pears', costPrice: '9.00' }]);
  await ok(server.staff(`PATCH /staff/stores/${store.id}`, { body: { baseFee: '5.00', name: 'Renamed' } }));
  await ok(ann.call(`PATCH /addresses/${address.id}`, { body: { line1: '2 Other Road' } }));
  await ok(ann.call(`DELETE /addresses/${address.id}`));
  expect(await ok(ann.call(`GET /orders/${order.id}`))).toEqual(order);
  expect(order.address).toEqual({
    label: 'Home',
    line1: '1 Quay Road',
    line2: null,
    city: 'Amsterdam',
    postcode: '1012 AB',
    note: null,
  });
});

test('the same order sent twice gives one order and one charge, and its key fits nothing else', async () => {
  const [apples] = (await server.openStore([{ stock: 1 }])).products;
  const ann = await server.signUp();
  const card = await ann.addCard();
  const request = { key: 'saved-before-sending', payment: byCard(card) };

  const first = await ann.order(apples, request);
  expect(first.body).toMatchObject({ paymentState: 'paid', paidWith: 'card', card: { brand: 'Visa', last4: '4242' } });
  expect(await ann.order(apples, request)).toMatchObject({ status: 201, body: first.body });
  expect((await ok(ann.call('GET /orders'))).items).toHaveLength(1);
  expect(await ann.order(apples, { ...request, qty: 2 })).toMatchObject({
    status: 422,
    body: { error: { code: 'key_reused' } },
  });
  expect((await topUp(ann, card, '5', request.key)).body.error.code).toBe('key_reused');
});

test('after a lost reply, the key tells what happened, and a request that never arrived cannot arrive late', async () => {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const settle = (key, shopper = ann) => ok(shopper.call(`POST /request-keys/${key}/settle`));
  const declines = await testCard(ann, 'declines');
  const order = await ok(ann.order(apples, { key: 'order', payment: byCard(declines) }));
  await ok(retry(ann, order, QR, 'retry'));
  await ok(payRequest(ann, await askForPayment(server, { orderId: order.id }), WALLET, 'request'));
  await topUp(ann, declines, '5', 'declined');
  await topUp(ann, await testCard(ann, 'paysLate'), '5', 'pending');

  for (const key of ['order', 'retry', 'request'])
    expect(await settle(key)).toEqual({ outcome: 'done', orderId: order.id });
  for (const key of ['declined', 'pending']) expect(await settle(key)).toEqual({ outcome: key, orderId: null });
  expect((await settle('order', await server.signUp())).outcome).toBe('not_received');
  expect((await settle('lost')).outcome).toBe('not_received');
  expect((await ann.order(apples, { key: 'lost' })).body.error.code).toBe('key_reused');
  expect((await settle('lost')).outcome).toBe('not_received');
});

test('a shopper holds three unpaid orders at most', async () => {
  const [apples] = (await server.openStore()).products;
  const ann = await server.signUp({ balance: '20.00' });
  const first = await ok(ann.order(apples, { payment: QR }));
  await ok(ann.order(apples, { payment: QR }));
  await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'declines')) }));

  expect((await ann.order(apples, { payment: QR })).body.error.code).toBe('too_many_unpaid');
  await ok(ann.order(apples));
  await ok(ann.call(`POST /orders/${first.id}/cancel`));
  await ok(ann.order(apples, { payment: QR }));
});

test('an order of nothing but free goods is paid without touching a card', async () => {
  const [sample] = (await server.openStore([{ costPrice: '0.00' }])).products;
  const ann = await server.signUp();
  const order = await ok(ann.order(sample, { payment: byCard(await testCard(ann, 'declines')) }));
  expect(order).toMatchObject({ status: 'Processing', paymentState: 'paid', paidWith: null });
  expect((await ok(ann.call(`POST /orders/${order.id}/cancel`))).status).toBe('Cancelled');
});

test('orders are paged, newest first, in Current and Past', async () => {
  const [apples] = (await server.openStore()).products;
  const ann = await server.signUp({ balance: '20.00' });
  const ids = [];
  for (let count = 0; count < 4; count += 1) ids.unshift((await ok(ann.order(apples))).id);
  await ok(ann.call(`POST /orders/${ids[1]}/cancel`));
  const idsOf = (page) => page.items.map((order) => order.id);

  const first = await ok(ann.call('GET /orders?limit=3'));
  const second = await ok(ann.call(`GET /orders?limit=3&cursor=${first.nextCursor}`));
  expect([idsOf(first), idsOf(second), second.nextCursor]).toEqual([ids.slice(0, 3), ids.slice(3), null]);
  expect(idsOf(await ok(ann.call('GET /orders?segment=past')))).toEqual([ids[1]]);
  expect(idsOf(await ok(ann.call('GET /orders?segment=current')))).toEqual(ids.toSpliced(1, 1));
});

test("a closed store's estimate starts at its next opening, in its own time zone", async () => {
  const hours = { timeZone: 'Europe/Berlin', openHours: { fri: [['18:00', '02:00']] } };
  const [apples] = (await server.openStore([{}], hours)).products;
  const quoteAt = async (time) => {
    await server.advanceClock(Math.ceil((Date.parse(time) - server.ctx.clock.now().getTime()) / 1000));
    return ok((await server.signUp()).call('POST /orders/quote', { body: basketOf(apples) }));
  };
  const now = server.ctx.clock.now();
  const january = new Date(Date.UTC(now.getUTCFullYear() + 1, 0, 8));
  january.setUTCDate(8 + ((12 - january.getUTCDay()) % 7));
  const friday = january.toISOString().slice(0, 10);

  expect(await quoteAt(`${friday}T12:00Z`)).toMatchObject({
    opensAt: `${friday}T17:00:00.000Z`,
    estimatedAt: `${friday}T17:25:00.000Z`,
  });
  expect((await quoteAt(`${friday}T23:30Z`)).opensAt).toBeNull();
});
