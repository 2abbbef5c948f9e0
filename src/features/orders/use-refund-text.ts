import type { Refund } from '@core/contract/orders';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/domains/formats/join-facts';
import { useFormat } from '@/domains/formats/use-format';

/** Why money went back, and for which goods. */
export function useRefundText(): (refund: Refund) => string {
  const { t } = useTranslation();
  const { number } = useFormat();
  return ({ cause, reason, lines }) =>
    joinFacts(
      cause === 'staff' || cause === 'payout' ? reason : t(`orders.refundCause.${cause}`),
      ...lines.map(({ qty, name }) => `${number(qty)} × ${name}`),
    );
}
