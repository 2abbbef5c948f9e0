import type { Reply, RequestOf } from '@core/contract';
import type { PaymentProof } from '@core/contract/accounts';
import type { Funds, Order, Payment } from '@core/contract/orders';
import type { PaymentRequest, QrCode } from '@core/contract/payments';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callSignedIn } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { takeFromCart, useCart } from '@/state/cart';
import { rememberChoices } from '@/state/checkout-choices';
import { forgetRefusedProof } from './device-proof';
import { type Purpose, resumeMoneyRequest, sendMoneyRequest, type Settled, type Settlement } from './money-request';
import { queryClient } from './client';
import { reloadOrdersAndWallet, rememberOrder } from './orders';
import { useShopperScope } from './shopper-scope';
import { openInBrowser } from '@/platform/browser';
import { followPayment } from './pending-payments';

const PAY_CODE_POLL_MS = 2000;

async function takeBoughtLines({ purpose, outcome }: Settled): Promise<void> {
  if (purpose.kind !== 'order' || outcome === 'not_received') return;
  if (!useCart.persist.hasHydrated()) await useCart.persist.rehydrate();
  takeFromCart(useCart.getState().items.filter(({ productId }) => purpose.productIds.includes(productId)));
  rememberChoices({ draft: undefined });
  // Their stock has changed.
  void queryClient.invalidateQueries({ queryKey: ['products'], refetchType: 'none' });
}

async function finishPayment(settled: Settled): Promise<void> {
  await takeBoughtLines(settled);
  if (settled.outcome === 'pending') followPayment(settled);
  if (settled.paymentAction) openInBrowser(settled.paymentAction.url);
}

function moveMoney(purpose: Purpose, send: (idempotencyKey: string) => Promise<Settlement>): Promise<Settled> {
  return sendMoneyRequest(purpose, send, finishPayment).finally(() => void reloadOrdersAndWallet());
}

export async function resumePayment(): Promise<Settled | undefined> {
  const settled = await resumeMoneyRequest(finishPayment);
  if (settled) void reloadOrdersAndWallet();
  return settled;
}

function settledBy(order: Order): Settlement {
  rememberOrder(order);
  const { id: orderId, paymentAction } = order;
  return { outcome: paymentAction ? 'pending' : 'done', orderId, paymentAction };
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
    const { pending, paymentAction } = await callSignedIn('POST /wallet/topup', {
      body: { amount, cardId },
      idempotencyKey,
    });
    return { outcome: pending ? 'pending' : 'done', orderId: null, paymentAction };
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
    const { pending, ...rest } = await withProof(proof, callSignedIn('POST /payment-requests/:reference/pay', request));
    return { outcome: pending ? 'pending' : 'done', ...rest };
  });
}

/** Moves no money: that happens when staff redeem the code. */
export function makePayCode(id: string, payment: Funds, proof: PaymentProof): Promise<QrCode> {
  return withProof(proof, callSignedIn('POST /orders/:id/pay-code', { params: { id }, body: { payment, proof } }));
}

/** Asked again and again, because a pay-code that fails at the counter changes nothing on its order. */
export function usePayCodeState(reference: string): UseQueryResult<Reply<'GET /pay-codes/:reference'>> {
  return useQuery({
    ...useShopperScope('pay-code', reference),
    async queryFn() {
      const payCode = await callSignedIn('GET /pay-codes/:reference', { params: { reference } });
      if (payCode.failure) void reloadOrdersAndWallet();
      return payCode;
    },
    refetchInterval: PAY_CODE_POLL_MS,
    gcTime: 0,
  });
}

export function withdrawPayCode(reference: string): Promise<void> {
  return callSignedIn('DELETE /pay-codes/:reference', { params: { reference } });
}
