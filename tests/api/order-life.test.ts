import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { accountSteps, outcome } from '../support/accounts';
import {
  askForPayment,
  brokenRules,
  byCard,
  cancel,
  payRequest,
  QR,
  reload,
  retry,
  shopperAndApples,
  stockOf,
  testCard,
  timelineOf,
  topUp,
  WALLET,
} from '../support/money';
import { movementsOf, processorKnows } from '../support/processor-books';
import { useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
afterEach(async () => expect(await brokenRules(server)).toEqual([]));

async function cardOrder(behaviour) {
  const { ann, apples } = await shopperAndApples(server, '20.00');
  const card = await testCard(ann, behaviour);
  return { ann, apples, card, order: await ok(ann.order(apples, { payment: byCard(card) })) };
}

describe('staff moves', () => {
  test('follow the table, fit the mode, and record a skipped Confirmed', async () => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const order = await ok(ann.order(apples));
    const refuses = async (...statuses) => {
      for (const status of statuses)
        expect(outcome(await server.moveOrder(order, status)), status).toBe('409 illegal_move');
    };
    await refuses('Processing', 'Completed', 'OutForDelivery', 'PaymentFailed');
    await ok(server.moveOrder(order, 'ReadyForPickup'));
    await refuses('Confirmed', 'Cancelled', 'PaymentFailed');
    const completed = await ok(server.moveOrder(order, 'Completed'));
    await refuses('Completed', 'Cancelled');

    expect(timelineOf(completed)).toEqual(['Processing', 'Confirmed', 'ReadyForPickup', 'Completed']);
    const { shopper, shopperBarred, ...shoppersView } = completed;
    expect(await ok(ann.call(`GET /orders/${order.id}`))).toEqual({ ...shoppersView, current: false });
  });
});

describe('cancelling', () => {
  test.each(['shopper', 'store'])('acceptance 9: by the %s refunds the wallet and returns the stock', async (who) => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const order = await ok(ann.order(apples, { qty: 2 }));
    const cancelled = await ok(who === 'store' ? server.moveOrder(order, 'Cancelled') : cancel(ann, order));

    expect(cancelled).toMatchObject({ status: 'Cancelled', paymentState: 'refunded', current: false });
    expect(outcome(await cancel(ann, order))).toBe('409 not_cancellable');
    const { balance, items } = await ok(ann.call('GET /wallet'));
    expect([balance, ...items.map(({ type, amount }) => `${type} ${amount}`)]).toEqual([
      '20.00',
      'refund 8.00',
      'payment -8.00',
      'topup 20.00',
    ]);
    expect(await stockOf(server, apples)).toBe(50);
  });

  test('acceptance 10: is refused once the order is Confirmed', async () => {
    const { ann, order } = await cardOrder('pays');
    await ok(server.moveOrder(order, 'Confirmed'));
    expect((await cancel(ann, order)).body.error).toEqual({
      code: 'not_cancellable',
      message: 'Order can no longer be cancelled',
    });
  });

  test('a refund that fails stays owed, keeps its card known, and arrives once', async () => {
    const { ann, card, order } = await cardOrder('refundFailsOnce');
    expect((await ok(cancel(ann, order))).paymentState).toBe('refund_pending');
    await ok(ann.call(`DELETE /cards/${card.id}`));
    await server.ctx.jobs.idle();
    expect((await ok(server.staff('GET /staff/payouts'))).items).toMatchObject([
      { kind: 'refund', amount: '4.00', tries: 1 },
    ]);
    expect(await processorKnows(server, card)).toBe(true);

    await server.advanceClock(31);
    expect((await reload(server, order)).paymentState).toBe('refunded');
    expect(await movementsOf(server, order.paymentRef)).toEqual(['charge 400', 'refund 400']);
    expect((await ok(server.staff('GET /staff/payouts'))).items).toEqual([]);
    expect(await processorKnows(server, card)).toBe(false);
    expect(await ann.balance()).toBe('20.00');
  });
});

describe('a charge whose outcome is unknown', () => {
  test.each([
    ['timesOut', 'Processing', 'paid'],
    ['paysLate', 'Processing', 'paid'],
    ['declinesLate', 'PaymentFailed', 'unpaid'],
  ])('holds the order until it is known: %s', async (behaviour, status, paymentState) => {
    const { order } = await cardOrder(behaviour);
    expect(order).toMatchObject({ status: 'Processing', paymentState: 'pending' });
    expect(outcome(await server.moveOrder(order, 'Confirmed'))).toBe('409 illegal_move');
    await server.advanceClock(10);
    expect(await reload(server, order)).toMatchObject({ status, paymentState });
  });

  test('is refunded when it lands on a cancelled order', async () => {
    const { ann, apples, order } = await cardOrder('paysLate');
    await ok(cancel(ann, order));
    await server.advanceClock(10);
    const settled = await reload(server, order);
    expect(settled).toMatchObject({ status: 'Cancelled', paymentState: 'refunded' });
    expect(await movementsOf(server, settled.paymentRef)).toEqual(['charge 400', 'refund 400']);
    expect(await stockOf(server, apples)).toBe(50);
  });
});

test('charges that stay unknown stop holding up a deletion, and are refunded when they land', async () => {
  const { ann, apples } = await shopperAndApples(server);
  const card = await testCard(ann, 'paysLate');
  await ok(topUp(ann, card, '7.00'));
  await ok(payRequest(ann, await askForPayment(server, { storeId: apples.storeId, amount: '3.00' }), byCard(card)));
  const { deviceSecret } = await accountSteps(server).deviceSecret(ann, 'biometric');
  const deleteAccount = () => ann.call('DELETE /account', { body: { deviceSecret } });
  expect(outcome(await deleteAccount())).toBe('409 payment_in_flight');

  const lookUp = vi.spyOn(server.ctx.cardProcessor, 'lookUp').mockRejectedValue(new Error('down'));
  await server.advanceClock(16 * 60);
  await ann.refresh();
  await ok(deleteAccount());
  await server.ctx.jobs.idle();
  expect(await processorKnows(server, card)).toBe(true);

  lookUp.mockRestore();
  await server.advanceClock(60);
  const charges = (await dumpDatabase(server.db)).payments
    .filter((row) => row.user_id === ann.id)
    .sort((a, b) => b.position - a.position)
    .map(({ reference }) => movementsOf(server, reference));
  expect((await Promise.all(charges)).flat()).toEqual(['charge 300', 'refund 300', 'charge 700', 'refund 700']);
  expect(await processorKnows(server, card)).toBe(false);
});

describe('a declined order', () => {
  async function advanceTo(ann, order, secondsFromDeadline) {
    const secondsLeft = (Date.parse(order.retryUntil) - server.ctx.clock.now().getTime()) / 1000;
    await server.advanceClock(Math.floor(secondsLeft - 10));
    await ann.refresh();
    // From here the clock stands still, so that a slow machine cannot cross the deadline.
    const { clock } = server.ctx;
    server.ctx.clock = { now: () => new Date(Date.parse(order.retryUntil) + secondsFromDeadline * 1000) };
    onTestFinished(() => void (server.ctx.clock = clock));
  }

  test('retried at 14:59 is paid once', async () => {
    const { ann, apples, card, order } = await cardOrder('declines');
    expect(order).toMatchObject({ status: 'PaymentFailed', paymentState: 'unpaid', current: true });
    expect(Date.parse(order.retryUntil) - Date.parse(order.events[1].at)).toBe(15 * 60_000);
    expect(await ok(retry(ann, order, byCard(card)))).toMatchObject({
      status: 'PaymentFailed',
      retryUntil: order.retryUntil,
    });

    await advanceTo(ann, order, -1);
    const paid = await ok(retry(ann, order, WALLET, 'once'));
    expect(paid).toMatchObject({ paymentMethod: 'wallet', paymentState: 'paid', card: null, retryUntil: null });
    expect(timelineOf(paid)).toEqual(['Processing', 'PaymentFailed', 'Processing']);
    expect(await ok(retry(ann, order, WALLET, 'once'))).toEqual(paid);
    expect(outcome(await retry(ann, order, WALLET))).toBe('409 not_payable');
    expect([await ann.balance(), await stockOf(server, apples)]).toEqual(['16.00', 49]);
  });

  test('retried at 15:01 is refused, and its stock is back, once', async () => {
    const { ann, apples, order } = await cardOrder('declines');
    expect(await stockOf(server, apples)).toBe(49);
    await advanceTo(ann, order, 1);
    expect(outcome(await retry(ann, order, WALLET))).toBe('409 retry_closed');

    await server.ctx.jobs.runDue();
    await server.ctx.jobs.runDue();
    expect(await reload(server, order)).toMatchObject({ status: 'PaymentFailed', current: false });
    expect(outcome(await retry(ann, order, WALLET))).toBe('409 retry_closed');
    expect([await ann.balance(), await stockOf(server, apples)]).toEqual(['20.00', 50]);
  });

  test('waits past its deadline for a retry that is still being charged', async () => {
    const { ann, order } = await cardOrder('declines');
    const pending = await ok(retry(ann, order, byCard(await testCard(ann, 'paysLate'))));
    expect(pending).toMatchObject({ status: 'PaymentFailed', paymentState: 'pending' });
    expect(outcome(await retry(ann, order, WALLET))).toBe('409 not_payable');

    const lookUp = vi.spyOn(server.ctx.cardProcessor, 'lookUp').mockRejectedValue(new Error('down'));
    await server.advanceClock(16 * 60);
    lookUp.mockRestore();
    await server.advanceClock(60);
    expect(await reload(server, order)).toMatchObject({ status: 'Processing', paymentState: 'paid', current: true });
  });

  test('can become one to pay at handover', async () => {
    const { ann, order } = await cardOrder('declines');
    expect(await ok(retry(ann, order, QR))).toMatchObject({
      status: 'Processing',
      paymentMethod: 'qr',
      paymentState: 'unpaid',
    });
  });
});
