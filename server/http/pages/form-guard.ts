import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { isSameHash, keyedHash, randomToken } from '../../config/secrets';
import { privateCookie } from '../api/refresh-cookie';

const COOKIE = 'form_key';
/** Long enough to outlast a restart of the browser while its owner reads their mail. */
const COOKIE_SECONDS = 86_400;

/** A hash that only this browser's requests give. */
export function hashForBrowser(ctx: Context, request: FastifyRequest, use: string, text: string): string {
  return keyedHash(ctx, use, request.cookies[COOKIE] ?? '', text);
}

/** For a hidden field. It is tied to a cookie, which another site can neither read nor send with a POST. */
export function formToken(ctx: Context, request: FastifyRequest, reply: FastifyReply, path: string): string {
  const key = request.cookies[COOKIE] ?? randomToken();
  reply.setCookie(COOKIE, key, { ...privateCookie(ctx, path), sameSite: 'lax', maxAge: COOKIE_SECONDS });
  return keyedHash(ctx, 'form', key);
}

export function isOurForm(ctx: Context, request: FastifyRequest, token: string): boolean {
  const { origin, host } = request.headers;
  const key = request.cookies[COOKIE];
  const isOurOrigin =
    origin === undefined || [ctx.deployment.publicUrl, `${request.protocol}://${host}`].includes(origin);
  return isOurOrigin && key !== undefined && isSameHash(token, keyedHash(ctx, 'form', key));
}
