import type { Product, ProductDetail } from '@core/contract/catalogue';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useLocator } from '@/domains/places/use-locator';
import { useShopperPlace } from '@/domains/places/use-shopper-place';
import { newestListedCopy } from '@/queries/product-cache';
import { useProduct } from '@/queries/products';

interface ShownProduct {
  /** The newest copy on the device. Until the server answers, that is the one from the list that was tapped. */
  product: Product | undefined;
  /** When that copy was loaded. Zero when that is not known. */
  figuresAt: number;
  detail: UseQueryResult<ProductDetail>;
}

export function useShownProduct(id: string): ShownProduct {
  // A shared link opens this page without passing through Shop, which is where the position is usually read.
  useLocator();
  const detail = useProduct(id, useShopperPlace(), useIsFocused());
  const listed = useMemo(() => newestListedCopy(id), [id]);
  return listed && (!detail.data || listed.fetchedAt > detail.dataUpdatedAt)
    ? { product: listed.product, figuresAt: listed.fetchedAt, detail }
    : { product: detail.data, figuresAt: detail.dataUpdatedAt, detail };
}
