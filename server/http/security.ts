import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import type { HttpSettings } from '../config/settings';
import type { Edges } from '../context';
import { Refusal } from '../refusal';
import { loggingOptions } from './logging';

/** The largest shopper's request is a full cart. Routes that take more say so in the contract. */
const BODY_LIMIT_BYTES = 128 * 1024;
/** An import is many requests in a row. */
const STAFF_RATE_FACTOR = 20;
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export function serverOptions({ logLevel, logStream, trustProxy }: HttpSettings): FastifyServerOptions {
  return {
    ...loggingOptions(logLevel, logStream),
    genReqId: () => randomUUID(),
    trustProxy: typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    // A request that arrives on an open connection during a drain is served, and the connection is then closed.
    return503OnClosing: false,
  };
}

export async function registerSecurity(
  app: FastifyInstance,
  { demo, deployment }: Edges,
  settings: HttpSettings,
): Promise<void> {
  const isDemo = demo !== undefined;
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode decoder is WebAssembly, and react-native-web writes its styles at run time.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Product pictures are shown by the app's dev server, on another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Under "no-referrer" a browser posts our own forms with `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: !isDemo && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('x-request-id', request.id);
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(cors, {
    origin: isDemo ? [deployment.publicUrl, LOCAL_ORIGIN] : [deployment.publicUrl],
    credentials: true,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  if (settings.ipRateLimit !== 'off') await limitRate(app, settings.ipRateLimit);
}

async function limitRate(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: 60_000, cache: 50_000 });
  const shoppers = app.createRateLimit({ max: perMinute });
  const staff = app.createRateLimit({ max: perMinute * STAFF_RATE_FACTOR });
  app.addHook('onRequest', async (request) => {
    const route = request.routeOptions.url ?? '';
    // One screen asks for dozens of files and pictures, and a load balancer must always get its answer.
    const isFree = request.method === 'GET' && (!route.startsWith('/api/') || route === '/api/health');
    if (isFree) return;
    const count = await (route.startsWith('/api/staff/') ? staff : shoppers)(request);
    if (count.isAllowed || !count.isExceeded) return;
    throw new Refusal('too_many_requests', 'Too many requests from this address.', {
      retryInSeconds: count.ttlInSeconds,
    });
  });
}
