import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

/** Describes the routes that are registered after it. */
export async function registerOpenapi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    transform: (route) =>
      route.url.startsWith('/api/') ? jsonSchemaTransform(route) : { url: route.url, schema: { hide: true } },
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Store Delivery API',
        version,
        description: 'Money is a string such as "4.00". A refusal is `{ error: { code, message } }`.',
      },
      components: {
        securitySchemes: {
          shopper: { type: 'http', scheme: 'bearer', description: 'The access token from a sign-in' },
          staff: { type: 'http', scheme: 'bearer', description: "The server's STAFF_KEY, or a member's token" },
        },
      },
    },
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
