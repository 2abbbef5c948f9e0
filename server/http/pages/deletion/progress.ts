// How far a visitor has come lives in a cookie, so that no URL holds it, and a reload or a change of language keeps it.
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import { privateCookie } from '../../api/refresh-cookie';
import { DELETION_PATH } from '../public-page';

const COOKIE = 'deletion_progress';
const UNDER_WAY_SECONDS = 3600;
const FINISHED_SECONDS = 60;

const progress = z.union([
  z.tuple([z.enum(['code', 'resent']), z.uuid()]),
  z.tuple([z.literal('summary'), z.string()]),
  z.tuple([z.enum(['email', 'deleted', 'scheduled', 'withdrawn'])]),
]);
/** The step, and the attempt or pass that it needs. */
export type Progress = z.output<typeof progress>;

export function readProgress(request: FastifyRequest): Progress {
  return progress.catch(['email']).parse(request.cookies[COOKIE]?.split('.'));
}

export function saveProgress(ctx: Context, reply: FastifyReply, next: Progress): void {
  const maxAge = next.length > 1 ? UNDER_WAY_SECONDS : FINISHED_SECONDS;
  reply.setCookie(COOKIE, next.join('.'), { ...privateCookie(ctx, DELETION_PATH), maxAge });
}
