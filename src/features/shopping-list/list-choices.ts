import type { ListMatch, Product } from '@core/contract/catalogue';
import { stockForSale } from '@core/rules/availability';
import { type ListEntry, packsFor } from '@core/rules/shopping-list';

/** The product and quantity that stand for one entry of the list. The quantity may be more than is in stock. */
export interface Choice {
  match: ListMatch;
  product: Product;
  qty: number;
}

export function buyable({ products }: ListMatch): Product[] {
  return products.filter((product) => stockForSale(product) > 0);
}

export function choose(match: ListMatch, product: Product): Choice {
  return { match, product, qty: packsFor(match, product) };
}

const SMALL_UNITS = { kg: [1e3, 'g'], l: [1e3, 'ml'], each: [1e6, 'pcs'] } as const;

/** An entry as a line that reads back as the same entry. */
export function writeEntry({ text, count, amount }: ListEntry): string {
  const times = count > 1 ? `${count} × ` : '';
  if (!amount) return `${times}${text}`;
  const [micros, unit] = SMALL_UNITS[amount.per];
  return `${times}${amount.micros / micros} ${unit} ${text}`;
}
