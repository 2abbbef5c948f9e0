import { z } from 'zod';
import { readEmail, readName } from '../rules/fields';
import { ORDER_STATUSES } from '../rules/order-status';
import { CODE_REFUSALS, codeProof, deviceSecretProof, MAILS_A_CODE, profile, requestKey } from './accounts';
import { field, idParams, instant, listOf, money, replyId } from './common';
import type { RouteTable } from './route';
import { readIban } from '../rules/iban';

const deletionPreview = z.object({
  /** The newest page of them. */
  activeOrders: z.array(z.object({ id: replyId, number: z.string(), status: z.enum(ORDER_STATUSES) })),
  paymentInFlight: z.boolean(),
  erased: z.object({ addresses: z.number(), cards: z.number(), tickets: z.number(), cartLines: z.number() }),
  kept: z.object({ orders: z.number(), walletEntries: z.number(), cardCharges: z.number(), years: z.number() }),
  balance: money,
  /** The cards that the balance goes back to. */
  payouts: z.array(z.object({ brand: z.string(), last4: z.string(), amount: money })),
  /** The bank accounts that it goes back to. */
  bankPayouts: z.array(z.object({ last4: z.string(), amount: money })),
  /** The part with no card or account to go back to. It goes to `payoutIban`, or is claimed at the till with a mailed code. */
  tillPayout: money.nullable(),
  /** Set when the shopper asked to be deleted as soon as their orders end. */
  requestedAt: instant.nullable(),
});
export type DeletionPreview = z.output<typeof deletionPreview>;

/** Active orders then put the deletion off instead of refusing it. */
const whenOrdersEnd = z.boolean().optional();
const payoutIban = field(readIban).optional();
const accountExport = z.record(z.string(), z.unknown());
const foundShopper = profile.pick({
  id: true,
  name: true,
  email: true,
  phone: true,
  createdAt: true,
  deletionRequestedAt: true,
});
export type FoundShopper = z.output<typeof foundShopper>;

const DELETES = {
  status: 202,
  reply: z.object({ deletionRequestedAt: instant }).optional(),
  refusals: ['active_orders', 'payment_in_flight'],
} as const;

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
    summary: 'Delete the account, with a code or the secret that biometrics unlock. 204 once deleted, 202 if it waits',
    access: 'shopper',
    body: z.union([
      codeProof.extend({ whenOrdersEnd, payoutIban }),
      deviceSecretProof.extend({ whenOrdersEnd, payoutIban }),
    ]),
    ...DELETES,
    refusals: [...DELETES.refusals, 'proof_refused', ...CODE_REFUSALS],
  },
  'GET /account/export': {
    summary: 'Everything held about the shopper',
    access: 'shopper',
    reply: accountExport,
  },
  'GET /staff/shoppers': {
    summary: 'Find a shopper by their e-mail address, or by words of their name',
    access: 'staff',
    query: z
      .object({ email: field(readEmail), name: field(readName) })
      .partial()
      .refine(({ email, name }) => email ?? name, { path: ['email'], error: 'required' }),
    reply: listOf(foundShopper),
  },
  'GET /staff/shoppers/:id': { summary: 'One shopper', access: 'staff', params: idParams, reply: foundShopper },
  'GET /staff/shoppers/:id/export': {
    summary: 'Everything held about a shopper',
    access: 'staff',
    params: idParams,
    reply: accountExport,
  },
  'GET /staff/shoppers/:id/deletion': {
    summary: "What blocks a shopper's deletion, and what it would do",
    access: 'staff',
    params: idParams,
    reply: deletionPreview,
  },
  'DELETE /staff/shoppers/:id': {
    summary: 'Delete a shopper who asked by letter or phone. 204 once deleted, 202 if it waits',
    access: 'staff',
    params: idParams,
    body: z.object({ whenOrdersEnd, payoutIban }).nullish(),
    ...DELETES,
  },
} as const satisfies RouteTable;
