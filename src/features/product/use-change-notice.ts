import type { Product } from '@core/contract/catalogue';
import { availabilityOf, stockForSale } from '@core/rules/availability';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';

/** Says how price and stock have changed since the page opened or the last Add. `wanted` includes the cart's quantity. */
export function useChangeNotice(product: Product, wanted: number): { message: string; acknowledge: () => void } {
  const { t } = useTranslation();
  const format = useFormat();
  const [seen, setSeen] = useState(product);
  const availability = availabilityOf(product);
  const stock = stockForSale(product);
  const sentences: string[] = [];

  if (product.costPrice !== seen.costPrice) {
    const prices = { before: format.money(seen.costPrice), now: format.money(product.costPrice) };
    sentences.push(t('product.changed.price', prices));
  }
  // Stock changes all day. Mention it only when few are left, or fewer than the shopper wants.
  const fewMatter = stock > 0 && stock !== stockForSale(seen) && (availability === 'low' || stock < wanted);
  if (fewMatter) sentences.push(t('product.changed.low', { count: stock }));
  else if (availability !== availabilityOf(seen) && availability !== 'low') {
    sentences.push(t(`product.changed.${availability}`));
  }

  return { message: sentences.join('\n'), acknowledge: () => setSeen(product) };
}
