import type { Product } from '@core/contract/catalogue';
import type { Money } from '@core/rules/money';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';
import { useOwnDirection } from '@/domains/formats/use-own-direction';

type Pack = Pick<Product, 'unit' | 'unitPrice' | 'deposit'>;

/** `unitPrice` is "€3.23/kg", or empty when the pack size cannot be read. `line` is "400 g · €3.23/kg". */
export function usePackText({ unit, unitPrice: price, deposit }: Pack): { unitPrice: string; line: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const unitPrice = price ? t(`product.unitPrice.${price.per}`, { price: format.money(price.amount) }) : '';
  const pack = useOwnDirection()(unit);
  return {
    unitPrice,
    line: joinFacts(pack, unitPrice, deposit && t('product.includes.deposit', { deposit: format.money(deposit) })),
  };
}

/** Writes an amount to pay for a product. For one sold by weight it says "about". */
export function usePriceText({ soldByWeight }: Pick<Product, 'soldByWeight'>): (amount: Money) => string {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (amount) => (soldByWeight ? t('product.about', { price: money(amount) }) : money(amount));
}
