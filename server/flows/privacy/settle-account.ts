import type { DeletionPreview } from '../../../core/contract/deletion';
import { formatCents } from '../../../core/rules/money';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { type CardRow, eraseCards, listEveryCard, purgeCards } from '../../modules/cards/cards';
import {
  countCharges,
  IN_FLIGHT_SECONDS,
  listTopUps,
  listChargesInFlight,
  purgePayments,
} from '../../modules/payments/payments';
import { cardsAwaitingRefund, describeRefund, listRefunds, purgeRefunds } from '../../modules/payments/refunds';
import { countOrders, listActiveOrders, listFailedOrders } from '../../modules/orders/read-orders';
import { purgeOrders } from '../../modules/orders/write-orders';
import { appendEntry, purgeEntries, readWallet } from '../../modules/wallet/ledger';
import { closeFailedOrders } from '../orders/end-order';
import type { PaymentRow } from '../../modules/payments/schema';
import { refundPayment } from '../payments/refund-payment';

type Payout = DeletionPreview['payouts'][number];

interface MoneyFacts extends Pick<DeletionPreview, 'activeOrders' | 'paymentInFlight' | 'balance' | 'payouts'> {
  cards: number;
  orders: number;
  walletEntries: number;
  cardCharges: number;
}

/** Newest top-up first, and never more than it paid. Only top-ups bring money in, so they always cover the balance. */
async function planPayouts(
  db: Db,
  userId: string,
  balanceCents: number,
): Promise<{ topUp: PaymentRow; cents: number }[]> {
  const plan = [];
  let leftCents = balanceCents;
  for (const topUp of await listTopUps(db, userId, balanceCents)) {
    const cents = Math.min(leftCents, topUp.amountCents);
    plan.push({ topUp, cents });
    leftCents -= cents;
  }
  return plan;
}

function describePayout(cards: CardRow[], cardId: string, cents: number): Payout {
  const { brand = '', last4 = '' } = cards.find((card) => card.id === cardId)?.details ?? {};
  return { brand, last4, amount: formatCents(cents) };
}

/** What blocks a deletion and what it would do. To decide on one, call it under the shopper's lock. */
export async function moneyFacts(db: Db, userId: string, now: Date): Promise<MoneyFacts> {
  const { balanceCents, entries } = await readWallet(db, userId);
  const cards = await listEveryCard(db, userId);
  const centsByCard = new Map<string, number>();
  for (const { topUp, cents } of await planPayouts(db, userId, balanceCents)) {
    centsByCard.set(topUp.cardId!, (centsByCard.get(topUp.cardId!) ?? 0) + cents);
  }
  const inFlightSince = secondsAfter(now, -IN_FLIGHT_SECONDS);
  return {
    activeOrders: (await listActiveOrders(db, userId)).map((order) => ({ ...order, number: String(order.number) })),
    paymentInFlight: (await listChargesInFlight(db, userId)).some((charge) => charge.createdAt > inFlightSince),
    cards: cards.filter((card) => card.state === 'saved').length,
    orders: await countOrders(db, userId),
    walletEntries: entries,
    cardCharges: await countCharges(db, userId),
    balance: formatCents(balanceCents),
    payouts: [...centsByCard].map(([cardId, cents]) => describePayout(cards, cardId, cents)),
  };
}

/**
 * Closes a departing shopper's failed orders, pays out their balance and removes their cards. Gives the refunds that
 * are still to be sent. The caller holds the shopper's lock, and has checked that nothing blocks the deletion.
 */
export async function settleAccount(
  tx: Db,
  ctx: Context,
  userId: string,
): Promise<ReturnType<typeof describeRefund>[]> {
  const now = ctx.clock.now();
  await closeFailedOrders(tx, ctx, await listFailedOrders(tx, userId));

  const { balanceCents } = await readWallet(tx, userId);
  for (const { topUp, cents } of await planPayouts(tx, userId, balanceCents)) {
    await refundPayment(tx, ctx, topUp, { cause: 'payout', amountCents: cents });
  }
  if (balanceCents > 0) await appendEntry(tx, { userId, type: 'payout', amountCents: -balanceCents, at: now });

  await eraseCards(tx, userId, now);
  return (await listRefunds(tx, userId)).filter((refund) => !refund.paidAt).map(describeRefund);
}

/** Drops a deleted shopper's records after retention. While money is owed or unsettled it keeps them, and gives false. */
export async function purgeMoney(tx: Db, userId: string): Promise<boolean> {
  if ((await cardsAwaitingRefund(tx, userId)).length > 0 || (await listChargesInFlight(tx, userId)).length > 0)
    return false;
  for (const purge of [purgeRefunds, purgePayments, purgeCards, purgeEntries, purgeOrders]) await purge(tx, userId);
  return true;
}
