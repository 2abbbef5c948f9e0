import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Mail } from '../adapters/mailer';
import type { Mode } from '../config/settings';
import { DEFAULT_DATA_DIR } from '../config/defaults';
import { OperatorError } from '../config/operator-error';
import { packagePath } from '../paths';
import { readSettings, type Settings } from '../config/settings';
import type { ServeOptions } from './serve';
import { safe } from './terminal';
import { deletionLogPath } from './with-database';

const STARTED_BY_NPM = /^"?(node scripts\/cli\.mjs|store-delivery)\b[^&]*$/;
const parentAtStart = process.ppid;

export async function runServer(mode: Mode, { web, inMemory }: ServeOptions): Promise<void> {
  const settings = readSettings(mode, process.env);
  if (!inMemory) settings.dataDir ??= DEFAULT_DATA_DIR;
  if (settings.dataDir ?? settings.databaseUrl) settings.deletionLog = deletionLogPath();
  settings.webDir = web ? (settings.webDir ?? packagePath('dist/web')) : undefined;
  if (settings.webDir && !existsSync(join(settings.webDir, 'index.html'))) {
    throw new OperatorError(`There is no web app in ${settings.webDir}. Set WEB_DIR to a build, or add --no-web.`);
  }

  if (mode === 'demo') console.error('▸ Starting the demo');
  const { startServer } = await import('../start');
  const server = await startServer(settings, printMail);
  const stopRequested = untilAskedToStop();
  if (mode === 'demo') await printWelcome(settings, server.port);
  await stopRequested;
  await server.stop();
  // An operator's card module may hold connections of its own.
  process.stdout.write('', () => process.exit());
}

function untilAskedToStop(): Promise<unknown> {
  return new Promise((resolve) => {
    // The listeners stay, so that a second Ctrl-C does not cut the drain short.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    // npm and npx pass a signal only to the shell that they start us in, which dies and would leave us running.
    if (STARTED_BY_NPM.test(process.env.npm_lifecycle_script ?? '')) {
      setInterval(() => process.ppid !== parentAtStart && resolve(null), 100).unref();
    }
  });
}

function printMail({ to, subject, text }: Mail): void {
  const code = /\b\d{6}\b/.exec(text)?.[0];
  console.log(safe(code ? `Code for ${to}: ${code}` : `Mail to ${to}: ${subject}`));
}

async function printWelcome({ host, webDir, databaseUrl, dataDir }: Settings, port: number): Promise<void> {
  const { DEMO_SHOPPER } = await import('../demo/seed');
  const origin = `http://localhost:${port}`;
  const lines = [
    webDir ? `App        ${origin}` : `API        ${origin}/api`,
    `Demo desk  ${origin}/demo  (sent mail, and a link to the store's desk)`,
    `Sign in    ${DEMO_SHOPPER.email}  ${DEMO_SHOPPER.password}`,
    'Test card  4242 4242 4242 4242',
    `Data       ${databaseUrl ? 'in PostgreSQL' : (dataDir ?? 'in memory, gone when the server stops')}`,
  ];
  console.log(`\nThe demo is listening on ${host}.\n\n${lines.map((line) => `  ${line}`).join('\n')}\n`);
  console.log('Each code is printed here as it is mailed. Ctrl-C stops the server.');
}
