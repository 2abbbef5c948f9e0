import { Command } from 'commander';
import { description, version } from '../../package.json';
import { OperatorError } from '../config/operator-error';
import { registerCommands } from './commands';
import { safeLines } from './terminal';

const program = new Command('store-delivery')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see the usage.');
registerCommands(program);

// A reader such as `head` may stop early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // An error from the operating system, such as a missing file, already names its cause and its path.
  const isExplained = error instanceof OperatorError || error.syscall !== undefined;
  console.error(isExplained ? safeLines(error.message) : error);
  process.exitCode = 1;
});
