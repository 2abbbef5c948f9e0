import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { isDatabaseUnavailable } from '../../db/pool';
import { ping } from '../../db/signals';
import { Refusal } from '../../refusal';
import type { On } from './bind-route';
import { answerError } from '../errors';

const PATIENCE_MS = 3_000;

const outage = (): Refusal => new Refusal('unavailable', 'The database does not answer');

/** A 503 tells the app that it is offline and may try again, where a 500 would report a fault. */
export function answerOutageOrError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  // A client that hangs up also gives a connection error, which Fastify has marked with a status.
  const isOutage = error.statusCode === undefined && isDatabaseUnavailable(error);
  if (isOutage) request.log.error({ err: error }, 'database unavailable');
  answerError(isOutage ? outage() : error, request, reply);
}

export function healthRoutes(on: On, { db }: Context): void {
  // Callers share one query, since this route has no rate limit.
  let probe: Promise<boolean> | undefined;

  on('GET /health', async () => {
    probe ??= Promise.race([ping(db).then(() => true), pause(PATIENCE_MS, false, { ref: false })])
      .catch(() => false)
      .finally(() => (probe = undefined));
    if (!(await probe)) throw outage();
    return { status: 'ok' as const };
  });
}
