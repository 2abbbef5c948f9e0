import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { type Contract, contract, type Received, type Reply, type Route } from '../../../core/contract';
import { keyOfRequest } from '../../../core/contract/common';
import { REFUSAL_STATUS } from '../../../core/contract/refusals';
import { refusalsOf, type RouteSpec } from '../../../core/contract/route';
import type { Context } from '../../context';
import type { Actor, StaffRoute } from '../../flows/staff/action';
import type { SignIn } from '../../modules/sign-ins/access-tokens';
import { Refusal } from '../../refusal';
import { requireShopper, requireStaff, requireThisComputer } from './access';

const POSITION_OR_SEARCH = /[?&](lat|q)=/;

export type Call<R extends Route> = {
  params: Received<R, 'params'>;
  query: Received<R, 'query'>;
  body: Received<R, 'body'>;
  idempotencyKey: Contract[R] extends { keyed: true } ? string : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
} & (Contract[R]['access'] extends 'shopper' ? SignIn : unknown) &
  (R extends StaffRoute ? { actor: Actor } : unknown);

/** Gives a route of the contract its handler. Access, validation and the reply's shape come from the contract. */
export type RouteBinder<Routes extends Route = Route> = <R extends Routes>(
  route: R,
  handler: (call: Call<R>) => Reply<R> | Promise<Reply<R>>,
) => void;
/** Staff routes get no handler of their own: each is an action in flows/staff/actions. */
export type On = RouteBinder<Exclude<Route, StaffRoute>>;

const keyedHeaders = z.looseObject({ 'idempotency-key': keyOfRequest });

function hasNoBody({ headers }: FastifyRequest): boolean {
  return !headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0';
}

function successStatus(spec: RouteSpec): number {
  return spec.status ?? (spec.reply ? 200 : 204);
}

function schemaOf(spec: RouteSpec): FastifySchema {
  const { summary, access, params, query, body, keyed, reply } = spec;
  return {
    summary,
    description: refusalsOf(spec)
      .map((code) => `- ${REFUSAL_STATUS[code]} \`${code}\``)
      .join('\n'),
    tags: [access],
    ...((access === 'shopper' || access === 'staff') && { security: [{ [access]: [] }] }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(keyed && { headers: keyedHeaders }),
    ...(reply && { response: { [successStatus(spec)]: reply } }),
  };
}

export function createRouteBinder(app: FastifyInstance, ctx: Context): RouteBinder {
  const callers = new WeakMap<FastifyRequest, SignIn | { actor: Actor }>();

  return (route, handler) => {
    const spec: RouteSpec = contract[route];
    const [method = '', path = ''] = route.split(' ');
    app.route({
      method,
      url: `/api${path}`,
      schema: schemaOf(spec),
      bodyLimit: spec.bodyLimit,
      // Before the body is read, so that a stranger cannot make us parse a large one.
      async preParsing(request, reply) {
        // Many clients call every request JSON, and Fastify refuses JSON that is empty.
        if (hasNoBody(request)) delete request.headers['content-type'];
        // A device's cache would keep the URL, and outlast a sign-out or a deletion.
        const isPersonal = spec.access !== 'public' || method !== 'GET' || POSITION_OR_SEARCH.test(request.url);
        if (isPersonal) reply.header('cache-control', 'no-store');
        if (spec.access === 'shopper') callers.set(request, await requireShopper(ctx, request));
        if (spec.access === 'staff')
          callers.set(request, { actor: await requireStaff(ctx, request, route as StaffRoute) });
        if (spec.access === 'demo') requireThisComputer(request);
      },
      // The caller still gets the true reason. The tests' server fails when it finds this line in its log.
      async onError(request, _reply, error) {
        if (error instanceof Refusal && !refusalsOf(spec).includes(error.code)) {
          request.log.error({ route, refusal: error.code }, 'refusal is not in the contract');
        }
      },
      async handler(request, reply) {
        const { params, query, body, headers } = request;
        const idempotencyKey = headers['idempotency-key'];
        const call = { params, query, body, request, reply, idempotencyKey, ...callers.get(request) };
        reply.code(successStatus(spec));
        const result = await handler(call as unknown as Call<typeof route>);
        // 202 says that work is left. A handler that has finished it all has nothing to report.
        if (result === undefined && spec.status === 202) reply.code(204);
        return result;
      },
    });
  };
}
