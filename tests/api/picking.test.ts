import { afterEach, describe, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import {
  askForPayment,
  brokenRules,
  byCard,
  makePayCode,
  payRequest,
  QR,
  redeem,
  reload,
  testCard,
} from '../support/money';
import {
  close,
  countsOf,
  deleteAccount,
  handOver,
  line,
  makeReady,
  orderLines,
  pick,
  receiptOf,
  reportOf,
  tick,
} from '../support/picking';
import { holdNextCharge, movementsOf } from '../support/processor-books';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

async function setScene(items = [{ costPrice: '20.00' }, { costPrice: '10.00' }]) {
  const [ann, store] = await Promise.all([server.signUp({ balance: '100.00' }), server.openStore(items)]);
  const orderAll = (basket = {}) =>
    orderLines(
      ann,
      store.products.map((product) => [product]),
      basket,
    );
  return { ann, store, products: store.products, orderAll };
}

describe('a short line', () => {
  test('paid 30.00, 10.00 short: 20.00 in the app, at the desk, on the receipt and in the report', async () => {
    const { ann, store, products, orderAll } = await setScene();
    const order = await orderAll();
    expect(await ok(pick(server, order, [line(products[1], 0)]))).toMatchObject({ status: 'Confirmed', refunds: [] });

    const figures = { total: '30.00', finalTotal: '20.00', refundable: '20.00', paymentState: 'paid' };
    expect(await handOver(server, order)).toMatchObject(figures);
    expect(await ok(ann.call(`GET /orders/${order.id}`))).toMatchObject({
      ...figures,
      lines: [
        { qty: 1, pickedQty: 1, finalAmount: '20.00' },
        { qty: 1, pickedQty: 0, finalAmount: '0.00' },
      ],
      refunds: [{ amount: '10.00', cause: 'picking', state: 'refunded' }],
    });
    expect(await ann.balance()).toBe('80.00');
    expect(await receiptOf(ann, order)).toMatchObject({ total: '20.00', refunds: [] });
    expect(await reportOf(server, store)).toMatchObject({
      sales: '20.00',
      refunds: '0.00',
      byMethod: { wallet: '20.00' },
    });
    expect(await countsOf(server, products[0])).toEqual([49, 0, 49]);
    expect(await countsOf(server, products[1])).toEqual([50, 0, 50]);
  });

  test('can empty its shelf', async () => {
    const { ann, products } = await setScene();
    const order = await orderLines(ann, [[products[0], 3]]);
    await ok(pick(server, order, [line(products[0], 1, { shelfEmpty: true })]));
    expect(await countsOf(server, products[0])).toEqual([1, 3, 0]);
    await makeReady(server, order);
    expect(await countsOf(server, products[0])).toEqual([0, 0, 0]);
  });

  test('on every line of a delivery: it cannot go out, and closing returns the fee too', async () => {
    const { ann, store, products, orderAll } = await setScene();
    const order = await orderAll({ mode: 'delivery', addressId: (await ann.addAddress(4)).id });
    await ok(
      pick(
        server,
        order,
        products.map((product) => line(product, 0)),
      ),
    );
    expect(outcome(await server.moveOrder(order, 'OutForDelivery'))).toBe('409 illegal_move');
    expect(await ok(close(server, order, { reason: 'cannot_supply', refund: false }))).toMatchObject({
      status: 'Confirmed',
      current: false,
      paymentState: 'refunded',
      refunds: [{ amount: '34.00' }],
    });
    expect(await ann.balance()).toBe('100.00');
    expect(await countsOf(server, products[0])).toEqual([50, 0, 50]);
    expect(await reportOf(server, store)).toMatchObject({ sales: '0.00', refunds: '0.00' });
  });
});

test.each([
  ['300 g', '2.00', 270, '1.80', '98.20'],
  ['300 g', '2.00', 330, '2.00', '98.00'],
  ['500 g', '5.00', 460, '4.60', '95.40'],
  ['1 kg', '12.90', 437, '5.64', '94.36'],
])('the last pack, %s for %s, weighs %i g and costs %s', async (unit, costPrice, grams, finalAmount, balance) => {
  const { ann, products, orderAll } = await setScene([{ unit, costPrice, soldByWeight: true, stock: 1 }]);
  const order = await orderAll();
  await ok(pick(server, order, [line(products[0], 1, { grams })]));
  expect((await makeReady(server, order)).lines).toMatchObject([{ grams, finalAmount }]);
  expect((await receiptOf(ann, order)).lines).toMatchObject([{ grams, finalAmount }]);
  expect(await ann.balance()).toBe(balance);
  expect(await countsOf(server, products[0])).toEqual([0, 0, 0]);
});

describe('a substitute', () => {
  const swap = (product, other, qty = 1) => [line(product, 1, { substitute: line(other, qty) })];

  test.each([
    ['3.00', 1, '7.00'],
    ['9.00', 1, '8.00'],
    ['3.00', 2, '8.00'],
  ])('at %s × %i, for one of two at 4.00, makes the line %s', async (costPrice, qty, finalTotal) => {
    const {
      ann,
      products: [apples, pears],
    } = await setScene([{}, { name: 'Pears', costPrice }]);
    const order = await orderLines(ann, [[apples, 2]], { substitutes: true });
    expect(await ok(pick(server, order, swap(apples, pears, qty)))).toMatchObject({
      finalTotal,
      lines: [{ substitute: { name: 'Pears', qty } }],
    });
    expect(await countsOf(server, pears)).toEqual([50, qty, 50 - qty]);
    await makeReady(server, order);
    expect([await countsOf(server, apples), await countsOf(server, pears)]).toEqual([
      [49, 0, 49],
      [50 - qty, 0, 50 - qty],
    ]);
  });

  test('needs a yes, a product of the same store, and no new or unknown allergen', async () => {
    const {
      ann,
      products: [bread, ...others],
    } = await setScene([
      { allergens: ['milk'], mayContain: ['eggs'] },
      { allergens: ['milk', 'eggs'] },
      { allergens: [], mayContain: ['fish'] },
      { allergens: null },
      { allergens: [], active: false },
      { allergens: [], mayContain: ['milk', 'eggs'] },
    ]);
    const [elsewhere] = (await server.openStore([{ allergens: [] }])).products;
    const order = await orderLines(ann, [[bread, 2]], { substitutes: true });
    const reasons = [];
    for (const other of [elsewhere, ...others])
      reasons.push((await pick(server, order, swap(bread, other))).body.error?.reason);
    expect(reasons).toEqual([
      'not_for_sale',
      'adds_allergen',
      'adds_allergen',
      'allergens_unknown',
      'not_for_sale',
      undefined,
    ]);

    const unasked = await orderLines(ann, [[bread, 2]]);
    expect(outcome(await pick(server, unasked, swap(bread, others.at(-1))))).toBe('422 substitute_refused');
  });
});

describe('a pick', () => {
  test('can be corrected until the order is ready, but not from an old version', async () => {
    const { products, orderAll } = await setScene();
    const order = await orderAll();
    await ok(pick(server, order, [line(products[1], 0)]));
    const body = { version: order.version, lines: [], status: 'ReadyForPickup' };
    for (const step of ['pick', 'status']) {
      expect(outcome(await server.staff(`POST /staff/orders/${order.id}/${step}`, { body }))).toBe('409 order_changed');
    }
    expect((await ok(pick(server, order, []))).finalTotal).toBe('30.00');
    expect((await makeReady(server, order)).refunds).toEqual([]);
    expect(outcome(await pick(server, order, []))).toBe('409 illegal_move');
  });

  test('keeps each tick, allows a repeat, and refuses only a tick that would overwrite an unseen one', async () => {
    const {
      products: [first, second],
      orderAll,
    } = await setScene();
    const order = await orderAll();
    const ticks = async () => (await reload(server, order)).lines.map(({ pickedQty }) => pickedQty);
    await ok(tick(server, order, line(first, 1)));
    expect(await ticks()).toEqual([1, null]);
    await ok(tick(server, order, line(second, 0)));
    const seen = await ok(tick(server, order, line(second, 0)));
    expect(outcome(await tick(server, order, line(second, 1)))).toBe('409 order_changed');
    await ok(tick(server, seen, line(first, null)));
    expect(await ticks()).toEqual([null, 0]);
  });

  test('names the field that is wrong, and changes nothing', async () => {
    const {
      products: [product],
      orderAll,
    } = await setScene();
    const order = await orderAll();
    for (const [field, ...lines] of [
      ['lines.0.qty', line(product, 2)],
      ['lines.0.grams', line(product, 1, { grams: 900 })],
      ['lines.0.productId', line(order, 1)],
      ['lines.1.productId', line(product, 0), line(product, 1)],
    ]) {
      expect((await pick(server, order, lines)).body.error.fields).toEqual({ [field]: 'invalid' });
    }
    expect(await reload(server, order)).toMatchObject({ version: order.version, status: 'Processing' });
  });
});

describe('an unpaid order', () => {
  test('with a code made for 30.00, then picked at 20.00, pays 20.00', async () => {
    const { ann, products, orderAll } = await setScene();
    const [shown, scanned] = [await orderAll({ payment: QR }), await orderAll({ payment: QR })];
    const [payCode, request] = [
      await ok(makePayCode(ann, shown)),
      await askForPayment(server, { orderId: scanned.id }),
    ];
    for (const order of [shown, scanned]) await ok(pick(server, order, [line(products[1], 0)]));
    expect((await makeReady(server, shown)).due).toBe('20.00');
    await ok(redeem(server, payCode.qr));
    await ok(payRequest(ann, request));
    expect(await ann.balance()).toBe('60.00');
    expect(outcome(await pick(server, scanned, []))).toBe('409 illegal_move');
  });

  test('never pays more than its code showed', async () => {
    const { ann, products, orderAll } = await setScene();
    const order = await orderAll({ payment: QR });
    await ok(pick(server, order, [line(products[1], 0)]));
    const payCode = await ok(makePayCode(ann, order));
    await ok(pick(server, order, []));
    expect(outcome(await redeem(server, payCode.qr))).toBe('410 qr_expired');
  });

  test('that is settled for less while its card is charged gets the difference back', async () => {
    const { ann, products, orderAll } = await setScene();
    const order = await orderAll({ payment: QR });
    const payCode = await ok(makePayCode(ann, order, byCard(await testCard(ann, 'pays'))));
    const { held, release } = holdNextCharge(server);
    const redeeming = ok(redeem(server, payCode.qr));
    await held;
    await ok(pick(server, order, [line(products[1], 0)]));
    await makeReady(server, order);
    release();
    const { paymentRef } = await redeeming;
    await server.ctx.jobs.runDue();
    expect(await movementsOf(server, paymentRef)).toEqual(['charge 3000', 'refund 1000']);
  });
});

test('staff see who ordered, the door and the note, until the account is deleted', async () => {
  const { ann, orderAll } = await setScene();
  const { id: addressId, lat } = await ann.addAddress(4, { line2: 'Flat 2', note: 'Ring twice' });
  const order = await orderAll({ mode: 'delivery', addressId, note: ' Green ones, please ' });
  expect(order).not.toHaveProperty('shopper');
  expect(await handOver(server, order)).toMatchObject({
    shopper: { name: 'Ann', email: ann.email, phone: null },
    address: { line2: 'Flat 2', note: 'Ring twice', lat },
    note: 'Green ones, please',
    substitutes: false,
  });
  await deleteAccount(ann);
  expect(await reload(server, order)).toMatchObject({ shopper: null, address: null, note: null });
});
