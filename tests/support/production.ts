import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { setTimeout as pause } from 'node:timers/promises';
import { remoteShop } from './remote-shop';
import { SECRET, STAFF_KEY } from './server-process';
import { createShop } from './shop';

const MAIL_WAIT_MS = 20_000;

/** Settings that `serve` accepts, with a real mail server on loopback. */
export async function startProductionEdges() {
  const mails: { to: string; subject: string; text: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      mails.unshift({ to: envelope.rcptTo[0].address, subject, text });
      done();
    },
  });
  // A killed server resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const close = () => new Promise((resolve) => smtp.close(resolve));

  const mailTo = (address: string) => mails.filter(({ to }) => to === address);

  /** The usual scene-setting, reading codes from the mail server since production has no demo inbox. */
  function shopAt(url: string) {
    const { call } = remoteShop(url);
    return createShop(async (route: string, options) => {
      if (!route.startsWith('GET /demo/mail?to=')) return call(route, options);
      const address = decodeURIComponent(route.split('=')[1]);
      const giveUpAt = Date.now() + MAIL_WAIT_MS;
      while (mailTo(address).length === 0 && Date.now() < giveUpAt) await pause(50);
      return { status: 200, body: { items: mailTo(address) } };
    }, STAFF_KEY);
  }

  const settings = {
    SECRET,
    STAFF_KEY,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://shop.example',
    OPERATOR_NAME: 'Corner Grocers',
    IP_RATE_LIMIT: '100000',
  };
  return { settings, mailTo, shopAt, close };
}
