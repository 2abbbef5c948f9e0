import { describe, expect, test } from 'vitest';
import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { testMovements, testTokens } from '../../server/adapters/test-processor/schema';
import { accountSteps, otherThan, outcome, pageVisitor } from '../support/accounts';
import { byCard } from '../support/money';
import { startServer, useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const { logIn, refresh, profile, deviceSecret, deletionCode, deleteAccount, post } = accountSteps(server);
const newProduct = async () => (await server.openStore()).products[0];
const topUp = (shopper, card, amount) => ok(shopper.call('POST /wallet/topup', { body: { amount, cardId: card.id } }));
const stillOwed = async () => (await ok(server.staff('GET /staff/payouts'))).items;

/** The references in the confirmation mail, each with the cents that the processor has paid under it. */
async function payoutsTo({ email }, mailbox = server) {
  const [{ text }] = await mailbox.mailTo(email);
  const movements = await server.db.select().from(testMovements);
  return [...text.matchAll(/Reference: (\S+)/g)].map(([, reference]) => {
    const paid = movements.find(({ key, status }) => key === reference && status === 'succeeded');
    return { reference, paidCents: paid?.amountCents ?? 0 };
  });
}

async function processorKnows({ tokenRef }) {
  await server.ctx.jobs.idle();
  return (await server.db.select().from(testTokens)).some((token) => token.tokenRef === tokenRef);
}

describe('deleting an account', () => {
  test('acceptance 12: every device is signed out, and the address starts afresh', async () => {
    const shopper = await server.signUp({ balance: '20.00' });
    await ok(shopper.call(`POST /orders/${(await ok(shopper.order(await newProduct()))).id}/cancel`));
    const otherDevice = await ok(logIn(shopper.email));
    const stream = await fetch(`${server.url}/api/orders/events`, {
      headers: { authorization: `Bearer ${otherDevice.accessToken}` },
    });
    expect(stream.status).toBe(200);

    expect(outcome(await deleteAccount(shopper))).toBe('204');
    await stream.text();
    for (const signIn of [shopper, otherDevice]) {
      expect([(await profile(signIn)).status, (await refresh(signIn)).status]).toEqual([401, 401]);
    }
    expect(outcome(await logIn(shopper.email))).toBe('401 bad_credentials');
    const mails = await server.mailTo(shopper.email);
    expect(mails.filter(({ subject }) => subject === 'Your account has been deleted')).toHaveLength(1);

    const again = await server.signUp({ email: shopper.email });
    expect(again.id).not.toBe(shopper.id);
    expect((await ok(again.call('GET /orders'))).items).toEqual([]);
    expect(await again.balance()).toBe('0.00');
  });

  test("only the shopper's own code or this sign-in's biometric secret is proof", async () => {
    const [shopper, other] = [await server.signUp(), await server.signUp()];
    const remove = (body, token = shopper.accessToken) => server.call('DELETE /account', { body, token });
    const [biometric, pin] = [await deviceSecret(shopper, 'biometric'), await deviceSecret(shopper, 'pin')];
    const { attemptId, code } = await deletionCode(shopper);

    expect(outcome(await remove({}))).toBe('400 invalid');
    expect(outcome(await remove({ attemptId, code: otherThan(code) }))).toBe('422 code_wrong');
    expect(outcome(await remove(await deletionCode(other)))).toBe('410 code_expired');
    expect(outcome(await remove(pin))).toBe('422 proof_refused');
    expect(outcome(await remove(await deviceSecret(other, 'biometric')))).toBe('422 proof_refused');
    expect(outcome(await remove(biometric, (await ok(logIn(shopper.email))).accessToken))).toBe('422 proof_refused');
    expect(outcome(await remove(biometric))).toBe('204');
    expect(outcome(await profile(other))).toBe('200');
  });

  test('an active order blocks it without using up the code, and a failed payment does not', async () => {
    const [shopper, product] = [await server.signUp({ balance: '20.00' }), await newProduct()];
    const active = await ok(shopper.order(product));
    await ok(shopper.order(product, { payment: byCard(await shopper.addCard(TEST_CARDS.declines.number)) }));
    const body = await deletionCode(shopper);

    const orders = [{ id: active.id, number: active.number, status: 'Processing' }];
    expect((await ok(shopper.call('GET /account/deletion'))).activeOrders).toEqual(orders);
    expect((await shopper.call('DELETE /account', { body })).body.error).toMatchObject({
      code: 'active_orders',
      orders,
    });
    await ok(shopper.call(`POST /orders/${active.id}/cancel`));
    expect(outcome(await shopper.call('DELETE /account', { body }))).toBe('204');
    expect((await ok(server.call(`GET /products/${product.id}`))).stock).toBe(product.stock);
  });

  test('the summary lists the newest 100 active orders, and counts them all', async () => {
    const shopper = await server.signUp({ balance: '20.00' });
    const [sweet] = (await server.openStore([{ costPrice: '0.01', stock: 101 }])).products;
    const ids = [];
    while (ids.length < 101) ids.unshift((await ok(shopper.order(sweet))).id);
    const { activeOrders, kept } = await ok(shopper.call('GET /account/deletion'));
    expect(activeOrders.map(({ id }) => id)).toEqual(ids.slice(0, 100));
    expect(kept).toMatchObject({ orders: 101, cardCharges: 1 });
  });

  test('a payment in flight blocks it until the outcome is known', async () => {
    const shopper = await server.signUp();
    await topUp(shopper, await shopper.addCard(TEST_CARDS.paysLate.number), '7.00');
    const body = await deletionCode(shopper);
    expect(outcome(await shopper.call('DELETE /account', { body }))).toBe('409 payment_in_flight');
    await server.advanceClock(120);
    expect(outcome(await shopper.call('DELETE /account', { body }))).toBe('204');
    expect(await payoutsTo(shopper)).toMatchObject([{ paidCents: 700 }]);
  });

  test("a stranger's requests for codes do not use up the shopper's own", async () => {
    const shopper = await server.signUp();
    await pageVisitor(server).reachSummary(shopper);
    await ok(post('/auth/reset', { email: shopper.email }));
    expect(outcome(await deleteAccount(shopper))).toBe('204');
  });
});

describe('money after deletion', () => {
  test('the balance goes to the newest top-ups first, even on a removed card, and the cards are then forgotten', async () => {
    const shopper = await server.signUp();
    const [older, newer] = [await shopper.addCard(), await shopper.addCard('5555555555554444')];
    await topUp(shopper, older, '10.00');
    await topUp(shopper, newer, '5.00');
    const order = await ok(shopper.order(await newProduct()));
    for (const status of ['ReadyForPickup', 'Completed']) await ok(server.moveOrder(order, status));
    await ok(shopper.call(`DELETE /cards/${newer.id}`));
    await shopper.addAddress(1);

    expect(await ok(shopper.call('GET /account/deletion'))).toMatchObject({
      balance: '11.00',
      payouts: [{ amount: '5.00' }, { last4: '4242', amount: '6.00' }],
      erased: { addresses: 1, cards: 1, tickets: 0, cartLines: 0 },
      kept: { orders: 1, walletEntries: 3, cardCharges: 2, years: 10 },
    });
    await ok(deleteAccount(shopper));
    expect(await payoutsTo(shopper)).toMatchObject([{ paidCents: 500 }, { paidCents: 600 }]);
    await server.advanceClock(3600);
    expect([await processorKnows(older), await processorKnows(newer)]).toEqual([false, false]);
  });

  test('a card refund that is still pending arrives', async () => {
    const shopper = await server.signUp();
    const card = await shopper.addCard(TEST_CARDS.refundFailsOnce.number);
    const order = await ok(shopper.order(await newProduct(), { payment: byCard(card) }));
    await ok(shopper.call(`POST /orders/${order.id}/cancel`));
    await ok(deleteAccount(shopper));
    expect(await processorKnows(card)).toBe(true);
    expect(await stillOwed()).toMatchObject([{ kind: 'refund', amount: '4.00' }]);
    expect(await payoutsTo(shopper)).toMatchObject([{ reference: (await stillOwed())[0].reference }]);

    await server.advanceClock(3600);
    expect(await stillOwed()).toEqual([]);
    expect(await processorKnows(card)).toBe(false);
  });

  test('a server that dies between the commit and its jobs loses nothing, and a retried payout pays once', async () => {
    const shopper = await server.signUp({ balance: '12.00' });
    const body = await deletionCode(shopper);
    const { database, clock, cardProcessor } = server.ctx;

    const dying = await startServer({ database, changeEdges: () => ({ clock }) });
    await dying.ctx.jobs.stop();
    await ok(dying.call('DELETE /account', { body, token: shopper.accessToken }));
    await dying.close();
    expect(await stillOwed()).toMatchObject([{ kind: 'payout', amount: '12.00', tries: 0 }]);

    const keys = [];
    async function refund(request) {
      await cardProcessor.refund(request);
      if (keys.push(request.key) === 1) throw new Error('The reply was lost');
    }
    const next = await startServer({
      database,
      changeEdges: () => ({ clock, cardProcessor: { ...cardProcessor, refund } }),
    });
    for (let sweeps = 0; sweeps < 3; sweeps++) {
      await next.ctx.jobs.runDue();
      clock.advance(3600);
    }
    const payouts = await payoutsTo(shopper, next);
    expect(await next.mailTo(shopper.email)).toHaveLength(1);
    await next.close();
    expect(payouts).toMatchObject([{ paidCents: 1200 }]);
    expect(keys).toEqual([payouts[0].reference, payouts[0].reference]);
    expect(await stillOwed()).toEqual([]);
  });

  test('a payout that cannot be made stays on the books under the mailed reference, even past retention', async () => {
    const shopper = await server.signUp();
    await topUp(shopper, await shopper.addCard(TEST_CARDS.refundNeverArrives.number), '9.00');
    await ok(deleteAccount(shopper));
    const [{ reference }] = await payoutsTo(shopper);
    await server.advanceClock(11 * 365 * 86_400);
    expect(await stillOwed()).toMatchObject([{ reference, kind: 'payout', amount: '9.00' }]);
  });
});
