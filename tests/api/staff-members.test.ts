import { expect, onTestFinished, test, vi } from 'vitest';
import { otherThan, outcome } from '../support/accounts';
import { runCommand } from '../support/command';
import { useServer } from '../support/server';
import { newEmail, ok } from '../support/shop';
import { addMember } from '../support/staff';
import { setStaffScene } from '../support/staff-samples';

const server = useServer();
const askForCode = (email) => server.call('POST /staff/auth/code', { body: { email } });
const verify = ({ attemptId }, code) => server.call('POST /staff/auth/verify', { body: { attemptId, code } });
const add = (email, changes = {}) =>
  server.staff('POST /staff/members', { body: { email, name: 'Bo', role: 'picker', ...changes } });

test('a stranger and a shopper get the same reply as a member, and no mail', async () => {
  for (const email of [newEmail(), (await server.signUp()).email]) {
    const before = await server.mailTo(email);
    const attempt = await ok(askForCode(email));
    expect(await server.mailTo(email)).toEqual(before);
    expect(outcome(await verify(attempt, '123456'))).toBe('422 code_wrong');
  }
});

test("a member's code has the limits of a shopper's", async () => {
  const { email } = await ok(add(newEmail()));
  const attempt = await ok(askForCode(email));
  const code = await server.lastCode(email);
  expect(outcome(await askForCode(email))).toBe('429 resend_too_soon');
  for (let tries = 0; tries < 5; tries++) await verify(attempt, otherThan(code));
  expect(outcome(await verify(attempt, code))).toBe('423 code_locked');
});

test("a shopper's code does not open the desk for the member with that e-mail address", async () => {
  const { email } = await server.signUp();
  await ok(add(email));
  const reset = await ok(server.call('POST /auth/reset', { body: { email } }));
  expect(outcome(await verify(reset, await server.lastCode(email)))).toBe('410 code_expired');
});

test('removal ends a token and an open code at once, and the log keeps the name', async () => {
  const store = await server.openStore();
  const member = await addMember(server, 'manager', [store], 'Cas');
  await ok(member.call(`PATCH /staff/stores/${store.id}`, { body: { baseFee: '1.00' } }));
  await server.advanceClock(60);
  const attempt = await ok(askForCode(member.email));

  await ok(server.staff(`DELETE /staff/members/${member.id}`));
  expect((await member.call('GET /staff/orders')).status).toBe(401);
  expect(outcome(await verify(attempt, await server.lastCode(member.email)))).toBe('410 code_expired');
  expect((await ok(server.staff('GET /staff/log?limit=2'))).items).toMatchObject([
    { memberName: null, action: 'memberRemoved', detail: 'Cas' },
    { memberName: 'Cas', action: 'storeChanged', storeId: store.id },
  ]);
});

test('a token ends at sign-out, and after 30 days', async () => {
  const [leaving, staying] = [await addMember(server, 'picker'), await addMember(server, 'picker')];
  await ok(leaving.call('POST /staff/auth/logout'));
  expect((await leaving.call('GET /staff/orders')).status).toBe(401);
  await ok(staying.call('GET /staff/orders'));
  await server.advanceClock(30 * 86_400);
  expect((await staying.call('GET /staff/orders')).status).toBe(401);
});

test('a second member with one e-mail address, an unknown store and an empty list of stores are refused', async () => {
  const { id, email } = await ok(add(newEmail()));
  expect(outcome(await add(email.toUpperCase()))).toBe('409 member_exists');
  for (const storeIds of [[id], []]) expect(outcome(await add(newEmail(), { storeIds }))).toBe('400 invalid');
});

test("a picker neither prices nor cancels, and cannot ask for another store's orders", async () => {
  const { store, order } = await setStaffScene(server);
  const picker = await addMember(server, 'picker', [store]);
  const items = [{ sku: 'SKU-0', stock: 3, costPrice: '0.01' }];
  expect((await picker.call(`POST /staff/stores/${store.id}/products`, { body: { items } })).status).toBe(403);
  expect((await picker.call(`POST /staff/orders/${order.id}/status`, { body: { status: 'Cancelled' } })).status).toBe(
    403,
  );

  const outsider = await addMember(server, 'picker', [await server.openStore()]);
  for (const query of [`storeId=${store.id}`, `number=${order.number}`]) {
    expect((await ok(outsider.call(`GET /staff/orders?${query}`))).items).toEqual([]);
  }
});

test('a ticket with no order is for managers of all stores', async () => {
  const shopper = await server.signUp();
  const { id } = await ok(shopper.call('POST /support/tickets', { body: { subject: 'Hello', message: 'A question' } }));
  const ofOneStore = await addMember(server, 'manager', [await server.openStore()]);
  expect((await ofOneStore.call(`GET /staff/tickets/${id}`)).status).toBe(404);
  expect((await ok(server.staff(`GET /staff/tickets/${id}`))).shopper.email).toBe(shopper.email);
});

test('the staff commands add, list and remove a member', async () => {
  vi.stubEnv('STAFF_KEY', server.ctx.deployment.staffKey);
  onTestFinished(() => void vi.unstubAllEnvs());
  const staff = (...args) => runCommand('staff', ...args, '--url', server.url);
  const storeIds = [(await server.openStore()).id, (await server.openStore()).id];
  const stores = storeIds.flatMap((id) => ['--store', id]);

  const { json } = await staff('add', 'Dee@example.test', '--name', 'Dee', '--role', 'picker', ...stores, '--json');
  expect(json).toMatchObject({ email: 'dee@example.test', role: 'picker', storeIds });
  expect((await staff('list')).text).toContain('dee@example.test');
  expect((await staff('remove', 'DEE@example.test')).text).toBe('Removed Dee.');
  expect((await staff('remove', 'dee@example.test')).error).toContain('no such member');
});
