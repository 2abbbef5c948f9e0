import { z } from 'zod';
import { ORDER_STATUSES } from '../rules/order-status';
import { CODE_REFUSALS, codeProof, deviceSecretProof, MAILS_A_CODE, requestKey } from './accounts';
import { instant, listOf, money, pageQuery, replyId } from './common';
import type { RouteTable } from './route';

const deletionPreview = z.object({
  /** The newest page of them. */
  activeOrders: z.array(z.object({ id: replyId, number: z.string(), status: z.enum(ORDER_STATUSES) })),
  paymentInFlight: z.boolean(),
  erased: z.object({ addresses: z.number(), cards: z.number(), tickets: z.number(), cartLines: z.number() }),
  kept: z.object({ orders: z.number(), walletEntries: z.number(), cardCharges: z.number(), years: z.number() }),
  balance: money,
  /** The cards that the balance goes back to. */
  payouts: z.array(z.object({ brand: z.string(), last4: z.string(), amount: money })),
  /** Set when the shopper asked, on the request page, to be deleted as soon as their orders end. */
  requestedAt: instant.nullable(),
});
export type DeletionPreview = z.output<typeof deletionPreview>;

export const deletionRoutes = {
  'GET /account/deletion': {
    summary: 'What blocks deletion, what goes, what stays, and where the balance goes',
    access: 'shopper',
    reply: deletionPreview,
  },
  'POST /account/deletion/code': {
    summary: 'Mail a code that confirms deletion',
    access: 'shopper',
    body: z.object({ requestKey }).nullish(),
    ...MAILS_A_CODE,
  },
  'DELETE /account/deletion': { summary: 'Withdraw a request to be deleted later', access: 'shopper' },
  'DELETE /account': {
    summary: 'Delete the account, with a code or the secret that biometrics unlock',
    access: 'shopper',
    body: z.union([codeProof, deviceSecretProof]),
    refusals: ['active_orders', 'payment_in_flight', 'proof_refused', ...CODE_REFUSALS],
  },
  'GET /account/export': {
    summary: 'Everything held about the shopper',
    access: 'shopper',
    reply: z.record(z.string(), z.unknown()),
  },
  'GET /staff/payouts': {
    summary: 'Refunds and payouts that are still owed',
    access: 'staff',
    query: pageQuery,
    reply: listOf(
      z.object({
        reference: z.string(),
        kind: z.enum(['refund', 'payout']),
        amount: money,
        tries: z.number(),
        createdAt: instant,
      }),
    ),
  },
} as const satisfies RouteTable;
