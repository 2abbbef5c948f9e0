// Prices are whole prices. These rules only say what is inside them.
import { shareOf, sumOf, vatInside } from './money';
import { isAllShort, type PickableLine, type SuppliedItem, suppliedItems } from './picking';

/** A piece of a sale or a refund. A null rate means "not stated", which is not 0%. */
export interface Portion {
  kind: 'goods' | 'deposit' | 'fee';
  rate: number | null;
  cents: number;
}

export interface RateTotal {
  rate: number | null;
  grossCents: number;
  /** The next three are inside `grossCents`. */
  depositCents: number;
  feeCents: number;
  vatCents: number;
}

interface TaxedOrder {
  lines: PickableLine[];
  deliveryFeeCents: number;
  feeVatRate: number | null;
  depositVatRate: number | null;
}

export function centsIn(portions: Portion[], kind?: Portion['kind']): number {
  return sumOf(portions, (portion) => (!kind || portion.kind === kind ? portion.cents : 0));
}

/** The price of an item's units `from` to `to`. Consecutive ranges add up to the whole, to the cent. */
export function portionsOfItem(item: SuppliedItem, depositVatRate: number | null, from = 0, to = item.qty): Portion[] {
  const inRange = (cents: number): number => shareOf(cents, to, item.qty) - shareOf(cents, from, item.qty);
  const depositCents = Math.min(item.depositCents * item.qty, item.amountCents);
  return [
    { kind: 'goods', rate: item.vatRate, cents: inRange(item.amountCents - depositCents) },
    { kind: 'deposit', rate: depositVatRate, cents: inRange(depositCents) },
  ];
}

/** They add up to the order's final total. */
export function portionsOfOrder({ lines, deliveryFeeCents, feeVatRate, depositVatRate }: TaxedOrder): Portion[] {
  if (isAllShort(lines)) return [];
  const goods = lines.flatMap(suppliedItems).flatMap((item) => portionsOfItem(item, depositVatRate));
  return mergePortions([...goods, { kind: 'fee', rate: feeVatRate, cents: deliveryFeeCents }]);
}

/** One portion for each kind and rate that does not come to zero. */
export function mergePortions(portions: Portion[]): Portion[] {
  const merged = new Map<string, Portion>();
  for (const { kind, rate, cents } of portions) {
    const key = `${kind} ${rate}`;
    merged.set(key, { kind, rate, cents: cents + (merged.get(key)?.cents ?? 0) });
  }
  return [...merged.values()].filter(({ cents }) => cents !== 0);
}

export function negated(portions: Portion[]): Portion[] {
  return portions.map((portion) => ({ ...portion, cents: -portion.cents }));
}

/** Spreads an amount over portions by their size, losing no cent. Their whole sum gives them back exactly. */
export function spreadOver(portions: Portion[], cents: number): Portion[] {
  if (cents === centsIn(portions)) return portions;
  const open = portions.filter((portion) => portion.cents > 0);
  const upTo = (count: number): number => shareOf(cents, centsIn(open.slice(0, count)), centsIn(open));
  return mergePortions(open.map((portion, index) => ({ ...portion, cents: upTo(index + 1) - upTo(index) })));
}

/** Adds up each rate's portions, and then rounds its VAT once. The lowest rate is first, and "not stated" last. */
export function totalsByRate(portions: Portion[]): RateTotal[] {
  const rates = [...new Set(portions.map(({ rate }) => rate))].sort((a, b) => (a ?? Infinity) - (b ?? Infinity));
  return rates.map((rate) => {
    const atRate = portions.filter((portion) => portion.rate === rate);
    const grossCents = centsIn(atRate);
    const vatCents = rate === null ? 0 : vatInside(grossCents, rate);
    return { rate, grossCents, depositCents: centsIn(atRate, 'deposit'), feeCents: centsIn(atRate, 'fee'), vatCents };
  });
}
