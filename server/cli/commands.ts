import type { Command } from 'commander';
import { registerImport } from './import/command';
import { registerPictures } from './pictures';
import { registerPostcodes } from './postcodes';
import { registerBackup } from './backup';
import { registerServe } from './serve';
import { registerStores } from './stores';

/** Each command imports its libraries inside its action, so that the others start quickly. */
export function registerCommands(program: Command): void {
  registerServe(program);
  registerBackup(program);
  registerStores(program);
  registerImport(program);
  registerPictures(program);
  registerPostcodes(program);
}
