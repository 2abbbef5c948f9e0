import type { Product } from '@core/contract/catalogue';
import type { Order, OrderLine } from '@core/contract/orders';
import { stockForSale } from '@core/rules/availability';

/** A line as it was ordered, whatever was picked for it, beside its product as it is today. */
export interface LineToday {
  line: OrderLine;
  product: Product;
}

export function linesToday({ lines }: Order, products: Product[]): LineToday[] {
  return lines.flatMap((line) =>
    products.filter(({ id }) => id === line.productId).map((product) => ({ line, product })),
  );
}

export function isLacking({ line, product }: LineToday): boolean {
  return stockForSale(product) < line.qty;
}

export function hasChanged(today: LineToday): boolean {
  const { line, product } = today;
  return isLacking(today) || line.unitPrice !== product.costPrice || line.unit !== product.unit;
}
