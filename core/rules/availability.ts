import { LOW_STOCK } from './limits';

interface Stocked {
  stock: number;
  active: boolean;
}

type Availability = 'inStock' | 'low' | 'soldOut' | 'noLongerSold';

/** How many can be bought. A product that is no longer sold may still have stock on the books. */
export function stockForSale({ stock, active }: Stocked): number {
  return active ? stock : 0;
}

export function availabilityOf({ stock, active }: Stocked): Availability {
  if (!active) return 'noLongerSold';
  if (stock === 0) return 'soldOut';
  return stock <= LOW_STOCK ? 'low' : 'inStock';
}
