import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expoEnv, root, say } from './run.mjs';

/** Compilers and linters make much short-lived garbage, and finish sooner with more room for it. */
const ROOM_FOR_GARBAGE = '--max-semi-space-size=64';

/** Runs one suite, and counts its results. Unless it runs alone, its output is held back and printed in one piece. */
export async function runSuite(suite, { alone }) {
  const started = Date.now();
  const report = join(tmpdir(), `store-delivery-results-${randomUUID()}.json`);
  const output = [];

  say(`Running ${suite.name}`);
  const { args, env } = suite.command(report);
  const child = spawn(process.execPath, [ROOM_FOR_GARBAGE, ...args], {
    cwd: root,
    env: { ...process.env, ...expoEnv, ...suite.env, ...env },
    stdio: alone ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  const succeeded = status === 0;

  const counts = existsSync(report)
    ? suite.count(JSON.parse(readFileSync(report, 'utf8')))
    : { passed: Number(succeeded), failed: 0, skipped: 0 };
  rmSync(report, { force: true });
  // A suite can fail with no failing test, as when a file does not load.
  const failed = Math.max(counts.failed, Number(!succeeded));
  const verdict = `${failed ? 'FAILED ' : 'ok     '} ${suite.name} (${Math.round((Date.now() - started) / 1000)} s)`;
  if (!alone) process.stdout.write(`${Buffer.concat(output)}${verdict}\n`);
  return { ...counts, failed, verdict };
}
