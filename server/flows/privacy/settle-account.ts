import type { DeletionPreview } from '../../../core/contract/deletion';
import { formatCents } from '../../../core/rules/money';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { detachWaitingEntries } from '../../modules/bank/entries';
import { eraseCards, listEveryCard, purgeCards } from '../../modules/cards/cards';
import { countCharges, IN_FLIGHT_SECONDS, listChargesInFlight, purgePayments } from '../../modules/payments/payments';
import { cardsAwaitingRefund, describeRefund, listRefunds, purgeRefunds } from '../../modules/payments/refunds';
import { countOrders, listActiveOrders, listFailedOrders, orderIdsOf } from '../../modules/orders/read-orders';
import { purgeOrders } from '../../modules/orders/write-orders';
import { purgeSalesEntries } from '../../modules/sales/journal';
import { purgeEntries, readWallet } from '../../modules/wallet/ledger';
import { closeFailedOrders } from '../orders/end-order';
import { payOutBalance, previewPayouts } from '../wallet/pay-back';
import { countUnpaidPayouts } from '../../modules/wallet/payouts';
import type { OwedItem } from '../../../core/contract/wallet';

interface MoneyFacts extends Pick<
  DeletionPreview,
  'activeOrders' | 'paymentInFlight' | 'balance' | 'payouts' | 'bankPayouts' | 'tillPayout'
> {
  cards: number;
  orders: number;
  walletEntries: number;
  cardCharges: number;
}

/** What blocks a deletion and what it would do. To decide on one, call it under the shopper's lock. */
export async function moneyFacts(db: Db, userId: string, now: Date): Promise<MoneyFacts> {
  const { balanceCents, entries } = await readWallet(db, userId);
  const cards = await listEveryCard(db, userId);
  const inFlightSince = secondsAfter(now, -IN_FLIGHT_SECONDS);
  return {
    activeOrders: (await listActiveOrders(db, userId)).map((order) => ({ ...order, number: String(order.number) })),
    paymentInFlight: (await listChargesInFlight(db, userId)).some((charge) => charge.createdAt > inFlightSince),
    cards: cards.filter((card) => card.state === 'saved').length,
    orders: await countOrders(db, userId),
    walletEntries: entries,
    cardCharges: await countCharges(db, userId),
    balance: formatCents(balanceCents),
    ...(await previewPayouts(db, userId, balanceCents)),
  };
}

/**
 * Closes a departing shopper's failed orders, pays out their balance and removes their cards. Gives all that is
 * still owed to them. The caller holds the shopper's lock, and has checked that nothing blocks the deletion.
 */
export async function settleAccount(tx: Db, ctx: Context, userId: string): Promise<OwedItem[]> {
  const now = ctx.clock.now();
  await closeFailedOrders(tx, ctx, await listFailedOrders(tx, userId));

  const payouts = await payOutBalance(tx, ctx, userId);
  await detachWaitingEntries(tx, userId);
  await eraseCards(tx, userId, now);
  const refunds = (await listRefunds(tx, userId)).filter((refund) => !refund.paidAt).map(describeRefund);
  return [...payouts, ...refunds];
}

/** Drops a deleted shopper's records after retention. While money is owed or unsettled it keeps them, and gives false. */
export async function purgeMoney(tx: Db, userId: string): Promise<boolean> {
  if ((await cardsAwaitingRefund(tx, userId)).length > 0 || (await listChargesInFlight(tx, userId)).length > 0)
    return false;
  if ((await countUnpaidPayouts(tx, userId)) > 0) return false;
  await purgeSalesEntries(tx, orderIdsOf(tx, userId));
  for (const purge of [purgeRefunds, purgePayments, purgeCards, purgeEntries, purgeOrders]) await purge(tx, userId);
  return true;
}
