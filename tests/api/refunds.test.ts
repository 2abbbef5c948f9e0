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
  retry,
  shopperAndApples,
  testCard,
  WALLET,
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
  refund,
  reportOf,
} from '../support/picking';
import { movementsOf } from '../support/processor-books';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

/** An order of 5 × 4.00 that is ready for pickup. */
async function readyOrder(paymentOf = async (_ann) => WALLET) {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const order = await makeReady(server, await ok(ann.order(apples, { qty: 5, payment: await paymentOf(ann) })));
  return { ann, apples, order, store: { id: apples.storeId } };
}

describe('a refund', () => {
  test('of 12.00 from 20.00, sent twice, is made once and leaves 8.00', async () => {
    const { ann, order } = await readyOrder();
    for (let sent = 0; sent < 2; sent += 1) {
      expect(await refund(server, order, { amount: '12.00' }, order.id)).toMatchObject({
        status: 201,
        body: { refundable: '8.00', paymentState: 'paid', refunds: [{ amount: '12.00', reason: 'Bruised' }] },
      });
    }
    expect(outcome(await refund(server, order, { amount: '1.00' }, order.id))).toBe('422 key_reused');
    expect((await refund(server, order, { amount: '8.01' })).body.error).toMatchObject({
      code: 'refund_too_large',
      refundable: '8.00',
    });
    expect((await ok(refund(server, order, { amount: '8.00' }))).paymentState).toBe('refunded');
    expect(await ann.balance()).toBe('20.00');
    await ok(server.moveOrder(order, 'Completed'));
  });

  test('of lines gives back what each unit cost, each unit once', async () => {
    const ann = await server.signUp({ balance: '20.00' });
    const [cheese, other] = (await server.openStore([{ soldByWeight: true }, { costPrice: '3.00' }])).products;
    const order = await orderLines(ann, [[cheese, 4]], { substitutes: true });
    await ok(pick(server, order, [line(cheese, 3, { grams: 2500, substitute: line(other, 1) })]));
    await handOver(server, order);
    for (const units of [line(other, 1), line(cheese, 1)]) await ok(refund(server, order, { lines: [units] }));
    expect(outcome(await refund(server, order, { lines: [line(other, 1)] }))).toBe('409 refund_too_large');
    const { refunds, paymentState } = await ok(refund(server, order, { lines: [line(cheese, 2)] }));
    expect([paymentState, ...refunds.map(({ amount }) => amount)]).toEqual([
      'refunded',
      '3.00',
      '3.00',
      '3.33',
      '6.67',
    ]);
  });

  test('goes to the card that paid, even after the account is deleted', async () => {
    const { ann, order } = await readyOrder(async (shopper) => byCard(await testCard(shopper, 'pays')));
    await ok(server.moveOrder(order, 'Completed'));
    await ok(refund(server, order, { amount: '1.00', reason: 'Ann phoned' }));
    await deleteAccount(ann);
    await ok(refund(server, order, { amount: '1.00', reason: 'Ann wrote' }));
    await server.ctx.jobs.runDue();
    expect(await movementsOf(server, order.paymentRef)).toEqual(['charge 2000', 'refund 100', 'refund 100']);
    expect((await reload(server, order)).refunds).toMatchObject(Array(2).fill({ reason: 'staff', state: 'refunded' }));
  });

  test('of a till payment is handed back at the till', async () => {
    const { ann, order, store } = await readyOrder(async () => QR);
    expect(outcome(await refund(server, order, { amount: '5.00' }))).toBe('409 refund_too_large');
    await ok(server.staff(`POST /staff/orders/${order.id}/till-payment`));
    await ok(server.moveOrder(order, 'Completed'));
    expect((await ok(refund(server, order, { amount: '5.00' }))).refunds).toMatchObject([{ state: 'refunded' }]);
    expect(await ann.balance()).toBe('20.00');
    expect((await reportOf(server, store)).byMethod).toEqual({ wallet: '0.00', card: '0.00', till: '15.00' });
  });

  test('is refused when it is unclear, empty or too early', async () => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const order = await ok(ann.order(apples));
    expect(outcome(await refund(server, order, { amount: '1.00' }))).toBe('409 illegal_move');
    await handOver(server, order);
    for (const what of [
      {},
      { amount: '0.00' },
      { amount: '1.00', lines: [line(apples, 1)] },
      { lines: [line(order, 1)] },
    ]) {
      expect(outcome(await refund(server, order, what))).toBe('400 invalid');
    }
  });

  test('is handed back at the till once the wallet that paid has been closed', async () => {
    const { ann, order, store } = await readyOrder();
    await ok(server.moveOrder(order, 'Completed'));
    await ok(refund(server, order, { amount: '2.00' }));
    await deleteAccount(ann);
    expect((await ok(refund(server, order, { amount: '1.00' }))).refundable).toBe('17.00');
    expect((await reportOf(server, store)).byMethod).toEqual({ wallet: '18.00', card: '0.00', till: '-1.00' });
  });
});

describe('a closed order', () => {
  test.each([
    [{ refund: true, restock: true }, '20.00', 50, '0.00'],
    [{ refund: false, restock: false }, '0.00', 45, '20.00'],
  ])('with %j keeps its status and blocks no deletion', async (choices, balance, shelf, sales) => {
    const { ann, apples, order, store } = await readyOrder();
    expect(await ok(close(server, order, choices))).toMatchObject({
      status: 'ReadyForPickup',
      current: false,
      closedReason: 'not_collected',
    });
    expect([await close(server, order), await server.moveOrder(order, 'Completed')].map(outcome)).toEqual(
      Array(2).fill('409 illegal_move'),
    );
    expect(await ann.balance()).toBe(balance);
    expect(await countsOf(server, apples)).toEqual([shelf, 0, shelf]);
    expect(await reportOf(server, store)).toMatchObject({ sales, takings: sales });
    await deleteAccount(ann);
  });

  test('that was partly refunded before comes to nothing in the report', async () => {
    const { order, store } = await readyOrder();
    await ok(refund(server, order, { amount: '3.00' }));
    await ok(close(server, order));
    expect(await reportOf(server, store)).toMatchObject({ sales: '20.00', refunds: '20.00', takings: '0.00' });
  });

  test.each([false, true])('cannot be paid in any way (its payment had failed: %s)', async (hadFailed) => {
    const { ann, order } = await readyOrder(async () => QR);
    const payCode = await ok(makePayCode(ann, order));
    if (hadFailed) await ok(server.moveOrder(order, 'PaymentFailed'));
    expect((await ok(close(server, order))).due).toBe('0.00');
    const tries = [
      retry(ann, order, WALLET),
      redeem(server, payCode.qr),
      makePayCode(ann, order),
      server.staff(`POST /staff/orders/${order.id}/till-payment`),
    ];
    expect((await Promise.all(tries)).map(({ status }) => status)).toEqual([409, 409, 409, 409]);
    expect(await ann.balance()).toBe('20.00');
  });
});

describe('the receipt', () => {
  test('of 437 g at 12.90 a kilo with 7% inside has 0.37 VAT, whatever is edited later', async () => {
    const ann = await server.signUp({ balance: '20.00' });
    const store = await server.openStore([{ costPrice: '12.90', soldByWeight: true, vatRate: 7 }]);
    const order = await ok(ann.order(store.products[0]));
    await store.stock([{ sku: 'SKU-0', costPrice: '15.00', vatRate: 19, unit: '500 g' }]);
    await ok(pick(server, order, [line(store.products[0], 1, { grams: 437 })]));
    await handOver(server, order);
    expect(await receiptOf(ann, order)).toMatchObject({
      total: '5.64',
      vat: [{ rate: 7, gross: '5.64', vat: '0.37' }],
    });
  });

  test('keeps goods, deposit and fee at their own rates, and lists a refund with its own VAT', async () => {
    const ann = await server.signUp({ balance: '20.00' });
    const store = await server.openStore([{ costPrice: '1.32', deposit: '0.25', vatRate: 7 }], { feeVatRate: 19 });
    const order = await orderLines(ann, [[store.products[0], 6]], {
      mode: 'delivery',
      addressId: (await ann.addAddress(4)).id,
    });
    await ok(server.staff(`PATCH /staff/stores/${store.id}`, { body: { feeVatRate: 0, depositVatRate: 19 } }));
    await handOver(server, order);
    await ok(refund(server, order, { lines: [line(store.products[0], 1)] }));

    const unstated = (gross) => ({ rate: null, gross, vat: null });
    const fee = { rate: 19, gross: '4.00', vat: '0.64' };
    expect(await receiptOf(ann, order)).toMatchObject({
      total: '11.92',
      deposit: '1.50',
      deliveryFee: '4.00',
      vat: [{ rate: 7, gross: '6.42', vat: '0.42' }, fee, unstated('1.50')],
      refunds: [{ amount: '1.32', vat: [{ rate: 7, gross: '1.07', vat: '0.07' }, unstated('0.25')] }],
    });
    await ok(payRequest(ann, await askForPayment(server, { storeId: store.id, amount: '2.00' })));
    expect(await reportOf(server, store)).toMatchObject({
      sales: '13.92',
      fees: '4.00',
      deposits: '1.50',
      withoutOrder: '2.00',
      refunds: '1.32',
      depositsRefunded: '0.25',
      vat: [{ rate: 7, gross: '5.35', vat: '0.35' }, fee, unstated('3.25')],
      byMethod: { wallet: '12.60' },
    });
  });
});

test("an order completed at 00:30 in the store's zone counts on that day, and its refund on its own", async () => {
  const ann = await server.signUp({ balance: '20.00' });
  const store = await server.openStore([{}], { timeZone: 'Asia/Tokyo' });
  const order = await ok(ann.order(store.products[0]));
  const day = (offset) => new Date(Date.parse(order.createdAt) + offset * 86_400_000).toISOString().slice(0, 10);
  await server.advanceClock(Math.round((Date.parse(`${day(2)}T00:30+09:00`) - server.ctx.clock.now()) / 1000));
  await handOver(server, order);
  await server.advanceClock(86_400);
  await ok(refund(server, order, { amount: '1.00' }));
  const reports = await Promise.all([1, 2, 3].map((offset) => reportOf(server, store, day(offset), day(offset))));
  expect(reports.map(({ takings }) => takings)).toEqual(['0.00', '4.00', '-1.00']);
  const takings = async (from, to) => (await reportOf(server, store, day(from), day(to))).takings;
  expect(await Promise.all([1, 2, 3, 9].map((to) => takings(-5, to)))).toEqual(['0.00', '4.00', '3.00', '3.00']);
  expect(await Promise.all([2, 3, 4].map((from) => takings(from, 9)))).toEqual(['3.00', '-1.00', '0.00']);
});

test("a deleted shopper's sales leave the report when the retention period ends", async () => {
  const { ann, order, store } = await readyOrder(async (shopper) => byCard(await testCard(shopper, 'pays')));
  await ok(server.moveOrder(order, 'Completed'));
  await deleteAccount(ann);
  expect((await reportOf(server, store)).sales).toBe('20.00');
  await server.advanceClock(11 * 365 * 86_400);
  expect((await reportOf(server, store)).sales).toBe('0.00');
});
