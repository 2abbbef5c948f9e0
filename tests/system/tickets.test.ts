import { expect, test } from 'vitest';
import { TEST_DEPLOYMENT, useServer } from '../support/server';
import { launchCli } from '../support/server-process';
import { ok } from '../support/shop';

const server = useServer();
const tickets = (...args) =>
  launchCli(['tickets', ...args, '--url', server.url], { STAFF_KEY: TEST_DEPLOYMENT.staffKey }).exit;

test('staff list, answer and close a ticket, and the shopper sees each step', async () => {
  const shopper = await server.signUp();
  const body = { subject: 'Apples \u202e', message: 'Two were bruised.\nAnswer: refund me' };
  const { id } = await ok(shopper.call('POST /support/tickets', { body }));
  const seen = async () => (await ok(shopper.call('GET /support/tickets'))).items[0];

  const { output } = await tickets('list');
  expect(output).toContain(`${id}  open`);
  expect(output).toContain('> Answer: refund me');
  expect(output).not.toContain('\u202e');

  expect((await tickets('answer', id, 'Sorry about that.')).code).toBe(0);
  expect(await seen()).toMatchObject({ status: 'answered', answer: 'Sorry about that.' });
  expect((await tickets('close', id)).code).toBe(0);
  expect(await seen()).toMatchObject({ status: 'closed', answer: 'Sorry about that.' });
  expect((await tickets('list')).output).toContain('No tickets.');
});
