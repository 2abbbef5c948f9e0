// Every check. `npm test -- checks phone` runs only the parts named.
import { availableParallelism } from 'node:os';
import { buildServer } from './lib/build.mjs';
import { startCluster } from './lib/cluster.mjs';
import { install } from './lib/install.mjs';
import { findChromium, findNginx, findPgBouncer, findPostgres } from './lib/programs.cjs';
import { runSuite } from './lib/run-suite.mjs';
import { say } from './lib/run.mjs';
import { SUITES, WEB_BUILD } from './lib/suites.mjs';

/** Each lane holds a server and perhaps a browser in memory. */
const MOST_LANES = 8;
const skipsFail = ['true', '1'].includes(process.env.CI);
const total = { passed: 0, failed: 0 };
const summary = [];

const parts = [...new Set(SUITES.map(({ part }) => part))];
const chosen = process.argv.length > 2 ? process.argv.slice(2) : parts;
if (!chosen.every((part) => parts.includes(part))) {
  console.error(`The parts are: ${parts.join(', ')}`);
  process.exit(2);
}

function skip(what, missing) {
  if (skipsFail) total.failed++;
  const reason = missing.length > 0 ? `: ${missing.join(' and ')} not found` : '';
  summary.push(`SKIPPED ${what}${reason}${skipsFail ? '. Under CI a skip is a failure' : ''}`);
}

install();
await buildServer();

const postgres = findPostgres();
if (!process.env.TEST_DATABASE_URL && postgres && chosen.some((part) => ['postgres', 'system'].includes(part))) {
  say('Starting a throwaway PostgreSQL server');
  const cluster = await startCluster(postgres);
  process.env.TEST_DATABASE_URL = cluster.url;
  process.on('exit', cluster.remove);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
}

const found = {
  PostgreSQL: process.env.TEST_DATABASE_URL,
  Chromium: findChromium(),
  nginx: findNginx(),
  PgBouncer: findPgBouncer(),
};
const waiting = [];
for (const suite of SUITES.filter(({ part }) => chosen.includes(part))) {
  if (suite.needs && !found[suite.needs]) skip(suite.name, [suite.needs]);
  else waiting.push(suite);
}

// Tests spend much of their time waiting for a server or a browser, so there is one lane more than there are cores.
const lanes = Math.min(availableParallelism() + 1, MOST_LANES, waiting.length);

let webBuild;
let isWebBuilding = !process.env.WEB_DIR && waiting.some((suite) => suite.needsWebBuild);

async function runAndCount(suite) {
  const { passed, failed, skipped, verdict } = await runSuite(suite, { alone: lanes === 1 });
  total.passed += passed;
  total.failed += failed;
  summary.push(verdict);
  if (skipped > 0) skip(`${skipped} of: ${suite.name}`, suite.wants?.filter((program) => !found[program]) ?? []);
}

/** The first lane builds the web app. Until that is done, the others take the suites that do not need it. */
async function runLane(_, lane) {
  if (lane === 0 && isWebBuilding) {
    await (webBuild = runAndCount(WEB_BUILD));
    isWebBuilding = false;
  }
  while (waiting.length > 0) {
    const next = waiting.findIndex((suite) => !(suite.needsWebBuild && isWebBuilding));
    await (next < 0 ? webBuild : runAndCount(...waiting.splice(next, 1)));
  }
}
await Promise.all(Array.from({ length: lanes }, runLane));

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
