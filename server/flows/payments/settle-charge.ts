import { setTimeout as sleep } from 'node:timers/promises';
import { type ChargeOutcome, inTime, PROCESSOR_TIMEOUT_SECONDS } from '../../adapters/card-processor';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { lockShopperEvenIfDeleted } from '../../modules/accounts';
import { readCard, releaseUnsavedCard } from '../../modules/cards/cards';
import { type Charge, findCharge, markChargeSettled, markChargeUnknown } from '../../modules/charges/charges';
import { owe } from '../../modules/charges/debts';
import { findOrder } from '../../modules/orders/read-orders';
import { updateOrder } from '../../modules/orders/write-orders';
import { reopenRequest } from '../../modules/qr/qr-codes';
import { appendEntry } from '../../modules/wallet/ledger';
import { intoFailure, outOfFailure } from '../orders/order-moves';
import { requireProcessor, type StartedPayment, UNPAID } from './take-payment';

const LOOK_AGAIN_MS = 100;

async function bookSuccess(tx: Db, charge: Charge, shopperIsGone: boolean, now: Date): Promise<void> {
  const { id, userId, amountCents } = charge;
  await releaseUnsavedCard(tx, charge.cardId, now);
  if (!charge.orderId) {
    if (shopperIsGone) await owe(tx, 'refund', charge, amountCents, now);
    else if (charge.purpose === 'topup') await appendEntry(tx, { id, userId, type: 'topup', amountCents, at: now });
    return;
  }

  const order = await findOrder(tx, charge.orderId);
  const paid = { paidWith: 'card', paymentRef: charge.reference } as const;
  if (order.current) {
    await updateOrder(tx, order, { ...paid, paymentState: 'paid', ...outOfFailure(order) }, now);
  } else {
    await owe(tx, 'refund', charge, amountCents, now);
    await updateOrder(tx, order, { ...paid, paymentState: 'refund_pending' }, now);
  }
}

async function bookDecline(tx: Db, charge: Charge, now: Date): Promise<void> {
  await reopenRequest(tx, charge.id);
  if (!charge.orderId) return;
  const order = await findOrder(tx, charge.orderId);
  // At handover a declined card only leaves the order unpaid: the shopper can try another way on the spot.
  const fails = order.current && order.paymentMethod === 'card';
  await updateOrder(tx, order, fails ? { paymentState: 'unpaid', ...intoFailure(order, now) } : UNPAID, now);
}

function bookOutcome(ctx: Context, { id, userId }: Charge, outcome: ChargeOutcome): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const shopper = await lockShopperEvenIfDeleted(tx, userId);
    const charge = await markChargeSettled(tx, id, outcome);
    if (charge?.state === 'succeeded') await bookSuccess(tx, charge, shopper?.deletedAt !== null, ctx.clock.now());
    if (charge?.state === 'declined') await bookDecline(tx, charge, ctx.clock.now());
  });
}

async function askProcessor(ctx: Context, charge: Charge, tokenRef: string): Promise<ChargeOutcome> {
  const { id: key, amountCents } = charge;
  return inTime(requireProcessor(ctx).charge({ key, tokenRef, amountCents, currency: ctx.deployment.currency }));
}

/** Sends a booked charge, outside any transaction, and books the outcome. No answer means "unknown", never "failed". */
export async function sendCharge(
  ctx: Context,
  charge: NonNullable<StartedPayment['charge']>,
): Promise<Charge['state']> {
  const outcome = await askProcessor(ctx, charge, charge.tokenRef).catch((error: unknown) => {
    ctx.log.warn({ err: error, chargeId: charge.id }, 'the outcome of a charge is unknown');
  });
  if (outcome) await bookOutcome(ctx, charge, outcome);
  else await markChargeUnknown(ctx.db, charge.id, ctx.clock.now());
  return outcome?.status ?? 'unknown';
}

/** A repeated request waits for the first one's charge, on whichever server that runs, so that both say the same. */
export async function awaitCharge(ctx: Context, id: string): Promise<Charge['state'] | undefined> {
  const giveUpAt = performance.now() + PROCESSOR_TIMEOUT_SECONDS * 1000;
  for (;;) {
    const state = (await findCharge(ctx.db, id))?.state;
    if (state !== 'sending' || performance.now() > giveUpAt) return state;
    await sleep(LOOK_AGAIN_MS);
  }
}

/** A charge that the processor has not seen may still be on its way, so only sending its key again is conclusive. */
export async function settleUnknownCharge(ctx: Context, charge: Charge): Promise<void> {
  const outcome =
    (await inTime(requireProcessor(ctx).lookUp(charge.id))) ??
    (await askProcessor(ctx, charge, (await readCard(ctx.db, charge.cardId)).tokenRef!));
  await bookOutcome(ctx, charge, outcome);
}
