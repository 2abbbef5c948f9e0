import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { isLive, lockShopperEvenIfDeleted, type Shopper } from '../../modules/accounts';
import { forgetAllLimits } from '../../modules/limits';
import { dropUnreadableMail, withoutMail } from '../../modules/mail';
import { findOrder, listActiveOrders } from '../../modules/orders/read-orders';
import { giveUpCharges, markRefundsPaidExcept } from '../../modules/payments/after-restore';
import { listRefunds } from '../../modules/payments/refunds';
import { listPayoutsTo, markPayoutPaid } from '../../modules/wallet/payouts';
import { cancelLockedOrder } from '../orders/end-order';
import { erase } from './delete-account';
import { moneyFacts } from './settle-account';

/** What the backup still showed of a deleted account. */
export interface ErasedAgain {
  id: string;
  balance: string;
  openOrderNumbers: string[];
}

/** Deletes the accounts that a restore brought back. Money and mail went out the first time, so none does now. */
export async function eraseAgain(
  tx: Db,
  ctx: Context,
  deletedIds: Iterable<string>,
): Promise<{ erased: ErasedAgain[]; droppedMails: number }> {
  const erased = [];
  for (const id of deletedIds) {
    const shopper = await lockShopperEvenIfDeleted(tx, id);
    if (isLive(shopper)) erased.push(await withoutMail(tx, () => eraseWithoutPaying(tx, ctx, shopper)));
  }
  if (erased.length === 0) return { erased, droppedMails: 0 };
  // Only the server's SECRET tells whose these rows are, and a restore may run without it.
  await forgetAllLimits(tx);
  return { erased, droppedMails: await dropUnreadableMail(tx, ctx) };
}

async function eraseWithoutPaying(tx: Db, ctx: Context, shopper: Shopper): Promise<ErasedAgain> {
  const { id } = shopper;
  const { balance } = await moneyFacts(tx, id, ctx.clock.now());
  // These keep the keys that the card processor knows them by, so sending them again pays nothing twice.
  const earlierRefundIds = (await listRefunds(tx, id)).map((refund) => refund.id);

  // Whatever was open ended before the deletion, but the backup cannot say how.
  await giveUpCharges(tx, id);
  const openOrderNumbers = [];
  for (let open; (open = await listActiveOrders(tx, id)).length > 0;) {
    for (const order of open) await cancelLockedOrder(tx, ctx, await findOrder(tx, order.id));
    openOrderNumbers.push(...open.map(({ number }) => String(number)));
  }

  await erase(tx, ctx, shopper);
  await markRefundsPaidExcept(tx, id, earlierRefundIds, ctx.clock.now());
  for (const payout of await listPayoutsTo(tx, id)) await markPayoutPaid(tx, payout.id, ctx.clock.now());
  return { id, balance, openOrderNumbers };
}
