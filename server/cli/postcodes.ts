import type { Command } from 'commander';
import { staffCommand, type StaffOptions } from './staff-client';

export interface PostcodeOptions extends StaffOptions {
  encoding: string;
  skipBadRows?: boolean;
}

export function registerPostcodes(program: Command): void {
  const postcodes = program.command('postcodes').description('manage the postcodes in the place search');
  staffCommand(postcodes, 'import <file>')
    .description('add the postcodes of a GeoNames postal code file, such as DE.txt')
    .option('--encoding <name>', "the file's encoding", 'utf-8')
    .option('--skip-bad-rows', 'load the good rows and report the rest')
    .action(async (file: string, options: PostcodeOptions) =>
      (await import('./import/import-postcodes')).importPostcodes(file, options),
    );
}
