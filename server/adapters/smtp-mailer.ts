import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

// Short, so that a silent mail server is given up on before the outbox tries the same mail again.
const TIMEOUTS = { dnsTimeout: 5_000, connectionTimeout: 5_000, greetingTimeout: 10_000, socketTimeout: 15_000 };

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS });
  return {
    async send({ to, ...content }) {
      const headers = { 'Auto-Submitted': 'auto-generated' };
      await transport.sendMail({ from, to: { name: '', address: to }, headers, ...content });
    },
  };
}
