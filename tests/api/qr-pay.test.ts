import { afterEach, describe, expect, test } from 'vitest';
import { accountSteps, outcome } from '../support/accounts';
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
  testCard,
  timelineOf,
  WALLET,
} from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

const till = (order) => server.staff(`POST /staff/orders/${order.id}/till-payment`);
const stateOf = async ({ reference }) => (await ok(server.staff(`GET /staff/payment-requests/${reference}`))).state;

async function qrOrder(balance = '20.00') {
  const { ann, apples } = await shopperAndApples(server, balance);
  return { ann, order: await ok(ann.order(apples, { payment: QR })) };
}

describe("a shopper's pay-code", () => {
  test('pays once, when staff redeem it, and a cancellation refunds what paid', async () => {
    const { ann, order } = await qrOrder();
    const code = await ok(makePayCode(ann, order));
    expect(code).toMatchObject({ amount: '4.00', qr: `storedelivery://pay/${code.reference}` });
    expect(await ann.balance()).toBe('20.00');

    expect(await ok(redeem(server, `${code.qr}\n`))).toMatchObject({
      paymentMethod: 'qr',
      paymentState: 'paid',
      paidWith: 'wallet',
    });
    expect(outcome(await redeem(server, code.reference))).toBe('409 qr_used');
    expect(outcome(await makePayCode(ann, order))).toBe('409 not_payable');
    expect(await ann.balance()).toBe('16.00');
    await ok(cancel(ann, order));
    expect(await ann.balance()).toBe('20.00');
  });

  test('moves no money when forged, replaced, expired, or its order is cancelled', async () => {
    const { ann, order } = await qrOrder();
    const [replaced, expiring] = [await ok(makePayCode(ann, order)), await ok(makePayCode(ann, order))];
    expect(outcome(await redeem(server, 'storedelivery://pay/0123456789abcdef'))).toBe('404 qr_unknown');
    expect(outcome(await redeem(server, replaced.qr))).toBe('410 qr_expired');
    expect(outcome(await payRequest(ann, expiring))).toBe('404 qr_unknown');
    await server.advanceClock(301);
    expect(outcome(await redeem(server, expiring.qr))).toBe('410 qr_expired');

    const last = await ok(makePayCode(ann, order));
    await ok(cancel(ann, order));
    expect(outcome(await redeem(server, last.qr))).toBe('409 not_payable');
    expect(await ann.balance()).toBe('20.00');
  });

  test('needs a proof and enough money, and a declined card leaves the order as it was', async () => {
    const { ann, order } = await qrOrder('1.00');
    const payment = byCard(await testCard(ann, 'declines'));
    const withProof = (proof) => ann.call(`POST /orders/${order.id}/pay-code`, { body: { payment, proof } });
    expect(outcome(await makePayCode(ann, order))).toBe('402 wallet_too_low');
    expect(outcome(await withProof({ password: 'not the password' }))).toBe('422 password_wrong');

    const { deviceSecret } = await accountSteps(server).deviceSecret(ann, 'pin');
    expect(outcome(await redeem(server, (await ok(withProof({ deviceSecret }))).qr))).toBe('402 card_declined');
    expect(await reload(server, order)).toMatchObject({ status: 'Processing', paymentState: 'unpaid', card: null });
  });
});

describe("a store's request", () => {
  test('for an order shows its store and amount, and can be paid another way after a decline', async () => {
    const { ann, order } = await qrOrder();
    const request = await askForPayment(server, { orderId: order.id });
    const shown = await ok(ann.call(`GET /payment-requests/${request.reference}`));
    expect(shown).toMatchObject({ storeName: 'Corner Market', amount: '4.00', orderNumber: order.number });
    expect(outcome(await redeem(server, request.qr))).toBe('404 qr_unknown');
    expect(outcome(await payRequest(ann, request, byCard(await testCard(ann, 'declines'))))).toBe('402 card_declined');
    expect(await stateOf(request)).toBe('open');

    expect(await ok(payRequest(ann, request, byCard(await testCard(ann, 'paysLate'))))).toEqual({
      pending: true,
      orderId: order.id,
    });
    expect(await stateOf(request)).toBe('pending');
    await server.advanceClock(10);
    expect(await stateOf(request)).toBe('paid');
    expect(await reload(server, order)).toMatchObject({ paymentState: 'paid', paidWith: 'card' });
  });

  test('on its own is paid once, and not after five minutes', async () => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const ask = (amount) => askForPayment(server, { storeId: apples.storeId, amount });
    const [request, tooMuch] = [await ask('2.50'), await ask('25')];
    for (let count = 0; count < 2; count += 1) {
      expect(await ok(payRequest(ann, request, WALLET, 'once'))).toEqual({ pending: false, orderId: null });
    }
    expect(outcome(await payRequest(ann, request))).toBe('409 qr_used');
    expect(outcome(await payRequest(ann, tooMuch))).toBe('402 wallet_too_low');
    await server.advanceClock(301);
    expect(outcome(await payRequest(ann, tooMuch))).toBe('410 qr_expired');
    expect([await ann.balance(), await stateOf(request), await stateOf(tooMuch)]).toEqual(['17.50', 'paid', 'expired']);
  });
});

describe('at handover', () => {
  test('an unpaid order cannot be completed until the till has been paid', async () => {
    const { ann, order } = await qrOrder();
    expect(outcome(await till(order))).toBe('409 not_payable');
    await ok(server.moveOrder(order, 'ReadyForPickup'));
    expect(outcome(await server.moveOrder(order, 'Completed'))).toBe('409 illegal_move');

    expect(await ok(till(order))).toMatchObject({ paymentState: 'paid', paidWith: 'till' });
    expect(outcome(await till(order))).toBe('409 not_payable');
    await ok(server.moveOrder(order, 'Completed'));
    expect(await ann.balance()).toBe('20.00');
  });

  test('when nobody pays staff fail the order, and a retry restores its status', async () => {
    const { ann, order } = await qrOrder();
    await ok(server.moveOrder(order, 'ReadyForPickup'));
    await ok(server.moveOrder(order, 'PaymentFailed'));
    const paid = await ok(retry(ann, order, byCard(await ann.addCard())));
    expect(timelineOf(paid).slice(-3)).toEqual(['ReadyForPickup', 'PaymentFailed', 'ReadyForPickup']);
    expect(paid).toMatchObject({ paymentState: 'paid', paidWith: 'card' });
  });
});
