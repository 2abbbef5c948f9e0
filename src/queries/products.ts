import type { Product, ProductDetail, ProductFilters } from '@core/contract/catalogue';
import type { Order } from '@core/contract/orders';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryState, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { callPublic } from '@/api/client';
import type { Position } from '@core/rules/distance';
import { type ProductList, useOrHeldProducts } from './held-products';
import { queryClient } from './client';
import { allItems, BY_CURSOR, type PagedQuery } from './paging';
import { asListed, PRODUCT_LISTS, refreshProducts, updateCopies } from './product-cache';
import { applyFilters, filterQuery, hidesProducts, NO_FILTERS } from './product-filters';
import { READABLE_OFFLINE } from './saved-cache';
import { blurred } from './stores';

const WATCH_EVERY_MS = 10_000;

export function storeProductsQuery(
  id: string,
  categoryId: string | undefined,
  filters: ProductFilters = NO_FILTERS,
): PagedQuery<Product> {
  const narrowed = filters.sort || hidesProducts(filters) ? [filterQuery(filters)] : [];
  return {
    ...BY_CURSOR,
    queryKey: [...PRODUCT_LISTS, 'store', id, categoryId ?? null, ...narrowed],
    queryFn: ({ pageParam: cursor }) =>
      callPublic('GET /stores/:id/products', {
        params: { id },
        query: { categoryId, cursor, ...filterQuery(filters) },
      }),
    select: allItems,
    meta: READABLE_OFFLINE,
  };
}

export function useStoreProducts(id: string, categoryId: string | undefined, filters: ProductFilters): ProductList {
  const fromServer = useInfiniteQuery(storeProductsQuery(id, categoryId, filters));
  return useOrHeldProducts(fromServer, ['store', id, categoryId, filters], (held) =>
    applyFilters(held, filters).filter(
      (product) => product.storeId === id && product.categoryId === (categoryId ?? product.categoryId),
    ),
  );
}

function orderedProductsQuery({ id, lines }: Order): UseQueryOptions<Product[]> {
  return {
    queryKey: [...PRODUCT_LISTS, 'ordered', id],
    queryFn: () => refreshProducts(lines.map(({ productId }) => productId)),
  };
}

/** An order's products as they are today. */
export function useOrderedProducts(order: Order): UseQueryResult<Product[]> {
  return useQuery(orderedProductsQuery(order));
}

export function fetchOrderedProducts(order: Order): Promise<Product[]> {
  return queryClient.fetchQuery({ ...orderedProductsQuery(order), staleTime: 0 });
}

export function useSimilarProducts(id: string): UseQueryResult<Product[]> {
  return useQuery({
    queryKey: [...PRODUCT_LISTS, 'similar', id],
    queryFn: async () => (await callPublic('GET /products/:id/similar', { params: { id } })).items,
  });
}

export function productQuery(id: string, near: Position | null = null): UseQueryOptions<ProductDetail> {
  const position = near && blurred(near);
  return {
    queryKey: ['products', 'one', id, ...(position ? [position] : [])],
    queryFn: async () => {
      const product = await callPublic('GET /products/:id', { params: { id }, query: { ...position } });
      updateCopies([asListed(product)]);
      return product;
    },
    meta: READABLE_OFFLINE,
  };
}

function loadedLast(id: string): QueryState | undefined {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['products', 'one', id] })
    .map(({ state }) => state);
  return states.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/** While `watched`, the product is loaded again every few seconds, and at once each time the watch resumes. */
export function useProduct(id: string, near: Position | null, watched: boolean): UseQueryResult<ProductDetail> {
  return useQuery({
    ...productQuery(id, near),
    // The position only changes which other stores are offered, so the page starts from what any position loaded.
    initialData: () => loadedLast(id)?.data as ProductDetail | undefined,
    initialDataUpdatedAt: () => loadedLast(id)?.dataUpdatedAt,
    enabled: watched,
    staleTime: 0,
    // With nothing loaded, each new try would swap the explanation on screen for a skeleton.
    refetchInterval: ({ state }) => (state.data ? WATCH_EVERY_MS : false),
  });
}

/** The products with a barcode. Only the one at `storeId`, if that store sells it. */
export function lookUpProducts(code: string, storeId: string | undefined): Promise<Product[]> {
  return queryClient.fetchQuery({
    queryKey: [...PRODUCT_LISTS, 'code', code, storeId ?? null],
    queryFn: async () => (await callPublic('GET /products/lookup', { query: { code, storeId } })).items,
    staleTime: 0,
  });
}

/** Lets the product page paint at once from a product that came from none of the lists above. */
export function rememberProduct(product: Product): void {
  queryClient.setQueryData([...PRODUCT_LISTS, 'remembered'], [product], { updatedAt: 0 });
}
