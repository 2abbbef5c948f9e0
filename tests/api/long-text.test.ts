import { expect, onTestFinished, test, vi } from 'vitest';
import { contract } from '../../core/contract';
import { pageVisitor } from '../support/accounts';
import { useServer } from '../support/server';
import { PASSWORD } from '../support/shop';

const server = useServer();

/** Normalising this takes time that grows with the square of its length. */
const unorderedAccents = (count) => 'a' + '\u0301'.repeat(count / 2) + '\u0316'.repeat(count / 2);

test.for([1_900, 9_000, 20_000])('a text of %i accents is refused before it is normalised', async (count) => {
  const text = unorderedAccents(count);
  const normalise = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalise.mockRestore());

  await server.call('POST /auth/reset', { body: { email: `ann-${count}@example.test` } });
  const logIn = async (body) => (await server.call('POST /auth/login', { body })).body.error.fields;
  expect(await logIn({ email: text, password: PASSWORD })).toHaveProperty('email');
  expect(await logIn({ email: 'ann@example.test', password: text })).toHaveProperty('password');
  const store = await server.openStore();
  expect((await server.call(`POST /stores/${store.id}/match-list`, { body: { text } })).status).toBe(400);
  const items = [{ sku: 'SKU-0', description: text }];
  expect((await server.staff(`POST /staff/stores/${store.id}/products`, { body: { items } })).status).toBe(400);
  const visitor = pageVisitor(server);
  await visitor.open();
  expect((await visitor.submit({ intent: 'sendCode', email: text })).status).toBe(400);

  const lengths = normalise.mock.contexts.map((given) => String(given).length);
  expect(Math.max(...lengths)).toBeGreaterThan(0);
  expect(Math.max(...lengths)).toBeLessThan(count);
});

test('every route refuses an overlong text, whatever field it is in', async () => {
  const shopper = await server.signUp();
  for (const [route, { access }] of Object.entries(contract)) {
    const call = access === 'staff' ? server.staff : shopper.call;
    const { body } = await call(`${route}?anything=${'x'.repeat(10_001)}`);
    expect(body.error.fields, route).toEqual({ anything: 'too_long' });
  }
});
