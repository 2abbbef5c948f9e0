import { setTimeout as sleep } from 'node:timers/promises';
import { intoFailure, outOfFailure } from '../../../core/rules/order-status';
import type { PaymentStatus } from '../../../core/rules/payment-state';
import { type ChargeOutcome, inTime, PROCESSOR_TIMEOUT_SECONDS } from '../../adapters/card-processor';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { readCard, releaseUnsavedCard } from '../../modules/cards/cards';
import { findOrder } from '../../modules/orders/read-orders';
import { findPayment, movePayment } from '../../modules/payments/payments';
import type { PaymentRow } from '../../modules/payments/schema';
import { reopenRequest } from '../../modules/qr/qr-codes';
import { appendEntry } from '../../modules/wallet/ledger';
import { recordChange } from '../orders/record-order';
import { refundExcess, refundPayment } from './refund-payment';
import { requireProcessor, type StartedPayment } from './take-payment';

const LOOK_AGAIN_MS = 100;
const ASK_AGAIN_AFTER_SECONDS = 5;

async function bookSuccess(tx: Db, ctx: Context, charge: PaymentRow, shopperIsGone: boolean): Promise<void> {
  const now = ctx.clock.now();
  const { id, userId, amountCents } = charge;
  await releaseUnsavedCard(tx, charge.cardId!, now);
  if (!charge.orderId) {
    if (shopperIsGone) await refundPayment(tx, ctx, charge, { cause: 'paid_too_late', amountCents });
    else if (charge.purpose === 'topup') await appendEntry(tx, { id, userId, type: 'topup', amountCents, at: now });
    return;
  }

  const order = await findOrder(tx, charge.orderId);
  const refunds = await refundExcess(tx, ctx, order);
  await recordChange(tx, ctx, order, { refunds, ...(order.current && outOfFailure(order)) });
}

async function bookDecline(tx: Db, ctx: Context, charge: PaymentRow): Promise<void> {
  const now = ctx.clock.now();
  await reopenRequest(tx, charge.id);
  if (!charge.orderId) return;
  const order = await findOrder(tx, charge.orderId);
  // At handover a declined card only leaves the order unpaid: the shopper can try another way on the spot.
  const fails = order.current && order.paymentMethod === 'card';
  await recordChange(tx, ctx, order, fails ? intoFailure(order, now) : {});
}

function bookOutcome(ctx: Context, { id, userId }: PaymentRow, outcome: ChargeOutcome): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const shopper = await lockShopperEvenIfDeleted(tx, userId);
    const reference = outcome.status === 'succeeded' ? outcome.reference : null;
    const charge = await movePayment(tx, id, outcome.status, { reference });
    if (charge?.status === 'succeeded') await bookSuccess(tx, ctx, charge, shopper?.deletedAt !== null);
    if (charge?.status === 'declined') await bookDecline(tx, ctx, charge);
  });
}

async function askProcessor(ctx: Context, charge: PaymentRow, tokenRef: string): Promise<ChargeOutcome> {
  const { id: key, amountCents } = charge;
  return inTime(requireProcessor(ctx).charge({ key, tokenRef, amountCents, currency: ctx.deployment.currency }));
}

/** Sends a booked charge, outside any transaction, and books the outcome. No answer means "unknown", never "failed". */
export async function sendCharge(ctx: Context, charge: NonNullable<StartedPayment['charge']>): Promise<PaymentStatus> {
  const outcome = await askProcessor(ctx, charge, charge.tokenRef).catch((error: unknown) => {
    ctx.log.warn({ err: error, chargeId: charge.id }, 'the outcome of a charge is unknown');
  });
  if (outcome) await bookOutcome(ctx, charge, outcome);
  else
    await movePayment(ctx.db, charge.id, 'unknown', { dueAt: secondsAfter(ctx.clock.now(), ASK_AGAIN_AFTER_SECONDS) });
  return outcome?.status ?? 'unknown';
}

/** A repeated request waits for the first one's charge, on whichever server that runs, so that both say the same. */
export async function awaitCharge(ctx: Context, id: string): Promise<PaymentStatus | undefined> {
  const giveUpAt = performance.now() + PROCESSOR_TIMEOUT_SECONDS * 1000;
  for (;;) {
    const status = (await findPayment(ctx.db, id))?.status;
    if (status !== 'sending' || performance.now() > giveUpAt) return status;
    await sleep(LOOK_AGAIN_MS);
  }
}

/** A charge that the processor has not seen may still be on its way, so only sending its key again is conclusive. */
export async function settleUnknownCharge(ctx: Context, charge: PaymentRow): Promise<void> {
  const outcome =
    (await inTime(requireProcessor(ctx).lookUp(charge.id))) ??
    (await askProcessor(ctx, charge, (await readCard(ctx.db, charge.cardId!)).tokenRef!));
  await bookOutcome(ctx, charge, outcome);
}
