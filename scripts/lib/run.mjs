import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Expo's command line looks for the network unless told not to. */
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Progress goes to stderr, so that `npm run -s cli -- … --json` prints only JSON. */
export function say(message) {
  console.error(`▸ ${message}`);
}

/** Runs a set-up step in the project's root, and ends this process if it fails. */
export function run(command, args, env = {}) {
  const { status } = spawnSync(command, args, {
    cwd: root,
    env: { ...process.env, ...env },
    stdio: ['ignore', process.stderr, 'inherit'],
    shell: process.platform === 'win32' && command === 'npm',
  });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(status ?? 1);
}

export function runExpo(args, env = {}) {
  run(process.execPath, ['node_modules/expo/bin/cli', ...args], { ...expoEnv, ...env });
}
