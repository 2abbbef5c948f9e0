import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { decodeJwt } from 'jose';
import { id } from '../../../core/contract/common';
import type { Context } from '../../context';
import { findEventPosition } from '../../modules/orders/order-news';
import { findOrder } from '../../modules/orders/read-orders';
import { bearerToken } from './access';
import type { Call, On } from './bind-route';
import { createOrderStreams } from './order-streams';

function beginStream(reply: FastifyReply): ServerResponse {
  // Past Fastify's hooks, so nothing compresses it. The last two headers ask the same of a proxy.
  reply.hijack();
  reply.raw.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'text/event-stream; charset=utf-8',
    connection: 'close',
    'cache-control': 'no-store, no-transform',
    'x-accel-buffering': 'no',
  });
  // Sent on their own, the headers are kept as one string and not as the hundreds of pieces that made it.
  reply.raw.flushHeaders();
  return reply.raw;
}

export async function orderEventRoutes(on: On, ctx: Context, app: FastifyInstance): Promise<void> {
  const streams = await createOrderStreams(ctx);
  app.addHook('preClose', async () => streams.closeAll());

  async function watch(
    { userId, signInId, request, reply }: Omit<Call<'GET /orders/events'>, 'params'>,
    orderId?: string,
  ): Promise<void> {
    const lastEventId = id.safeParse(request.headers['last-event-id']).data;
    const resumeAfter = lastEventId ? await findEventPosition(ctx.db, userId, lastEventId) : undefined;
    const after = resumeAfter ?? (orderId ? 0 : await findEventPosition(ctx.db, userId)) ?? 0;
    const tokenExpiresAt = new Date(decodeJwt(bearerToken(request)).exp! * 1000);
    streams.open({ userId, signInId, orderId, after, tokenExpiresAt }, () => beginStream(reply));
  }

  on('GET /orders/events', (call) => watch(call));
  on('GET /orders/:id/events', async (call) => watch(call, (await findOrder(ctx.db, call.params.id, call.userId)).id));
}
