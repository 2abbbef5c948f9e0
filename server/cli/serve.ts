import type { Command } from 'commander';

export interface ServeOptions {
  web: boolean;
  inMemory?: boolean;
}

export function registerServe(program: Command): void {
  const run = (mode: 'demo' | 'production') => async (options: ServeOptions) =>
    (await import('./run-server')).runServer(mode, options);

  program
    .command('demo')
    .description('run a demo shop, with test cards and an inbox of its own')
    .option('--in-memory', 'keep the data in memory, unless DATABASE_URL or DATA_DIR is set')
    .option('--no-web', 'leave out the web app')
    .action(run('demo'));
  program
    .command('serve')
    .description('run the server for real shoppers (settings: docs/operations.md)')
    .option('--no-web', 'leave out the web app')
    .action(run('production'));
}
