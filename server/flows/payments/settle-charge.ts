import { setTimeout as sleep } from 'node:timers/promises';
import { intoFailure, outOfFailure } from '../../../core/rules/order-status';
import { type ChargeOutcome, inTime, PROCESSOR_TIMEOUT_SECONDS } from '../../adapters/card-processor';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { noteCardOutcome, readCard, releaseUnsavedCard } from '../../modules/cards/cards';
import { sendMail } from '../../modules/mail';
import { findOrder } from '../../modules/orders/read-orders';
import { findPayment, movePayment, setNextLookUp } from '../../modules/payments/payments';
import type { PaymentRow } from '../../modules/payments/schema';
import { reopenRequest } from '../../modules/qr/qr-codes';
import { appendEntry } from '../../modules/wallet/ledger';
import { recordChange } from '../orders/record-order';
import { refundExcess, refundPayment } from './refund-payment';
import { requireProcessor, type StartedPayment } from './take-payment';
import { found } from '../../refusal';

const LOOK_AGAIN_MS = 100;
const ASK_AGAIN_AFTER_SECONDS = 5;
/** How long the shopper has for 3-D Secure. */
const CHALLENGE_SECONDS = 900;
/** How long an abandoned challenge is watched for a late success. */
const WATCH_SECONDS = 30 * 86_400;

export const RETURN_PATH = '/payment-return';

async function bookSuccess(tx: Db, ctx: Context, charge: PaymentRow, shopperIsGone: boolean): Promise<void> {
  const now = ctx.clock.now();
  const { id, userId, amountCents } = charge;
  await noteCardOutcome(tx, charge.cardId!, 'paid');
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

async function bookLateSuccess(tx: Db, ctx: Context, charge: PaymentRow): Promise<void> {
  const order = charge.orderId ? await findOrder(tx, charge.orderId) : null;
  const refund = await refundPayment(tx, ctx, charge, { cause: 'paid_too_late', amountCents: charge.amountCents });
  if (order) await recordChange(tx, ctx, order, { refunds: [...order.refunds, refund] });
}

async function bookDecline(tx: Db, ctx: Context, charge: PaymentRow): Promise<void> {
  const now = ctx.clock.now();
  if (charge.status === 'declined') await noteCardOutcome(tx, charge.cardId!, 'declined');
  await reopenRequest(tx, charge.id);
  if (!charge.orderId) return;
  const order = await findOrder(tx, charge.orderId);
  // At handover a declined card only leaves the order unpaid: the shopper can try another way on the spot.
  const fails = order.current && order.paymentMethod === 'card';
  await recordChange(tx, ctx, order, fails ? intoFailure(order, now) : {});
}

/** Gives a charge its new status, with all that follows. Does nothing if its present status rules that move out. */
async function bookOutcome(
  ctx: Context,
  { id, userId }: PaymentRow,
  outcome: ChargeOutcome | { status: 'abandoned' },
): Promise<void> {
  await ctx.db.transaction(async (tx) => {
    const shopper = await lockShopperEvenIfDeleted(tx, userId);
    const dueAt = secondsAfter(ctx.clock.now(), ASK_AGAIN_AFTER_SECONDS);
    if (outcome.status === 'needs_action') {
      await movePayment(tx, id, 'needs_action', { actionUrl: outcome.url, dueAt });
    } else if (outcome.status === 'succeeded') {
      const { reference } = outcome;
      const charge = await movePayment(tx, id, 'succeeded', { reference });
      if (charge) return bookSuccess(tx, ctx, charge, shopper?.deletedAt !== null);
      const late = await movePayment(tx, id, 'succeeded_late', { reference });
      if (late) await bookLateSuccess(tx, ctx, late);
    } else if (outcome.status === 'abandoned') {
      const charge = await movePayment(tx, id, 'abandoned', { dueAt, tries: 0 });
      if (charge) await bookDecline(tx, ctx, charge);
    } else {
      // An abandoned charge has failed already, and its order may have been paid another way since.
      const wasAbandoned = (await findPayment(tx, id))?.status === 'abandoned';
      const charge = await movePayment(tx, id, 'declined');
      if (charge && !wasAbandoned) await bookDecline(tx, ctx, charge);
    }
  });
  ctx.jobs.wake(sendMail.name);
}

async function askProcessor(ctx: Context, charge: PaymentRow, tokenRef: string): Promise<ChargeOutcome> {
  const { id: key, amountCents } = charge;
  const { currency, publicUrl } = ctx.deployment;
  const returnUrl = `${publicUrl}${RETURN_PATH}/${key}`;
  return inTime(requireProcessor(ctx).charge({ key, tokenRef, amountCents, currency, returnUrl }));
}

/** Sends a booked charge, outside any transaction, and books the outcome. No answer means "unknown", never "failed". */
export async function sendCharge(ctx: Context, charge: NonNullable<StartedPayment['charge']>): Promise<PaymentRow> {
  const outcome = await askProcessor(ctx, charge, charge.tokenRef).catch((error: unknown) => {
    ctx.log.warn({ err: error, chargeId: charge.id }, 'the outcome of a charge is unknown');
  });
  if (outcome) await bookOutcome(ctx, charge, outcome);
  else
    await movePayment(ctx.db, charge.id, 'unknown', { dueAt: secondsAfter(ctx.clock.now(), ASK_AGAIN_AFTER_SECONDS) });
  return found(await findPayment(ctx.db, charge.id), 'payment');
}

/** A repeated request waits for the first one's charge, on whichever server that runs, so that both say the same. */
export async function awaitCharge(ctx: Context, id: string): Promise<PaymentRow | undefined> {
  const giveUpAt = performance.now() + PROCESSOR_TIMEOUT_SECONDS * 1000;
  for (;;) {
    const charge = await findPayment(ctx.db, id);
    if (charge?.status !== 'sending' || performance.now() > giveUpAt) return charge;
    await sleep(LOOK_AGAIN_MS);
  }
}

function wasChallenged({ status }: PaymentRow): boolean {
  return status === 'needs_action' || status === 'abandoned';
}

/** Only the processor settles a challenge. Its time runs out even while the processor does not answer. */
async function followChallenge(ctx: Context, charge: PaymentRow): Promise<void> {
  const outcome = await inTime(requireProcessor(ctx).lookUp(charge.id)).catch((err: unknown) =>
    ctx.log.warn({ err, chargeId: charge.id }, 'the outcome of a challenge is unknown'),
  );
  if (outcome && outcome.status !== 'needs_action') return bookOutcome(ctx, charge, outcome);
  const now = ctx.clock.now();
  if (charge.status === 'abandoned') {
    if (now >= secondsAfter(charge.createdAt, WATCH_SECONDS)) await setNextLookUp(ctx.db, charge, null);
  } else if (now >= secondsAfter(charge.createdAt, CHALLENGE_SECONDS)) {
    await bookOutcome(ctx, charge, { status: 'abandoned' });
  } else {
    await setNextLookUp(ctx.db, charge, secondsAfter(now, ASK_AGAIN_AFTER_SECONDS));
  }
}

/** The browser's return proves nothing. It is only a good moment to ask the processor. */
export async function checkAfterChallenge(ctx: Context, id: string): Promise<PaymentRow> {
  const charge = found(await findPayment(ctx.db, id), 'payment');
  if (!wasChallenged(charge)) return charge;
  await followChallenge(ctx, charge);
  return found(await findPayment(ctx.db, id), 'payment');
}

export async function settleUnknownCharge(ctx: Context, charge: PaymentRow): Promise<void> {
  if (wasChallenged(charge)) return followChallenge(ctx, charge);
  // A charge that the processor has not seen may still be on its way, so only sending its key again is conclusive.
  const outcome =
    (await inTime(requireProcessor(ctx).lookUp(charge.id))) ??
    (await askProcessor(ctx, charge, (await readCard(ctx.db, charge.cardId!)).tokenRef!));
  await bookOutcome(ctx, charge, outcome);
}
