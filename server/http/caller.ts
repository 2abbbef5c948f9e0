import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../flows/accounts/proofs';
import type { SignIn } from '../modules/sign-ins/access-tokens';

/** The IP that limits count against. One IPv6 subscriber holds a whole /64, which counts as one. */
export function ipOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export function callerOf({ userId, signInId, request }: SignIn & { request: FastifyRequest }): Caller {
  return { userId, signInId, ip: ipOf(request) };
}
