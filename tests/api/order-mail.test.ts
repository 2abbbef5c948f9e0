import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { mailOutbox } from '../../server/modules/mail/schema';
import { byCard, cancel, QR, retry, testCard, WALLET } from '../support/money';
import { close, deleteAccount, handOver, line, makeReady, orderLines, pick, refund } from '../support/picking';
import { startServer, useServer } from '../support/server';
import { newEmail, ok } from '../support/shop';

const server = useServer();

/** Each call of the result gives the mail that has come since the call before, oldest first. */
async function inboxOf({ email }, from = server) {
  let seen = (await from.mailTo(email)).length;
  return async () => {
    const mails = (await from.mailTo(email)).reverse().slice(seen);
    seen += mails.length;
    return mails;
  };
}

async function setUp(items = [{}], changes = {}) {
  const store = await server.openStore(items, { email: newEmail(), ...changes });
  const ann = await server.signUp({ name: 'Ann Bakker', balance: '100.00' });
  return { store, ann, apples: store.products[0], toAnn: await inboxOf(ann), toStore: await inboxOf(store) };
}

const subjects = async (inbox) => (await inbox()).map(({ subject }) => subject);
const ask = (shopper, body) =>
  ok(shopper.call('POST /support/tickets', { body: { subject: 'Eggs', message: 'Two were broken.', ...body } }));

async function expectOne(inbox, subject, ...phrases) {
  const mails = await inbox();
  expect(mails.map((mail) => mail.subject)).toEqual([subject]);
  for (const phrase of phrases) expect(mails[0].text).toContain(phrase);
  return mails[0];
}

describe('a new order', () => {
  test('is mailed once to each side, and the store’s copy says nothing of the shopper', async () => {
    const { ann, apples, toAnn, toStore } = await setUp([{ name: '<i>Gala</i>' }], { timeZone: 'Asia/Kathmandu' });
    const { id: addressId } = await ann.addAddress(4);
    const basket = { key: addressId, mode: 'delivery', addressId, expectedTotal: '8.00', note: '<b>Ring</b> {{app}}' };
    const order = await ok(ann.order(apples, basket));
    await ok(ann.order(apples, basket));

    const time = new Date(order.estimatedAt)
      .toLocaleTimeString('en', { timeZone: 'Asia/Kathmandu' })
      .match(/\d+:\d+/)[0];
    const both = [time, '1 × <i>Gala</i>, 1 kg: €4.00', 'Delivery fee: €4.00', 'Total: €8.00', order.id];
    const own = await expectOne(toAnn, `Order ${order.number} received`, ...both, '1 Quay Road', basket.note);
    const copy = await expectOne(toStore, `New order ${order.number}`, ...both, 'It is paid.');
    expect(own.html + copy.html).not.toMatch(/<[ib]>/);
    expect(copy.text + copy.html).not.toMatch(/Bakker|Quay|Ring|shopper-/);
  });

  test('is worded in each reader’s language', async () => {
    const { ann, apples, toAnn, toStore } = await setUp([{}], { mailLanguage: 'nl' });
    await ok(ann.call('PATCH /profile', { body: { language: 'de' } }));
    await ok(ann.order(apples));
    expect((await toAnn())[0].html).toMatch(/lang="de".*4,00\s€/s);
    expect((await toStore())[0].html).toMatch(/lang="nl".*€\s4,00/s);
  });

  test.for([WALLET, QR])('whose card is declined is received only when paid again by $method', async (payment) => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'declines')) }));
    expect([await toAnn(), await toStore()]).toEqual([[], []]);
    await ok(retry(ann, order, payment));
    await expectOne(toAnn, `Order ${order.number} received`, payment === QR ? 'You pay €4.00' : 'You paid €4.00');
    await expectOne(toStore, `New order ${order.number}`);
  });

  test('whose card is pending is received when the charge succeeds', async () => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'paysLate')) }));
    expect([await toAnn(), await toStore()]).toEqual([[], []]);
    await server.advanceClock(60);
    await expectOne(toAnn, `Order ${order.number} received`, 'You paid €4.00 by card.');
    await expectOne(toStore, `New order ${order.number}`);
  });
});

test('ready, the receipt and a refund each say what happened to the goods and the money', async () => {
  const { ann, store, toAnn } = await setUp([
    { vatRate: 9 },
    { name: 'Cheese', soldByWeight: true, costPrice: '10.00', vatRate: 9 },
    { name: 'Cola', costPrice: '2.00' },
    { name: 'Lemonade', costPrice: '1.21', vatRate: 21 },
  ]);
  const [apples, cheese, cola, lemonade] = store.products;
  const order = await orderLines(ann, [[apples, 2], [cheese], [cola]], { substitutes: true });
  await toAnn();
  const swap = line(cola, 0, { substitute: line(lemonade, 1) });
  await ok(pick(server, order, [line(apples, 1), line(cheese, 1, { grams: 690 }), swap]));
  await makeReady(server, order);
  const changes = ['only 1 of the 2', 'Cheese weighed 690 g', 'In place of Cola we packed 1 × Lemonade', '€7.89 back'];
  await expectOne(toAnn, `Order ${order.number} is ready for pickup`, ...changes, 'now €12.11 instead of €20.00');

  await ok(server.moveOrder(order, 'Completed'));
  const sums = ['Total: €12.11', '9% VAT included in €10.90: €0.90', '21% VAT included in €1.21: €0.21'];
  await expectOne(toAnn, `Your receipt for order ${order.number}`, ...changes, ...sums);

  for (let sent = 0; sent < 2; sent += 1) await ok(refund(server, order, { lines: [line(apples, 1)] }, order.id));
  await expectOne(toAnn, `A refund for order ${order.number}`, '€4.00 back', '1 × Gala apples', 'Reason: Bruised');
});

describe('an order that ends early', () => {
  test('by cancelling is mailed once, also after its refund has reached the card', async () => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'refundFailsOnce')) }));
    await Promise.all([toAnn(), toStore()]);
    await ok(cancel(ann, order));
    await server.advanceClock(120);
    await expectOne(toAnn, `Order ${order.number} was cancelled`, 'We are refunding €4.00 to your card');
    await expectOne(toStore, `Order ${order.number} was cancelled`);
  });

  test('while its card is pending never reaches the store, and the late charge’s refund is mailed', async () => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'paysLate')) }));
    await ok(cancel(ann, order));
    await expectOne(toAnn, `Order ${order.number} was cancelled`, 'If it goes through, we refund all of it.');
    await server.advanceClock(60);
    await expectOne(toAnn, `A refund for order ${order.number}`, 'too late', '€4.00');
    expect(await toStore()).toEqual([]);
  });

  test('after 48 unpaid hours tells both sides why', async () => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples, { payment: QR }));
    await Promise.all([toAnn(), toStore()]);
    await server.advanceClock(50 * 3600);
    await expectOne(toAnn, `Order ${order.number} was cancelled`, '48 hours', 'There is nothing to pay.');
    await expectOne(toStore, `Order ${order.number} was cancelled`, '48 hours');
  });

  test('after a failed payment tells only the shopper', async () => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'declines')) }));
    await server.advanceClock(16 * 60);
    await expectOne(toAnn, `Order ${order.number} was closed`, 'The payment failed');
    expect(await toStore()).toEqual([]);
  });

  test.for([
    { refund: true, says: 'We have put €4.00 back in your wallet.' },
    { refund: false, says: '€4.00 of your payment has not been refunded.' },
  ])('by closing says: $says', async ({ refund, says }) => {
    const { ann, apples, toAnn } = await setUp();
    const order = await makeReady(server, await ok(ann.order(apples)));
    await toAnn();
    await ok(close(server, order, { refund }));
    await expectOne(toAnn, `Order ${order.number} was closed`, 'It was not collected.', says);
  });
});

test('a payment that fails at handover and is then made repeats no mail', async () => {
  const { ann, apples, toAnn, toStore } = await setUp();
  const order = await makeReady(server, await ok(ann.order(apples, { payment: QR })));
  await Promise.all([toAnn(), toStore()]);
  await ok(server.moveOrder(order, 'PaymentFailed'));
  await ok(retry(ann, order, WALLET));
  expect([await toAnn(), await toStore()]).toEqual([[], []]);
});

test('with progress mail off, the shopper gets only the receipt, and the store is still told', async () => {
  const { ann, apples, toAnn, toStore } = await setUp();
  expect((await ok(ann.call('PATCH /profile', { body: { progressMail: false } }))).progressMail).toBe(false);
  const order = await handOver(server, await ok(ann.order(apples)));
  expect(await subjects(toAnn)).toEqual([`Your receipt for order ${order.number}`]);
  expect(await subjects(toStore)).toEqual([`New order ${order.number}`]);
});

describe('a ticket', () => {
  test('is mailed to its order’s store, and its answer once to the shopper, as text', async () => {
    const { ann, apples, toAnn, toStore } = await setUp();
    const order = await ok(ann.order(apples));
    await Promise.all([toAnn(), toStore()]);
    const ticket = await ask(ann, { orderId: order.id, subject: '<b>Eggs</b> $t(mail:footer)' });
    const copy = await expectOne(toStore, `New message about order ${order.number}`, ticket.subject, ticket.id);

    const body = { answer: 'Sorry.\n<b>We</b> {{contact}}' };
    for (let sent = 0; sent < 2; sent += 1) await ok(server.staff(`POST /staff/tickets/${ticket.id}/answer`, { body }));
    const answer = await expectOne(toAnn, `Our answer about order ${order.number}`, ticket.subject, body.answer);
    expect(copy.html + answer.html).not.toContain('<b>');
  });

  test('with no order goes to the only store, or else to the managers of all stores', async () => {
    const shop = await startServer();
    onTestFinished(() => shop.close());
    const toStore = await inboxOf(await shop.openStore([{}], { email: newEmail() }), shop);
    const body = { email: newEmail(), name: 'Mia', role: 'manager' };
    const toManager = await inboxOf(await ok(shop.staff('POST /staff/members', { body })), shop);
    const ann = await shop.signUp();
    await ask(ann, {});
    expect([await subjects(toStore), await subjects(toManager)]).toEqual([['New message from a shopper'], []]);
    await shop.openStore();
    await ask(ann, {});
    expect([await subjects(toStore), await subjects(toManager)]).toEqual([[], ['New message from a shopper']]);
  });
});

test('deleting an account erases the unsent mail that holds its words, and the store still hears of the cancellation', async () => {
  const { ann, apples, toAnn, toStore } = await setUp();
  const outage = vi.spyOn(server.ctx.mailer, 'send').mockRejectedValue(new Error('Down'));
  const order = await ok(ann.order(apples, { note: 'Ring twice' }));
  await ask(ann, { orderId: order.id });
  await ok(cancel(ann, order));
  await deleteAccount(ann);
  await server.ctx.jobs.idle();
  outage.mockRestore();
  await server.advanceClock(60);
  expect(await subjects(toAnn)).toEqual(['Your account has been deleted']);
  expect(await subjects(toStore)).toEqual([`New order ${order.number}`, `Order ${order.number} was cancelled`]);
  expect(await server.db.$count(mailOutbox)).toBe(0);
});
