// The store's desk: pages that the server renders over the same actions as the staff API.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { requireRight } from '../../flows/staff/perform';
import { packagePath } from '../../paths';
import { found } from '../../refusal';
import { ASSETS_PATH } from './frame';
import { DESK_PATH, type View } from './page';
import { DESK_PAGES } from './pages';
import { signInPage } from './pages/sign-in';
import { servePage } from './serve-page';
import { admitMember } from './visit';

export async function registerDesk(app: FastifyInstance, ctx: Context): Promise<void> {
  await app.register(staticFiles, { prefix: ASSETS_PATH, root: packagePath('assets/desk'), decorateReply: false });
  const idiomorph = dirname(createRequire(import.meta.url).resolve('idiomorph/dist/idiomorph.esm.js'));
  await app.register(staticFiles, { prefix: '/page-assets/idiomorph/', root: idiomorph, decorateReply: false });

  // In a scope of its own, so that the API goes on refusing the form posts that any site can make.
  await app.register(async (desk) => {
    await desk.register(formBody);
    await desk.register(multipart, { throwFileSizeLimit: false });
    servePage(desk, ctx, signInPage, async (guest) => guest);
    for (const page of DESK_PAGES) {
      servePage(desk, ctx, page, async (guest, reply) => {
        const visit = await admitMember(guest, reply);
        requireRight(visit.member, page.needs);
        return visit;
      });
    }
    desk.get(`${DESK_PATH}/`, { schema: { hide: true } }, (_request, reply) => reply.redirect(DESK_PATH));
    servePage(desk, ctx, { path: `${DESK_PATH}/*`, show: () => found<View>(undefined, 'page') }, admitMember);
  });
}
