import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSmtpMailer } from '../../server/adapters/smtp-mailer';
import { mailOutbox } from '../../server/modules/mail/schema';
import { accountSteps, outcome } from '../support/accounts';
import { dumpDatabase } from '../support/dump';
import { startServer } from '../support/server';
import { newEmail, ok } from '../support/shop';

const received = [];
let isUp = true;
let server;
let steps;

const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onMailFrom: (_sender, _session, done) => done(isUp ? null : Object.assign(new Error('Down'), { responseCode: 421 })),
  async onData(stream, { envelope }, done) {
    received.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
    done();
  },
});

beforeAll(async () => {
  // The port stays ours throughout: while it is down, the mail server drops new and pooled connections.
  smtp.server.prependListener('connection', (socket) => isUp || socket.destroy());
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  server = await startServer({ changeEdges: () => ({ mailer: createSmtpMailer({ url, from: 'shop@example.test' }) }) });
  steps = accountSteps(server);
});

afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

async function receivedBy(email) {
  await server.ctx.jobs.idle();
  return received.filter(({ recipients }) => recipients.includes(email));
}

const codeIn = (mail) => /^\d{6}$/m.exec(mail.text)[0];

test('the code leaves at once over SMTP, and a name stays text in later mail', async () => {
  const email = newEmail();
  const attempt = await ok(
    steps.askToSignUp(email, { name: '<b>Ann</b> $t(mail:footer) {{contact}}\r\nBcc: spy@example.test' }),
  );
  const [mail] = await receivedBy(email);
  expect(mail.html).toContain(codeIn(mail));
  expect(mail.html).not.toMatch(/<img|<link|url\(/);
  await ok(steps.verify(attempt, codeIn(mail)));

  await ok(steps.post('/auth/reset', { email }));
  const [, reset] = await receivedBy(email);
  expect(reset.recipients).toEqual([email]);
  expect(reset.text).toContain('Hello <b>Ann</b> $t(mail:footer) {{contact}} Bcc: spy@example.test,');
  expect(reset.html).toContain('&lt;b&gt;Ann&lt;/b&gt;');
});

test('while the mail server is down the newest code waits, sealed, and arrives once it is back', async () => {
  isUp = false;
  const email = newEmail();
  const attempt = await ok(steps.askToSignUp(email));
  await server.advanceClock(60);
  await ok(steps.resend(attempt));
  expect(await receivedBy(email)).toEqual([]);
  const whileWaiting = JSON.stringify([await dumpDatabase(server.db), server.logLines]);

  isUp = true;
  await server.advanceClock(30);
  const mails = await receivedBy(email);
  expect(mails).toHaveLength(1);
  expect(whileWaiting).not.toMatch(new RegExp(`(?<![\\w-])${codeIn(mails[0])}(?![\\w-])`));
  expect(server.logLines.join()).toContain('mail not sent');
  expect(server.logLines.join()).not.toContain(email);
  expect(outcome(await steps.verify(attempt, codeIn(mails[0])))).toBe('200');
});

test('a code that expired in the outbox is dropped', async () => {
  isUp = false;
  const email = newEmail();
  await ok(steps.askToSignUp(email));
  await server.ctx.jobs.idle();
  isUp = true;
  await server.advanceClock(600);
  expect(await receivedBy(email)).toEqual([]);
  expect(await server.db.$count(mailOutbox)).toBe(0);
});
