import type { Command } from 'commander';
import type { CheckSetting } from '../adapters/check-card-processor';
import { TEST_CARDS } from '../adapters/test-processor/test-cards';
import { print, type StaffOptions } from './staff-client';

export function registerCheckProcessor(program: Command): void {
  program
    .command('check-processor <module>')
    .description("try a card processor module. It makes small charges, so give it the provider's sandbox keys")
    .option('--paying-card <number>', 'a sandbox card that pays', TEST_CARDS.pays.number)
    .option('--declining-card <number>', 'a sandbox card that saves, then declines', TEST_CARDS.declines.number)
    .option('--challenge-card <number>', 'a sandbox card that must ask for 3-D Secure')
    .option('--currency <code>', 'the currency to charge in', process.env.CURRENCY || 'EUR')
    .option('--json', 'print JSON instead of text')
    .action(async (file: string, options: CheckSetting & StaffOptions) => {
      const { loadCardProcessor } = await import('../adapters/load-card-processor');
      const { checkCardProcessor } = await import('../adapters/check-card-processor');
      const results = await checkCardProcessor(await loadCardProcessor(file), options);
      const lines = results.map(({ check, problem, skipped }) =>
        problem === null ? `${skipped ? 'skipped' : 'ok     '} ${check}` : `FAILED  ${check}: ${problem}`,
      );
      print(options, results, lines.join('\n'));
      if (results.some(({ problem }) => problem !== null)) process.exitCode = 1;
    });
}
