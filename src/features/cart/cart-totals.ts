import type { CartItem } from '@core/contract/cart';
import { stockForSale } from '@core/rules/availability';
import { lineTotalCents } from '@core/rules/money';

/** At today's price and for no more than is in stock, so that the cart agrees with checkout. */
export function itemTotalCents({ product, qty }: CartItem): number {
  return lineTotalCents(product.costPrice, Math.min(qty, stockForSale(product)));
}

export function subtotalCents(items: readonly CartItem[]): number {
  return items.reduce((sum, item) => sum + itemTotalCents(item), 0);
}
