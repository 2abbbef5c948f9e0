import type { OrderLine } from '@core/contract/orders';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/domains/formats/use-format';
import { joinFacts } from '@/domains/formats/join-facts';
import { useOwnDirection } from '@/domains/formats/use-own-direction';

/** "2 × €1.35 · 400 g" */
export function useLinePricing(): (line: OrderLine, qty: number) => string {
  const { money, number } = useFormat();
  const ownDirection = useOwnDirection();
  return ({ unitPrice, unit }, qty) => joinFacts(`${number(qty)} × ${money(unitPrice)}`, ownDirection(unit));
}

/** Says how a line differs from what was ordered: short, weighed or swapped. It gives no sentence for any other line. */
export function useLineChanges(): (line: OrderLine) => string[] {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  return ({ qty, pickedQty, grams, substitute }) => {
    const packed = pickedQty ?? qty;
    const changes: string[] = [];
    if (packed === 0) changes.push(t('orders.line.missing'));
    else if (packed < qty) changes.push(t('orders.line.short', { packed: number(packed), ordered: number(qty) }));
    if (grams) changes.push(t('orders.line.weighed', { grams: number(grams) }));
    if (substitute) {
      const { name, amount } = substitute;
      changes.push(t('orders.line.substitute', { qty: number(substitute.qty), name, amount: money(amount) }));
    }
    return changes;
  };
}
