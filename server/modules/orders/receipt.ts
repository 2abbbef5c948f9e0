import type { Receipt } from '../../../core/contract/orders';
import { formatCents } from '../../../core/rules/money';
import { paymentThatPaid } from '../../../core/rules/payment-state';
import { centsIn, portionsOfOrder, type RateTotal, totalsByRate } from '../../../core/rules/vat';
import { toOrderLine, toRefund } from './present-order';
import type { StoredOrder } from './read-orders';

export function toVatRow({
  rate,
  grossCents,
  vatCents,
}: Pick<RateTotal, 'rate' | 'grossCents' | 'vatCents'>): Receipt['vat'][number] {
  return { rate, gross: formatCents(grossCents), vat: rate === null ? null : formatCents(vatCents) };
}

export function toReceipt(order: StoredOrder): Receipt {
  const portions = portionsOfOrder(order);
  const paid = paymentThatPaid(order.payments);
  // What went back for short lines is already out of the total.
  const refunds = order.refunds.filter(({ cause, paymentId }) => cause !== 'picking' && paymentId === paid?.id);
  return {
    number: String(order.number),
    store: order.store,
    at: order.events.at(-1)!.at.toISOString(),
    final: !order.current || order.settledAt !== null,
    paidWith: paid?.method ?? null,
    lines: order.lines.map((line) => toOrderLine(line, order)),
    deliveryFee: formatCents(centsIn(portions, 'fee')),
    deposit: formatCents(centsIn(portions, 'deposit')),
    total: formatCents(order.finalTotalCents),
    vat: totalsByRate(portions).map(toVatRow),
    refunds: refunds.map((refund) => {
      // A refund with no portions of its own undoes the whole order.
      const returned = refund.portions ?? portions;
      return { ...toRefund(refund), amount: formatCents(centsIn(returned)), vat: totalsByRate(returned).map(toVatRow) };
    }),
  };
}
