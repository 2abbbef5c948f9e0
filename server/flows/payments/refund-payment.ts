import { netPaidCents, paymentThatPaid } from '../../../core/rules/payment-state';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import type { StoredOrder } from '../../modules/orders/read-orders';
import { insertRefund } from '../../modules/payments/refunds';
import type { PaymentRow, RefundRow } from '../../modules/payments/schema';
import { appendEntry } from '../../modules/wallet/ledger';

/** The job that sends refunds to cards. */
export const SEND_REFUNDS = 'send-refunds';

type NewRefund = Pick<RefundRow, 'cause' | 'amountCents'> &
  Partial<Pick<RefundRow, 'method' | 'reason' | 'lines' | 'portions'>>;

/** A wallet gets its money at once, and a till hands it back on the spot. A card gets it when `SEND_REFUNDS` runs. */
export async function refundPayment(
  tx: Db,
  ctx: Context,
  { id: paymentId, method: paidWith, userId, orderId, storeId }: PaymentRow,
  { method = paidWith, ...details }: NewRefund,
): Promise<RefundRow> {
  const now = ctx.clock.now();
  const progress = method === 'card' ? { dueAt: now } : { paidAt: now };
  const refund = await insertRefund(tx, {
    paymentId,
    userId,
    orderId,
    method,
    createdAt: now,
    ...details,
    ...progress,
  });
  const { id, amountCents } = refund;
  if (method === 'wallet')
    await appendEntry(tx, { id, userId, type: 'refund', amountCents, orderId, storeId, at: now });
  return refund;
}

/** Refunds whatever an order holds above `keptCents`. Gives all its refunds, for `recordChange`. */
export async function refundDownTo(
  tx: Db,
  ctx: Context,
  order: StoredOrder,
  keptCents: number,
  cause: RefundRow['cause'],
  portions: RefundRow['portions'] = null,
): Promise<RefundRow[]> {
  const paid = paymentThatPaid(order.payments);
  const amountCents = netPaidCents(order) - keptCents;
  if (!paid || amountCents <= 0) return order.refunds;
  return [...order.refunds, await refundPayment(tx, ctx, paid, { cause, amountCents, portions })];
}

/** For a charge that was in flight while its order ended, or was settled for less. */
export async function refundExcess(tx: Db, ctx: Context, order: StoredOrder): Promise<RefundRow[]> {
  if (!order.current) return refundDownTo(tx, ctx, order, 0, 'paid_too_late');
  return order.settledAt ? refundDownTo(tx, ctx, order, order.finalTotalCents, 'picking') : order.refunds;
}
