import { type Command, Option } from 'commander';
import { STOCK_MAX } from '../../../core/rules/limits';
import { storeId, wholeNumberUpTo } from '../option-values';
import { staffCommand, type StaffOptions } from '../staff-client';
import { FIELDS } from '../../formats/price-lists/headings';
import type { DecimalMark } from '../../formats/tables/read-number';

export interface ImportOptions extends StaffOptions {
  store: string;
  map?: string[];
  stock?: number;
  encoding: string;
  decimal?: DecimalMark;
  sheet?: string;
  dryRun?: boolean;
  skipBadRows?: boolean;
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
    .option('--dry-run', 'show what would be added, changed and refused, and write nothing')
    .option('--skip-bad-rows', 'load the good rows and report the rest')
    .action(async (file: string, options: ImportOptions) => (await import('./run')).runImport(file, options));
}
