import type { Funds, Payment } from '../../../core/contract/orders';
import type { SavedCard } from '../../../core/contract/payments';
import { isCardExpired } from '../../../core/rules/card';
import type { CardProcessor } from '../../adapters/card-processor';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findUsableCard } from '../../modules/cards/cards';
import { type Charge, insertCharge, type NewCharge, refuseAfterRepeatedDeclines } from '../../modules/charges/charges';
import type { OrderRow } from '../../modules/orders/read-orders';
import type { OrderPayment } from '../../modules/orders/write-orders';
import { appendEntry, readWallet, walletTooLow } from '../../modules/wallet/ledger';
import { Refusal } from '../../refusal';

/** What is to be paid. `id` becomes the id of the wallet entry or of the charge. */
type Bill = Omit<NewCharge, 'cardId'>;

export interface StartedPayment {
  payment: OrderPayment;
  /** Booked but not sent: give it to `sendCharge` after the commit. */
  charge?: Charge & { tokenRef: string };
}

export const UNPAID: OrderPayment = { paymentState: 'unpaid', paidWith: null, card: null, paymentRef: null };

export function billFor(
  { id: orderId, userId, storeId, totalCents }: Pick<OrderRow, 'id' | 'userId' | 'storeId' | 'totalCents'>,
  id: string,
): Bill {
  return { id, userId, purpose: 'order', orderId, storeId, amountCents: totalCents };
}

export function requireProcessor({ cardProcessor }: Context): CardProcessor {
  if (!cardProcessor) throw new Refusal('cards_unavailable', 'This shop does not take cards');
  return cardProcessor;
}

export function cardDeclined(): Refusal {
  return new Refusal('card_declined', 'The card was declined');
}

export function refuseExpiredCard(card: Pick<SavedCard, 'expMonth' | 'expYear'>, now: Date): void {
  if (isCardExpired(card, now)) throw new Refusal('card_expired', 'The card has expired');
}

async function findChargeableCard(tx: Db, ctx: Context, userId: string, cardId: string): Promise<SavedCard> {
  requireProcessor(ctx);
  const card = await findUsableCard(tx, userId, cardId);
  refuseExpiredCard(card, ctx.clock.now());
  await refuseAfterRepeatedDeclines(tx, userId, ctx.clock.now());
  return card;
}

/** Refuses what `startPayment` would refuse now, and moves nothing. */
export async function checkFunds(
  tx: Db,
  ctx: Context,
  userId: string,
  funds: Funds,
  amountCents: number,
): Promise<void> {
  if (funds.method === 'card') return void (await findChargeableCard(tx, ctx, userId, funds.cardId));
  const { balanceCents } = await readWallet(tx, userId);
  if (balanceCents < amountCents) throw walletTooLow(balanceCents);
}

/** Debits the wallet, or books a card charge. The caller holds the shopper's lock. */
export async function startPayment(tx: Db, ctx: Context, bill: Bill, payment: Payment): Promise<StartedPayment> {
  const { id, userId, amountCents, orderId = null, storeId = null } = bill;
  const now = ctx.clock.now();
  if (amountCents === 0) return { payment: { ...UNPAID, paymentState: 'paid' } };
  if (payment.method === 'qr') return { payment: UNPAID };
  if (payment.method === 'wallet') {
    await appendEntry(tx, { id, userId, type: 'payment', amountCents: -amountCents, orderId, storeId, at: now });
    return { payment: { paymentState: 'paid', paidWith: 'wallet', card: null, paymentRef: id } };
  }
  const { tokenRef, brand, last4 } = await findChargeableCard(tx, ctx, userId, payment.cardId);
  const charge = await insertCharge(tx, { ...bill, cardId: payment.cardId }, now);
  return { payment: { ...UNPAID, paymentState: 'pending', card: { brand, last4 } }, charge: { ...charge, tokenRef } };
}
