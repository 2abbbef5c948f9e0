import { expect, test } from 'vitest';
import { LANGUAGES } from '../../core/rules/languages';
import { outcome } from '../support/accounts';
import { QR } from '../support/money';
import { TEST_DEPLOYMENT, useServer } from '../support/server';
import { ok } from '../support/shop';

const server = useServer();
const write = (shopper, fields = {}) =>
  shopper.call('POST /support/tickets', { body: { subject: 'Bruised apples', message: 'Two of them.', ...fields } });

test.each(LANGUAGES)('the FAQ and the policy are whole in %s', async (language) => {
  const { items } = await ok(server.call(`GET /faq?language=${language}`));
  const policy = await ok(server.call(`GET /privacy?language=${language}`));
  expect(new Set(items.map(({ id }) => id)).size).toBeGreaterThanOrEqual(15);
  expect(JSON.stringify([items, policy])).not.toMatch(/\{\{|(items|sections)\.\w/);
  expect(policy.sections[0].text).toContain(TEST_DEPLOYMENT.operatorName);
});

test('the privacy page shows the text that the app gets', async () => {
  const { sections } = await ok(server.call('GET /privacy'));
  const page = (await server.app.inject('/privacy')).body.replaceAll('&#39;', "'");
  for (const paragraph of sections.flatMap(({ text }) => text.split('\n')))
    expect(page.replace(/<\/?a.*?>/g, '')).toContain(paragraph);
  expect(page).toContain('<a href="mailto:help@example.test">');
  expect(page).toContain('<a href="http://localhost/delete-account">');
  expect(page).toContain('for 10 years');
});

test('a shopper sees only their own tickets, names only their own orders, and writes 20 a day', async () => {
  const [shopper, other] = [await server.signUp(), await server.signUp()];
  const order = await ok(shopper.order((await server.openStore()).products[0], { payment: QR }));
  expect(await ok(write(shopper, { orderId: order.id }))).toMatchObject({ status: 'open', orderId: order.id });
  expect(outcome(await write(other, { orderId: order.id }))).toBe('404 not_found');
  expect((await ok(other.call('GET /support/tickets'))).items).toEqual([]);

  for (let number = 2; number <= 20; number++) await ok(write(shopper, { subject: `Number ${number}` }));
  expect(outcome(await write(shopper))).toBe('429 too_many_requests');
  const first = await ok(shopper.call('GET /support/tickets?limit=19'));
  expect(first.items[0].subject).toBe('Number 20');
  const rest = await ok(shopper.call(`GET /support/tickets?cursor=${first.nextCursor}`));
  expect(rest).toMatchObject({ items: [{ subject: 'Bruised apples' }], nextCursor: null });
});
