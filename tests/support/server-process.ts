import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort } from '../../scripts/lib/free-port.cjs';
import { SHORT_LIVED } from './short-lived.cjs';

export const STAFF_KEY = 'test-staff-key-0123456789abcdefghij';
export const SECRET = 'test-secret-0123456789abcdefghijklm';

type Env = Record<string, string | undefined>;

/** Starts a program with only these settings, and collects what it prints. */
export function launch(command: string, args: string[], env: Env = {}, cwd?: string) {
  const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
  const child = spawn(command, args, {
    cwd,
    env: { PATH, HOME, TMPDIR, SystemRoot, ...env } as Env as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return {
    pid: child.pid!,
    exit,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
    async untilHealthy(url: string) {
      const deadline = Date.now() + 90_000;
      while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
        if (child.exitCode !== null || Date.now() > deadline) {
          child.kill('SIGKILL');
          throw new Error(`Nothing answers at ${url}:\n${output}`);
        }
        await pause(100);
      }
    },
  };
}

let nodeFlags = [SHORT_LIVED];

/** For benchmarks: commands and servers then optimise their code as they do in production. */
export function launchAsInProduction() {
  nodeFlags = [];
}

/** The `store-delivery` command, built from the sources as they stand. */
export const launchCli = (args: string[], env: Env = {}) =>
  launch(process.execPath, [...nodeFlags, resolve('scripts/cli.mjs'), ...args], env);

/** A real server process. By default, the in-memory demo on a free port. */
export async function startServer(env: Env = {}, args = ['demo', '--in-memory', '--no-web']) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://localhost:${PORT}`;
  const server = launchCli(args, { SECRET, STAFF_KEY, IP_RATE_LIMIT: 'off', ...env, PORT });
  await server.untilHealthy(url);
  return { ...server, url, PORT };
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;
