import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { outcome } from '../support/accounts';
import { dumpDatabase } from '../support/dump';
import { byCard, cancel, QR, shopperAndApples, testCard, topUp } from '../support/money';
import { holdNextCharge, processorKnows } from '../support/processor-books';
import { startServer, useServer } from '../support/server';
import { CARD_THAT_PAYS, ok } from '../support/shop';

const server = useServer();
const enterCard = (shopper, changes = {}) =>
  shopper.call('POST /cards', {
    body: { number: CARD_THAT_PAYS, expMonth: 12, expYear: 2099, cvc: '737', ...changes },
  });
const savedCards = async (shopper) => (await ok(shopper.call('GET /cards'))).items;

describe('the wallet', () => {
  test('takes 1 to 1,000, to the cent, and pages its entries', async () => {
    const ann = await server.signUp();
    const card = await ann.addCard();
    for (const amount of ['0.99', '1000.01', '-5', '1.999'])
      expect(outcome(await topUp(ann, card, amount))).toBe('400 invalid');
    expect(await topUp(ann, card, '19.99')).toMatchObject({ status: 201, body: { balance: '19.99', pending: false } });
    await ok(topUp(ann, card, '1'));
    await ok(topUp(ann, card, '1000,00'));

    const first = await ok(ann.call('GET /wallet?limit=2'));
    expect(first).toMatchObject({ balance: '1020.99', items: [{ amount: '1000.00' }, { amount: '1.00' }] });
    const rest = await ok(ann.call(`GET /wallet?cursor=${first.nextCursor}`));
    expect(rest).toMatchObject({ balance: '1020.99', items: [{ type: 'topup', amount: '19.99' }], nextCursor: null });
  });

  test('a repeated top-up gives the first result, also while the first is being charged', async () => {
    const ann = await server.signUp();
    const card = await ann.addCard();
    const { held, release } = holdNextCharge(server);
    const first = topUp(ann, card, '10.00', 'once');
    await held;
    const repeat = topUp(ann, card, '10.00', 'once');
    expect(await ok(ann.call('GET /wallet'))).toMatchObject({ balance: '0.00', pendingTopUps: [{ amount: '10.00' }] });
    release();

    const credited = { status: 201, body: { balance: '10.00' } };
    expect(await Promise.all([first, repeat])).toMatchObject([credited, credited]);
    await ok(topUp(ann, card, '5.00'));
    expect(await topUp(ann, card, '10.00', 'once')).toMatchObject(credited);
    expect(await ann.balance()).toBe('15.00');
  });

  test.each([
    ['timesOut', '10.00', '201'],
    ['paysLate', '10.00', '201'],
    ['declinesLate', '0.00', '402 card_declined'],
  ])('a top-up that %s is pending until a job has asked again', async (behaviour, balance, laterReply) => {
    const ann = await server.signUp();
    const card = await testCard(ann, behaviour);
    expect(await topUp(ann, card, '10.00', 'once')).toMatchObject({
      status: 202,
      body: { balance: '0.00', pending: true },
    });
    expect(outcome(await topUp(ann, card, '10.00', 'once'))).toBe('202');

    await server.advanceClock(10);
    expect(await ok(ann.call('GET /wallet'))).toMatchObject({ balance, pendingTopUps: [] });
    expect(outcome(await topUp(ann, card, '10.00', 'once'))).toBe(laterReply);
  });

  test('a charge that one server left unanswered is settled by another, once', async () => {
    const ann = await server.signUp();
    const { held, release } = holdNextCharge(server);
    const slow = topUp(ann, await ann.addCard(), '10.00');
    await held;
    const other = await startServer({
      database: server.ctx.database,
      changeEdges: () => ({ clock: server.ctx.clock }),
    });
    onTestFinished(other.close);
    server.ctx.demo.clock.advance(31);
    await other.ctx.jobs.runDue();
    expect(await ann.balance()).toBe('10.00');

    release();
    expect((await ok(slow)).balance).toBe('10.00');
    expect((await ok(ann.call('GET /wallet'))).items).toHaveLength(1);
  });
});

describe('cards', () => {
  test('the first is the default, another can become it, and a removed one is forgotten', async () => {
    const ann = await server.signUp();
    const visa = await ann.addCard('4242 4242-4242 4242');
    const mastercard = await ann.addCard('5555555555554444');
    expect([visa, mastercard]).toMatchObject([
      { brand: 'Visa', last4: '4242', isDefault: true },
      { brand: 'Mastercard', isDefault: false },
    ]);

    await ok(ann.call(`POST /cards/${mastercard.id}/default`));
    expect(await savedCards(ann)).toMatchObject([{ id: mastercard.id, isDefault: true }, { isDefault: false }]);
    await ok(ann.call(`DELETE /cards/${mastercard.id}`));
    await server.ctx.jobs.idle();
    expect(await savedCards(ann)).toEqual([visa]);
    expect([await processorKnows(server, visa), await processorKnows(server, mastercard)]).toEqual([true, false]);
    expect((await topUp(ann, mastercard, '5')).status).toBe(404);
  });

  test('a card that is not saved is never listed, and is forgotten after use or half an hour', async () => {
    const { ann, apples } = await shopperAndApples(server);
    const [used, unused] = [await ok(enterCard(ann, { save: false })), await ok(enterCard(ann, { save: false }))];
    const order = await ok(ann.order(apples, { payment: byCard(used) }));
    expect(await savedCards(ann)).toEqual([]);

    await server.advanceClock(1);
    expect([await processorKnows(server, used), await processorKnows(server, unused)]).toEqual([false, true]);
    await ok(cancel(ann, order));
    await server.ctx.jobs.idle();
    expect((await ok(ann.call(`GET /orders/${order.id}`))).paymentState).toBe('refunded');
    await server.advanceClock(1800);
    expect(await processorKnows(server, unused)).toBe(false);
  });

  test('a wrong, refused or expired card is not saved, and one that expires is not charged', async () => {
    const ann = await server.signUp();
    expect((await enterCard(ann, { number: '4242424242424241' })).body.error.fields).toEqual({
      number: 'card_number_invalid',
    });
    expect(outcome(await enterCard(ann, { number: TEST_CARDS.refused.number }))).toBe('402 card_declined');
    expect(outcome(await enterCard(ann, { expYear: 2020 }))).toBe('422 card_expired');
    expect(await savedCards(ann)).toEqual([]);

    const now = server.ctx.clock.now();
    const card = await ok(enterCard(ann, { expMonth: now.getUTCMonth() + 1, expYear: now.getUTCFullYear() }));
    for (let step = 0; step < 2; step += 1) {
      await server.advanceClock(16 * 86_400);
      await ann.refresh();
    }
    expect(outcome(await topUp(ann, card, '5'))).toBe('422 card_expired');
  });

  test('a card past the limit is refused, and forgotten if the processor already has it', async () => {
    const ann = await server.signUp();
    for (let count = 0; count < 19; count += 1) await ok(enterCard(ann, { expYear: 2060 + count }));
    const { tokenise } = server.ctx.cardProcessor;
    let token;
    vi.spyOn(server.ctx.cardProcessor, 'tokenise').mockImplementationOnce(async (card) => {
      await ok(enterCard(ann, { expYear: 2080 }));
      return (token = await tokenise(card));
    });
    expect(outcome(await enterCard(ann))).toBe('422 limit_reached');
    await server.advanceClock(1);
    expect(await processorKnows(server, token)).toBe(false);
    expect(await savedCards(ann)).toHaveLength(20);
  });

  test('five declines stop card payments for ten minutes', async () => {
    const ann = await server.signUp();
    const [bad, good] = [await testCard(ann, 'declines'), await ann.addCard()];
    for (let count = 0; count < 5; count += 1) expect(outcome(await topUp(ann, bad, '5'))).toBe('402 card_declined');
    expect(outcome(await topUp(ann, good, '5'))).toBe('429 too_many_requests');
    await server.advanceClock(601);
    await ann.refresh();
    expect((await ok(topUp(ann, good, '5'))).balance).toBe('5.00');
  });

  test('no card number or CVC reaches the database or the log, even from a failing processor', async () => {
    const { ann, apples } = await shopperAndApples(server);
    const entry = { number: '378282246310005', cvc: '8271' };
    const card = await ok(enterCard(ann, entry));
    await ok(topUp(ann, card, '5'));
    await ok(ann.order(apples, { payment: byCard(card) }));
    await enterCard(ann, { ...entry, expMonth: 13 });
    vi.spyOn(server.ctx.cardProcessor, 'tokenise').mockRejectedValueOnce(new Error(JSON.stringify(entry)));
    expect(outcome(await enterCard(ann, entry))).toBe('503 unavailable');

    const everything = JSON.stringify(await dumpDatabase(server.db)) + server.logLines.join('');
    expect(everything).toContain(card.tokenRef);
    expect(everything).not.toMatch(/378282246310005|"8271\\*"|cvc\\*":/i);
  });

  test('without a processor, cards are off and shoppers pay at handover', async () => {
    const plain = await startServer({ database: server.ctx.database, changeEdges: () => ({ cardProcessor: null }) });
    onTestFinished(plain.close);
    const { ann, apples } = await shopperAndApples(plain);
    expect((await ok(plain.call('GET /config'))).cardsEnabled).toBe(false);
    for (const refused of [enterCard(ann), topUp(ann, apples, '5'), ann.order(apples, { payment: byCard(apples) })]) {
      expect(outcome(await refused)).toBe('422 cards_unavailable');
    }
    expect((await ok(ann.order(apples, { payment: QR }))).paymentState).toBe('unpaid');
  });
});
