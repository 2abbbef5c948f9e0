import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { invalid } from '../refusal';

const MAX_DEPTH = 8;

/** The path of the first value that PostgreSQL cannot store (NUL, half a surrogate pair) or that nests too deeply. */
function unstorablePath(value: unknown, depth: number): string[] | undefined {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed() ? [] : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > MAX_DEPTH) return [];
  for (const [name, child] of Object.entries(value)) {
    const path = unstorablePath(child, depth + 1);
    if (path) return [name, ...path];
  }
  return undefined;
}

export function refuseUnstorableInput(request: FastifyRequest, _: FastifyReply, done: HookHandlerDoneFunction): void {
  const path = unstorablePath(request.params, 0) ?? unstorablePath(request.query, 0) ?? unstorablePath(request.body, 0);
  done(path && invalid({ [path.join('.') || 'body']: 'invalid' }, 'The input holds broken text or nests too deeply'));
}
