import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

const SERVER_PATH = /^\/(api|pictures|demo|_expo|assets)([/?]|$)/;
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;
const HASHED_FILE = /^\/(_expo|assets)\/[^?]*[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, whose router takes every path that the server has no use for. */
export async function registerWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(staticFiles, {
      root: resolve(webDir),
      preCompressed: true,
      cacheControl: false,
    });
    app.addHook('onSend', (request, reply, payload, done) => {
      if (request.routeOptions.url === '/*' && reply.statusCode < 400 && HASHED_FILE.test(request.url)) {
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      }
      // The plugin picks a precompressed file without telling caches.
      if (reply.hasHeader('last-modified')) reply.header('vary', 'Origin, Accept-Encoding');
      done(null, payload);
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !SERVER_PATH.test(request.url) && !FILE_PATH.test(request.url);
    if (webDir && isScreen) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this URL.');
  });
}
