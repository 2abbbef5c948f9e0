import { expect, onTestFinished, test, vi } from 'vitest';
import { accountSteps, outcome } from '../support/accounts';
import { startServer, useServer } from '../support/server';
import { CARD_THAT_PAYS, newEmail, ok } from '../support/shop';

const server = useServer({ ipRateLimit: 600 });
const { askToSignUp } = accountSteps(server);
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

test("many accounts at one IP cannot try many cards, and a neighbour's first card still works", async () => {
  const body = { number: CARD_THAT_PAYS, expMonth: 12, expYear: 2099, cvc: '737', save: false };
  const tryCard = (shopper) => shopper.call('POST /cards', { body, ip: '192.0.2.1' });
  const [neighbour, ...testers] = await times(5, () => server.signUp());
  const replies = await times(80, (index) => tryCard(testers[index % 4]));
  expect([countOf(replies, 201), countOf(replies, 429)]).toEqual([38, 42]);
  await ok(tryCard(neighbour));
});

test.for([
  (n) => `victim+${n}@example.test`,
  (n) => `${'abcdefghijklmnop'.replace(new RegExp(`^.{${n + 1}}`), '$&.')}@gmail.com`,
])('other spellings of one inbox share its daily codes', async (spell) => {
  const replies = await times(14, (index) => askToSignUp(spell(index), {}, { ip: '192.0.2.2' }));
  expect([countOf(replies, 202), countOf(replies, 429)]).toEqual([10, 4]);
});

test('one IP has 200 sign-up codes an hour', async () => {
  const from = { ip: '192.0.2.3' };
  const attempts = await times(20, () => ok(askToSignUp(newEmail(), {}, from)));
  for (let round = 0; round < 9; round++) {
    await server.advanceClock(60);
    await Promise.all(attempts.map((body) => ok(server.call('POST /auth/resend', { body, ...from }))));
  }
  expect(outcome(await askToSignUp(newEmail(), {}, from))).toBe('429 too_many_requests');
  await ok(askToSignUp(newEmail()));
});

test('a burst of exports is cut short, for that shopper alone', async () => {
  const [greedy, other] = await times(2, () => server.signUp());
  const replies = await times(40, () => greedy.call('GET /account/export'));
  expect([countOf(replies, 200), countOf(replies, 429)]).toEqual([10, 30]);
  await ok(other.call('GET /account/export'));
});

test("many shoppers' exports are made one at a time, so they leave the database to others", async () => {
  const shoppers = await times(4, () => server.signUp());
  const { transaction } = server.db;
  const open = new Set();
  let mostAtOnce = 0;
  const spy = vi.spyOn(server.db, 'transaction').mockImplementation((work, config) => {
    if (config?.accessMode !== 'read only') return transaction(work, config);
    mostAtOnce = Math.max(mostAtOnce, open.add(work).size);
    return transaction(work, config).finally(() => open.delete(work));
  });
  onTestFinished(() => spy.mockRestore());
  await times(20, (index) => ok(shoppers[index % 4].call('GET /account/export')));
  expect(mostAtOnce).toBe(1);
});

test('signed-in shoppers behind one IP are each counted on their own, and a forged token is not', async () => {
  const [first, second] = await times(2, () => server.signUp());
  const limited = await startServer({ database: server.ctx.database, ipRateLimit: 2 });
  onTestFinished(limited.close);
  const statuses = async (route, tokenOf) =>
    (await times(3, (index) => limited.call(route, { token: tokenOf(index) }))).map(({ status }) => status).sort();
  expect(await statuses('GET /config', (index) => `forged-${index}`)).toEqual([200, 200, 429]);
  expect(await statuses('GET /profile', () => first.accessToken)).toEqual([200, 200, 429]);
  expect(await statuses('GET /stores', () => second.accessToken)).toEqual([200, 200, 429]);
});

test("guests who use up an IP's requests do not stop a shopper there from staying signed in", async () => {
  const { refreshToken } = await server.signUp();
  const limited = await startServer({ database: server.ctx.database, ipRateLimit: 2 });
  onTestFinished(limited.close);
  const refresh = async (request) => (await limited.call('POST /auth/refresh', request)).status;
  await times(2, () => ok(limited.call('GET /config')));
  expect(await refresh({ body: { refreshToken: `${refreshToken}x` } })).toBe(429);
  expect(await refresh({ body: { refreshToken } })).toBe(200);
  expect(await refresh({ headers: { cookie: `refresh_token=${refreshToken}` } })).toBe(200);
  expect(await refresh({ body: { refreshToken } })).toBe(429);
});
