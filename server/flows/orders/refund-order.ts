import type { Received } from '../../../core/contract';
import { formatCents, sumOf, toCents } from '../../../core/rules/money';
import { netPaidCents, paymentThatPaid, refundMethod } from '../../../core/rules/payment-state';
import { suppliedItems } from '../../../core/rules/picking';
import { centsIn, mergePortions, type Portion, portionsOfItem, spreadOver } from '../../../core/rules/vat';
import type { Context } from '../../context';
import type { StoredOrder } from '../../modules/orders/read-orders';
import type { RefundedUnits } from '../../modules/payments/schema';
import { claimStaffKey } from '../../modules/request-keys/request-keys';
import { invalid, Refusal } from '../../refusal';
import { refundPayment } from '../payments/refund-payment';
import { wakeJobsFor, recordChange, withOrderLocked } from './record-order';
import { unrefundedPortions } from './sales';

type RefundRequest = Received<'POST /staff/orders/:id/refunds', 'body'>;

interface PricedRefund {
  lines: RefundedUnits[];
  portions: Portion[];
}

/** A manager's refund of some lines, or of an amount. */
export async function refundOrder(
  ctx: Context,
  orderId: string,
  idempotencyKey: string,
  request: RefundRequest,
): Promise<StoredOrder> {
  const { amount, lines } = request;
  if (!amount === !lines) throw invalid({ amount: amount ? 'invalid' : 'required' }, 'Give either amount or lines');
  const refunded = await withOrderLocked(ctx, orderId, async (tx, order, shopper) => {
    const { isRepeat } = await claimStaffKey(tx, ctx, idempotencyKey, ['refund', orderId, request]);
    if (isRepeat) return order;
    const paid = paymentThatPaid(order.payments);
    if (!paid) throw tooLarge(order);
    if (order.current && !order.settledAt) {
      throw new Refusal(
        'illegal_move',
        'Until the order is ready or out, pick a line short or cancel the order instead',
      );
    }

    const priced = lines ? priceLines(order, lines) : priceAmount(order, toCents(amount!));
    const amountCents = centsIn(priced.portions);
    if (amountCents === 0) throw invalid({ amount: 'amount_invalid' }, 'A refund must be more than nothing');
    // Free text may name the shopper, so none is kept for one who has been deleted.
    const reason = shopper ? request.reason : null;
    const method = refundMethod(paid.method, { isDeleted: !shopper });
    const refund = await refundPayment(tx, ctx, paid, { cause: 'staff', method, amountCents, reason, ...priced });
    return recordChange(tx, ctx, order, { refunds: [...order.refunds, refund] });
  });
  return wakeJobsFor(ctx, refunded);
}

function tooLarge(order: StoredOrder, message?: string): Refusal {
  const refundable = formatCents(netPaidCents(order));
  return new Refusal('refund_too_large', message ?? `Only ${refundable} is left to refund`, { refundable });
}

function priceAmount(order: StoredOrder, cents: number): PricedRefund {
  if (cents > netPaidCents(order)) throw tooLarge(order);
  return { lines: [], portions: spreadOver(unrefundedPortions(order), cents) };
}

/** A product's id stands for its own units first, and then for whatever replaced it. */
function priceLines(order: StoredOrder, asked: NonNullable<RefundRequest['lines']>): PricedRefund {
  const items = order.lines.flatMap(suppliedItems);
  const earlier = order.refunds.flatMap((refund) => refund.lines);
  const lines: RefundedUnits[] = [];
  const portions: Portion[] = [];
  for (const [index, { productId, qty }] of asked.entries()) {
    const named = items.filter((item) => item.productId === productId || item.replaces === productId);
    if (named.length === 0 && !order.lines.some((line) => line.productId === productId)) {
      throw invalid({ [`lines.${index}.productId`]: 'invalid' }, 'Name only products of this order');
    }
    let left = qty;
    for (const item of named) {
      const isOfItem = (units: RefundedUnits): boolean =>
        units.productId === item.productId && units.replaces === item.replaces;
      const before = sumOf([...earlier, ...lines].filter(isOfItem), (units) => units.qty);
      const taken = Math.min(left, item.qty - before);
      if (taken === 0) continue;
      lines.push({ productId: item.productId, replaces: item.replaces, name: item.name, qty: taken });
      portions.push(...portionsOfItem(item, order.depositVatRate, before, before + taken));
      left -= taken;
    }
    if (left > 0) throw tooLarge(order, `Only ${qty - left} of that product are left to refund`);
  }
  if (centsIn(portions) > netPaidCents(order)) throw tooLarge(order);
  return { lines, portions: mergePortions(portions) };
}
