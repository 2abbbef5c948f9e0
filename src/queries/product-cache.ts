// One product sits in several cached lists. These functions let its page and its cards agree.
import type { Product } from '@core/contract/catalogue';
import type { Page } from '@core/contract/common';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient } from './client';

export const PRODUCT_LISTS = ['products', 'list'] as const;

type ProductList = Product[] | InfiniteData<Page<Product>>;

interface Sighting {
  product: Product;
  /** When the server gave these figures. Zero when that is not known. */
  at: number;
}

function cachedLists(): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: PRODUCT_LISTS });
}

function findIn(query: Query, id: string): Product | undefined {
  const list = (query.state.data ?? []) as ProductList;
  const products = Array.isArray(list) ? list : list.pages.flatMap((page) => page.items);
  return products.find((product) => product.id === id);
}

export function newestSighting(id: string): Sighting | undefined {
  for (const query of cachedLists().sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const product = findIn(query, id);
    if (product) return { product, at: query.state.dataUpdatedAt };
  }
  return undefined;
}

/** Carries a new price or stock to the cards that show the product, without loading their lists again. */
export function updateCards({ id, costPrice, unitPrice, stock, active }: Product): void {
  const update = (products: Product[]): Product[] =>
    products.map((product) => (product.id === id ? { ...product, costPrice, unitPrice, stock, active } : product));

  for (const query of cachedLists()) {
    const card = findIn(query, id);
    if (!card || (card.costPrice === costPrice && card.stock === stock && card.active === active)) continue;
    const list = query.state.data as ProductList;
    const updated = Array.isArray(list)
      ? update(list)
      : { ...list, pages: list.pages.map((page) => ({ ...page, items: update(page.items) })) };
    queryClient.setQueryData(query.queryKey, updated, { updatedAt: query.state.dataUpdatedAt });
  }
}
