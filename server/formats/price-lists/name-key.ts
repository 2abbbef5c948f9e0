// How a product without a SKU or a barcode is told from the others.
import { createHash } from 'node:crypto';
import { parsePackSize } from '../../../core/rules/pack-size';

interface Named {
  name?: string;
  unit?: string;
  brand?: string | null;
  supplier?: string | null;
}

const plain = (text?: string | null): string =>
  (text ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+|\.$/g, '');

/** The same for "Leeks, 1 kg" and "LEEKS, 1000g". */
export function nameKey({ name, unit = '' }: Named): string {
  const pack = parsePackSize(unit);
  // Six small bottles are another product than one large one.
  const count = /\d+(?=[x×*])|(?<=[x×*])\d+$/.exec(plain(unit))?.[0] ?? '';
  return `${plain(name)}\n${pack ? `${count}:${pack.micros}${pack.per}` : plain(unit)}`;
}

/** A SKU that is the same whenever the product is listed. Two farms' potatoes get different ones. */
export function skuFromName(product: Named): string {
  const identity = [nameKey(product), plain(product.brand), plain(product.supplier)].join('\n');
  return `N-${createHash('sha256').update(identity).digest('hex').slice(0, 14).toUpperCase()}`;
}

/** Whether nothing but a missing brand or supplier tells two products of one name and pack size apart. */
export function mayBeSame(one: Named, other: Named): boolean {
  return (['brand', 'supplier'] as const).every(
    (field) => !one[field] || !other[field] || plain(one[field]) === plain(other[field]),
  );
}
