import type { Context } from '../../context';
import { sendCode } from '../../flows/accounts/one-time-codes';
import { perform, STAFF_ROUTES } from '../../flows/staff/perform';
import { signInMember } from '../../flows/staff/sign-in';
import { endStaffSignIn } from '../../modules/staff/members';
import { ipOf } from '../caller';
import { bearerToken } from './access';
import type { RouteBinder } from './bind-route';

export function staffRoutes(on: RouteBinder, ctx: Context): void {
  on('POST /staff/auth/code', ({ body, request }) => sendCode(ctx, { purpose: 'staff', ...body }, ipOf(request)));
  on('POST /staff/auth/verify', async ({ body, request }) => ({ token: await signInMember(ctx, body, ipOf(request)) }));
  on('POST /staff/auth/logout', ({ request }) => endStaffSignIn(ctx, bearerToken(request)));
  for (const route of STAFF_ROUTES) on(route, (call) => perform(ctx, call.actor, route, call));
}
