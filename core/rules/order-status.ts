import { PAYMENT_RETRY_MINUTES } from './limits';

export const ORDER_STATUSES = [
  'Processing',
  'Confirmed',
  'OutForDelivery',
  'ReadyForPickup',
  'Completed',
  'Cancelled',
  'PaymentFailed',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_MODES = ['delivery', 'pickup'] as const;
export type OrderMode = (typeof ORDER_MODES)[number];

export const STAFF_CLOSING_REASONS = ['not_collected', 'undeliverable', 'cannot_supply'] as const;
/** Why an order ended without a handover, where nobody simply cancelled it. */
export const CLOSED_REASONS = [...STAFF_CLOSING_REASONS, 'payment_failed', 'left_unpaid'] as const;

/** The statuses that an order passes through when it is neither cancelled nor fails to be paid. */
export const ORDER_STEPS: Record<OrderMode, readonly OrderStatus[]> = {
  delivery: ['Processing', 'Confirmed', 'OutForDelivery', 'Completed'],
  pickup: ['Processing', 'Confirmed', 'ReadyForPickup', 'Completed'],
};

/** The statuses that staff may set next. Payment adds its own conditions. */
const STAFF_MOVES: Record<OrderStatus, readonly OrderStatus[]> = {
  Processing: ['Confirmed', 'OutForDelivery', 'ReadyForPickup', 'Cancelled'],
  Confirmed: ['OutForDelivery', 'ReadyForPickup'],
  OutForDelivery: ['Completed', 'PaymentFailed'],
  ReadyForPickup: ['Completed', 'PaymentFailed'],
  Completed: [],
  Cancelled: [],
  PaymentFailed: [],
};

const NOT_FOR_MODE: Record<OrderMode, OrderStatus> = { delivery: 'ReadyForPickup', pickup: 'OutForDelivery' };

/** The statuses to record for a move, in order, or null when the move is not allowed. */
export function stepsOfMove(mode: OrderMode, from: OrderStatus, to: OrderStatus): OrderStatus[] | null {
  if (to === NOT_FOR_MODE[mode] || !STAFF_MOVES[from].includes(to)) return null;
  const skipsConfirmation = from === 'Processing' && STAFF_MOVES.Confirmed.includes(to);
  return skipsConfirmation ? ['Confirmed', to] : [to];
}

export function canCancel(status: OrderStatus): boolean {
  return STAFF_MOVES[status].includes('Cancelled');
}

export function canPick({ status, current }: Pick<PaymentStanding, 'status' | 'current'>): boolean {
  return current && STAFF_MOVES[status].some(isAtHandover);
}

interface PaymentStanding {
  current: boolean;
  status: OrderStatus;
  paymentMethod: string;
  paymentState: string;
}

export function isAtHandover(status: OrderStatus): boolean {
  return STAFF_MOVES[status].includes('Completed');
}

/** Only a QR order may move on while unpaid, and it must be paid before it is completed. */
export function paymentAllowsMove({ paymentMethod, paymentState }: PaymentStanding, to: OrderStatus): boolean {
  if (to === 'Cancelled') return true;
  if (to === 'PaymentFailed') return paymentState === 'unpaid';
  const wasPaid = paymentState !== 'unpaid' && paymentState !== 'pending';
  return wasPaid || (paymentMethod === 'qr' && to !== 'Completed');
}

export function awaitsQrPayment({ current, status, paymentMethod, paymentState }: PaymentStanding): boolean {
  return current && paymentMethod === 'qr' && paymentState === 'unpaid' && STAFF_MOVES[status].length > 0;
}

interface FailureStanding {
  retryUntil: Date | null;
  statusBeforeFailure: OrderStatus | null;
}
type FailureChange = Partial<FailureStanding & { steps: OrderStatus[]; updatedAt: Date }>;

/** The change when a payment fails. The first failure sets the deadline, and further ones leave it. */
export function intoFailure({ status }: { status: OrderStatus }, now: Date): FailureChange {
  if (status === 'PaymentFailed') return {};
  const retryUntil = new Date(now.getTime() + PAYMENT_RETRY_MINUTES * 60_000);
  return { steps: ['PaymentFailed'], statusBeforeFailure: status, retryUntil, updatedAt: now };
}

/** The change that gives a failed order back the status that it had. */
export function outOfFailure({ statusBeforeFailure }: FailureStanding): FailureChange {
  return statusBeforeFailure ? { steps: [statusBeforeFailure], statusBeforeFailure: null, retryUntil: null } : {};
}
