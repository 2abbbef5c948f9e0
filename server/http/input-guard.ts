// The first check of every route and page, before any rule or schema works on the input.
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import type { FieldProblem } from '../../core/rules/fields';
import { invalid, type Refusal } from '../refusal';

const MAX_DEPTH = 8;
/** Twice the longest field. */
const MAX_TEXT_LENGTH = 10_000;
/** No script piles up this many accents, and normalising a run of them takes time that grows with its square. */
const PILED_ACCENTS = /(?<![\p{M}\p{Grapheme_Extend}])[\p{M}\p{Grapheme_Extend}]{200}/u;
/** A field of this name holds a file, which only its route's `bodyLimit` bounds. */
const FILE_FIELD = 'base64';

interface Fault {
  path: string[];
  problem: FieldProblem;
  reason: string;
}

function faultIn(value: unknown, depth = 0): Fault | undefined {
  if (typeof value === 'string') {
    if (value.length > MAX_TEXT_LENGTH) return { path: [], problem: 'too_long', reason: 'is too long' };
    // PostgreSQL can store neither NUL nor half of a surrogate pair.
    const isBroken = value.includes('\0') || !value.isWellFormed() || PILED_ACCENTS.test(value);
    return isBroken ? { path: [], problem: 'invalid', reason: 'holds broken text' } : undefined;
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (depth > MAX_DEPTH) return { path: [], problem: 'invalid', reason: 'nests too deeply' };
  for (const [name, child] of Object.entries(value)) {
    const fault = name === FILE_FIELD && typeof child === 'string' ? undefined : faultIn(child, depth + 1);
    if (fault) return { ...fault, path: [name, ...fault.path] };
  }
  return undefined;
}

export function inputRefusal(request: FastifyRequest): Refusal | undefined {
  const fault = faultIn(request.params) ?? faultIn(request.query) ?? faultIn(request.body);
  if (!fault) return undefined;
  const name = fault.path.join('.') || 'body';
  return invalid({ [name]: fault.problem }, `${name} ${fault.reason}`);
}

export function guardInput(request: FastifyRequest, _: FastifyReply, done: HookHandlerDoneFunction): void {
  done(inputRefusal(request));
}
