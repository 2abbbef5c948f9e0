import { afterEach, describe, expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { answerBank } from '../support/bank';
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
  topUp,
  WALLET,
} from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

const cardPayments = async (shopper) => (await ok(shopper.call('GET /card-payments'))).items;
const cardsOf = async (shopper) => (await ok(shopper.call('GET /cards'))).items;

describe('3-D Secure', () => {
  test("a top-up waits for the bank, and the browser's return alone settles nothing", async () => {
    const ann = await server.signUp();
    const { status, body } = await topUp(ann, await testCard(ann, 'needsChallenge'), '10.00', 'key');
    expect(status).toBe(202);
    const [{ id }] = await cardPayments(ann);
    expect((await server.app.inject(`/payment-return/${id}?outcome=approve`)).body).toContain('has not answered yet');
    await server.advanceClock(60);
    expect(await ok(ann.call('POST /request-keys/key/settle'))).toMatchObject({
      outcome: 'pending',
      paymentAction: body.paymentAction,
    });
    expect(await ann.balance()).toBe('0.00');

    const { location } = (await answerBank(server, body.paymentAction, 'approve')).headers;
    expect((await server.app.inject(new URL(location).pathname)).body).toContain('Payment complete');
    expect(await ann.balance()).toBe('10.00');
  });

  test('a refused order fails, and is paid by an approved second try', async () => {
    const { ann, apples } = await shopperAndApples(server);
    const payment = byCard(await testCard(ann, 'needsChallenge'));
    const order = await ok(ann.order(apples, { payment }));
    await answerBank(server, order.paymentAction, 'fail');
    await server.advanceClock(6);
    expect(await reload(server, order)).toMatchObject({ status: 'PaymentFailed', paymentState: 'unpaid' });
    await answerBank(server, (await ok(retry(ann, order, payment))).paymentAction, 'approve');
    await server.advanceClock(6);
    expect(await reload(server, order)).toMatchObject({ status: 'Processing', paymentState: 'paid' });
  });

  test('after 15 minutes it has failed, and a late success is refunded', async () => {
    const { ann, apples } = await shopperAndApples(server, '4.00');
    const card = await testCard(ann, 'needsChallenge');
    const order = await ok(ann.order(apples, { payment: byCard(card) }));
    const added = await ok(topUp(ann, card, '10.00'));
    await server.advanceClock(880);
    expect((await reload(server, order)).paymentState).toBe('pending');
    await server.advanceClock(21);
    await ann.refresh();
    await ok(retry(ann, order, WALLET));

    for (const { paymentAction } of [order, added]) await answerBank(server, paymentAction, 'approve');
    await server.advanceClock(60);
    expect((await cardPayments(ann)).map((each) => each.outcome)).toEqual(['returned', 'returned', 'done']);
    expect(await reload(server, order)).toMatchObject({ paymentState: 'paid', paidWith: 'wallet' });
    expect(await ann.balance()).toBe('0.00');
    expect((await ok(server.staff('GET /staff/payouts'))).items).toEqual([]);
  });

  test('a late refusal leaves alone an order that another card has paid', async () => {
    const { ann, apples } = await shopperAndApples(server);
    const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'needsChallenge')) }));
    await server.advanceClock(901);
    await ann.refresh();
    await ok(retry(ann, order, byCard(await ann.addCard())));
    await answerBank(server, order.paymentAction, 'fail');
    await server.advanceClock(60);
    expect(await reload(server, order)).toMatchObject({ status: 'Processing', paymentState: 'paid' });
  });

  test("a store's request is pending for staff until the shopper has confirmed", async () => {
    const { ann, apples } = await shopperAndApples(server);
    const request = await askForPayment(server, { storeId: apples.storeId, amount: '6.50' });
    const state = async () => (await ok(server.staff(`GET /staff/payment-requests/${request.reference}`))).state;
    const { paymentAction } = await ok(payRequest(ann, request, byCard(await testCard(ann, 'needsChallenge'))));
    expect(await state()).toBe('pending');
    await answerBank(server, paymentAction, 'approve');
    await server.advanceClock(6);
    expect(await state()).toBe('paid');
    expect(await cardPayments(ann)).toMatchObject([
      { outcome: 'done', amount: '6.50', storeName: 'Corner Market', card: { last4: '3184' } },
    ]);
  });
});

test('a card that is entered twice is saved once, and still pays', async () => {
  const ann = await server.signUp();
  const [card] = await Promise.all([ann.addCard(), ann.addCard()]);
  await server.advanceClock(6);
  expect(await cardsOf(ann)).toMatchObject([{ id: card.id, isDefault: true }]);
  expect((await topUp(ann, card, '5.00')).status).toBe(201);
});

test('a declined card stops being the default', async () => {
  const ann = await server.signUp();
  await topUp(ann, await testCard(ann, 'declines'), '5.00');
  expect(await cardsOf(ann)).toMatchObject([{ isDefault: false, declined: true }]);
  await ann.addCard();
  expect(await cardsOf(ann)).toMatchObject([{ last4: '4242', isDefault: true }, { last4: '0002' }]);
});

test('a withdrawn pay-code takes nothing, and one that fails tells the shopper why', async () => {
  const { ann, apples } = await shopperAndApples(server, '4.00');
  const order = await ok(ann.order(apples, { payment: QR }));
  const first = await ok(makePayCode(ann, order));
  expect(outcome(await (await server.signUp()).call(`DELETE /pay-codes/${first.reference}`))).toBe('404 qr_unknown');
  await ok(ann.call(`DELETE /pay-codes/${first.reference}`));
  expect(outcome(await redeem(server, first.qr))).toBe('410 qr_expired');

  const second = await ok(makePayCode(ann, order));
  await ok(ann.order(apples));
  expect(outcome(await redeem(server, second.qr))).toBe('402 wallet_too_low');
  expect(await ok(ann.call(`GET /pay-codes/${second.reference}`))).toEqual({
    state: 'expired',
    failure: 'wallet_too_low',
  });
});
