// A browser has no secure store, so there the refresh token travels only in a cookie that scripts cannot read.
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { IDLE_LIMIT_SECONDS, type TokenPair } from '../../modules/sign-ins';

const COOKIE = 'refresh_token';

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

export function privateCookie({ deployment }: Context, path: string): CookieSerializeOptions {
  return { path, httpOnly: true, sameSite: 'strict', secure: deployment.publicUrl.startsWith('https:') };
}

export function refreshCookie(request: FastifyRequest): string | undefined {
  return request.cookies[COOKIE];
}

export function clearRefreshCookie(ctx: Context, reply: FastifyReply): void {
  reply.clearCookie(COOKIE, privateCookie(ctx, '/api/auth'));
}

/** The reply's body. A token that `cameByCookie` stays in one whatever the request asks for. */
export function handOver<Tokens extends TokenPair>(
  ctx: Context,
  { request, reply }: Exchange,
  tokens: Tokens,
  cameByCookie = false,
): Tokens | Omit<Tokens, 'refreshToken'> {
  if (!cameByCookie && request.headers['session-transport'] !== 'cookie') return tokens;
  const { refreshToken, ...body } = tokens;
  reply.setCookie(COOKIE, refreshToken, { ...privateCookie(ctx, '/api/auth'), maxAge: IDLE_LIMIT_SECONDS });
  return body;
}
