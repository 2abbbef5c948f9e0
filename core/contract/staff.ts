import { z } from 'zod';
import { readEmail, readName } from '../rules/fields';
import { CODE_REFUSALS, codeProof, MAILS_A_CODE, requestKey } from './accounts';
import { store } from './catalogue';
import { field, id, idParams, instant, language, listOf, pageQuery, replyId } from './common';
import type { RouteTable } from './route';

export const STAFF_ROLES = ['picker', 'manager'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];
export const MEMBER_MAX_STORES = 100;

const role = z.enum(STAFF_ROLES);
const email = field(readEmail);
const memberDetails = z.object({
  name: field(readName),
  role,
  /** Null means every store, also those that open later. A new member gets that unless stores are named. */
  storeIds: z.array(id).min(1).max(MEMBER_MAX_STORES).nullish(),
});

const member = z.object({
  id: replyId,
  email: z.string(),
  name: z.string(),
  role,
  storeIds: z.array(replyId).nullable(),
});
export type Member = z.output<typeof member>;

const staffLogEntry = z.object({
  at: instant,
  /** Both are null for the holder of STAFF_KEY. */
  memberId: replyId.nullable(),
  memberName: z.string().nullable(),
  action: z.string(),
  storeId: replyId.nullable(),
  /** The record and the values, such as "#1042 · Confirmed". Never a shopper's personal details. */
  detail: z.string(),
  /** False while the action is under way, or if the server failed before it knew the outcome. */
  finished: z.boolean(),
});
export type StaffLogEntry = z.output<typeof staffLogEntry>;

export const staffRoutes = {
  'POST /staff/auth/code': {
    summary: "Mail a member's sign-in code. The reply is the same for any e-mail address",
    access: 'public',
    body: z.object({ email, language: language.default('en'), requestKey }),
    ...MAILS_A_CODE,
  },
  'POST /staff/auth/verify': {
    summary: "Trade the code for a member's token",
    access: 'public',
    body: codeProof.extend({ requestKey }),
    reply: z.object({ token: z.string() }),
    refusals: CODE_REFUSALS,
  },
  'POST /staff/auth/logout': { summary: "End the sign-in of the member's token that is sent", access: 'public' },
  'GET /staff/members': { summary: 'The staff, by name', access: 'staff', reply: listOf(member) },
  'POST /staff/members': {
    summary: 'Add a member of staff',
    access: 'staff',
    body: memberDetails.extend({ email }),
    status: 201,
    reply: member,
    refusals: ['member_exists'],
  },
  'PATCH /staff/members/:id': {
    summary: "Change a member's name, role or stores",
    access: 'staff',
    params: idParams,
    body: memberDetails.partial(),
    reply: member,
  },
  'DELETE /staff/members/:id': { summary: 'Remove a member and end their sign-ins', access: 'staff', params: idParams },
  'GET /staff/stores': {
    summary: "The caller's stores, by name",
    access: 'staff',
    query: pageQuery,
    reply: listOf(store),
  },
  'GET /staff/log': {
    summary: 'Who did what, newest first',
    access: 'staff',
    query: pageQuery.extend({ memberId: id.optional() }),
    reply: listOf(staffLogEntry),
  },
} as const satisfies RouteTable;
