import cookie from '@fastify/cookie';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context, Edges } from './context';
import { answerError } from './http/errors';
import { registerRoutes } from './http/routes';
import { refuseUnstorableInput } from './http/storable-input';
import { jobs } from './jobs';
import { createJobRunner } from './jobs/runner';

const BODY_LIMIT_BYTES = 64 * 1024;

/** The only wiring. Jobs wait for `ctx.jobs.start()`; closing the app stops them. */
export async function buildApp(
  edges: Edges,
  options: FastifyServerOptions = {},
): Promise<{ app: FastifyInstance; ctx: Context }> {
  const app = Fastify({ bodyLimit: BODY_LIMIT_BYTES, frameworkErrors: answerError, ...options });
  const ctx: Context = { ...edges, db: edges.database.db, log: app.log, jobs: createJobRunner(jobs, () => ctx) };

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.addHook('preValidation', refuseUnstorableInput);
  app.addHook('onClose', () => ctx.jobs.stop());
  await app.register(cookie);
  await registerRoutes(app, ctx);
  return { app, ctx };
}
