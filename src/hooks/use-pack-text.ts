import type { Product } from '@core/contract/catalogue';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/utils/join-facts';
import { useFormat } from './use-format';

type Pack = Pick<Product, 'unit' | 'unitPrice'>;

/** `unitPrice` is "€3.23/kg", or empty when the pack size cannot be read. `line` is "400 g · €3.23/kg". */
export function usePackText({ unit, unitPrice: price }: Pack): { unitPrice: string; line: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const unitPrice = price ? t(`product.unitPrice.${price.per}`, { price: format.money(price.amount) }) : '';
  return { unitPrice, line: joinFacts(unit, unitPrice) };
}
