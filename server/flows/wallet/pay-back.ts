// Where a deleted shopper's balance goes, and what is still owed.
import { z } from 'zod';
import type { Page, PageQuery } from '../../../core/contract/common';
import type { DeletionPreview } from '../../../core/contract/deletion';
import type { OwedItem } from '../../../core/contract/wallet';
import { formatCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import type { Db } from '../../db/types';
import { readShopper } from '../../modules/accounts';
import { listEveryCard } from '../../modules/cards/cards';
import { listTopUps } from '../../modules/payments/payments';
import { describeRefund, listUnsentRefunds } from '../../modules/payments/refunds';
import type { PaymentRow } from '../../modules/payments/schema';
import { listCreditsOf } from './read-credits';
import { appendEntry, readWallet } from '../../modules/wallet/ledger';
import { describePayout, insertPayout, listUnpaidPayouts } from '../../modules/wallet/payouts';
import { findWalletDetails } from '../../modules/wallet/references';
import { refundPayment } from '../payments/refund-payment';

interface Shares {
  toCards: { charge: PaymentRow; cents: number }[];
  toAccounts: Map<string, { holder: string | null; cents: number }>;
  /** Money from the till, and from transfers whose sender the statement did not name. */
  tillCents: number;
}

/** Newest top-up first, and never more than it paid. Only top-ups bring money in, so they always cover the balance. */
async function shareOut(db: Db, userId: string, balanceCents: number): Promise<Shares> {
  const topUps = [
    ...(await listTopUps(db, userId, balanceCents)).map((charge) => ({
      charge,
      at: charge.createdAt,
      paidCents: charge.amountCents,
    })),
    ...(await listCreditsOf(db, userId)).map((credit) => ({
      ...credit,
      paidCents: credit.amountCents - credit.undoneCents,
    })),
  ].sort((one, other) => other.at.getTime() - one.at.getTime());

  const shares: Shares = { toCards: [], toAccounts: new Map(), tillCents: 0 };
  let leftCents = balanceCents;
  for (const topUp of topUps) {
    const cents = Math.min(leftCents, topUp.paidCents);
    leftCents -= cents;
    if (cents === 0) continue;
    if ('charge' in topUp) shares.toCards.push({ charge: topUp.charge, cents });
    else if (!topUp.senderIban) shares.tillCents += cents;
    else {
      const earlierCents = shares.toAccounts.get(topUp.senderIban)?.cents ?? 0;
      shares.toAccounts.set(topUp.senderIban, { holder: topUp.senderName, cents: earlierCents + cents });
    }
  }
  return shares;
}

export async function previewPayouts(
  db: Db,
  userId: string,
  balanceCents: number,
): Promise<Pick<DeletionPreview, 'payouts' | 'bankPayouts' | 'tillPayout'>> {
  const { toCards, toAccounts, tillCents } = await shareOut(db, userId, balanceCents);
  const cards = await listEveryCard(db, userId);
  const centsByCard = new Map<string | null, number>();
  for (const { charge, cents } of toCards)
    centsByCard.set(charge.cardId, (centsByCard.get(charge.cardId) ?? 0) + cents);
  return {
    payouts: [...centsByCard].map(([cardId, cents]) => {
      const { brand = '', last4 = '' } = cards.find((card) => card.id === cardId)?.details ?? {};
      return { brand, last4, amount: formatCents(cents) };
    }),
    bankPayouts: [...toAccounts].map(([iban, { cents }]) => ({ last4: iban.slice(-4), amount: formatCents(cents) })),
    tillPayout: tillCents > 0 ? formatCents(tillCents) : null,
  };
}

/** Empties the wallet into refunds to cards, and payouts for staff to make. Gives the latter. The caller holds the shopper's lock. */
export async function payOutBalance(tx: Db, ctx: Context, userId: string): Promise<OwedItem[]> {
  const { balanceCents } = await readWallet(tx, userId);
  if (balanceCents === 0) return [];
  const now = ctx.clock.now();
  const { toCards, toAccounts, tillCents } = await shareOut(tx, userId, balanceCents);
  await appendEntry(tx, { userId, type: 'payout', amountCents: -balanceCents, at: now });
  for (const { charge, cents } of toCards)
    await refundPayment(tx, ctx, charge, { cause: 'payout', amountCents: cents });

  const { name } = await readShopper(tx, userId);
  const givenIban = (await findWalletDetails(tx, userId))?.payoutIban ?? null;
  const owed = [];
  for (const [iban, { holder, cents }] of [...toAccounts, [givenIban, { holder: null, cents: tillCents }] as const]) {
    if (cents > 0)
      owed.push(
        await insertPayout(tx, { userId, iban, holder: iban && (holder ?? name), amountCents: cents, createdAt: now }),
      );
  }
  return owed;
}

/** What staff must pay comes first, then what is on its way to a card. */
export async function listOwed(db: Db, { cursor, limit }: PageQuery): Promise<Page<OwedItem>> {
  const [list, after] = readCursor(cursor, z.tuple([z.enum(['payouts', 'refunds']), z.int()])) ?? ['payouts', 0];
  const payouts = list === 'payouts' ? await listUnpaidPayouts(db, after, limit + 1) : [];
  const refunds = await listUnsentRefunds(db, list === 'refunds' ? after : 0, limit + 1);
  const rows = [
    ...payouts.map((payout) => ({ key: ['payouts', payout.position], item: describePayout(payout) })),
    ...refunds.map((refund) => ({ key: ['refunds', refund.position], item: describeRefund(refund) })),
  ];
  const { items, nextCursor } = toPage(rows, limit, (last) => last.key);
  return { items: items.map(({ item }) => item), nextCursor };
}
