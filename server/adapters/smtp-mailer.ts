import { setTimeout as pause } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { type Mail, type Mailer, MailRefused, MAILS_AT_ONCE } from './mailer';
import { watchDeliveries } from './stuck-deliveries';

// Short, so that a silent mail server is given up on before the outbox tries the same mail again.
const TIMEOUTS = { dnsTimeout: 5_000, connectionTimeout: 5_000, greetingTimeout: 10_000, socketTimeout: 15_000 };
const THIS_COMPUTER = ['localhost', '127.0.0.1', '[::1]'];
const WHEN_FULL = { tries: 40, pauseMs: 250 };

interface SmtpError {
  command?: string;
  responseCode?: number;
}

const isFull = ({ command, responseCode }: SmtpError): boolean => command === 'CONN' && responseCode === 421;

/** A refused sign-in (530) or sender is a wrong setting, and the mail must wait until the operator has put it right. */
function isPermanent({ command = '', responseCode = 0 }: SmtpError): boolean {
  return ['RCPT TO', 'DATA'].includes(command) && responseCode >= 500 && responseCode !== 530;
}

function requiringTls(url: URL): string {
  const isExempt = THIS_COMPUTER.includes(url.hostname) || url.searchParams.has('requireTLS');
  if (!isExempt) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const options = { url: requiringTls(new URL(url)), ...TIMEOUTS };
  const pool = createTransport({ ...options, pool: true, maxConnections: MAILS_AT_ONCE, maxRequeues: 1 });
  // While slow recipients hold every pooled connection, each further mail gets a connection of its own.
  const overflow = createTransport(options);
  const deliveries = watchDeliveries();
  let pooled = 0;

  async function sendOnce({ to, ...content }: Mail, signal: AbortSignal): Promise<unknown> {
    const message = {
      signal,
      from,
      to: { name: '', address: to },
      headers: { 'Auto-Submitted': 'auto-generated' },
      ...content,
    };
    if (pooled === MAILS_AT_ONCE) return overflow.sendMail(message);
    pooled += 1;
    return pool.sendMail(message).finally(() => (pooled -= 1));
  }

  return {
    async send(mail) {
      for (let tries = 1; ; tries += 1) {
        try {
          return await deliveries.run((signal) => sendOnce(mail, signal));
        } catch (thrown) {
          const error = thrown as SmtpError;
          if (isPermanent(error)) throw new MailRefused(error.responseCode);
          if (!isFull(error) || tries === WHEN_FULL.tries) throw error;
          deliveries.dropStuck();
          await pause(WHEN_FULL.pauseMs);
        }
      }
    },
    close: () => pool.close(),
  };
}
