import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** A folder that lasts for one test file. Gives a function that writes a file there and returns its path. */
export function useScratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'store-delivery-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (content: string | Uint8Array, name = 'list.csv') => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
}
