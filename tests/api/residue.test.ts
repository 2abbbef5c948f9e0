// A shopper uses every feature with a marker in every field. This checks that the data rules tell the truth.
import { randomUUID } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { DATA_RULES } from '../../server/flows/privacy/data-rules';
import { accountSteps, pageVisitor } from '../support/accounts';
import { creditAtTill, importStatement, referenceOf } from '../support/bank';
import { dumpDatabase } from '../support/dump';
import { basketOf, byCard, QR } from '../support/money';
import { useServer } from '../support/server';
import { ok } from '../support/shop';
import { camt, SENDER } from '../support/statement-files';

const KEPT = DATA_RULES.filter(({ kept }) => kept).map(({ table }) => getTableName(table));

const TEXTS = 'name label street flat door city postcode note reason device subject message answer key transfer'.split(
  ' ',
);
const typed = {
  ...Object.fromEntries(TEXTS.map((name) => [name, `marker-${name}`])),
  email: 'marker-email@example.test',
  nextEmail: 'marker-next@example.test',
  phone: '+31612349876',
  sender: SENDER.name,
  iban: SENDER.iban,
  lat: 52.3712345,
  lng: 4.8954321,
};
const FIRST_EMAIL = 'marker-first@example.test';
const PASSWORD = 'marker-password';
const IP = '192.0.2.77';

const server = useServer();
const { deviceSecret, deletionCode, withCode, post } = accountSteps(server);
const tablesHolding = (dump, text) =>
  Object.keys(dump)
    .filter((table) => JSON.stringify(dump[table]).includes(text))
    .sort();
let shopper, secrets, before, exported, after;

async function useEveryFeature() {
  const [product] = (await server.openStore()).products;
  const shopper = await server.signUp({ name: typed.name, email: FIRST_EMAIL, password: PASSWORD, balance: '30.00' });
  const send = (route, body, options = {}) => ok(shopper.call(route, { body, ip: IP, ...options }));
  const askToMove = (email) => shopper.call('POST /account/email', { body: { email, password: PASSWORD } });

  await ok(post('/auth/reset', { email: FIRST_EMAIL }, { ip: IP }));
  await send('POST /account/email/verify', await withCode(askToMove(typed.email), typed.email));
  shopper.email = typed.email;
  await ok(askToMove(typed.nextEmail));
  await send('PATCH /profile', { phone: typed.phone });
  const { label, street: line1, city, postcode, lat, lng } = typed;
  const address = await shopper.addAddress(0, {
    label,
    line1,
    city,
    postcode,
    lat,
    lng,
    line2: typed.flat,
    note: typed.door,
  });
  await ok(post('/auth/login', { email: typed.email, password: PASSWORD, device: typed.device }));
  await send(`PUT /favourites/${product.id}`);
  await send(`GET /stores?lat=${lat}&lng=${lng}`);
  const [line] = basketOf(product).lines;
  await send('POST /cart/edits', { deviceId: randomUUID(), edits: [{ seq: 1, type: 'set', ...line }] });

  const delivery = { mode: 'delivery', addressId: address.id };
  const { total } = await send('POST /orders/quote', basketOf(product, delivery));
  const delivered = await ok(
    shopper.order(product, { ...delivery, expectedTotal: total, key: typed.key, note: typed.note }),
  );
  for (const status of ['OutForDelivery', 'Completed']) await ok(server.moveOrder(delivered, status));
  await ok(
    server.staff(`POST /staff/orders/${delivered.id}/refunds`, { body: { amount: '1.00', reason: typed.reason } }),
  );

  const card = await shopper.addCard(TEST_CARDS.refundFailsOnce.number);
  await send(`POST /orders/${(await ok(shopper.order(product, { payment: byCard(card) }))).id}/cancel`);

  const pin = await deviceSecret(shopper, 'pin');
  const atHandover = await ok(shopper.order(product, { payment: QR }));
  const payCode = await send(`POST /orders/${atHandover.id}/pay-code`, { payment: byCard(card), proof: pin });
  await ok(server.staff('POST /staff/pay-codes/redeem', { body: { code: payCode.qr } }));
  for (const status of ['ReadyForPickup', 'Completed']) await ok(server.moveOrder(atHandover, status));

  const ticket = await send('POST /support/tickets', {
    subject: typed.subject,
    message: typed.message,
    orderId: delivered.id,
  });
  await ok(server.staff(`POST /staff/tickets/${ticket.id}/answer`, { body: { answer: typed.answer } }));
  await ok(server.staff(`POST /staff/orders/${atHandover.id}/bar-shopper`, { body: { barred: true } }));
  await ok(server.staff(`GET /staff/shoppers/${shopper.id}/export`));

  typed.reference = await referenceOf(shopper);
  await ok(creditAtTill(server, typed.reference, '5.00'));
  await ok(
    importStatement(
      server,
      camt([{ day: '2027-01-04', amount: '25.00', text: `${typed.transfer} ${typed.reference}` }]),
    ),
  );
  await pageVisitor(server).reachSummary(shopper);
  return {
    shopper,
    secrets: [PASSWORD, pin.deviceSecret, shopper.refreshToken, TEST_CARDS.refundFailsOnce.number, IP],
  };
}

beforeAll(async () => {
  ({ shopper, secrets } = await useEveryFeature());
  const proof = await deletionCode(shopper);
  exported = await ok(shopper.call('GET /account/export'));
  before = await dumpDatabase(server.db);
  await ok(shopper.call('DELETE /account', { body: proof }));
  await server.ctx.jobs.idle();
  // A payout keeps its IBAN until staff have made it.
  for (const { reference, iban, claimCode } of (await ok(server.staff('GET /staff/payouts'))).items) {
    if (iban ?? claimCode) await ok(server.staff(`POST /staff/payouts/${reference}/paid`));
  }
  after = await dumpDatabase(server.db);
});

test('the export holds all that the shopper typed, in a readable form, but no secret', () => {
  expect(exported).toMatchObject({
    profile: { id: shopper.id, name: typed.name },
    productMarks: [{ kind: 'favourite', name: 'Gala apples' }],
    cart: [{ name: expect.any(String), priceSnapshot: '4.00' }],
  });
  expect(exported.wallet.entries[0]).toMatchObject({ type: 'topup', amount: '30.00' });
  expect(exported.orders.map(({ events }) => events.at(-1).status)).toEqual(['Completed', 'Cancelled', 'Completed']);
  const text = JSON.stringify(exported);
  for (const marker of Object.values(typed)) expect(text).toContain(String(marker));
  for (const secret of [...secrets, '$argon2']) expect(text).not.toContain(secret);
});

test('the staff log about the shopper is exported, and then loses its tie to them', () => {
  expect(exported.staffActions.map(({ action }) => action)).toEqual(
    expect.arrayContaining(['payCodeRedeemed', 'ticketAnswered', 'shopperExported', 'walletCredited']),
  );
  expect(exported.barsOnUnpaidOrders).toHaveLength(1);
  expect(tablesHolding(before, shopper.id)).toContain('staff_log');
  expect(tablesHolding(after, shopper.id)).not.toContain('staff_log');
});

test('secrets are never stored in clear', () => {
  for (const secret of secrets) expect(tablesHolding(before, secret), secret).toEqual([]);
});

test("a device's cache is told not to keep a position or a search", async () => {
  for (const url of ['/api/stores?lat=52.4&lng=4.9', '/api/geo/search?q=1012']) {
    expect((await server.app.inject(url)).headers['cache-control']).toBe('no-store');
  }
});

test('after deletion no table and no log holds a marker', () => {
  const everything = { ...after, logs: server.logLines };
  expect(server.logLines.length).toBeGreaterThan(20);
  for (const marker of [...Object.values(typed), 'marker', '$argon2', '"last4"', ...secrets].map(String)) {
    expect(tablesHolding(everything, marker), marker).toEqual([]);
  }
  expect(tablesHolding(before, shopper.id).length).toBeGreaterThan(15);
  expect(tablesHolding(everything, shopper.id).filter((table) => !KEPT.includes(table))).toEqual([]);
  // Sealed, so a search would not find the address in it.
  expect(after.mail_outbox).toEqual([]);
});

test('accounts stay whole until the retention period ends, and then nothing is left', async () => {
  const accounts = ({ orders }) =>
    orders.map(({ id, lines, total_cents, created_at }) => JSON.stringify([id, lines, total_cents, created_at])).sort();
  await server.advanceClock(9 * 365 * 86_400);
  const nineYearsOn = await dumpDatabase(server.db);
  expect(accounts(nineYearsOn)).toEqual(accounts(before));
  expect(nineYearsOn.wallet_entries).toEqual(expect.arrayContaining(before.wallet_entries));
  expect(tablesHolding(nineYearsOn, 'tok_')).toEqual([]);

  await server.advanceClock(370 * 86_400);
  expect(tablesHolding(await dumpDatabase(server.db), shopper.id)).toEqual([]);
});
