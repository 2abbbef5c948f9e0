import { randomUUID } from 'node:crypto';
import type { Received, Reply } from '../../../core/contract';
import { type Funds, FUNDS_REFUSALS, type Order } from '../../../core/contract/orders';
import type { PaymentRequest, QrCode } from '../../../core/contract/payments';
import { formatCents, toCents } from '../../../core/rules/money';
import { awaitsQrPayment } from '../../../core/rules/order-status';
import { readScannedCode } from '../../../core/rules/scanned-code';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { toOrder } from '../../modules/orders/present-order';
import { findOrder, type StoredOrder } from '../../modules/orders/read-orders';
import { findPayment } from '../../modules/payments/payments';
import {
  endPayCode,
  expirePayCodes,
  findQrCode,
  issueQrCode,
  requireFresh,
  spendQrCode,
} from '../../modules/qr/qr-codes';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { findStore } from '../../modules/catalogue/stores';
import { found, invalid, Refusal } from '../../refusal';
import { payOnce } from './keyed-payment';
import { recordChange, withOrderLocked } from '../orders/record-order';
import { withShopperLock } from '../shopper-lock';
import { sendCharge } from './settle-charge';
import { cardDeclined, checkFunds, payOrder, type StartedPayment, takePayment } from './take-payment';
import { outcomeOf, paymentActionOf } from '../../../core/rules/payment-state';

/** What the shopper must mend before a new pay-code can work. "not_found" means that the card was removed. */
const TOLD_TO_SHOPPER: readonly string[] = [...FUNDS_REFUSALS, 'not_found'];

function requirePayable(order: StoredOrder): StoredOrder {
  if (!awaitsQrPayment(order) || order.finalTotalCents === 0)
    throw new Refusal('not_payable', 'This order is not waiting for a QR payment');
  return order;
}

function issueForOrder(tx: Db, order: StoredOrder, now: Date, funds?: Funds): Promise<QrCode> {
  const { id: orderId, userId, storeId, finalTotalCents: amountCents } = order;
  return issueQrCode(tx, { kind: funds ? 'pay_code' : 'request', orderId, userId, storeId, amountCents, funds }, now);
}

async function payAtHandover(
  tx: Db,
  ctx: Context,
  order: StoredOrder,
  id: string,
  funds: Funds,
): Promise<StartedPayment> {
  const { payments, charge } = await payOrder(tx, ctx, requirePayable(order), id, funds);
  await recordChange(tx, ctx, order, { payments });
  return { charge };
}

/** The caller has checked the shopper's proof. */
export function makePayCode(ctx: Context, userId: string, orderId: string, funds: Funds): Promise<QrCode> {
  return withShopperLock(ctx, userId, async (tx) => {
    const order = requirePayable(await findOrder(tx, orderId, userId));
    await checkFunds(tx, ctx, userId, funds, order.finalTotalCents);
    await expirePayCodes(tx, userId, orderId, ctx.clock.now());
    return issueForOrder(tx, order, ctx.clock.now(), funds);
  });
}

/** `text` is what the QR code holds, or only its reference. */
export function findPayCode(db: Db, text: string): ReturnType<typeof findQrCode> {
  const scanned = readScannedCode(text);
  return findQrCode(db, 'pay_code', scanned.kind === 'payment' ? scanned.reference : text.trim());
}

export async function redeemPayCode(ctx: Context, text: string): Promise<Order> {
  const { reference, orderId, funds } = await findPayCode(ctx.db, text);
  const { charge } = await withOrderLocked(ctx, orderId!, async (tx, order) => {
    const paymentId = randomUUID();
    await spendQrCode(tx, reference, { userId: order.userId, paymentId }, ctx.clock.now());
    return payAtHandover(tx, ctx, order, paymentId, funds!);
  }).catch(async (error: unknown) => {
    if (error instanceof Refusal && TOLD_TO_SHOPPER.includes(error.code))
      await endPayCode(ctx.db, reference, ctx.clock.now(), error.code);
    throw error;
  });
  if (charge && (await sendCharge(ctx, charge)).status === 'declined') throw cardDeclined();
  return toOrder(await findOrder(ctx.db, orderId!));
}

export async function checkPayCode(
  ctx: Context,
  userId: string,
  reference: string,
): Promise<Reply<'GET /pay-codes/:reference'>> {
  const { paymentId, expiresAt, failure } = await findQrCode(ctx.db, 'pay_code', reference, userId);
  if (!paymentId) return { state: expiresAt <= ctx.clock.now() ? 'expired' : 'open', failure };
  const payment = await findPayment(ctx.db, paymentId);
  return { state: 'used', failure: payment && outcomeOf(payment.status) === 'declined' ? 'card_declined' : null };
}

export async function withdrawPayCode(ctx: Context, userId: string, reference: string): Promise<void> {
  const payCode = await findQrCode(ctx.db, 'pay_code', reference, userId);
  await endPayCode(ctx.db, payCode.reference, ctx.clock.now());
}

export async function makePaymentRequest(
  ctx: Context,
  asked: Received<'POST /staff/payment-requests', 'body'>,
): Promise<QrCode> {
  const now = ctx.clock.now();
  if ('orderId' in asked)
    return withOrderLocked(ctx, asked.orderId, (tx, order) => issueForOrder(tx, requirePayable(order), now));
  const amountCents = toCents(asked.amount);
  if (amountCents === 0) throw invalid({ amount: 'amount_invalid' });
  const store = found(await findStore(ctx.db, asked.storeId), 'store');
  return issueQrCode(ctx.db, { kind: 'request', storeId: store.id, amountCents }, now);
}

export async function showPaymentRequest(ctx: Context, userId: string, reference: string): Promise<PaymentRequest> {
  const qrCode = await findQrCode(ctx.db, 'request', reference, userId);
  requireFresh(qrCode, ctx.clock.now());
  const { storeId, orderId } = qrCode;
  const order = orderId ? requirePayable(await findOrder(ctx.db, orderId)) : null;
  return {
    storeId,
    storeName: found(await findStore(ctx.db, storeId), 'store').name,
    amount: formatCents(qrCode.amountCents),
    orderId,
    orderNumber: order && String(order.number),
    expiresAt: qrCode.expiresAt.toISOString(),
  };
}

/** The caller has checked the shopper's proof. */
export async function payPaymentRequest(
  ctx: Context,
  request: KeyedRequest,
  scanned: string,
  funds: Funds,
): Promise<Reply<'POST /payment-requests/:reference/pay'>> {
  const { userId } = request;
  const { reference, orderId, storeId, amountCents } = await findQrCode(ctx.db, 'request', scanned, userId);
  const intent = { kind: 'store_request', orderId, details: [reference, funds] } as const;
  const { charge } = await payOnce(ctx, request, intent, async (tx, id) => {
    await spendQrCode(tx, reference, { userId, paymentId: id }, ctx.clock.now());
    if (orderId) return payAtHandover(tx, ctx, await findOrder(tx, orderId), id, funds);
    return takePayment(tx, ctx, { id, userId, purpose: 'store_request', storeId, amountCents }, funds);
  });
  if (charge && outcomeOf(charge.status) === 'declined') throw cardDeclined();
  return {
    pending: charge !== undefined && outcomeOf(charge.status) === 'pending',
    orderId,
    paymentAction: paymentActionOf(charge),
  };
}

/** How staff learn whether to hand the goods over. */
export async function checkPaymentRequest(
  ctx: Context,
  reference: string,
): Promise<Reply<'GET /staff/payment-requests/:reference'>> {
  const { orderId } = await findQrCode(ctx.db, 'request', reference);
  const isPayable = !orderId || awaitsQrPayment(await findOrder(ctx.db, orderId));
  // Read after the order, so that a request that has just paid it does not look expired.
  const { paymentId, expiresAt, amountCents } = await findQrCode(ctx.db, 'request', reference);
  const amount = formatCents(amountCents);
  if (!paymentId) return { amount, state: isPayable && expiresAt > ctx.clock.now() ? 'open' : 'expired' };
  const payment = await findPayment(ctx.db, paymentId);
  return { amount, state: payment?.status === 'succeeded' ? 'paid' : 'pending' };
}
