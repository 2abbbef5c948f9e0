import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../../paths';

export const FONT_SHEET_URL = '/page-assets/font/index.css';
export const MARK_URL = '/page-assets/images/mark.png';

/** The app's typeface and mark, from our own origin. */
export async function pageAssets(app: FastifyInstance): Promise<void> {
  const fontFolder = dirname(createRequire(import.meta.url).resolve('@fontsource-variable/nunito/index.css'));
  const serving = { decorateReply: false, maxAge: '1d' };
  await app.register(staticFiles, { ...serving, prefix: '/page-assets/font/', root: fontFolder });
  await app.register(staticFiles, { ...serving, prefix: '/page-assets/images/', root: packagePath('assets/images') });
}
