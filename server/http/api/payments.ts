import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { addCard, chooseDefaultCard, removeCard } from '../../flows/payments/keep-cards';
import {
  checkPayCode,
  makePayCode,
  payPaymentRequest,
  showPaymentRequest,
  withdrawPayCode,
} from '../../flows/payments/pay-by-qr';
import { requirePaymentProof } from '../../flows/accounts/proofs';
import { settleKey } from '../../flows/payments/settle-key';
import { topUp } from '../../flows/payments/top-up';
import { listSavedCards } from '../../modules/cards/cards';
import type { On } from './bind-route';
import { ipOf } from '../caller';
import { showFunding, showWallet } from '../../flows/wallet/show-wallet';
import { listCardPayments } from '../../flows/payments/card-history';

export function paymentRoutes(on: On, ctx: Context): void {
  on('GET /cards', async ({ userId }) => wholeList(await listSavedCards(ctx.db, userId)));
  on('POST /cards', ({ userId, body, request }) => addCard(ctx, userId, body, ipOf(request)));
  on('POST /cards/:id/default', ({ userId, params }) => chooseDefaultCard(ctx, userId, params.id));
  on('DELETE /cards/:id', ({ userId, params }) => removeCard(ctx, userId, params.id));
  on('GET /card-payments', ({ userId, query }) => listCardPayments(ctx.db, userId, query));

  on('GET /wallet/funding', ({ userId }) => showFunding(ctx, userId));
  on('GET /wallet', ({ userId, query }) => showWallet(ctx, userId, query));
  on('POST /wallet/topup', async (call) => {
    const result = await topUp(ctx, call, call.body);
    if (result.pending) call.reply.code(202);
    return result;
  });

  on('POST /orders/:id/pay-code', async (call) => {
    await requirePaymentProof(ctx, call, call.body.proof);
    return makePayCode(ctx, call.userId, call.params.id, call.body.payment);
  });
  on('GET /pay-codes/:reference', ({ userId, params }) => checkPayCode(ctx, userId, params.reference));
  on('DELETE /pay-codes/:reference', ({ userId, params }) => withdrawPayCode(ctx, userId, params.reference));
  on('GET /payment-requests/:reference', ({ userId, params }) => showPaymentRequest(ctx, userId, params.reference));
  on('POST /payment-requests/:reference/pay', async (call) => {
    await requirePaymentProof(ctx, call, call.body.proof);
    return payPaymentRequest(ctx, call, call.params.reference, call.body.payment);
  });

  on('POST /request-keys/:key/settle', ({ userId, params }) => settleKey(ctx, { userId, idempotencyKey: params.key }));
}
