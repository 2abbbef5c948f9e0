import type { Context } from '../../context';
import { completeReset } from '../../flows/accounts/change-password';
import { resendCode, sendCode } from '../../flows/accounts/one-time-codes';
import { tradeCodeForPass } from '../../flows/accounts/passes';
import { logIn, staySignedIn } from '../../flows/accounts/sign-in';
import { correctSignUp, finishSignUp, startSignUp } from '../../flows/accounts/sign-up';
import { endSignIn, readRefreshToken } from '../../modules/sign-ins';
import { checkAccessToken } from '../../modules/sign-ins/access-tokens';
import { bearerToken } from './access';
import type { On } from './bind-route';
import { ipOf } from '../caller';
import { clearRefreshCookie, handOver, refreshCookie } from './refresh-cookie';

export function authRoutes(on: On, ctx: Context): void {
  on('POST /auth/signup', ({ body, request }) => startSignUp(ctx, body, ipOf(request)));
  on('PATCH /auth/signup', ({ body }) => correctSignUp(ctx, body));
  on('POST /auth/verify', async (call) => handOver(ctx, call, await finishSignUp(ctx, call.body, ipOf(call.request))));
  on('POST /auth/resend', ({ body, request }) => resendCode(ctx, body.attemptId, ipOf(request)));
  on('POST /auth/login', async (call) => handOver(ctx, call, await logIn(ctx, call.body, ipOf(call.request))));

  on('POST /auth/refresh', async (call) => {
    const inBody = call.body?.refreshToken;
    const tokens = await staySignedIn(ctx, inBody ?? refreshCookie(call.request) ?? '', call.body?.userId);
    return handOver(ctx, call, tokens, inBody === undefined);
  });

  on('POST /auth/logout', async (call) => {
    const signIn =
      readRefreshToken(ctx, call.body?.refreshToken ?? refreshCookie(call.request) ?? '') ??
      (await checkAccessToken(ctx, bearerToken(call.request)));
    if (signIn) await endSignIn(ctx.db, signIn.signInId);
    clearRefreshCookie(ctx, call.reply);
  });

  on('POST /auth/reset', ({ body, request }) => sendCode(ctx, { purpose: 'reset', ...body }, ipOf(request)));
  on('POST /auth/reset/verify', async ({ body, request }) => ({
    resetToken: await tradeCodeForPass(ctx, { purpose: 'reset', ...body, ip: ipOf(request) }),
  }));
  on('POST /auth/reset/complete', async (call) =>
    handOver(ctx, call, await completeReset(ctx, call.body, ipOf(call.request))),
  );
}
