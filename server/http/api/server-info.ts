import type { Context } from '../../context';
import { documentsOf } from '../../modules/support/texts';
import { found } from '../../refusal';
import { markdownToBlocks } from '../../text/markdown';
import type { On } from './bind-route';

export function serverInfoRoutes(on: On, ctx: Context): void {
  on('GET /config', () => {
    const { currency, publicUrl, operatorName, operatorContact, retentionYears } = ctx.deployment;
    const modes = { cardsEnabled: ctx.cardProcessor !== null, demo: ctx.demo !== undefined };
    return {
      currency,
      publicUrl,
      operatorName,
      operatorContact,
      retentionYears,
      documents: documentsOf(ctx.deployment),
      ...modes,
    };
  });

  on('GET /documents/:name', async ({ params }) => ({
    blocks: await markdownToBlocks(found(ctx.deployment.documents?.[params.name], 'document')),
  }));
}
