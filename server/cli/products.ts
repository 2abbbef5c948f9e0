import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import { storeId } from './option-values';
import { createStaffClient, print, staffCommand, type StaffOptions } from './staff-client';

async function exportProducts(options: StaffOptions & { store: string }): Promise<void> {
  const { requireStore, storedProducts } = await import('./import/batches');
  const { writeCatalogue } = await import('../formats/price-lists/write-catalogue');
  const client = createStaffClient(options);
  const pages = storedProducts(client, (await requireStore(client, options.store)).id);
  if (!options.json) return pipeline(writeCatalogue(pages), process.stdout, { end: false });

  const products = [];
  for await (const page of pages) products.push(...page);
  print(options, products, '');
}

export function registerProducts(program: Command): void {
  staffCommand(program.command('products').description("read a store's products"), 'export')
    .description("print a store's products as a CSV file that `import` reads back unchanged")
    .requiredOption('--store <id>', 'the store, as `stores list` shows it', storeId)
    .action(exportProducts);
}
