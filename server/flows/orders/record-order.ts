// Every new order passes through `recordNewOrder`, and every change to one through `recordChange`, inside the
// transaction that holds the shopper's lock. Whatever must follow from any change belongs here.
import { randomUUID } from 'node:crypto';
import type { OrderStatus } from '../../../core/rules/order-status';
import { paymentStateOf } from '../../../core/rules/payment-state';
import { finalTotalCents } from '../../../core/rules/picking';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { isLive, lockShopperEvenIfDeleted, type Shopper } from '../../modules/accounts';
import { sendMail } from '../../modules/mail';
import {
  findOrder,
  findOrderHeader,
  type OrderRow,
  type StoredEvent,
  type StoredOrder,
} from '../../modules/orders/read-orders';
import { insertOrder, updateOrder } from '../../modules/orders/write-orders';
import { Refusal } from '../../refusal';
import { SEND_REFUNDS } from '../payments/refund-payment';
import { mailChange, mailNewOrder, type Parties } from './order-mail';
import { bookSales } from './sales';

const JUST_PLACED = {
  status: 'Processing',
  current: true,
  version: 1,
  settledAt: null,
  closedReason: null,
  retryUntil: null,
  statusBeforeFailure: null,
} as const;

/** Columns that follow from an order's rows. They are stored so that queries can filter by them. */
type DerivedColumns = Pick<OrderRow, 'paymentState' | 'finalTotalCents'>;
type NewOrder = Omit<
  StoredOrder,
  keyof typeof JUST_PLACED | keyof DerivedColumns | 'number' | 'updatedAt' | 'events' | 'refunds'
>;

export interface OrderChange extends Partial<Omit<StoredOrder, keyof DerivedColumns | 'status' | 'events'>> {
  /** The statuses that the order passes through. Each becomes an event. */
  steps?: OrderStatus[];
}

function derive(order: Omit<StoredOrder, keyof DerivedColumns | 'number'>): DerivedColumns {
  const { current, totalCents, settledAt, payments, refunds } = order;
  const billed = { current, totalCents, settledAt, payments, refunds, finalTotalCents: finalTotalCents(order) };
  return { finalTotalCents: billed.finalTotalCents, paymentState: paymentStateOf(billed) };
}

function eventsFor({ id: orderId, userId }: NewOrder, steps: OrderStatus[], at: Date): StoredEvent[] {
  return steps.map((status) => ({ id: randomUUID(), orderId, userId, status, at }));
}

export async function recordNewOrder(tx: Db, ctx: Context, parties: Parties, placed: NewOrder): Promise<StoredOrder> {
  const events = eventsFor(placed, [JUST_PLACED.status], placed.createdAt);
  const order = { events, refunds: [], updatedAt: placed.createdAt, ...JUST_PLACED, ...placed };
  const stored = await insertOrder(tx, Object.assign(order, derive(order)));
  await mailNewOrder(tx, ctx, stored, parties);
  return stored;
}

/** A change that names `lines`, `payments` or `refunds` gives the whole new list, which the caller has already stored. */
export async function recordChange(
  tx: Db,
  ctx: Context,
  before: StoredOrder,
  { steps = [], ...change }: OrderChange,
): Promise<StoredOrder> {
  const now = change.updatedAt ?? ctx.clock.now();
  const { lines, payments, refunds, ...chosen } = change;
  const changed = { ...before, ...change };
  const columns = {
    ...chosen,
    ...derive(changed),
    status: steps.at(-1) ?? before.status,
    version: before.version + 1,
    updatedAt: now,
  };
  const events = eventsFor(before, steps, now);
  await updateOrder(tx, before, columns, events);
  const after = { ...changed, ...columns, events: [...before.events, ...events] };
  await bookSales(tx, before, after);
  await mailChange(tx, ctx, before, after);
  return after;
}

export function orderChanged({ version }: OrderRow): Refusal {
  return new Refusal('order_changed', 'The order has changed since you read it', { version });
}

/** For staff and jobs, who know only the order: takes its shopper's lock, and gives `work` the order as it then is. */
export async function withOrderLocked<Result>(
  ctx: Context,
  orderId: string,
  work: (tx: Db, order: StoredOrder, shopperUnlessDeleted: Shopper | null) => Promise<Result>,
): Promise<Result> {
  const { userId } = await findOrderHeader(ctx.db, orderId);
  return ctx.db.transaction(async (tx) => {
    const shopper = await lockShopperEvenIfDeleted(tx, userId);
    return work(tx, await findOrder(tx, orderId), isLive(shopper) ? shopper : null);
  });
}

/** Starts the background work that a committed change has left. */
export function wakeJobsFor(ctx: Context, order: StoredOrder): StoredOrder {
  if (order.refunds.some(({ paidAt }) => !paidAt)) ctx.jobs.wake(SEND_REFUNDS);
  ctx.jobs.wake(sendMail.name);
  return order;
}
