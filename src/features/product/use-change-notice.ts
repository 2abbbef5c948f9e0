import type { Product } from '@core/contract/catalogue';
import { availabilityOf, stockForSale } from '@core/rules/availability';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';

/** What has changed since the shopper last acted on the figures. `wanted` counts what is in the cart too. */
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
  // Other shoppers take stock all day. It is news only when the words on the page or the quantity must change.
  const fewMatter = stock > 0 && stock !== stockForSale(seen) && (availability === 'low' || stock < wanted);
  if (fewMatter) sentences.push(t('product.changed.low', { count: stock }));
  else if (availability !== availabilityOf(seen) && availability !== 'low') {
    sentences.push(t(`product.changed.${availability}`));
  }

  return { message: sentences.join('\n'), acknowledge: () => setSeen(product) };
}
