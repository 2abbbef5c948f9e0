import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createRouteBinder } from './bind-route';
import { demoRoutes } from './routes/demo';
import { serverInfoRoutes } from './routes/server-info';

export async function registerRoutes(app: FastifyInstance, ctx: Context): Promise<void> {
  const on = createRouteBinder(app, ctx);
  serverInfoRoutes(on, ctx);
  demoRoutes(on, ctx);
}
