import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { STAFF_SIGN_IN_SECONDS } from '../../modules/staff/members';
import { privateCookie } from '../api/refresh-cookie';
import { DESK_PATH } from './page';

const YEAR_SECONDS = 365 * 86_400;
const LIFETIME_SECONDS = { token: STAFF_SIGN_IN_SECONDS, store: YEAR_SECONDS, language: YEAR_SECONDS, notice: 60 };
type Name = keyof typeof LIFETIME_SECONDS;

export function deskCookie(request: FastifyRequest, name: Name): string | undefined {
  return request.cookies[`desk_${name}`];
}

/** Null clears the cookie. */
export function setDeskCookie(ctx: Context, reply: FastifyReply, name: Name, value: string | null): void {
  // "Lax" lets a link in a mail open the desk signed in, and still keeps the cookie from other sites' forms.
  const options = { ...privateCookie(ctx, DESK_PATH), sameSite: 'lax' } as const;
  if (value === null) reply.clearCookie(`desk_${name}`, options);
  else reply.setCookie(`desk_${name}`, value, { ...options, maxAge: LIFETIME_SECONDS[name] });
}
