import { afterEach, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import {
  askForPayment,
  brokenRules,
  byCard,
  cancel,
  makePayCode,
  payRequest,
  QR,
  redeem,
  reload,
  retry,
  shopperAndApples,
  stockOf,
  testCard,
  topUp,
  WALLET,
} from '../support/money';
import { movementsOf } from '../support/processor-books';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const outcomes = (replies) => replies.map(outcome).sort();
const many = (count, value) => Array(count).fill(value);

test('stock 1, 20 buyers at once: one order, and 19 are not charged', async () => {
  const [last] = (await server.openStore([{ stock: 1 }])).products;
  const buyers = await times(20, () => server.signUp({ balance: '10.00' }));
  const replies = await Promise.all(buyers.map((buyer) => buyer.order(last)));

  expect(outcomes(replies)).toEqual(['201', ...many(19, '409 quote_changed')]);
  expect((await Promise.all(buyers.map((buyer) => buyer.balance()))).sort()).toEqual([...many(19, '10.00'), '6.00']);
  expect(await stockOf(server, last)).toBe(0);
});

test('wallet 10.00, many 8.00 orders at once: one is paid', async () => {
  const { products } = await server.openStore(many(10, { costPrice: '8.00' }));
  const ann = await server.signUp({ balance: '10.00' });
  expect(outcomes(await times(10, (index) => ann.order(products[index])))).toEqual([
    '201',
    ...many(9, '402 wallet_too_low'),
  ]);
  expect(await ann.balance()).toBe('2.00');
});

test('one key sent many times at once: one order, one charge, one top-up', async () => {
  const { ann, apples } = await shopperAndApples(server);
  const card = await ann.addCard();
  const orders = await times(8, () => ok(ann.order(apples, { key: 'order', payment: byCard(card) })));
  expect(orders).toEqual(many(8, { ...orders[0], paymentState: 'paid' }));
  expect(await movementsOf(server, orders[0].paymentRef)).toEqual(['charge 400']);
  expect(await stockOf(server, apples)).toBe(49);

  expect(await times(8, () => ok(topUp(ann, card, '5.00', 'top-up')))).toEqual(
    many(8, { balance: '5.00', pending: false }),
  );
  expect(await ann.balance()).toBe('5.00');
});

test('cancel many times at once: one refund', async () => {
  const { ann, apples } = await shopperAndApples(server, '10.00');
  const order = await ok(ann.order(apples));
  expect(outcomes(await times(8, () => cancel(ann, order)))).toEqual(['200', ...many(7, '409 not_cancellable')]);
  expect([await ann.balance(), await stockOf(server, apples)]).toEqual(['10.00', 50]);
});

test('cancel racing Confirmed: exactly one of the two wins', async () => {
  const { ann, apples } = await shopperAndApples(server, '100.00');
  let kept = 0;
  for (let round = 0; round < 12; round += 1) {
    const order = await ok(ann.order(apples));
    const replies = await Promise.all([server.moveOrder(order, 'Confirmed'), cancel(ann, order)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await reload(server, order)).toMatchObject(replies.find(({ status }) => status === 200).body);
    if (replies[0].status === 200) kept += 1;
  }
  expect([await ann.balance(), await stockOf(server, apples)]).toEqual([(100 - 4 * kept).toFixed(2), 50 - kept]);
});

test('a failed order retried by wallet and card at once is paid once', async () => {
  const { ann, apples } = await shopperAndApples(server, '50.00');
  const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'declines')) }));
  const payments = [WALLET, byCard(await ann.addCard())];
  expect(outcomes(await times(8, (index) => retry(ann, order, payments[index % 2])))).toEqual([
    '200',
    ...many(7, '409 not_payable'),
  ]);
});

test('pay-code, request and till at once pay an order once', async () => {
  const { ann, apples } = await shopperAndApples(server, '50.00');
  const order = await ok(ann.order(apples, { payment: QR }));
  await ok(server.moveOrder(order, 'ReadyForPickup'));
  const [code, request] = [await ok(makePayCode(ann, order)), await askForPayment(server, { orderId: order.id })];
  const till = () => server.staff(`POST /staff/orders/${order.id}/till-payment`);
  const replies = await Promise.all([
    payRequest(ann, request),
    redeem(server, code.qr),
    redeem(server, code.qr),
    till(),
    till(),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
});

test("several shoppers pay one store's request at once: one is charged", async () => {
  const shoppers = await times(6, () => server.signUp({ balance: '10.00' }));
  const request = await askForPayment(server, { storeId: (await server.openStore()).id, amount: '3.00' });
  expect(outcomes(await Promise.all(shoppers.map((shopper) => payRequest(shopper, request))))).toEqual([
    '200',
    ...many(5, '409 qr_used'),
  ]);
});

test('many QR orders at once stop at three', async () => {
  const { ann, apples } = await shopperAndApples(server);
  expect(outcomes(await times(8, () => ann.order(apples, { payment: QR })))).toEqual([
    ...many(3, '201'),
    ...many(5, '409 too_many_unpaid'),
  ]);
});

test('baskets in opposite orders, placed and cancelled at once, never deadlock', async () => {
  const { products } = await server.openStore(many(6, { costPrice: '1.00' }));
  const lines = products.map(({ id }) => ({ productId: id, qty: 1, priceSnapshot: '1.00' }));
  await times(8, async (index) => {
    const shopper = await server.signUp({ balance: '10.00' });
    const basket = { lines: index % 2 ? lines : lines.toReversed(), expectedTotal: '6.00' };
    for (let round = 0; round < 4; round += 1) await ok(cancel(shopper, await ok(shopper.order(products[0], basket))));
  });
  expect(await Promise.all(products.map((product) => stockOf(server, product)))).toEqual(many(6, 50));
});
