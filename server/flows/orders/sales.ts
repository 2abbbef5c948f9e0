// What counts as a sale, and when. Money that goes back before a sale, as on cancelling or for a short line, only makes
// the sale smaller. Money that goes back out of a sale is a refund with `portions`, and counts on its own day.
import { netPaidCents, paymentThatPaid } from '../../../core/rules/payment-state';
import { mergePortions, negated, type Portion, portionsOfOrder, totalsByRate } from '../../../core/rules/vat';
import type { Db } from '../../db/types';
import type { StoredOrder } from '../../modules/orders/read-orders';
import { appendSalesEntries } from '../../modules/sales/journal';

export function hasRefundInJournal({ refunds }: StoredOrder): boolean {
  return refunds.some(({ portions }) => portions);
}

/** An order is a sale once it is handed over, or is closed while the store keeps its money or has booked a refund. */
function isSale(order: StoredOrder): boolean {
  if (order.current) return false;
  return order.status === 'Completed' || netPaidCents(order) > 0 || hasRefundInJournal(order);
}

export function unrefundedPortions(order: StoredOrder): Portion[] {
  return mergePortions([
    ...portionsOfOrder(order),
    ...negated(order.refunds.flatMap(({ portions }) => portions ?? [])),
  ]);
}

/** Books the sale or the refund that a change has made, if any. */
export async function bookSales(tx: Db, before: StoredOrder, after: StoredOrder): Promise<void> {
  const paid = paymentThatPaid(after.payments);
  if (!paid) return;
  const sale = before.current && isSale(after) ? portionsOfOrder(after) : [];
  const refunds = after.refunds.slice(before.refunds.length);
  const totals = [
    ...totalsByRate(sale),
    ...refunds.flatMap(({ id, method, portions }) =>
      totalsByRate(negated(portions ?? [])).map((total) => ({ refundId: id, method, ...total })),
    ),
  ];
  const source = { storeId: after.storeId, orderId: after.id, method: paid.method, at: after.updatedAt };
  await appendSalesEntries(
    tx,
    totals.map((total) => ({ ...source, ...total })),
  );
}
