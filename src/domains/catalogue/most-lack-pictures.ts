import type { Product } from '@core/contract/catalogue';
import { PAGE_SIZE } from '@core/rules/limits';

/** Such a list reads better as rows. Only the first page decides, so that the layout never changes while scrolling. */
export function mostLackPictures(products: Product[] = []): boolean {
  const firstPage = products.slice(0, PAGE_SIZE);
  return firstPage.filter(({ thumbnailUrl }) => !thumbnailUrl).length > firstPage.length / 2;
}
