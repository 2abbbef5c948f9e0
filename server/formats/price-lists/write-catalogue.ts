import Papa from 'papaparse';
import type { ListedProduct } from '../../../core/contract/staff-catalogue';
import { normaliseDigits } from '../../../core/rules/digits';
import type { Field } from './headings';
import { NUTRIENTS } from './read-food-facts';
import { markCode, markText } from './text-cells';

type Writer = (product: ListedProduct) => string | number | null | undefined;

const BYTE_ORDER_MARK = '\ufeff';
const text = (value: string | null): string => markText(value ?? '');
const yesOrNo = (value: boolean): string => (value ? 'yes' : 'no');
const declared = (allergens: string[] | null): string | null => allergens && (allergens.join(', ') || 'none');

const COLUMNS: Partial<Record<Field, Writer>> = {
  sku: ({ sku }) => markCode(sku),
  name: ({ name }) => text(name),
  brand: ({ brand }) => text(brand),
  category: ({ category }) => text(category),
  unit: ({ unit }) => text(unit),
  costPrice: ({ costPrice }) => costPrice,
  vatRate: ({ vatRate }) => vatRate,
  deposit: ({ deposit }) => deposit,
  stock: ({ stock }) => stock,
  active: ({ active }) => yesOrNo(active),
  soldByWeight: ({ soldByWeight }) => yesOrNo(soldByWeight),
  barcode: ({ barcode, otherBarcodes }) =>
    markCode(
      (barcode ? [barcode, ...otherBarcodes] : otherBarcodes)
        .map((code) => normaliseDigits(code).replaceAll('-', ''))
        .join(', '),
    ),
  labels: ({ labels }) => labels.join(', '),
  supplier: ({ supplier }) => text(supplier),
  description: ({ description }) => text(description),
  ingredients: ({ ingredients }) => text(ingredients),
  allergens: ({ allergens }) => declared(allergens),
  mayContain: ({ mayContain }) => declared(mayContain),
  origin: ({ origin }) => text(origin),
  storage: ({ storage }) => text(storage),
  nutritionPer: ({ nutrition }) => nutrition?.per,
  ...Object.fromEntries(NUTRIENTS.map((name): [string, Writer] => [name, ({ nutrition }) => nutrition?.[name]])),
  stockAtExport: ({ stock }) => stock,
};

/** A store's products as a CSV file that imports back with no change, a page at a time. */
export async function* writeCatalogue(pages: AsyncIterable<ListedProduct[]>): AsyncGenerator<string> {
  // Without the mark, Excel does not read the file as UTF-8.
  yield `${BYTE_ORDER_MARK}${Object.keys(COLUMNS).join()}\r\n`;
  const writers = Object.values(COLUMNS);
  // A spreadsheet that splits at semicolons or tabs would start a new cell, perhaps a formula, inside unquoted text.
  const quotes = (cell: unknown): boolean => /[;\t]/.test(String(cell));
  for await (const page of pages) {
    const rows = page.map((product) => writers.map((write) => write(product)));
    if (rows.length > 0) yield `${Papa.unparse(rows, { quotes })}\r\n`;
  }
}
