import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Actor, StaffRoute } from '../../flows/staff/action';
import { requireRight } from '../../flows/staff/perform';
import { findActor } from '../../flows/staff/sign-in';
import { checkAccessToken, type SignIn } from '../../modules/sign-ins/access-tokens';
import { Refusal } from '../../refusal';

const LOOPBACK_IP = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADERS = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
  'via',
];

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function requireShopper(ctx: Context, request: FastifyRequest): Promise<SignIn> {
  const signIn = await checkAccessToken(ctx, bearerToken(request));
  if (!signIn) throw new Refusal('not_signed_in', 'The access token is missing, expired or revoked');
  return signIn;
}

export async function requireStaff(ctx: Context, request: FastifyRequest, route: StaffRoute): Promise<Actor> {
  const actor = await findActor(ctx, bearerToken(request));
  if (!actor) throw new Refusal('bad_staff_key', `Send the staff key or a member's token as "Authorization: Bearer …"`);
  requireRight(actor, route);
  return actor;
}

/** The socket alone is not enough: a proxy, a rebound DNS name or another site's page can all connect from here. */
export function requireThisComputer(request: FastifyRequest): void {
  const { host = '', origin } = request.headers;
  const isLocal =
    LOOPBACK_IP.test(request.socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(host) &&
    (origin === undefined || origin === `http://${host}`) &&
    !FORWARDING_HEADERS.some((name) => name in request.headers);
  if (!isLocal) throw new Refusal('forbidden', 'The demo desk answers only the computer that it runs on');
}
