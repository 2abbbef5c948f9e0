import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, run, say } from './run.mjs';

const packagesIn = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** Installs the packages, unless those installed already match the lockfile. */
export function install() {
  // npm writes this file last, so an install that was cut short has none.
  const record = join(root, 'node_modules/.package-lock.json');
  const installed = existsSync(record) ? packagesIn(record) : undefined;
  const isCurrent = ([path, { version, optional, devOptional }]) =>
    !path || optional || devOptional || installed[path]?.version === version;
  if (installed && Object.entries(packagesIn(join(root, 'package-lock.json'))).every(isCurrent)) return;
  say('Installing packages (a minute or two, once)');
  run('npm', [installed ? 'install' : 'ci', '--include=dev', '--loglevel=error']);
}
