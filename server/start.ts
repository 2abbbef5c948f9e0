import type { AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { CardProcessor } from './adapters/card-processor';
import { systemClock } from './adapters/clock';
import { loadCardProcessor } from './adapters/load-card-processor';
import type { Mail, Mailer } from './adapters/mailer';
import { buildApp } from './app';
import type { Edges } from './context';
import { requireCurrency } from './db/currency';
import { openDatabase } from './db/open';
import type { Database } from './db/types';
import { startDeletionLog } from './flows/privacy/deletion-log';
import { OperatorError } from './config/operator-error';
import type { Settings } from './config/settings';

const DRAIN_LIMIT_MS = 20_000;
/** A job may be waiting for a frozen database. Its work is stored, so the next start takes it up. */
const STOP_LIMIT_MS = DRAIN_LIMIT_MS + 2_000;

interface RunningServer {
  port: number;
  /** Finishes the requests and jobs under way, ends the streams and closes the database. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings, onDemoMail: (mail: Mail) => void): Promise<RunningServer> {
  const processor = settings.cardProcessor ? await loadCardProcessor(settings.cardProcessor) : null;
  const database = await openDatabase({ url: settings.databaseUrl, dataDir: settings.dataDir, mode: settings.mode });
  let app: FastifyInstance | undefined;
  const stop = (): Promise<void> => Promise.resolve(app && drain(app)).finally(() => database.close());
  try {
    await requireCurrency(database.db, settings.currency);
    if (settings.databaseUrl) await (await import('./db/postgres')).requireNotifications(database);
    if (settings.deletionLog) await startDeletionLog(database.db, settings.deletionLog);
    const built = await buildApp(await chooseEdges(settings, database, processor, onDemoMail), settings);
    app = built.app;
    if (settings.mode === 'demo') await (await import('./demo/seed')).seedDemo(built.ctx);
    await listen(app, settings);
    built.ctx.jobs.start();
    return { port: (app.server.address() as AddressInfo).port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function chooseEdges(
  settings: Settings,
  database: Database,
  cardProcessor: CardProcessor | null,
  onDemoMail: (mail: Mail) => void,
): Promise<Edges> {
  const { smtpUrl: url, mailFrom: from } = settings;
  const smtp = url ? (await import('./adapters/smtp-mailer')).createSmtpMailer({ url, from }) : undefined;
  if (settings.mode === 'production') {
    return { database, deployment: settings, clock: systemClock, mailer: smtp!, cardProcessor };
  }
  const announcer: Mailer = {
    async send(mail) {
      await smtp?.send(mail);
      onDemoMail(mail);
    },
  };
  const edges = (await import('./demo/edges')).demoEdges(database, settings, announcer);
  return { ...edges, cardProcessor: cardProcessor ?? edges.cardProcessor };
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<void> {
  try {
    // The long backlog is for the moment after a restart, when every open stream reconnects.
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  }
}

async function drain(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle at first, and would keep the others open after their replies.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
  try {
    await Promise.race([app.close(), pause(STOP_LIMIT_MS, undefined, { ref: false })]);
  } finally {
    clearInterval(sweep);
    clearTimeout(cutOff);
  }
}
