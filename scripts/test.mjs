// Every check. `npm test -- checks phone` runs only the parts named.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer, buildWeb } from './lib/build.mjs';
import { startCluster } from './lib/cluster.mjs';
import { install } from './lib/install.mjs';
import { findChromium, findNginx, findPostgres } from './lib/programs.cjs';
import { expoEnv, root, say } from './lib/run.mjs';
import { CHECKS, suites } from './lib/suites.mjs';

const report = join(tmpdir(), `store-delivery-results-${process.pid}.json`);
const skipsFail = ['true', '1'].includes(process.env.CI);
const total = { passed: 0, failed: 0 };
const summary = [];

const parts = ['checks', ...suites(report).map(({ id }) => id)];
const chosen = process.argv.length > 2 ? process.argv.slice(2) : parts;
if (!chosen.every((part) => parts.includes(part))) {
  console.error(`The parts are: ${parts.join(', ')}`);
  process.exit(2);
}

async function runSuite({ name, args, env, count }) {
  say(`Running ${name}`);
  const started = Date.now();
  const child = spawn(process.execPath, args, {
    cwd: root,
    env: { ...process.env, ...expoEnv, ...env },
    stdio: 'inherit',
  });
  const [status] = await once(child, 'close');
  let counts = { passed: status === 0 ? 1 : 0, failed: 0, skipped: 0 };
  if (count && existsSync(report)) counts = count(JSON.parse(readFileSync(report, 'utf8')));
  if (count) rmSync(report, { force: true });
  // A suite can fail with no failing test, as when a file does not load.
  const failed = Math.max(counts.failed, status === 0 ? 0 : 1);
  total.passed += counts.passed;
  total.failed += failed;
  summary.push(`${failed ? 'FAILED ' : 'ok     '} ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  return counts.skipped;
}

function skip(what, missing) {
  if (skipsFail) total.failed++;
  const reason = missing.length > 0 ? `: ${missing.join(' and ')} not found` : '';
  summary.push(`SKIPPED ${what}${reason}${skipsFail ? '. Under CI a skip is a failure' : ''}`);
}

install();
await buildServer();

if (chosen.includes('checks')) {
  const waiting = [...CHECKS];
  const work = async () => {
    while (waiting.length > 0) await runSuite(waiting.shift());
  };
  await Promise.all(Array.from({ length: availableParallelism() }, work));
}

const postgres = findPostgres();
if (!process.env.TEST_DATABASE_URL && postgres && chosen.some((part) => ['postgres', 'system'].includes(part))) {
  say('Starting a throwaway PostgreSQL server');
  const cluster = await startCluster(postgres);
  process.env.TEST_DATABASE_URL = cluster.url;
  process.on('exit', cluster.remove);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
}

const found = { PostgreSQL: process.env.TEST_DATABASE_URL, Chromium: findChromium(), nginx: findNginx() };
for (const suite of suites(report).filter(({ id }) => chosen.includes(id))) {
  if (suite.needs && !found[suite.needs]) {
    skip(suite.name, [suite.needs]);
    continue;
  }
  if (suite.needs === 'Chromium' && !process.env.WEB_DIR) await buildWeb();
  const skipped = await runSuite(suite);
  if (skipped > 0) skip(`${skipped} of: ${suite.name}`, suite.wants?.filter((program) => !found[program]) ?? []);
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
