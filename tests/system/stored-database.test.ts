import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/db/open';
import { brokenRules, cancel, payRequest, redeem, reload, retry, WALLET } from '../support/money';
import { hasPostgres } from '../support/postgres';
import { startServer } from '../support/server';
import { launchCli } from '../support/server-process';
import { ok } from '../support/shop';
import { newDatabase, tempFolder } from './support';

// Each folder holds data as a release left it, and what the release answered from it. Never regenerate one.
const FIRST_TABLES = 'tests/fixtures/releases/1.0.0';
const EVERY_ORDER_STATE = 'tests/fixtures/releases/1.0.0-every-order-state';

function unpack(sample) {
  const DATA_DIR = tempFolder();
  const archive = brotliDecompressSync(readFileSync(`${sample}/database.tar.br`));
  execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input: archive });
  return { DATA_DIR };
}

async function restore(sample) {
  const target = await newDatabase(hasPostgres ? 'PostgreSQL' : 'embedded');
  const settings = { ...target, DELETION_LOG: join(tempFolder(), 'deletions.log') };
  expect(await launchCli(['restore', `${sample}/backup.gz`], settings).exit).toMatchObject({ code: 0 });
  return target;
}

/** A server on the sample's data, with its clock stopped at the moment of the recording. */
async function open(sample, { DATA_DIR, DATABASE_URL }) {
  const recorded = JSON.parse(readFileSync(`${sample}/database.json`, 'utf8'));
  const database = await openDatabase({ url: DATABASE_URL, dataDir: DATA_DIR, mode: 'demo' });
  const clock = { at: Date.parse(recorded.at), now: () => new Date(clock.at) };
  const server = await startServer({ database, changeEdges: () => ({ clock }) });
  onTestFinished(() => server.close().then(database.close));
  return { recorded, server, clock };
}

async function signIn(server, { email, password, refreshToken }) {
  await ok(server.call('POST /auth/login', { body: { email, password } }));
  const { accessToken: token } = await ok(server.call('POST /auth/refresh', { body: { refreshToken } }));
  return { password, call: (route, options) => server.call(route, { token, ...options }) };
}

/** Later releases may add fields. */
async function expectReplies(call, replies) {
  for (const [route, reply] of Object.entries(replies)) expect(await ok(call(route)), route).toMatchObject(reply);
}

/** The release showed staff only what was left to sell. They now see the shelf count, and what is held of it. */
function lessHeldStock(reply) {
  for (const item of reply.body.items ?? []) if (item.held) item.stock -= item.held;
  return reply;
}

const balanceOf = async (shopper) => (await ok(shopper.call('GET /wallet'))).balance;

test('a database with only the first migration opens whole', async () => {
  const { recorded, server } = await open(FIRST_TABLES, unpack(FIRST_TABLES));
  const ann = await signIn(server, recorded);
  await expectReplies(ann.call, recorded.replies);
  expect((await server.app.inject(recorded.picture)).headers['content-type']).toBe('image/webp');

  await ok(cancel(ann, { id: recorded.openOrderId }));
  expect(await balanceOf(ann)).toBe('24.71');
  expect(await brokenRules(server)).toEqual([]);
});

test.each([
  ['database', unpack],
  ['backup', restore],
])('a released %s with orders in every state opens whole, and its open business finishes', async (_kind, load) => {
  const { recorded, server, clock } = await open(EVERY_ORDER_STATE, await load(EVERY_ORDER_STATE));
  const order = (name) => ({ id: recorded.orders[name] });
  const shoppers = [];
  for (const stored of recorded.shoppers) {
    shoppers.push(await signIn(server, stored));
    await expectReplies(shoppers.at(-1).call, stored.replies);
  }
  await expectReplies((route) => server.staff(route).then(lessHeldStock), recorded.staffReplies);
  await expectReplies(server.call, recorded.publicReplies);
  const { thumbnailUrl } = Object.values(recorded.publicReplies).find((reply) => reply.thumbnailUrl);
  expect((await server.app.inject(thumbnailUrl)).headers['content-type']).toBe('image/webp');
  expect(await brokenRules(server)).toEqual([]);

  const [ann, ben, cas] = shoppers;
  const before = await Promise.all(shoppers.map(balanceOf));
  await ok(cancel(ann, order('walletProcessing')));
  await ok(cancel(ann, order('cardProcessing')));
  await ok(retry(ben, order('declinedOpen'), WALLET));
  await ok(redeem(server, recorded.payCode));
  await ok(payRequest(cas, { reference: recorded.paymentRequest }));
  clock.at += 120_000;
  await server.ctx.jobs.runDue();

  for (const [name, expected] of Object.entries({
    walletProcessing: 'Cancelled refunded',
    cardProcessing: 'Cancelled refunded',
    refundOwed: 'Cancelled refunded',
    cancelledWithChargeUnknown: 'Cancelled refunded',
    declinedOpen: 'Processing paid',
    declinedWithRetryUnknown: 'Processing paid',
    chargeUnknownWillPay: 'Processing paid',
    chargeUnknownWillDecline: 'PaymentFailed unpaid',
    qrWithLivePayCode: 'Processing paid',
    qrWithOpenRequest: 'ReadyForPickup paid',
  })) {
    const { status, paymentState } = await reload(server, order(name));
    expect(`${status} ${paymentState}`, name).toBe(expected);
  }
  const after = await Promise.all(shoppers.map(balanceOf));
  // The last shopper's top-up of 7.00 had no outcome yet.
  expect(after.map((balance, index) => Math.round((balance - before[index]) * 100))).toEqual([400, -400, -800, 0, 700]);
  expect((await ok(server.staff('GET /staff/payouts'))).items).toEqual([]);
  expect(await server.mailTo(recorded.mailQueuedFor)).toMatchObject([{ text: expect.stringContaining('9.00') }]);
  expect(await brokenRules(server)).toEqual([]);
});
