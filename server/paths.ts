import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle made from it (dist/cli.cjs) both sit one folder below the package's root.
const root = fileURLToPath(new URL('..', import.meta.url));

/** A file that ships with the package, wherever that is installed. */
export function packagePath(...parts: string[]): string {
  return join(root, ...parts);
}
