import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { html } from '../../text/html';
import { privacyPolicyIn } from '../../modules/support/texts';
import { PRIVACY_PATH, readerOf, sendPublicPage } from './public-page';

export function privacyPage(app: FastifyInstance, ctx: Context): void {
  app.get(PRIVACY_PATH, { schema: { hide: true } }, (request, reply) => {
    const reader = readerOf(ctx, request);
    const { title, sections } = privacyPolicyIn(ctx.deployment, reader.language);
    const body = sections.map(
      ({ heading, text }) =>
        html`<section class="card">
          <h2>${heading}</h2>
          ${text.split('\n').map((line) => html`<p>${line}</p>`)}
        </section>`,
    );
    return sendPublicPage(reply, reader, { title, body });
  });
}
