import { PRODUCT_MAX_BARCODES } from '../../../core/rules/limits';
import { shortestForm } from './read-codes';
import type { Entry } from './read-rows';
import { quote, type RowProblem } from '../tables/table';

export interface Merged {
  products: Map<string, Entry>;
  refused: RowProblem[];
  /** Rows that only repeated an earlier one. */
  repeats: number;
}

/** Rows that share a SKU and a price are one product, with all their barcodes. Otherwise the first row's values win. */
export function mergeRepeats(entries: Entry[], priceColumn: string | null): Merged {
  const products = new Map<string, Entry>();
  const repeated = new Map<string, Entry[]>();
  for (const entry of entries) {
    const first = products.get(entry.sku);
    if (!first) products.set(entry.sku, entry);
    else if (repeated.has(entry.sku)) repeated.get(entry.sku)!.push(entry);
    else repeated.set(entry.sku, [first, entry]);
  }

  const merged: Merged = { products, refused: [], repeats: 0 };
  for (const [sku, group] of repeated) {
    const first = group[0]!;
    const dissenter = group.find(({ values }) => values.costPrice !== first.values.costPrice);
    if (!dissenter) {
      first.values = group.reduceRight((later, { values }) => ({ ...later, ...values }), {});
      first.barcodes = group.flatMap(({ barcodes }) => barcodes);
      merged.repeats += group.length - 1;
      continue;
    }
    // Neither price can be trusted, so every row of this SKU is refused.
    products.delete(sku);
    for (const { row, values } of group) {
      const other = values.costPrice === first.values.costPrice ? dissenter : first;
      const prices = `${values.costPrice} here and ${other.values.costPrice} in row ${other.row}`;
      merged.refused.push({ row, column: priceColumn, cause: `SKU ${quote(sku)} has two prices: ${prices}.` });
    }
  }

  for (const product of products.values()) {
    if (product.barcodes.length < 2) continue;
    product.barcodes = distinctBarcodes(product.barcodes);
    if (product.barcodes.length <= PRODUCT_MAX_BARCODES) continue;
    products.delete(product.sku);
    const cause = `SKU ${quote(product.sku)} has more than ${PRODUCT_MAX_BARCODES} barcodes.`;
    merged.refused.push({ row: product.row, column: null, cause });
  }
  return merged;
}

function distinctBarcodes(barcodes: string[]): string[] {
  return [...new Map(barcodes.map((barcode) => [shortestForm(barcode), barcode])).values()];
}
