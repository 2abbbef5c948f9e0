import { REFUSAL_STATUS, type RefusalCode } from '../core/contract/refusals';
import type { FieldProblem } from '../core/rules/fields';

/** A deliberate "no". Thrown inside a transaction, it undoes that transaction. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: Readonly<Record<string, unknown>> = {},
  ) {
    super(message);
    this.status = REFUSAL_STATUS[code];
  }

  toBody(): { error: Record<string, unknown> } {
    return { error: { code: this.code, message: this.message, ...this.details } };
  }
}

export function invalid(fields: Record<string, FieldProblem>, message?: string): Refusal {
  return new Refusal('invalid', message ?? `Check these fields: ${Object.keys(fields).join(', ')}`, { fields });
}

/** Another shopper's record is "not found" too. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null) throw new Refusal('not_found', `No such ${what}`);
  return row;
}
