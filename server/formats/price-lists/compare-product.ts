// What must be sent for one stored product to agree with its row.
import { isDeepStrictEqual } from 'node:util';
import type { Nutrition } from '../../../core/contract/catalogue';
import type { ListedProduct, StaffProductInput } from '../../../core/contract/staff-catalogue';
import { packSizeOf } from '../../../core/rules/pack-size';
import { categoryKey } from './categories';
import { shortestForm } from './read-codes';
import { NUTRIENTS } from './read-food-facts';
import type { Entry } from './read-rows';

type ProductField = keyof StaffProductInput & keyof ListedProduct;

export interface Change {
  name: string;
  /** The SKU, and only the fields that differ. */
  to: StaffProductInput;
  from: Partial<ListedProduct>;
}

export function toInput({ sku, barcodes, values }: Entry, stored?: ListedProduct): StaffProductInput {
  const { nutritionPer, stockAtExport, ...fields } = values;
  // An exported count that nobody edited is no new count. It would put back the goods sold since the export.
  if (stored && fields.stock === stockAtExport) delete fields.stock;
  const input: StaffProductInput & Entry['values'] = Object.assign(fields, { sku: stored?.sku ?? sku });
  if (barcodes.length > 0 && !(stored && hasBarcodes(stored, barcodes))) {
    [input.barcode, ...input.otherBarcodes] = barcodes;
  }
  for (const nutrient of NUTRIENTS.filter((name) => name in input)) {
    const per = nutritionPer ?? stored?.nutrition?.per ?? usualBasis({ ...stored, ...input });
    const kept = stored?.nutrition?.per === per ? stored.nutrition : null;
    input.nutrition = { ...kept, ...input.nutrition, per, [nutrient]: input[nutrient] };
    delete input[nutrient];
  }
  return input;
}

function usualBasis({ name = '', unit = '' }: StaffProductInput): Nutrition['per'] {
  return packSizeOf({ name, unit })?.per === 'l' ? '100ml' : '100g';
}

function hasBarcodes({ barcode, otherBarcodes }: ListedProduct, barcodes: string[]): boolean {
  if (barcodes.length === 1 && otherBarcodes.length === 0 && barcode === barcodes[0]) return true;
  const stored = barcode ? [barcode, ...otherBarcodes] : otherBarcodes;
  return isSame(stored.map(shortestForm), barcodes.map(shortestForm));
}

/** The order of a list, the spacing of a text and how its accents are encoded make no difference. */
function isSame(stored: unknown, given: unknown): boolean {
  if (stored === given) return true;
  if (typeof stored === 'string') return stored.normalize('NFC').replace(/[^\S\n]+/g, ' ') === given;
  if (Array.isArray(stored) && Array.isArray(given)) return isDeepStrictEqual(new Set(stored), new Set(given));
  return isDeepStrictEqual(stored, given);
}

export function changeOf(stored: ListedProduct, input: StaffProductInput): Change | null {
  const differs = (field: ProductField): boolean =>
    !isSame(stored[field], input[field]) &&
    (field !== 'category' || categoryKey(stored.category) !== categoryKey(input.category!));
  const fields = (Object.keys(input) as ProductField[]).filter(differs);
  if (fields.length === 0) return null;
  const pick = (from: ListedProduct | StaffProductInput): object =>
    Object.fromEntries(fields.map((field) => [field, from[field]]));
  return { name: stored.name, to: { sku: stored.sku, ...pick(input) }, from: pick(stored) };
}
