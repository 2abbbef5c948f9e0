import { PRODUCT_MAX_BARCODES } from '../../../core/rules/limits';
import { quote } from '../tables/table';
import { nameKey, skuFromName } from './name-key';
import { shortestForm } from './read-codes';
import type { Entry } from './read-rows';
import type { RowNotes } from './screen-rows';

export interface Merged {
  products: Map<string, Entry>;
  /** Rows that only repeated an earlier one. */
  repeats: number;
}

function groupBySku(entries: Entry[]): { firsts: Map<string, Entry>; repeated: Map<string, Entry[]> } {
  const firsts = new Map<string, Entry>();
  const repeated = new Map<string, Entry[]>();
  for (const entry of entries) {
    const first = firsts.get(entry.sku);
    if (!first) firsts.set(entry.sku, entry);
    else if (repeated.has(entry.sku)) repeated.get(entry.sku)!.push(entry);
    else repeated.set(entry.sku, [first, entry]);
  }
  return { firsts, repeated };
}

/** Shop platforms let the variants of a product share its SKU, which then cannot tell them apart. */
export function rekeySharedSkus(entries: Entry[]): void {
  for (const group of groupBySku(entries).repeated.values()) {
    if (new Set(group.map(({ values }) => nameKey(values))).size === 1) continue;
    for (const entry of group) Object.assign(entry, { sku: skuFromName(entry.values), keyedByName: true });
  }
}

/** Rows that share a SKU and a price are one product, with all their barcodes. Otherwise the first row's values win. */
export function mergeRepeats(entries: Entry[], priceColumn: string | null, notes: RowNotes): Merged {
  const { firsts: products, repeated } = groupBySku(entries);
  let repeats = 0;
  for (const [sku, group] of repeated) {
    const first = group[0]!;
    const differing = group.find(({ values }) => values.costPrice !== first.values.costPrice);
    if (differing) {
      // Neither price can be trusted, so every row of this SKU is refused.
      products.delete(sku);
      const product = quote(first.keyedByName ? first.values.name! : sku);
      for (const {
        row,
        values: { costPrice },
      } of group) {
        const other = costPrice === first.values.costPrice ? differing : first;
        const values = {
          product,
          price: costPrice ?? '""',
          otherPrice: other.values.costPrice ?? '""',
          row: other.row,
        };
        notes.refused.push({ row, column: priceColumn, reason: { key: 'twoPrices', values } });
      }
      continue;
    }
    first.values = group.reduceRight((later, { values }) => ({ ...later, ...values }), {});
    first.barcodes = group.flatMap(({ barcodes }) => barcodes);
    repeats += group.length - 1;
    for (const { row, values, keyedByName } of group) {
      if (keyedByName || !values.name || values.name === first.values.name) continue;
      notes.warnings.push({ row, column: null, reason: { key: 'sameSku', values: { row: first.row } } });
    }
  }

  for (const product of products.values()) {
    if (product.barcodes.length < 2) continue;
    product.barcodes = [...new Map(product.barcodes.map((barcode) => [shortestForm(barcode), barcode])).values()];
    if (product.barcodes.length <= PRODUCT_MAX_BARCODES) continue;
    products.delete(product.sku);
    notes.refused.push({
      row: product.row,
      column: null,
      reason: { key: 'tooManyBarcodes', values: { limit: PRODUCT_MAX_BARCODES } },
    });
  }
  return { products, repeats };
}
