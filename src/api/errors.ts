import type { RefusalCode } from '@core/contract/refusals';
import type { FieldProblem } from '@core/rules/fields';

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  fields?: Record<string, FieldProblem>;
  triesLeft?: number;
  retryInSeconds?: number;
  [detail: string]: unknown;
}

/** The server said no, so nothing was done. */
export class Refused extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalBody;

  constructor(details: RefusalBody) {
    super(details.code);
    this.code = details.code;
    this.details = details;
  }
}

/** No definite answer came: no network, a timeout or a fault at the server. The request may have been carried out. */
export class Unanswered extends Error {
  readonly reason: 'unreachable' | 'server_error';

  constructor(reason: Unanswered['reason']) {
    super(reason);
    this.reason = reason;
  }
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refused {
  return error instanceof Refused && (codes.length === 0 || codes.includes(error.code));
}
