import { randomUUID } from 'node:crypto';
import type { Received, Reply } from '../../../core/contract';
import type { Funds, Order } from '../../../core/contract/orders';
import type { PaymentRequest, QrCode } from '../../../core/contract/payments';
import { formatCents, toCents } from '../../../core/rules/money';
import { awaitsQrPayment } from '../../../core/rules/order-status';
import { readScannedCode } from '../../../core/rules/scanned-code';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findCharge } from '../../modules/charges/charges';
import { findOrder, type StoredOrder, toOrder } from '../../modules/orders/read-orders';
import { updateOrder } from '../../modules/orders/write-orders';
import { expirePayCodes, findCode, issueCode, requireFresh, spendCode } from '../../modules/qr/qr-codes';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { findStore } from '../../modules/catalogue/stores';
import { found, invalid, Refusal } from '../../refusal';
import { payOnce } from './keyed-payment';
import { withOrderLocked } from '../orders/order-moves';
import { withShopperLock } from '../shopper-lock';
import { sendCharge } from './settle-charge';
import { billFor, cardDeclined, checkFunds, type StartedPayment, startPayment } from './take-payment';

function requirePayable(order: StoredOrder): StoredOrder {
  if (!awaitsQrPayment(order)) throw new Refusal('not_payable', 'This order is not waiting for a QR payment');
  return order;
}

function issueOrderCode(tx: Db, order: StoredOrder, now: Date, funds?: Funds): Promise<QrCode> {
  const { id: orderId, userId, storeId, totalCents: amountCents } = order;
  return issueCode(tx, { kind: funds ? 'pay_code' : 'request', orderId, userId, storeId, amountCents, funds }, now);
}

async function payOrder(tx: Db, ctx: Context, order: StoredOrder, id: string, funds: Funds): Promise<StartedPayment> {
  const started = await startPayment(tx, ctx, billFor(requirePayable(order), id), funds);
  await updateOrder(tx, order, started.payment, ctx.clock.now());
  return started;
}

/** The caller has checked the shopper's proof. */
export function makePayCode(ctx: Context, userId: string, orderId: string, funds: Funds): Promise<QrCode> {
  return withShopperLock(ctx, userId, async (tx) => {
    const order = requirePayable(await findOrder(tx, orderId, userId));
    await checkFunds(tx, ctx, userId, funds, order.totalCents);
    await expirePayCodes(tx, userId, orderId, ctx.clock.now());
    return issueOrderCode(tx, order, ctx.clock.now(), funds);
  });
}

/** `text` is what the QR code holds, or only its reference. */
export function findPayCode(db: Db, text: string): ReturnType<typeof findCode> {
  const scanned = readScannedCode(text);
  return findCode(db, 'pay_code', scanned.kind === 'payment' ? scanned.reference : text.trim());
}

export async function redeemPayCode(ctx: Context, text: string): Promise<Order> {
  const { reference, orderId, funds } = await findPayCode(ctx.db, text);
  const { charge } = await withOrderLocked(ctx, orderId!, async (tx, order) => {
    const paymentId = randomUUID();
    await spendCode(tx, reference, { userId: order.userId, paymentId }, ctx.clock.now());
    return payOrder(tx, ctx, order, paymentId, funds!);
  });
  if (charge && (await sendCharge(ctx, charge)) === 'declined') throw cardDeclined();
  return toOrder(await findOrder(ctx.db, orderId!));
}

export async function makePaymentRequest(
  ctx: Context,
  asked: Received<'POST /staff/payment-requests', 'body'>,
): Promise<QrCode> {
  const now = ctx.clock.now();
  if ('orderId' in asked)
    return withOrderLocked(ctx, asked.orderId, (tx, order) => issueOrderCode(tx, requirePayable(order), now));
  const amountCents = toCents(asked.amount);
  if (amountCents === 0) throw invalid({ amount: 'amount_invalid' });
  const store = found(await findStore(ctx.db, asked.storeId), 'store');
  return issueCode(ctx.db, { kind: 'request', storeId: store.id, amountCents }, now);
}

export async function showPaymentRequest(ctx: Context, userId: string, reference: string): Promise<PaymentRequest> {
  const code = await findCode(ctx.db, 'request', reference, userId);
  requireFresh(code, ctx.clock.now());
  const { storeId, orderId } = code;
  const order = orderId ? requirePayable(await findOrder(ctx.db, orderId)) : null;
  return {
    storeId,
    storeName: found(await findStore(ctx.db, storeId), 'store').name,
    amount: formatCents(code.amountCents),
    orderId,
    orderNumber: order && String(order.number),
    expiresAt: code.expiresAt.toISOString(),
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
  const { reference, orderId, storeId, amountCents } = await findCode(ctx.db, 'request', scanned, userId);
  const intent = { kind: 'store_request', orderId, details: [reference, funds] } as const;
  const { chargeState } = await payOnce(ctx, request, intent, async (tx, id) => {
    await spendCode(tx, reference, { userId, paymentId: id }, ctx.clock.now());
    if (orderId) return payOrder(tx, ctx, await findOrder(tx, orderId), id, funds);
    return startPayment(tx, ctx, { id, userId, purpose: 'store_request', storeId, amountCents }, funds);
  });
  if (chargeState === 'declined') throw cardDeclined();
  return { pending: chargeState === 'sending' || chargeState === 'unknown', orderId };
}

/** How staff learn whether to hand the goods over. */
export async function checkPaymentRequest(
  ctx: Context,
  reference: string,
): Promise<Reply<'GET /staff/payment-requests/:reference'>> {
  const { paymentId, expiresAt, amountCents } = await findCode(ctx.db, 'request', reference);
  const amount = formatCents(amountCents);
  if (!paymentId) return { amount, state: expiresAt <= ctx.clock.now() ? 'expired' : 'open' };
  const charge = await findCharge(ctx.db, paymentId);
  return { amount, state: !charge || charge.state === 'succeeded' ? 'paid' : 'pending' };
}
