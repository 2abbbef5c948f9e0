import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { FieldProblem } from '../../core/rules/fields';
import { isDatabaseUnavailable } from '../db/pool';
import { invalid, Refusal } from '../refusal';

const MAX_ISSUES_NAMED = 20;

interface Issue {
  name: string;
  code: string;
  message: string;
}

function problemOf({ code, message }: Issue): FieldProblem {
  if (code === 'custom') return message as FieldProblem;
  return message.endsWith('received undefined') ? 'required' : 'invalid';
}

function describeIssues(issues: Issue[]): Refusal {
  const named = issues.slice(0, MAX_ISSUES_NAMED);
  return invalid(
    Object.fromEntries(named.map((issue) => [issue.name, problemOf(issue)])),
    named.map(({ name, message }) => `${name}: ${message}`).join('; '),
  );
}

/** For input that no route's schema has checked. It is refused in the same shape. */
export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw describeIssues(result.error.issues.map(({ path, code, message }) => ({ name: path.join('.'), code, message })));
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const nameOf = (path: string): string => path.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body');
    return describeIssues(
      error.validation.map(({ instancePath, keyword, message = '' }) => ({
        name: nameOf(instancePath),
        code: keyword,
        message,
      })),
    );
  }
  if (error.statusCode === 413) return new Refusal('too_large', 'The request is too large');
  if (error.statusCode === 404) return new Refusal('not_found', 'No such route');
  // Fastify's own refusals: malformed JSON, an unknown content type, a bad URL.
  if (error.statusCode && error.statusCode < 500) return invalid({}, error.message);
  return null;
}

/** What to tell the caller. A failure of our own is logged. */
export function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  const refusal = asRefusal(error);
  if (refusal) return refusal;
  const isOutage = isDatabaseUnavailable(error);
  request.log.error({ err: error }, isOutage ? 'database unavailable' : 'request failed');
  // A 503 tells the app that it is offline and may try again, where a 500 would report a fault.
  if (isOutage) return databaseOutage();
  return new Refusal('server_error', `Something went wrong. The log has it under request ${request.id}`);
}

export const databaseOutage = (): Refusal => new Refusal('unavailable', 'The database does not answer');

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  const { retryInSeconds } = refusal.details;
  if (typeof retryInSeconds === 'number') reply.header('retry-after', retryInSeconds);
  void reply.code(refusal.status).header('cache-control', 'no-store').send(refusal.toBody());
}
