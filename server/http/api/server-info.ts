import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../context';
import { ping } from '../../db/signals';
import { documentsOf } from '../../modules/support/texts';
import { found } from '../../refusal';
import { markdownToBlocks } from '../../text/markdown';
import { databaseOutage } from '../errors';
import type { On } from './bind-route';

const HEALTH_TIMEOUT_MS = 3_000;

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

  // Callers share one query, since this route has no rate limit.
  let probe: Promise<boolean> | undefined;

  on('GET /health', async () => {
    probe ??= Promise.race([ping(ctx.db).then(() => true), pause(HEALTH_TIMEOUT_MS, false, { ref: false })])
      .catch(() => false)
      .finally(() => (probe = undefined));
    if (!(await probe)) throw databaseOutage();
    return { status: 'ok' as const };
  });
}
