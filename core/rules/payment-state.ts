export const PAYMENT_METHODS = ['wallet', 'card', 'till'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Where one payment stands. Wallet and till payments start as "succeeded", and card payments as "sending". */
export const PAYMENT_STATUSES = [
  'sending',
  // The processor gave no answer, and is asked again.
  'unknown',
  // The shopper's bank waits for them to confirm.
  'needs_action',
  // The shopper did not confirm in time.
  'abandoned',
  'declined',
  'succeeded',
  // An abandoned payment that the bank took after all. It pays for nothing, and all of it goes back.
  'succeeded_late',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

const PAYMENT_MOVES: Record<PaymentStatus, readonly PaymentStatus[]> = {
  sending: ['unknown', 'needs_action', 'declined', 'succeeded'],
  unknown: ['needs_action', 'declined', 'succeeded'],
  needs_action: ['abandoned', 'declined', 'succeeded'],
  abandoned: ['declined', 'succeeded_late'],
  declined: [],
  succeeded: [],
  succeeded_late: [],
};

/** The statuses from which a payment may move to this one. */
export function statusesBefore(to: PaymentStatus): PaymentStatus[] {
  return PAYMENT_STATUSES.filter((from) => PAYMENT_MOVES[from].includes(to));
}

/** A payment is in flight while it may still succeed. */
export const IN_FLIGHT_STATUSES = statusesBefore('succeeded');

export function outcomeOf(status: PaymentStatus): 'pending' | 'done' | 'declined' {
  if (IN_FLIGHT_STATUSES.includes(status)) return 'pending';
  return status === 'succeeded' ? 'done' : 'declined';
}

/** Where the shopper must confirm a payment, while their bank waits for that. */
export function paymentActionOf(payment?: {
  status: PaymentStatus;
  actionUrl: string | null;
}): { url: string } | undefined {
  return payment?.status === 'needs_action' && payment.actionUrl ? { url: payment.actionUrl } : undefined;
}

/** Where an order's money stands, over all its payments and refunds. "pending" means that a payment is in flight. */
export const PAYMENT_STATES = ['unpaid', 'pending', 'paid', 'refund_pending', 'refunded'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/**
 * Why money goes back. "picking" is what was paid above the final total, "staff" is a manager's decision, and a "payout"
 * gives a deleted shopper's balance back to a top-up.
 */
export const REFUND_CAUSES = ['cancelled', 'picking', 'staff', 'closed', 'paid_too_late', 'payout'] as const;

/** Money goes back to whatever paid. A wallet is closed with its account, so the till then stands in for it. */
export function refundMethod(paidWith: PaymentMethod, shopper: { isDeleted: boolean }): PaymentMethod {
  return paidWith === 'wallet' && shopper.isDeleted ? 'till' : paidWith;
}

interface OrderMoney {
  payments: { id: string; status: PaymentStatus; amountCents: number }[];
  refunds: { paymentId: string; amountCents: number; paidAt: Date | null }[];
}

/** An order may have many attempts, of which at most one succeeds. */
export function paymentThatPaid<Payment extends { status: PaymentStatus }>(payments: Payment[]): Payment | undefined {
  return payments.find(({ status }) => status === 'succeeded');
}

/** What was paid less every refund, sent or not. It is also the most that can still be refunded. */
export function netPaidCents({ payments, refunds }: OrderMoney): number {
  const paid = paymentThatPaid(payments);
  if (!paid) return 0;
  return refunds.reduce((left, each) => left - (each.paymentId === paid.id ? each.amountCents : 0), paid.amountCents);
}

interface BilledOrder extends OrderMoney {
  current: boolean;
  totalCents: number;
  finalTotalCents: number;
  settledAt: Date | null;
}

export function dueCents({ current, payments, finalTotalCents }: BilledOrder): number {
  return current && !paymentThatPaid(payments) ? finalTotalCents : 0;
}

export function paymentStateOf(order: BilledOrder): PaymentState {
  if (order.payments.some(({ status }) => IN_FLIGHT_STATUSES.includes(status))) return 'pending';
  // A pick that has come to nothing can still be corrected, so it makes an order free only once that is settled.
  const isFree = (order.settledAt ? order.finalTotalCents : order.totalCents) === 0;
  if (!paymentThatPaid(order.payments)) return isFree ? 'paid' : 'unpaid';
  if (netPaidCents(order) > 0) return 'paid';
  return order.refunds.every(({ paidAt }) => paidAt) ? 'refunded' : 'refund_pending';
}
