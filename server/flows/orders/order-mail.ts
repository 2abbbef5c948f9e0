// Which change to an order is mailed, and to whom. Each rule compares the order before and after one change, so a
// repeated request, which changes nothing, mails nothing.
import { paymentAllowsMove } from '../../../core/rules/order-status';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findShopper, type Shopper } from '../../modules/accounts';
import { findStore, type StoreRecord } from '../../modules/catalogue/stores';
import { queueMail } from '../../modules/mail';
import type { StoredOrder } from '../../modules/orders/read-orders';
import { found } from '../../refusal';
import { type OrderNews, wordForShopper, wordForStore } from './order-mail-words';

type Kind = OrderNews['kind'];

export interface Parties {
  /** Undefined once deleted. */
  shopper: Shopper | undefined;
  store: StoreRecord;
}

/** The shopper can turn these off. The rest say that an order has ended or that money has moved. */
const PROGRESS: Kind[] = ['orderReceived', 'orderReady', 'orderOnItsWay'];

/** Whether the store may start on an order. It may not while the card is declined or still being charged. */
function awaitsPicking(order: StoredOrder): boolean {
  return order.status === 'Processing' && paymentAllowsMove(order, 'Confirmed');
}

function kindOfChange(before: StoredOrder, after: StoredOrder): Kind | null {
  if (before.current && !after.current) {
    if (after.status === 'Completed') return 'orderReceipt';
    return after.status === 'Cancelled' ? 'orderCancelled' : 'orderClosed';
  }
  if (!before.settledAt && after.settledAt) return after.mode === 'pickup' ? 'orderReady' : 'orderOnItsWay';
  if (!awaitsPicking(before) && awaitsPicking(after)) return 'orderReceived';
  return after.refunds.length > before.refunds.length ? 'orderRefunded' : null;
}

async function tellShopper(tx: Db, ctx: Context, news: OrderNews, { shopper, store }: Parties): Promise<void> {
  if (!shopper || (!shopper.progressMail && PROGRESS.includes(news.kind))) return;
  const { id: userId, email: to, name, language } = shopper;
  await queueMail(tx, ctx, { userId, to, name, ...wordForShopper(ctx.deployment, language, store, news) });
}

async function tellStore(
  tx: Db,
  ctx: Context,
  kind: 'storeNewOrder' | 'storeCancellation',
  order: StoredOrder,
  store: StoreRecord,
): Promise<void> {
  if (store.email) await queueMail(tx, ctx, { to: store.email, ...wordForStore(ctx.deployment, store, kind, order) });
}

export async function mailNewOrder(tx: Db, ctx: Context, order: StoredOrder, parties: Parties): Promise<void> {
  if (!awaitsPicking(order)) return;
  await tellShopper(tx, ctx, { kind: 'orderReceived', order, newRefunds: [] }, parties);
  await tellStore(tx, ctx, 'storeNewOrder', order, parties.store);
}

export async function mailChange(tx: Db, ctx: Context, before: StoredOrder, order: StoredOrder): Promise<void> {
  const kind = kindOfChange(before, order);
  if (!kind) return;
  const store = found(await findStore(tx, order.storeId), 'store');
  const parties = { store, shopper: await findShopper(tx, order.userId) };
  if (kind === 'orderReceived') return mailNewOrder(tx, ctx, order, parties);
  await tellShopper(tx, ctx, { kind, order, newRefunds: order.refunds.slice(before.refunds.length) }, parties);
  // A store hears of a cancellation only if it has heard of the order.
  if (kind === 'orderCancelled' && awaitsPicking(before)) await tellStore(tx, ctx, 'storeCancellation', order, store);
}
