import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { answerTestChallenge, CHALLENGE_PATH } from '../../adapters/test-processor';
import type { Context } from '../../context';
import { found, invalid } from '../../refusal';
import { html } from '../../text/html';
import { sendPage } from './frame';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { formatCents, readTypedAmount } from '../../../core/rules/money';

const answer = z.object({ outcome: z.enum(['approve', 'fail']) });

const transfer = z.object({ message: z.string().max(140), amount: z.string().max(20) });

/** Today's statement: the given transfer, one with no reference and one that goes out. */
function statementWith({ message, amount }: z.output<typeof transfer>, now: Date): string {
  const cents = readTypedAmount(amount);
  if (!cents) throw invalid({ amount: 'amount_invalid' }, 'Type an amount such as 25.00');
  const day = now.toISOString().slice(0, 10);
  const rows = [
    ['Date', 'Transaction ID', 'Name', 'IBAN', 'Description', 'Paid in', 'Paid out'],
    [day, randomUUID(), 'Demo Shopper', 'DE89370400440532013000', message, formatCents(cents), ''],
    [day, `${day}-1`, 'Forgetful Shopper', 'GB82WEST12345698765432', 'For my groceries', '15.00', ''],
    [day, `${day}-2`, 'Demo Dairy', '', 'Invoice 1042', '', '212.40'],
  ];
  return Papa.unparse(rows, { escapeFormulae: true });
}

/** The demo's stand-in for a bank: its 3-D Secure page and its statements. */
export async function testBankPage(app: FastifyInstance, ctx: Context): Promise<void> {
  if (!ctx.demo) return;
  app.get<{ Querystring: z.output<typeof transfer> }>(
    '/demo/statement',
    { schema: { hide: true, querystring: transfer } },
    ({ query }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="statement.csv"')
        .send(statementWith(query, ctx.clock.now())),
  );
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
