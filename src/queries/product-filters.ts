import type { Product, ProductFilters } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { toCents } from '@core/rules/money';

export const NO_FILTERS: ProductFilters = {};

export function hidesProducts({ inStock, label }: ProductFilters): boolean {
  return Boolean(inStock || label?.length);
}

/** Leaves out what is switched off, so that equal filters share a request and a cache entry. */
export function filterQuery({
  sort,
  inStock,
  label,
}: ProductFilters): Omit<ProductFilters, 'label'> & { label?: string } {
  return { sort, inStock: inStock || undefined, label: label?.join() || undefined };
}

const MEASURES = ['kg', 'l', 'each', undefined];
const COMPARISONS = {
  price: (a: Product, b: Product) => toCents(a.costPrice) - toCents(b.costPrice),
  unitPrice: (a: Product, b: Product) =>
    MEASURES.indexOf(a.unitPrice?.per) - MEASURES.indexOf(b.unitPrice?.per) ||
    toCents(a.unitPrice?.amount ?? a.costPrice) - toCents(b.unitPrice?.amount ?? b.costPrice),
};

/** For a list that the device holds whole. The server filters and sorts those that come in pages. */
export function applyFilters<Item extends Product>(
  products: Item[],
  { sort, inStock, label = [] }: ProductFilters,
): Item[] {
  const passing = products.filter(
    (product) => (!inStock || stockForSale(product) > 0) && label.every((each) => product.labels.includes(each)),
  );
  return sort ? passing.sort(COMPARISONS[sort]) : passing;
}
