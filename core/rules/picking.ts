// What the shopper gets, beside what they accepted. No line ever costs more than was accepted.
import { shareOf, sumOf } from './money';

export interface Goods {
  productId: string;
  name: string;
  unit: string;
  qty: number;
  unitPriceCents: number;
  /** Inside each unit's price. */
  depositCents: number;
  vatRate: number | null;
}

export interface LinePick {
  /** Null until the line is picked. Such a line counts as picked in full. */
  pickedQty: number | null;
  /** The weight of all the picked units together. */
  grams: number | null;
  substitute: Goods | null;
}

export interface PickableLine extends Goods, LinePick {
  /** The weight that the price is for. Null unless the product is sold by weight. */
  packMilligrams: number | null;
}

/** One product in the shopper's bag. */
export interface SuppliedItem extends Goods {
  /** For a substitute, the product that was ordered. */
  replaces: string | null;
  amountCents: number;
}

export function suppliedItems(line: PickableLine): SuppliedItem[] {
  const { unitPriceCents, grams, packMilligrams, substitute } = line;
  const qty = line.pickedQty ?? line.qty;
  const acceptedCents = unitPriceCents * line.qty;
  const pickedCents =
    grams && packMilligrams ? shareOf(unitPriceCents, grams * 1000, packMilligrams) : unitPriceCents * qty;
  const ownCents = Math.min(pickedCents, acceptedCents);
  const items: SuppliedItem[] = qty > 0 ? [{ replaces: null, amountCents: ownCents, ...line, qty }] : [];
  if (substitute) {
    const replacedCents = Math.min(unitPriceCents * (line.qty - qty), acceptedCents - ownCents);
    const amountCents = Math.min(substitute.unitPriceCents * substitute.qty, replacedCents);
    items.push({ replaces: line.productId, amountCents, ...substitute });
  }
  return items;
}

export function finalAmountCents(line: PickableLine): number {
  if (line.pickedQty === null) return line.unitPriceCents * line.qty;
  return sumOf(suppliedItems(line), (item) => item.amountCents);
}

export function isAllShort(lines: { pickedQty: number | null; substitute: object | null }[]): boolean {
  return lines.every((line) => line.pickedQty === 0 && !line.substitute);
}

/** With nothing to deliver there is no fee either. */
export function finalTotalCents({
  lines,
  deliveryFeeCents,
}: {
  lines: PickableLine[];
  deliveryFeeCents: number;
}): number {
  return isAllShort(lines) ? 0 : sumOf(lines, finalAmountCents) + deliveryFeeCents;
}

interface AllergenFacts {
  allergens: readonly string[] | null;
  mayContain: readonly string[] | null;
}

/** Why one product may not stand in for another, or null if it may. */
export function allergenObjection(
  original: AllergenFacts,
  substitute: AllergenFacts,
): 'allergens_unknown' | 'adds_allergen' | null {
  if (original.allergens && !substitute.allergens) return 'allergens_unknown';
  const contained = original.allergens ?? [];
  const possible = [...contained, ...(original.mayContain ?? [])];
  const adds =
    substitute.allergens?.some((allergen) => !contained.includes(allergen)) ||
    substitute.mayContain?.some((allergen) => !possible.includes(allergen));
  return adds ? 'adds_allergen' : null;
}
