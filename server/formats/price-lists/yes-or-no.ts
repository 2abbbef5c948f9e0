import { type Cell, textOf } from '../tables/table';
import { fold, keysOf } from './headings';

const MAX_LENGTH = 30;
const YES = new Set(
  keysOf(
    'yes, y, x, true, active, published, enabled, available, in stock, ja, wahr, oui, vrai, sí, sim, tak, vorrätig, disponible, disponibile',
  ),
);
const NO = new Set(
  keysOf(
    'no, n, false, inactive, draft, archived, unlisted, private, pending, hidden, disabled, discontinued, unavailable, ' +
      'out of stock, sold out, backorder, on backorder, nein, falsch, ausverkauft, non, faux, épuisé, agotado, esaurito, uitverkocht, esgotado, não, nee, nie',
  ),
);

/** Undefined for a cell that says neither. */
export function yesOrNo(cell: Cell | undefined): boolean | undefined {
  const text = textOf(cell);
  if (text === '' || text.length > MAX_LENGTH) return undefined;
  // WooCommerce marks a draft with -1, which it exports behind an apostrophe, and one that awaits review with 2.
  const figure = /^'?([-−]1|1-|\(1\)|[012])(?:[.,]0+)?$/.exec(text)?.[1];
  if (figure) return figure === '1';
  const word = fold(text);
  return YES.has(word) || (NO.has(word) ? false : undefined);
}
