import cookie from '@fastify/cookie';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context, Edges } from './context';
import { registerCaching } from './http/api/caching';
import { answerError } from './http/errors';
import { registerOpenapi } from './http/api/openapi';
import { registerRoutes } from './http/api';
import { useContractSchemas } from './http/api/schemas';
import { registerSecurity, serverOptions } from './http/security';
import type { HttpSettings } from './config/settings';
import { registerDesk } from './http/desk';
import { guardInput } from './http/input-guard';
import { registerWebApp } from './http/web-app';
import { jobs } from './jobs';
import { createJobRunner } from './jobs/runner';
import { foldStoredNames } from './modules/accounts/name-search';
import { finishSearchRebuilds } from './modules/catalogue/search/rebuild';

/** The only wiring. Jobs wait for `ctx.jobs.start()`; closing the app stops them. */
export async function buildApp(edges: Edges, settings: HttpSettings): Promise<{ app: FastifyInstance; ctx: Context }> {
  const app = Fastify({ ...serverOptions(settings), frameworkErrors: answerError });
  const ctx: Context = {
    ...edges,
    db: edges.database.db,
    log: app.log,
    jobs: createJobRunner(jobs, () => ctx),
    ipRateLimit: settings.ipRateLimit,
  };

  await finishSearchRebuilds(ctx.db, () => app.log.warn('Rebuilding the search index before serving'));
  await foldStoredNames(ctx.db);

  useContractSchemas(app);
  app.setErrorHandler(answerError);
  app.addHook('preValidation', guardInput);
  app.addHook('onClose', () => ctx.jobs.stop().then(() => ctx.mailer.close?.()));
  await registerSecurity(app, ctx);
  await registerCaching(app);
  await registerOpenapi(app);
  await app.register(cookie);
  await registerRoutes(app, ctx);
  await registerDesk(app, ctx);
  await registerWebApp(app, settings.webDir);
  return { app, ctx };
}
