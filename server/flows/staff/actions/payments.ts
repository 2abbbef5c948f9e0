import { findQrCode } from '../../../modules/qr/qr-codes';
import { auditBooks } from '../../payments/audit';
import { checkPaymentRequest, findPayCode, makePaymentRequest, redeemPayCode } from '../../payments/pay-by-qr';
import { orderTarget, type StaffActions, storeTarget } from '../action';

export const paymentActions = {
  'POST /staff/payment-requests': {
    role: 'picker',
    scope: (db, { body }) => ('orderId' in body ? orderTarget(db, body.orderId) : storeTarget(db, body.storeId)),
    logAs: 'paymentRequested',
    logDetail: ({ body }) => ('amount' in body ? body.amount : undefined),
    run: (ctx, { body }) => makePaymentRequest(ctx, body),
  },
  'GET /staff/payment-requests/:reference': {
    role: 'picker',
    scope: async (db, { params }) => ({
      kind: 'request',
      storeId: (await findQrCode(db, 'request', params.reference)).storeId,
    }),
    run: (ctx, { params }) => checkPaymentRequest(ctx, params.reference),
  },
  'POST /staff/pay-codes/redeem': {
    role: 'picker',
    scope: async (db, { body }) => orderTarget(db, (await findPayCode(db, body.code)).orderId!),
    logAs: 'payCodeRedeemed',
    run: (ctx, { body }) => redeemPayCode(ctx, body.code),
  },
  'GET /staff/audit': { role: 'manager', scope: 'allStores', run: ({ db }) => auditBooks(db) },
} satisfies StaffActions;
