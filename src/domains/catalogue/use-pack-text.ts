import type { Product } from '@core/contract/catalogue';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';
import { useDirection } from '@/i18n/use-language';

type Pack = Pick<Product, 'unit' | 'unitPrice'>;

/** `unitPrice` is "€3.23/kg", or empty when the pack size cannot be read. `line` is "400 g · €3.23/kg". */
export function usePackText({ unit, unitPrice: price }: Pack): { unitPrice: string; line: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const unitPrice = price ? t(`product.unitPrice.${price.per}`, { price: format.money(price.amount) }) : '';
  // Set apart, a Latin "400 g" neither turns an Arabic line round nor becomes "g 400".
  const pack = useDirection() === 'rtl' && unit ? `\u200f\u2068${unit}\u2069` : unit;
  return { unitPrice, line: joinFacts(pack, unitPrice) };
}
