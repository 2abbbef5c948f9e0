import { CART_MAX_LINES, STOCK_MAX } from './limits';

export interface CartLine {
  productId: string;
  storeId: string;
  qty: number;
}

export type CartChange<Line extends CartLine> = { type: 'add' | 'take' | 'set'; line: Line } | { type: 'clear' };

/** Why a cart cannot take a line, if it cannot. */
export function obstacleTo(line: CartLine, lines: CartLine[]): 'other_store' | 'cart_full' | undefined {
  if (lines.some(({ storeId }) => storeId !== line.storeId)) return 'other_store';
  const isNew = line.qty > 0 && !lines.some(({ productId }) => productId === line.productId);
  return isNew && lines.length >= CART_MAX_LINES ? 'cart_full' : undefined;
}

/**
 * The cart after one edit. The app and the server both use this, so replaying a queue gives the same cart on each.
 * Setting a quantity of 0 removes the line. An edit that meets an obstacle changes nothing.
 */
export function applyCartEdit<Line extends CartLine>(lines: Line[], edit: CartChange<Line>): Line[] {
  if (edit.type === 'clear') return [];
  if (obstacleTo(edit.line, lines)) return lines;
  const before = lines.find(({ productId }) => productId === edit.line.productId);
  const [held, given] = [before?.qty ?? 0, edit.line.qty];
  const qty = Math.min({ add: held + given, take: held - given, set: given }[edit.type], STOCK_MAX);
  if (qty <= 0) return lines.filter((line) => line !== before);
  const after = { ...edit.line, qty };
  return before ? lines.map((line) => (line === before ? after : line)) : [...lines, after];
}
