import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import helmet from 'helmet';
import type { HttpSettings } from '../config/settings';
import type { Context } from '../context';
import { loggingOptions } from './logging';
import { limitRate } from './rate-limit';

/** The largest shopper's request is a full cart. Routes that take more say so in the contract. */
const BODY_LIMIT_BYTES = 128 * 1024;
/** Without this, everyone behind a proxy on this computer would count as one client. */
const LOCAL_PROXIES = ['loopback'];
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export function serverOptions({ logLevel, logStream, trustProxy = LOCAL_PROXIES }: HttpSettings): FastifyServerOptions {
  return {
    ...loggingOptions(logLevel, logStream),
    genReqId: () => randomUUID(),
    trustProxy: typeof trustProxy === 'number' ? (_ip, hop) => hop < trustProxy : trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    // A request that arrives on an open connection during a drain is served, and the connection is then closed.
    return503OnClosing: false,
  };
}

export async function registerSecurity(app: FastifyInstance, ctx: Context): Promise<void> {
  const { demo, deployment, ipRateLimit } = ctx;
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
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  if (ipRateLimit !== 'off') await limitRate(app, ctx, ipRateLimit);
}
