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

/** Each entry's best match, unless the shopper has already settled that same entry otherwise. */
export function startingChoices(matches: ListMatch[], earlier: Choice[]): Choice[] {
  const unused = [...earlier];
  return matches.flatMap((match) => {
    const offered = buyable(match);
    const at = unused.findIndex((choice) => writeEntry(choice.match) === writeEntry(match));
    const [before] = at < 0 ? [] : unused.splice(at, 1);
    const product = offered.find(({ id }) => id === before?.product.id);
    if (before && product) return { match, product, qty: before.qty };
    return offered[0] ? choose(match, offered[0]) : [];
  });
}

const MILLION = 1e6;
const SMALL_UNITS = { kg: 'g', l: 'ml' };

function writeAmount({ per, micros }: NonNullable<ListEntry['amount']>): string {
  if (per === 'each') return `${micros / MILLION} pcs`;
  if (micros >= MILLION) return `${Number((micros / MILLION).toFixed(3))} ${per}`;
  // A pound written as 453.592 g would read back in thousands.
  return `${Number((micros / 1000).toPrecision(3))} ${SMALL_UNITS[per]}`;
}

/** An entry as a line that reads back as the same entry. */
export function writeEntry({ text, count, amount }: ListEntry): string {
  const times = count > 1 ? `${count} × ` : '';
  return amount ? `${times}${writeAmount(amount)} ${text}` : `${times}${text}`;
}
