import type { Command } from 'commander';
import { storeId } from './option-values';
import { staffCommand, type StaffOptions } from './staff-client';

export interface PictureOptions extends StaffOptions {
  store: string;
  sku?: string;
}

export function registerPictures(program: Command): void {
  const pictures = program.command('pictures').description("manage products' pictures");
  staffCommand(pictures, 'upload <files-or-folders...>')
    .description('replace the pictures of the products they are named after: SKU.jpg, SKU_2.jpg, or by barcode')
    .requiredOption('--store <id>', 'the store, as `stores list` shows it', storeId)
    .option('--sku <sku>', 'give all the pictures to this product, whatever their names')
    .action(async (paths: string[], options: PictureOptions) =>
      (await import('./import/upload-pictures')).uploadPictures(paths, options),
    );
}
