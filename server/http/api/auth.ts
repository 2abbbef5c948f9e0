import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';
import { NAME_MAX_LENGTH } from '../../../core/rules/limits';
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

const USER_AGENT_MAX_LENGTH = 300;

/** The phone app names its device. A browser is named after its User-Agent, as in "Firefox, Windows". */
function withDevice<Body extends { device?: string }>({
  body,
  request,
}: {
  body: Body;
  request: FastifyRequest;
}): Body {
  const userAgent = request.headers['user-agent']?.slice(0, USER_AGENT_MAX_LENGTH);
  if (body.device || !userAgent) return body;
  const { browser, os } = Bowser.parse(userAgent);
  return { ...body, device: [browser.name, os.name].filter(Boolean).join(', ').slice(0, NAME_MAX_LENGTH) };
}

export function authRoutes(on: On, ctx: Context): void {
  on('POST /auth/signup', ({ body, request }) => startSignUp(ctx, body, ipOf(request)));
  on('PATCH /auth/signup', ({ body }) => correctSignUp(ctx, body));
  on('POST /auth/verify', async (call) =>
    handOver(ctx, call, await finishSignUp(ctx, withDevice(call), ipOf(call.request))),
  );
  on('POST /auth/resend', ({ body, request }) => resendCode(ctx, body.attemptId, ipOf(request)));
  on('POST /auth/login', async (call) => handOver(ctx, call, await logIn(ctx, withDevice(call), ipOf(call.request))));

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
    handOver(ctx, call, await completeReset(ctx, withDevice(call), ipOf(call.request))),
  );
}
