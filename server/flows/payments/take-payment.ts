import type { Funds, Payment } from '../../../core/contract/orders';
import type { SavedCard } from '../../../core/contract/payments';
import { isCardExpired } from '../../../core/rules/card';
import { dueCents } from '../../../core/rules/payment-state';
import type { CardProcessor } from '../../adapters/card-processor';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findUsableCard } from '../../modules/cards/cards';
import type { StoredOrder } from '../../modules/orders/read-orders';
import { insertPayment, refuseAfterRepeatedDeclines } from '../../modules/payments/payments';
import type { PaymentRow } from '../../modules/payments/schema';
import { appendEntry, readWallet, walletTooLow } from '../../modules/wallet/ledger';
import { Refusal } from '../../refusal';

/** Longer than the processor may take, so that a job picks up only a charge whose server died. */
const LOOK_UP_AFTER_SECONDS = 30;

/** What is to be paid. `id` becomes the payment's id. */
type Bill = Pick<PaymentRow, 'id' | 'userId' | 'purpose' | 'amountCents'> &
  Partial<Pick<PaymentRow, 'orderId' | 'storeId'>>;
type Tender = Payment | { method: 'till' };

export interface StartedPayment {
  /** Missing when nothing is due, or when the shopper will pay at handover. */
  payment?: PaymentRow;
  /** A card payment that the processor has yet to see: give it to `sendCharge` after the commit. */
  charge?: PaymentRow & { tokenRef: string };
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

/** Debits the wallet or checks the card. The caller holds the shopper's lock, and stores the payment. */
export async function startPayment(tx: Db, ctx: Context, bill: Bill, tender: Tender): Promise<StartedPayment> {
  if (bill.amountCents === 0 || tender.method === 'qr') return {};
  const { id, userId, purpose, amountCents, orderId = null, storeId = null } = bill;
  const now = ctx.clock.now();
  const { method } = tender;
  if (method === 'wallet') {
    await appendEntry(tx, { id, userId, type: 'payment', amountCents: -amountCents, orderId, storeId, at: now });
  }
  const card = method === 'card' ? await findChargeableCard(tx, ctx, userId, tender.cardId) : null;
  const payment: PaymentRow = {
    id,
    userId,
    purpose,
    orderId,
    storeId,
    amountCents,
    method,
    cardId: card && card.id,
    cardLabel: card && orderId ? { brand: card.brand, last4: card.last4 } : null,
    status: card ? 'sending' : 'succeeded',
    reference: method === 'wallet' ? id : null,
    actionUrl: null,
    createdAt: now,
    dueAt: card && secondsAfter(now, LOOK_UP_AFTER_SECONDS),
    tries: 0,
  };
  return card ? { payment, charge: { ...payment, tokenRef: card.tokenRef } } : { payment };
}

/** Starts a payment and stores it. */
export async function takePayment(tx: Db, ctx: Context, bill: Bill, tender: Tender): Promise<StartedPayment> {
  const started = await startPayment(tx, ctx, bill, tender);
  if (started.payment) await insertPayment(tx, started.payment);
  return started;
}

/** Takes what is due on a stored order. Gives all its payments, for `recordChange`. */
export async function payOrder(
  tx: Db,
  ctx: Context,
  order: StoredOrder,
  paymentId: string,
  tender: Tender,
): Promise<Pick<StartedPayment, 'charge'> & Pick<StoredOrder, 'payments'>> {
  const { id: orderId, userId, storeId } = order;
  const bill = { id: paymentId, userId, orderId, storeId, amountCents: dueCents(order) };
  const { payment, charge } = await takePayment(tx, ctx, { purpose: 'order', ...bill }, tender);
  return { payments: payment ? [...order.payments, payment] : order.payments, charge };
}
