import type { RequestOf } from '@core/contract';
import type { PaymentProof } from '@core/contract/accounts';
import type { Funds, Order, Payment } from '@core/contract/orders';
import type { PaymentRequest, QrCode } from '@core/contract/payments';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { removeFromCart, useCart } from '@/state/cart';
import { forgetRefusedProof } from './device-proof';
import { type Purpose, resumeMoneyRequest, sendMoneyRequest, type Settled, type Settlement } from './money-request';
import { queryClient } from './client';
import { reloadOrdersAndWallet, rememberOrder } from './orders';
import { useShopperScope } from './shopper-scope';

async function takeBoughtLines({ purpose, outcome }: Settled): Promise<void> {
  if (purpose.kind !== 'order' || outcome === 'not_received') return;
  if (!useCart.persist.hasHydrated()) await useCart.persist.rehydrate();
  removeFromCart(purpose.productIds);
  // Their stock has changed.
  void queryClient.invalidateQueries({ queryKey: ['products'], refetchType: 'none' });
}

function moveMoney(purpose: Purpose, send: (idempotencyKey: string) => Promise<Settlement>): Promise<Settled> {
  return sendMoneyRequest(purpose, send, takeBoughtLines).finally(() => void reloadOrdersAndWallet());
}

export async function resumePayment(): Promise<Settled | undefined> {
  const settled = await resumeMoneyRequest(takeBoughtLines);
  if (settled) void reloadOrdersAndWallet();
  return settled;
}

function settledBy(order: Order): Settlement {
  rememberOrder(order);
  return { outcome: 'done', orderId: order.id };
}

export function placeOrder(body: RequestOf<'POST /orders'>['body']): Promise<Settled> {
  return moveMoney({ kind: 'order', productIds: body.lines.map((line) => line.productId) }, (idempotencyKey) =>
    callSignedIn('POST /orders', { body, idempotencyKey }).then(settledBy),
  );
}

export function payOrderAgain(id: string, payment: Payment): Promise<Settled> {
  return moveMoney({ kind: 'retry' }, async (idempotencyKey) => {
    const order = await callSignedIn('POST /orders/:id/pay', { params: { id }, body: { payment }, idempotencyKey });
    const declined = order.status === 'PaymentFailed' && order.paymentState === 'unpaid';
    return { ...settledBy(order), ...(declined && { outcome: 'declined' }) };
  });
}

export function topUp(amount: string, cardId: string): Promise<Settled> {
  return moveMoney({ kind: 'topUp', amount }, async (idempotencyKey) => {
    const { pending } = await callSignedIn('POST /wallet/topup', { body: { amount, cardId }, idempotencyKey });
    return { outcome: pending ? 'pending' : 'done', orderId: null };
  });
}

export function usePaymentRequest(reference: string): UseQueryResult<PaymentRequest> {
  return useQuery({
    ...useShopperScope('payment-request', reference),
    queryFn: () => callSignedIn('GET /payment-requests/:reference', { params: { reference } }),
    gcTime: 0,
  });
}

function withProof<Result>(proof: PaymentProof, request: Promise<Result>): Promise<Result> {
  return request.catch(async (error: unknown) => {
    if (isRefusal(error, 'proof_refused')) await forgetRefusedProof(proof);
    throw error;
  });
}

export function payStoreRequest(reference: string, payment: Funds, proof: PaymentProof): Promise<Settled> {
  return moveMoney({ kind: 'storeRequest' }, async (idempotencyKey) => {
    const request = { params: { reference }, body: { payment, proof }, idempotencyKey };
    const { pending, orderId } = await withProof(proof, callSignedIn('POST /payment-requests/:reference/pay', request));
    return { outcome: pending ? 'pending' : 'done', orderId };
  });
}

/** Moves no money: that happens when staff redeem the code. */
export function makePayCode(id: string, payment: Funds, proof: PaymentProof): Promise<QrCode> {
  return withProof(proof, callSignedIn('POST /orders/:id/pay-code', { params: { id }, body: { payment, proof } }));
}
