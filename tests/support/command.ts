import { Command } from 'commander';
import { vi } from 'vitest';
import { registerCommands } from '../../server/cli/commands';

/** Runs a command in this process. Gives what it printed, the message that it failed with, and any exit code it set. */
export async function runCommand(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride();
  registerCommands(program);
  let error;
  await program.parseAsync(args, { from: 'user' }).catch(({ message }) => (error = message));
  const text = log.mock.calls.join('\n');
  log.mockRestore();
  const { exitCode } = process;
  process.exitCode = undefined;
  return {
    error,
    text,
    ...(exitCode && { exitCode }),
    ...(args.includes('--json') && text && { json: JSON.parse(text) }),
  };
}
