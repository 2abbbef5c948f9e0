import { once } from 'node:events';
import { CompactEncrypt } from 'jose';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../server/adapters/smtp-mailer';
import { keyedHash } from '../../server/config/secrets';
import { issueCode } from '../../server/flows/accounts/one-time-codes';
import { queueMail, sendMail } from '../../server/modules/mail';
import { mailOutbox } from '../../server/modules/mail/schema';
import { unseal } from '../../server/modules/mail/seal';
import { startServer, useServer } from '../support/server';
import { newEmail } from '../support/shop';

const first = useServer();

/** The product, with a mail server of the test's own that has these options. */
async function setUp(options, host = '127.0.0.1') {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      stream.resume().on('end', () => {
        received.push(envelope.rcptTo[0].address);
        done();
      }),
    ...options,
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailer = createSmtpMailer({ url: `smtp://${host}:${smtp.server.address().port}`, from: 'shop@example.test' });
  const server = await startServer({ database: first.ctx.database, changeEdges: () => ({ mailer }) });
  onTestFinished(async () => {
    await new Promise((resolve) => smtp.close(resolve));
    await server.close();
    await server.db.delete(mailOutbox);
  });
  const { db, ctx } = server;
  return {
    server,
    received,
    queueCode: (email) =>
      db.transaction((tx) => issueCode(tx, ctx, { purpose: 'signUp', email, language: 'en' }, '::1')),
    queueNotice: (to) => queueMail(db, ctx, { kind: 'passwordChanged', to, language: 'en' }),
    send: () => ctx.jobs.wake(sendMail.name),
  };
}

test.for([3, 1])(
  'every code is sent at the first try through a mail server that allows %i connections',
  async (maxClients) => {
    const { server, received, queueCode, send } = await setUp({ maxClients });
    const emails = Array.from({ length: maxClients === 3 ? 30 : 3 }, newEmail);
    await Promise.all(emails.map(queueCode));
    send();
    await server.ctx.jobs.idle();
    expect(received.sort()).toEqual(emails.sort());
  },
);

test('a code goes ahead of notices that were queued before it', async () => {
  const { server, received, queueCode, queueNotice, send } = await setUp({});
  await Promise.all(Array.from({ length: 25 }, newEmail).map(queueNotice));
  const email = newEmail();
  await queueCode(email);
  send();
  await server.ctx.jobs.idle();
  expect(received.slice(0, 3)).toContain(email);
});

test.for([10, 3])('three recipients that hang hold up no other, with %i connections allowed', async (maxClients) => {
  const hanging = [];
  const { received, queueCode, send } = await setUp({
    maxClients,
    onRcptTo: ({ address }, _session, done) => (address.startsWith('slow') ? hanging.push(done) : done()),
  });
  await Promise.all([1, 2, 3].map((n) => queueCode(`slow-${maxClients}-${n}@example.test`)));
  send();
  await expect.poll(() => hanging, { timeout: 10_000 }).toHaveLength(3);
  const email = newEmail();
  await queueCode(email);
  send();
  await expect.poll(() => received, { timeout: 10_000 }).toEqual([email]);
  for (const done of hanging) done();
});

test.for([
  { responseCode: 550, tries: 1 },
  { responseCode: 451, tries: 2 },
])('a recipient refused with $responseCode is tried $tries times in a minute', async ({ responseCode, tries }) => {
  let seen = 0;
  const { server, queueNotice } = await setUp({
    onRcptTo(_recipient, _session, done) {
      seen += 1;
      done(Object.assign(new Error('No'), { responseCode }));
    },
  });
  await queueNotice(newEmail());
  await server.advanceClock(0);
  await server.advanceClock(60);
  expect(seen).toBe(tries);
});

test('the password does not go in clear to a host that is not named as this computer', async () => {
  const passwords = [];
  const onAuth = ({ password }, _session, done) => done(null, { user: passwords.push(password) });
  // The test's own mail server again, under a name that the mailer does not know as local.
  const { server, received, queueNotice } = await setUp(
    { allowInsecureAuth: true, onAuth },
    'shop:secret@[::ffff:127.0.0.1]',
  );
  await queueNotice(newEmail());
  await server.advanceClock(0);
  expect([passwords, received]).toEqual([[], []]);
  expect(server.logLines.join()).toContain('ETLS');
});

test('a backlog to one recipient arrives once and in order, although a letter in the middle fails at first', async () => {
  const { db, ctx } = first;
  const to = newEmail();
  const numbers = Array.from({ length: 130 }, (_, number) => number);
  for (const number of numbers)
    await queueMail(db, ctx, { kind: 'storeNewOrder', to, language: 'en', values: { number } });
  const { send } = ctx.mailer;
  vi.spyOn(ctx.mailer, 'send').mockImplementationOnce(send).mockRejectedValueOnce(new Error('Busy'));
  await first.advanceClock(0);
  await first.advanceClock(10);
  const subjects = (await first.mailTo(to)).map(({ subject }) => subject).reverse();
  expect(subjects).toEqual(numbers.map((number) => `New order ${number}`));
});

test('a letter that is stored as a standard JWE opens, and only with the right secret', async () => {
  const sealed = await new CompactEncrypt(Buffer.from('Grüße'))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(Buffer.from(keyedHash(first.ctx, 'outbox-key'), 'base64url'));
  expect(unseal(first.ctx, sealed)).toBe('Grüße');
  expect(() => unseal({ deployment: { secret: 'another' } }, sealed)).toThrow('unable to authenticate');
});
