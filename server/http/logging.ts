import { DrizzleQueryError } from 'drizzle-orm/errors';
import { LogController, type FastifyReply, type FastifyRequest, type FastifyServerOptions } from 'fastify';

const EMAIL = /[^\s<>"']{1,64}@[^\s<>"']+/g;

/** Logs the route's pattern in place of the URL, which may hold a search, a position or a payment reference. */
function describeRequest({ method, routeOptions }: FastifyRequest): { method: string; route?: string } {
  return { method, route: routeOptions.url };
}

function describeError(error: unknown): { type: string; message: string; stack: string; code?: unknown } {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const stack = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim() ?? '';
  const type = error.constructor.name;
  if (error instanceof DrizzleQueryError) {
    // Its own message lists the query's values, and PostgreSQL quotes the value of a data exception (class 22).
    const { code, message } = (error.cause ?? {}) as NodeJS.ErrnoException;
    return {
      type,
      code,
      message: `${code?.startsWith('22') ? 'Bad value' : message} in: ${error.query.slice(0, 500)}`,
      stack,
    };
  }
  const { code, message } = error as NodeJS.ErrnoException;
  return { type, code, message: message.replace(EMAIL, '[e-mail]'), stack };
}

/** One line for each request, written when it ends. */
class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const { method, route } = describeRequest(request);
    const line = {
      method,
      route,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    // Each open desk page asks every second whether anything has changed.
    const isIdleCheck = reply.statusCode === 204 && method === 'GET' && route?.startsWith('/desk');
    request.log[isIdleCheck ? 'debug' : 'info'](line, 'request');
  }
}

export function loggingOptions(
  level: string,
  stream?: { write(line: string): void },
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RequestLog(),
    logger: {
      level,
      stream,
      serializers: { req: describeRequest, err: describeError },
      hooks: {
        // With no message of its own, a line would take the error's as it stands.
        logMethod(args, write) {
          if (typeof args[0] === 'object' && args.length === 1) write.call(this, args[0], 'error');
          else write.apply(this, args);
        },
      },
    },
  };
}
