import type { Category, Product } from '@core/contract/catalogue';
import Fuse from 'fuse.js';

/** One wrong letter in six, so that "bread" is not bream. */
const TYPO_SHARE = 0.17;

/** A plainer search than the server's: each word must be somewhere in the name, brand, category or barcode. */
export function searchOnDevice(products: Product[], categories: Category[], text: string): Product[] {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const fuse = new Fuse(products, {
    keys: [
      { name: 'name', weight: 4 },
      'brand',
      { name: 'category', getFn: ({ categoryId }) => categoryNames.get(categoryId) ?? '' },
    ],
    threshold: TYPO_SHARE,
    ignoreLocation: true,
    ignoreDiacritics: true,
  });
  const [first = [], ...others] = text.split(/\s+/).map((word) => new Set(fuse.search(word).map(({ item }) => item)));
  const byWords = [...first].filter((product) => others.every((found) => found.has(product)));
  return [...new Set([...products.filter(({ barcode }) => barcode === text), ...byWords])];
}
