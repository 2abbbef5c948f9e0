import type { Page } from '../../../core/contract/common';
import type { Order, OrderLine } from '../../../core/contract/orders';
import { formatCents } from '../../../core/rules/money';
import { paymentThatPaid } from '../../../core/rules/payment-state';
import type { StoredLine, StoredOrder } from './read-orders';

// Each row is spread whole into its reply, which the contract then cuts down to the fields that it names.

export function toOrderLine(line: StoredLine): OrderLine {
  return { unitPrice: formatCents(line.unitPriceCents), ...line };
}

/** A card that declined is named only while the order is still meant to be paid by card. */
function cardOf({ payments, paymentMethod }: StoredOrder): Order['card'] {
  const latest = payments.at(-1);
  return latest && (latest.status !== 'declined' || paymentMethod === 'card') ? latest.cardLabel : null;
}

export function toOrder(order: StoredOrder): Order {
  const paid = paymentThatPaid(order.payments);
  return {
    subtotal: formatCents(order.subtotalCents),
    deliveryFee: formatCents(order.deliveryFeeCents),
    total: formatCents(order.totalCents),
    paidWith: paid?.method ?? null,
    paymentRef: paid?.reference ?? null,
    card: cardOf(order),
    ...order,
    number: String(order.number),
    lines: order.lines.map(toOrderLine),
    events: order.events.map((event) => ({ ...event, at: event.at.toISOString() })),
    retryUntil: order.retryUntil?.toISOString() ?? null,
    estimatedAt: order.estimatedAt.toISOString(),
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}

export function toOrderPage({ items, nextCursor }: Page<StoredOrder>): Page<Order> {
  return { items: items.map(toOrder), nextCursor };
}
