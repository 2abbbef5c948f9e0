// The device holds copies of one product in several lists and in the cart. These functions keep them the same.
import type { Product, ProductDetail } from '@core/contract/catalogue';
import type { Page } from '@core/contract/common';
import { type InfiniteData, type Query, replaceEqualDeep } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import { useCart } from '@/state/cart';
import { queryClient } from './client';
import { shopperKey } from './shopper-scope';

export const PRODUCT_LISTS = ['products', 'list'] as const;

type ProductList = Product[] | InfiniteData<Page<Product>>;

interface CachedProduct {
  product: Product;
  /** Zero when that is not known. */
  fetchedAt: number;
}

/** The catalogue's lists, and the shopper's own, such as their favourites. */
function cachedLists(): Query[] {
  return [PRODUCT_LISTS, shopperKey('products')].flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey }),
  );
}

function productsIn(query: Query): Product[] {
  const list = (query.state.data ?? []) as ProductList;
  return Array.isArray(list) ? list : list.pages.flatMap((page) => page.items);
}

export function newestListedCopy(id: string): CachedProduct | undefined {
  for (const query of cachedLists().sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const product = productsIn(query).find((listed) => listed.id === id);
    if (product) return { product, fetchedAt: query.state.dataUpdatedAt };
  }
  return undefined;
}

/** The newest copy of each product in any list. */
export function listedProducts(): Product[] {
  const oldestFirst = cachedLists().sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  return [...new Map(oldestFirst.flatMap(productsIn).map((product) => [product.id, product])).values()];
}

/** Leaves out the bulky parts that only the product page shows. */
export function asListed(detail: ProductDetail): Product {
  const { store, priceHistory, otherStores, similar, ingredients, nutrition, ...product } = detail;
  return product;
}

/** Puts what the server has just said of these products in every list and in the cart, without loading those again. */
export function updateCopies(products: Product[]): void {
  const byId = new Map(products.map((product) => [product.id, product]));
  const updated = (copy: Product): Product =>
    byId.has(copy.id) ? replaceEqualDeep(copy, { ...copy, ...byId.get(copy.id) }) : copy;
  const isOutdated = (copy: Product): boolean => updated(copy) !== copy;
  const save = (query: Query, data: unknown): void =>
    void queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });

  for (const query of cachedLists().filter((cached) => productsIn(cached).some(isOutdated))) {
    const list = query.state.data as ProductList;
    if (Array.isArray(list)) save(query, list.map(updated));
    else save(query, { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(updated) })) });
  }
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['products', 'one'] })) {
    const detail = query.state.data as ProductDetail | undefined;
    if (detail?.similar.some(isOutdated)) save(query, { ...detail, similar: detail.similar.map(updated) });
  }
  const { items } = useCart.getState();
  if (items.some((item) => isOutdated(item.product))) {
    useCart.setState({ items: items.map((item) => ({ ...item, product: updated(item.product) })) });
  }
}

/** Loads today's price and stock of some products, and shows them wherever those products are. */
export async function refreshProducts(ids: string[]): Promise<Product[]> {
  if (ids.length === 0) return [];
  const { items } = await callPublic('GET /products/batch', { query: { ids: ids.join(',') } });
  updateCopies(items);
  return items;
}
