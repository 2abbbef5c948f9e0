import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { documentsOf, privacyPolicyIn } from '../../modules/support/texts';
import { html } from '../../text/html';
import { linkedParagraphs, markdownToHtml } from '../../text/markdown';
import { PRIVACY_PATH, readerOf, sendPublicPage } from './public-page';

/** The privacy policy, and the operator's terms and legal notice where given. */
export function documentPages(app: FastifyInstance, ctx: Context): void {
  const hidden = { schema: { hide: true } };

  app.get(PRIVACY_PATH, hidden, async (request, reply) => {
    const reader = readerOf(ctx, request);
    const { title, sections } = privacyPolicyIn(ctx.deployment, reader.language);
    const cards = sections.map(
      async ({ heading, text }) =>
        html`<section class="card">
          <h2>${heading}</h2>
          ${await linkedParagraphs(text)}
        </section>`,
    );
    return sendPublicPage(reply, reader, { title, body: await Promise.all(cards) });
  });

  for (const name of documentsOf(ctx.deployment)) {
    app.get(`/${name}`, hidden, async (request, reply) => {
      const reader = readerOf(ctx, request);
      const body = html`<div class="card" dir="auto">${await markdownToHtml(ctx.deployment.documents![name]!)}</div>`;
      return sendPublicPage(reply, reader, { title: reader.t(`pages:documents.${name}`), body });
    });
  }
}
