import type { Command } from 'commander';
import type { Reply, RequestOf, Route } from '../../core/contract';
import type { RefusalCode } from '../../core/contract/refusals';
import { routePath } from '../../core/rules/route-path';
import { DEFAULT_DATA_DIR, DEFAULT_PORT } from '../config/defaults';
import { readDemoKeys } from '../config/demo-keys';
import { OperatorError } from '../config/operator-error';
import { safeJson, safeLines } from './terminal';

const TIMEOUT_MS = 120_000;
const THIS_COMPUTER = ['localhost', '127.0.0.1', '[::1]'];

export interface StaffOptions {
  url: string;
  json?: boolean;
}

type RequestArgument<R extends Route> = object extends RequestOf<R> ? [RequestOf<R>?] : [RequestOf<R>];

export interface StaffClient {
  call<R extends Route>(route: R, ...request: RequestArgument<R>): Promise<Reply<R>>;
}

interface ErrorBody {
  code: RefusalCode;
  message: string;
}

export class StaffRefusal extends OperatorError {
  readonly code: RefusalCode;

  constructor({ code, message }: ErrorBody) {
    super(
      code === 'bad_staff_key'
        ? 'The server refused the staff key. Set STAFF_KEY to the key that the server was started with.'
        : `The server refused (${code}): ${message}`,
    );
    this.code = code;
  }
}

/** Adds a subcommand with the options that every staff command has. */
export function staffCommand(parent: Command, nameAndArguments: string): Command {
  return parent
    .command(nameAndArguments)
    .option('--url <address>', "the server's address", `http://localhost:${process.env.PORT || DEFAULT_PORT}`)
    .option('--json', 'print JSON instead of text');
}

/** Prints `value` as JSON under --json, and otherwise `text`. */
export function print(options: StaffOptions, value: unknown, text: string): void {
  console.log(options.json ? safeJson(value) : safeLines(text));
}

export function createStaffClient({ url }: StaffOptions): StaffClient {
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new OperatorError(`--url must be an address such as https://shop.example, not "${url}".`);
  }
  const base = url.replace(/(\/api)?\/*$/, '');
  const authorization = `Bearer ${staffKeyFor(new URL(url))}`;
  return {
    async call<R extends Route>(route: R, ...[request]: RequestArgument<R>): Promise<Reply<R>> {
      const { params, query, body } = (request ?? {}) as Record<string, Record<string, unknown> | undefined>;
      const key = (request as { idempotencyKey?: string } | undefined)?.idempotencyKey;
      const { method, path } = routePath(route, params, query);
      const response = await fetch(base + path, {
        method,
        headers: {
          authorization,
          ...(key && { 'idempotency-key': key }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch((error: Error & { cause?: NodeJS.ErrnoException }) => {
        const cause = error.cause?.code ?? error.message;
        throw new OperatorError(`No answer from ${base} (${cause}). Start the server, or give its address with --url.`);
      });
      return readReply(response, base) as Promise<Reply<R>>;
    },
  };
}

async function readReply(response: Response, base: string): Promise<unknown> {
  if (response.status === 204) return undefined;
  const reply = (await response.json().catch(() => undefined)) as { error?: ErrorBody } | undefined;
  if (response.ok && reply) return reply;
  if (reply?.error?.code) throw new StaffRefusal(reply.error);
  throw new OperatorError(
    `${base} answered with status ${response.status}, but not as store-delivery does. Check --url.`,
  );
}

function staffKeyFor({ hostname }: URL): string {
  const key =
    process.env.STAFF_KEY?.trim() ||
    (THIS_COMPUTER.includes(hostname) && readDemoKeys(process.env.DATA_DIR || DEFAULT_DATA_DIR)?.staffKey);
  if (!key) throw new OperatorError("Set STAFF_KEY to the server's staff key.");
  return key;
}
