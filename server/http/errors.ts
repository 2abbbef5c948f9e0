import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaValidationError } from 'fastify';
import type { FieldProblem } from '../../core/rules/fields';
import { invalid, Refusal } from '../refusal';

const MAX_ISSUES_NAMED = 20;

function problemOf({ keyword, message = '' }: FastifySchemaValidationError): FieldProblem {
  if (keyword === 'custom') return message as FieldProblem;
  return message.endsWith('received undefined') ? 'required' : 'invalid';
}

function describeIssues(issues: FastifySchemaValidationError[], part: string): Refusal {
  const named = issues
    .slice(0, MAX_ISSUES_NAMED)
    .map((issue) => ({ issue, name: issue.instancePath.slice(1).replaceAll('/', '.') || part }));
  return invalid(
    Object.fromEntries(named.map(({ name, issue }) => [name, problemOf(issue)])),
    named.map(({ name, issue }) => `${name}: ${issue.message}`).join('; '),
  );
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) return describeIssues(error.validation, error.validationContext ?? 'body');
  if (error.statusCode === 413) return new Refusal('too_large', 'The request is too large');
  if (error.statusCode === 404) return new Refusal('not_found', 'No such route');
  // Fastify's own refusals: malformed JSON, an unknown content type, a bad address.
  if (error.statusCode && error.statusCode < 500) return invalid({}, error.message);
  return null;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    request.log.error({ err: error }, 'request failed');
    refusal = new Refusal('server_error', `Something went wrong. The log has it under request ${request.id}`);
  }
  const { retryInSeconds } = refusal.details;
  if (typeof retryInSeconds === 'number') reply.header('retry-after', retryInSeconds);
  void reply.code(refusal.status).header('cache-control', 'no-store').send(refusal.toBody());
}
