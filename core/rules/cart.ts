import { CART_MAX_LINES } from './limits';

export interface CartLine {
  productId: string;
  storeId: string;
  qty: number;
}

export type CartChange<Line extends CartLine> = { type: 'set'; line: Line } | { type: 'clear' };

/**
 * The cart after one edit. The app and the server both use this, so replaying a queue gives the same cart on each.
 * A quantity of 0 removes the line, a line from another store replaces the cart, and a full cart takes no new line.
 */
export function applyCartEdit<Line extends CartLine>(lines: Line[], edit: CartChange<Line>): Line[] {
  if (edit.type === 'clear') return [];
  const { line } = edit;
  const isSame = (other: Line): boolean => other.productId === line.productId;
  if (line.qty === 0) return lines.filter((other) => !isSame(other));
  if (lines.some((other) => other.storeId !== line.storeId)) return [line];
  if (lines.some(isSame)) return lines.map((other) => (isSame(other) ? line : other));
  return lines.length < CART_MAX_LINES ? [...lines, line] : lines;
}
