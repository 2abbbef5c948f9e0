// An order holds its goods until it is settled. From then on they are packed, and no longer on the shelf.
import { suppliedItems } from '../../../core/rules/picking';
import type { StockChange } from '../../modules/catalogue/stock';
import type { StoredLine, StoredOrder } from '../../modules/orders/read-orders';

/** Adds (1) or ends (-1) the hold on what was ordered, and on any substitutes. */
export function holdChanges(lines: StoredLine[], sign: 1 | -1): StockChange[] {
  return lines
    .flatMap((line) => (line.substitute ? [line, line.substitute] : [line]))
    .map(({ productId, qty }) => ({ productId, held: sign * qty }));
}

/** Puts what was picked on the shelf (1), or takes it off (-1). */
export function shelfChanges(lines: StoredLine[], sign: 1 | -1): StockChange[] {
  return lines.flatMap(suppliedItems).map(({ productId, qty }) => ({ productId, shelf: sign * qty }));
}

/** For an order that ends without a handover. */
export function releaseChanges({ lines, settledAt }: StoredOrder, { restock }: { restock: boolean }): StockChange[] {
  if (!settledAt) return holdChanges(lines, -1);
  return restock ? shelfChanges(lines, 1) : [];
}
