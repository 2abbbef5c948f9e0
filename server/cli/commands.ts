import type { Command } from 'commander';
import { registerServe } from './serve';

/** Each command imports its libraries inside its action, so that the others start quickly. */
export function registerCommands(program: Command): void {
  registerServe(program);
}
