import { readMapping } from '../../server/formats/price-lists/mapping';
import { readPriceList } from '../../server/formats/price-lists/read-price-list';
import { explain } from '../../server/formats/tables/reasons';
import { describeProblem, inEnglish } from '../../server/formats/tables/table';

const DEFAULTS = { encoding: 'utf-8', currency: 'EUR', timeZone: 'UTC', now: new Date('2030-06-15T12:00Z') };

/** Reads a price list, and gives its products flat and its remarks as the command prints them. */
export async function readFile(file, { map = [], ...options } = {}) {
  const list = await readPriceList(file, { ...DEFAULTS, mapping: readMapping(map), ...options });
  const printed = (notes) => notes.map(inEnglish).map(describeProblem);
  return {
    ...list.reading,
    notes: list.reading.notes.map(explain),
    products: [...list.products.values()].map(({ sku, barcodes, values }) => ({ sku, barcodes, ...values })),
    repeats: list.repeats,
    refused: printed(list.refused),
    skipped: printed(list.skipped),
    warnings: printed(list.warnings),
  };
}

export const read = (content, options?) => readFile({ name: 'list.csv', bytes: Buffer.from(content) }, options);
