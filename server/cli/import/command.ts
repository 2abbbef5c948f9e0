import { type Command, InvalidArgumentError, Option } from 'commander';
import { STOCK_MAX } from '../../../core/rules/limits';
import { decimal, storeId, wholeNumberUpTo } from '../option-values';
import { staffCommand, type StaffOptions } from '../staff-client';
import { FIELDS } from '../../formats/price-lists/headings';
import type { PlanOptions } from '../../formats/price-lists/plan';
import { INCLUSIONS } from '../../formats/price-lists/pricing';
import type { ReadingChoices } from '../../formats/price-lists/read-price-list';
import type { Consent } from '../../formats/price-lists/report';

export interface ImportOptions extends StaffOptions, Omit<ReadingChoices, 'mapping'>, PlanOptions, Consent {
  store: string;
  map?: string[];
  dryRun?: boolean;
}

function percentage(text: string): number {
  const rate = decimal(text.replace('%', ''));
  if (rate < 0 || rate > 100) throw new InvalidArgumentError('Give a percentage, such as 5.5.');
  return Number(rate.toFixed(3));
}

export function registerImport(program: Command): void {
  staffCommand(program, 'import <file>')
    .description("load or update a store's products from a CSV, TSV or xlsx price list")
    .requiredOption('--store <id>', 'the store, as `stores list` shows it', storeId)
    .option(
      '--map <field=Heading>',
      `read a field from this heading, or from column #N; repeat it for each field (${FIELDS.join(', ')})`,
      (pair, pairs: string[] = []) => [...pairs, pair],
    )
    .option('--stock <n>', 'the stock of every row that gives none', wholeNumberUpTo(STOCK_MAX))
    .option('--encoding <name>', "a text file's encoding, such as windows-1250", 'utf-8')
    .addOption(new Option('--decimal <mark>', 'the decimal mark, to settle figures such as 1,234').choices(['.', ',']))
    .option('--sheet <name>', 'the sheet, in a workbook with several lists')
    .addOption(new Option('--tax <state>', 'whether the prices include tax; if not, it is added').choices(INCLUSIONS))
    .option('--vat-rate <percent>', 'the VAT rate of every row that gives none', percentage)
    .addOption(
      new Option('--deposit <state>', 'whether the prices include deposits; if not, they are added').choices(
        INCLUSIONS,
      ),
    )
    .option('--withdraw-missing', 'withdraw what the file does not list, and put what it lists on sale')
    .option('--yes', 'accept prices that change about a hundredfold, or are marked with another currency')
    .option('--dry-run', 'show what would be added, changed and refused, and write nothing')
    .option('--skip-bad-rows', 'load the good rows and report the rest')
    .action(async (file: string, options: ImportOptions) => (await import('./run')).runImport(file, options));
}
