import { hash } from 'node:crypto';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';

/** Catalogue replies may be kept, but are revalidated before each use, so no price is ever stale. */
export async function registerCaching(app: FastifyInstance): Promise<void> {
  // Routes that are not public replace this with "no-store".
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-cache');
    done();
  });
  await app.register(etag, { weak: true, hashFn: (body) => hash('sha1', body, 'base64') });
  // At level 1, compressing a page of products in place costs less than a trip to the thread pool.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    syncThreshold: 64 * 1024,
    globalDecompression: false,
  });
}
