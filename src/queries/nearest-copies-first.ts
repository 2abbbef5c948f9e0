import type { Product } from '@core/contract/catalogue';

/** Search ranks one name at several stores equally. This puts those in the order of `storeIds`, and moves no others. */
export function nearestCopiesFirst(products: Product[], storeIds: string[]): Product[] {
  const rankOf = ({ name, stock }: Product): number =>
    products.findIndex((other) => other.name === name && other.stock > 0 === stock > 0);
  const remoteness = ({ storeId }: Product): number =>
    storeIds.includes(storeId) ? storeIds.indexOf(storeId) : storeIds.length;
  return [...products].sort((a, b) => rankOf(a) - rankOf(b) || remoteness(a) - remoteness(b));
}
