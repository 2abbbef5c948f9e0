import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { answerTestChallenge, CHALLENGE_PATH } from '../../adapters/test-processor';
import type { Context } from '../../context';
import { found } from '../../refusal';
import { html } from '../../text/html';
import { sendPage } from './frame';

const answer = z.object({ outcome: z.enum(['approve', 'fail']) });

/** The demo's stand-in for the page on which a bank asks for 3-D Secure. */
export async function testBankPage(app: FastifyInstance, ctx: Context): Promise<void> {
  if (!ctx.demo) return;
  await app.register(async (scope) => {
    await scope.register(formbody);
    const path = `${CHALLENGE_PATH}/:key`;
    scope.get(path, { schema: { hide: true } }, (_, reply) => {
      const body = html`<form class="card" method="post">
        <p>A real bank would ask you to confirm this card payment here. No real money moves.</p>
        <button class="full" name="outcome" value="approve">Approve the payment</button>
        <button class="full quiet" name="outcome" value="fail">Refuse it</button>
      </form>`;
      return sendPage(reply, { language: 'en', title: 'Test bank', body });
    });
    scope.post<{ Params: { key: string }; Body: z.output<typeof answer> }>(
      path,
      { schema: { hide: true, body: answer } },
      async ({ params, body }, reply) => {
        const returnUrl = await answerTestChallenge(ctx.db, params.key, body.outcome === 'approve');
        return reply.redirect(found(returnUrl, 'challenge'), 303);
      },
    );
  });
}
