import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { checkCardProcessor } from '../../server/adapters/check-card-processor';
import { loadCardProcessor } from '../../server/adapters/load-card-processor';
import { createTestCardProcessor } from '../../server/adapters/test-processor';
import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { runCommand } from '../support/command';
import { byCard, makePayCode, payRequest, QR, shopperAndApples, testCard } from '../support/money';
import { useScratchFiles } from '../support/scratch';
import { startServer, TEST_DEPLOYMENT, useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const write = useScratchFiles();
vi.stubEnv('STAFF_KEY', TEST_DEPLOYMENT.staffKey);
const run = (...args) => runCommand(...args, '--url', server.url);

describe('staff commands', () => {
  test('list, show, move and cancel orders by number or id', async () => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const address = await ann.addAddress(4, { line1: '1 Quay Road' });
    const first = await ok(ann.order(apples, { mode: 'delivery', addressId: address.id, expectedTotal: '8.00' }));
    const second = await ok(ann.order(apples, { payment: byCard(await testCard(ann, 'refundNeverArrives')) }));

    expect((await run('orders', 'list', '--store', apples.storeId, '--json')).json).toMatchObject([second, first]);
    expect((await run('orders', 'show', `#${first.number}`)).text).toMatch(/Gala apples.*Deliver to 1 Quay Road/s);
    expect((await run('orders', 'move', first.number, 'OutForDelivery')).text).toContain('OutForDelivery');
    expect((await run('orders', 'cancel', first.id)).error).toContain('cannot move from OutForDelivery to Cancelled');
    expect((await run('orders', 'cancel', '7')).error).toBe('No order has the number 7.');
    await run('orders', 'cancel', second.id);
    expect((await run('orders', 'list', '--past')).text).toMatch(/Cancelled +4\.00 +refund_pending/);
    expect((await run('payments', 'owed', '--json')).json).toMatchObject([{ kind: 'refund', amount: '4.00' }]);
  });

  test('refund, close and report', async () => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const order = await ok(ann.order(apples, { note: 'Ripe ones' }));
    await ok(server.moveOrder(order, 'ReadyForPickup'));
    expect((await run('orders', 'refund', order.number, '--amount', '1,50', '--reason', 'Bruised')).text).toMatch(
      /For Ann.*Note: Ripe ones.*Refund of 1\.50 \(refunded\): Bruised/s,
    );
    expect((await run('orders', 'close', order.number, '--reason', 'not_collected', '--no-refund')).text).toContain(
      'ReadyForPickup (not_collected)',
    );
    const report = await run('report', '--store', apples.storeId, '--from', '2020-01-01', '--to', '2099-01-01');
    expect(report.text).toMatch(/4\.00 +0\.00 +0\.00 +1\.50 +2\.50/);
  });

  test('take payment by request, pay-code and till', async () => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    const qrOrder = () => ok(ann.order(apples, { payment: QR }));
    const [asked, redeemed, atTill] = [await qrOrder(), await qrOrder(), await qrOrder()];

    const { json: request } = await run('payments', 'request', '--order', asked.number, '--json');
    await ok(payRequest(ann, request));
    expect((await run('payments', 'check', request.reference)).text).toMatch(/4\.00 +paid/);
    expect((await run('payments', 'request', '--store', apples.storeId, '--amount', '2,5')).text).toMatch(/█.*2\.50/s);
    expect((await run('payments', 'request', '--amount', '2')).error).toContain('Give either');
    expect((await run('payments', 'redeem', (await ok(makePayCode(ann, redeemed))).qr)).text).toContain(
      'paid (wallet)',
    );
    await ok(server.moveOrder(atTill, 'ReadyForPickup'));
    expect((await run('payments', 'till', atTill.number)).text).toContain('paid (till)');
  });

  test.each([
    ['wallet_entries', 'balance_cents = balance_cents + 1', 'balance_cents = balance_cents - 1', 'Each balance'],
    ['payments', 'amount_cents = amount_cents + 1', 'amount_cents = amount_cents - 1', 'Each wallet entry'],
    ['orders', `payment_state = 'unpaid'`, `payment_state = 'paid'`, 'Each paid order'],
    ['orders', `status = 'Confirmed'`, `status = 'Processing'`, "Each order's status"],
    ['orders', 'current = false', 'current = true', 'No order was completed unpaid'],
    ['orders', 'current = false', 'current = true', 'Reports count'],
    ['orders', 'settled_at = now()', 'settled_at = null', "Each product's held stock"],
  ])('audit finds %s with %s', async (table, damage, repair, rule) => {
    const { ann, apples } = await shopperAndApples(server, '20.00');
    await ok(ann.order(apples));
    const change = (set) => server.db.execute(sql`update ${sql.raw(`${table} set ${set}`)} where user_id = ${ann.id}`);
    await change(damage);
    expect(await run('audit')).toMatchObject({ exitCode: 1, text: expect.stringContaining(`BROKEN  ${rule}`) });
    await change(repair);
    expect(await run('audit', '--json')).toMatchObject({ json: { ok: true } });
  });
});

describe('the conformance suite', () => {
  const setting = { payingCard: TEST_CARDS.pays.number, decliningCard: TEST_CARDS.declines.number, currency: 'EUR' };
  const failures = async (processor) =>
    (await checkCardProcessor(processor, setting)).filter(({ problem }) => problem).map(({ check }) => check);

  test('passes the test processor, and fails one that ignores keys', async () => {
    const processor = createTestCardProcessor(server.db);
    expect(await failures(processor)).toEqual([]);
    const rekeyed = (method) => (request) => processor[method]({ ...request, key: crypto.randomUUID() });
    expect(await failures({ ...processor, charge: rekeyed('charge') })).toContainEqual(
      expect.stringContaining('One key charges once'),
    );
    expect(await failures({ ...processor, refund: rekeyed('refund') })).toEqual([
      expect.stringContaining('One key refunds once'),
    ]);
  });

  test("runs on an operator's module", async () => {
    const module = write(
      'const no = async () => null;\nexport default { tokenise: no, charge: no, lookUp: no, refund: no, forget: no };',
      'processor.mjs',
    );
    const { text, exitCode } = await runCommand('check-processor', module);
    expect(text).toMatch(/FAILED +A token.*gave no tokenRef.*ok +A key that was never charged/s);
    expect(exitCode).toBe(1);
  });

  test('an answer that is not in the interface is an error, so that the charge stays unknown', async () => {
    const module = write(
      "const odd = () => ({ status: 'pending' });\nexport default { tokenise: odd, charge: odd, lookUp: odd, refund: odd, forget: odd };",
      'odd-processor.mjs',
    );
    const processor = await loadCardProcessor(module);
    for (const method of ['tokenise', 'charge', 'lookUp']) {
      await expect(processor[method]({})).rejects.toThrow(`${method} does not fit CardProcessor`);
    }
  });
});

describe('the demo page', () => {
  test('shows sent mail and the test cards', async () => {
    const ann = await server.signUp();
    const code = await server.lastCode(ann.email);
    const { body } = await server.app.inject('/demo');
    for (const text of [code, '4242 4242', '/demo/desk']) expect(body).toContain(text);
  });

  test('answers no other computer or site, and does not exist in production', async () => {
    for (const from of [{ remoteAddress: '192.0.2.7' }, { headers: { origin: 'https://example.test' } }]) {
      expect((await server.app.inject({ url: '/demo', ...from })).statusCode).toBe(403);
    }

    const production = await startServer({ database: server.ctx.database, changeEdges: () => ({ demo: undefined }) });
    const { statusCode } = await production.app.inject('/demo');
    await production.close();
    expect(statusCode).toBe(404);
  });
});
