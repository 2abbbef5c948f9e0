import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { readPictureUrl } from '../../modules/catalogue/picture-url';
import { readPicture } from '../../modules/catalogue/pictures';
import { found } from '../../refusal';

export function pictureRoutes(app: FastifyInstance, { db }: Context): void {
  app.get<{ Params: { file: string } }>('/pictures/:file', { schema: { hide: true } }, async ({ params }, reply) => {
    const picture = found(readPictureUrl(`/pictures/${params.file}`), 'picture');
    const content = found(await readPicture(db, picture), 'picture');
    // The URL holds a hash of the picture, so what it serves never changes.
    return reply
      .type('image/webp')
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(Buffer.from(content));
  });
}
