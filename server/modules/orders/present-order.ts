import type { Page } from '../../../core/contract/common';
import type { Order, OrderLine, Refund } from '../../../core/contract/orders';
import { formatCents } from '../../../core/rules/money';
import { dueCents, netPaidCents, paymentActionOf, paymentThatPaid } from '../../../core/rules/payment-state';
import { finalAmountCents, suppliedItems } from '../../../core/rules/picking';
import type { RefundRow } from '../payments/schema';
import type { StoredLine, StoredOrder } from './read-orders';

// Each row is spread whole into its reply, which the contract then cuts down to the fields that it names.

function substituteOf(line: StoredLine): OrderLine['substitute'] {
  const item = line.substitute && suppliedItems(line).find(({ replaces }) => replaces);
  if (!item) return null;
  const { unitPriceCents, depositCents, amountCents } = item;
  return {
    unitPrice: formatCents(unitPriceCents),
    deposit: formatCents(depositCents),
    amount: formatCents(amountCents),
    ...item,
  };
}

export function toOrderLine(line: StoredLine, order?: Pick<StoredOrder, 'settledAt'>): OrderLine {
  return {
    unitPrice: formatCents(line.unitPriceCents),
    deposit: formatCents(line.depositCents),
    packGrams: line.packMilligrams && line.packMilligrams / 1000,
    finalAmount: formatCents(finalAmountCents(line)),
    ...line,
    pickedQty: line.pickedQty ?? (order?.settledAt ? line.qty : null),
    substitute: substituteOf(line),
  };
}

export function toRefund({ id, cause, reason, lines, amountCents, paidAt, createdAt }: RefundRow): Refund {
  const state = paidAt ? 'refunded' : 'pending';
  return {
    id,
    cause,
    lines,
    state,
    reason: reason ?? cause,
    amount: formatCents(amountCents),
    at: createdAt.toISOString(),
  };
}

/** A card that declined is named only while the order is still meant to be paid by card. */
function cardOf({ payments, paymentMethod }: StoredOrder): Order['card'] {
  const latest = payments.at(-1);
  return latest && (latest.status !== 'declined' || paymentMethod === 'card') ? latest.cardLabel : null;
}

export function toSlot({ slotStart, slotEnd }: Pick<StoredOrder, 'slotStart' | 'slotEnd'>): Order['slot'] {
  return slotStart && slotEnd && { start: slotStart.toISOString(), end: slotEnd.toISOString() };
}

export function toOrder(order: StoredOrder): Order {
  const paid = paymentThatPaid(order.payments);
  return {
    subtotal: formatCents(order.subtotalCents),
    deliveryFee: formatCents(order.deliveryFeeCents),
    total: formatCents(order.totalCents),
    finalTotal: formatCents(order.finalTotalCents),
    due: formatCents(dueCents(order)),
    refundable: formatCents(netPaidCents(order)),
    paidWith: paid?.method ?? null,
    paymentRef: paid?.reference ?? null,
    card: cardOf(order),
    paymentAction: paymentActionOf(order.payments.at(-1)),
    ...order,
    number: String(order.number),
    lines: order.lines.map((line) => toOrderLine(line, order)),
    refunds: order.refunds.map(toRefund),
    events: order.events.map((event) => ({ ...event, at: event.at.toISOString() })),
    retryUntil: order.retryUntil?.toISOString() ?? null,
    slot: toSlot(order),
    estimatedAt: order.estimatedAt.toISOString(),
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}

export function toOrderPage({ items, nextCursor }: Page<StoredOrder>): Page<Order> {
  return { items: items.map(toOrder), nextCursor };
}
