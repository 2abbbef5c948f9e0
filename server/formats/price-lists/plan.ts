import { isDeepStrictEqual } from 'node:util';
import type { Nutrition } from '../../../core/contract/catalogue';
import type { StaffProduct, StaffProductInput } from '../../../core/contract/staff-catalogue';
import { parsePackSize } from '../../../core/rules/pack-size';
import { categoryKey, respellCategories } from './categories';
import { missingColumn } from './map-columns';
import { shortestForm } from './read-codes';
import { NUTRIENTS } from './read-food-facts';
import type { PriceList } from './read-price-list';
import type { Entry } from './read-rows';
import type { RowProblem } from '../tables/table';

type ProductField = keyof StaffProductInput & keyof StaffProduct;

export interface Change {
  /** The SKU, and only the fields that differ. */
  to: StaffProductInput;
  from: Partial<StaffProduct>;
}

export interface Plan {
  added: StaffProductInput[];
  changed: Change[];
  unchanged: number;
  refused: RowProblem[];
}

/** Works out the least that must be sent for the store to agree with the list. */
export async function planImport(list: PriceList, stored: AsyncIterable<StaffProduct>): Promise<Plan> {
  const plan: Plan = { added: [], changed: [], unchanged: 0, refused: [...list.refused] };
  const unknown = new Map(list.products);
  const categories = new Set<string>();

  for await (const product of stored) {
    categories.add(product.category);
    const entry = unknown.get(product.sku);
    if (!entry) continue;
    unknown.delete(product.sku);
    const change = changeOf(product, toInput(entry, product));
    if (change) plan.changed.push(change);
    else plan.unchanged += 1;
  }

  const isNewCatalogue = unknown.size > 0 && unknown.size === list.products.size;
  if (isNewCatalogue && !list.columns.name) throw missingColumn(list.headings, 'name', "the new products' names");
  if (isNewCatalogue && !list.columns.costPrice) throw missingColumn(list.headings, 'costPrice', 'the cost price');

  for (const entry of unknown.values()) {
    const lacking = (['name', 'costPrice'] as const).find((field) => !entry.values[field]);
    if (lacking) {
      const cause = `a new product needs a ${lacking === 'name' ? 'name' : 'price'}.`;
      plan.refused.push({ row: entry.row, column: list.columns[lacking] ?? null, cause });
    } else plan.added.push(toInput(entry));
  }
  respellCategories(inputsOf(plan), [...categories]);
  plan.refused.sort((one, other) => one.row - other.row);
  return plan;
}

export function inputsOf({ added, changed }: Plan): StaffProductInput[] {
  return added.concat(changed.map(({ to }) => to));
}

function toInput({ sku, barcodes, values }: Entry, stored?: StaffProduct): StaffProductInput {
  const { nutritionPer, ...fields } = values;
  const input: StaffProductInput & Entry['values'] = { sku, ...fields };
  if (barcodes.length > 0 && !(stored && hasBarcodes(stored, barcodes))) {
    [input.barcode, ...input.otherBarcodes] = barcodes;
  }
  for (const nutrient of NUTRIENTS.filter((name) => name in input)) {
    const per = nutritionPer ?? stored?.nutrition?.per ?? usualBasis(input.unit ?? stored?.unit ?? '');
    const kept = stored?.nutrition?.per === per ? stored.nutrition : null;
    input.nutrition = { ...kept, ...input.nutrition, per, [nutrient]: input[nutrient] };
    delete input[nutrient];
  }
  return input;
}

function usualBasis(unit: string): Nutrition['per'] {
  return parsePackSize(unit)?.per === 'l' ? '100ml' : '100g';
}

function hasBarcodes({ barcode, otherBarcodes }: StaffProduct, barcodes: string[]): boolean {
  if (barcodes.length === 1 && otherBarcodes.length === 0 && barcode === barcodes[0]) return true;
  const stored = barcode ? [barcode, ...otherBarcodes] : otherBarcodes;
  return isDeepStrictEqual(new Set(stored.map(shortestForm)), new Set(barcodes.map(shortestForm)));
}

function changeOf(stored: StaffProduct, input: StaffProductInput): Change | null {
  const differs = (field: ProductField): boolean =>
    field === 'category'
      ? categoryKey(stored.category) !== categoryKey(input.category!)
      : !isDeepStrictEqual(stored[field], input[field]);
  const fields = (Object.keys(input) as ProductField[]).filter(differs);
  if (fields.length === 0) return null;
  const pick = (from: StaffProduct | StaffProductInput): object =>
    Object.fromEntries(fields.map((field) => [field, from[field]]));
  return { to: { sku: stored.sku, ...pick(input) }, from: pick(stored) };
}
