// The request page: e-mail, code, summary, done. It needs no script and no password.
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import { previewDeletion } from '../../../flows/privacy/delete-account';
import { type Html, html } from '../../../text/html';
import { readShopper } from '../../../modules/accounts';
import { passHolder } from '../../../modules/codes/passes';
import { Refusal } from '../../../refusal';
import { formatMoney } from '../../../text/translate';
import { ipOf } from '../../caller';
import { formToken, isOurForm } from '../form-guard';
import { DELETION_PATH, readerOf, sendPublicPage } from '../public-page';
import { type Form, follow, staleForm } from './intents';
import { describeProblem } from './problems';
import { type Progress, readProgress, saveProgress } from './progress';
import { codeStep, doneStep, emailStep, summaryStep, type View } from './views';

const formFields = z.record(z.string(), z.string()).catch({});

function formOf(request: FastifyRequest): Form {
  return formFields.parse(request.body);
}

async function bodyOf(ctx: Context, view: View, [step, key]: Progress): Promise<Html> {
  if (step === 'email') return emailStep(view);
  if (step === 'code' || step === 'resent') return codeStep(view, step === 'resent');
  if (step !== 'summary') return doneStep(view, step);
  try {
    const shopper = await readShopper(ctx.db, await passHolder(ctx.db, ctx, 'deletionPage', key));
    return summaryStep(view, shopper.email, await previewDeletion(ctx, shopper));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return emailStep({ ...view, typed: undefined, problem: { text: view.say('problems.expired') } });
  }
}

async function show(
  ctx: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  refusal?: Refusal,
): Promise<FastifyReply> {
  const reader = readerOf(ctx, request);
  const { language, t } = reader;
  const form = formOf(request);
  const isStale = refusal?.code === 'forbidden';
  const progress: Progress = isStale || form.intent === 'sendCode' ? ['email'] : readProgress(request);
  const view: View = {
    say: (key, values) => t(`pages:deletion.${key}`, values),
    money: (amount) => formatMoney(ctx.deployment, language, amount),
    action: `${DELETION_PATH}?lang=${language}`,
    token: formToken(ctx, request, reply, DELETION_PATH),
    problem: refusal && describeProblem(t, refusal),
    typed: isStale ? undefined : (form.email ?? form.word),
  };
  const [step] = progress;
  const title = view.say(step === 'deleted' || step === 'scheduled' ? `${step}Title` : 'title');
  return sendPublicPage(reply.code(refusal?.status ?? 200), reader, { title, body: await bodyOf(ctx, view, progress) });
}

export async function deletionPage(app: FastifyInstance, ctx: Context): Promise<void> {
  // In a scope of its own, so that the API goes on refusing the form posts that any site can make.
  await app.register(async (page) => {
    await page.register(formBody);
    const hidden = { schema: { hide: true } };

    page.get(DELETION_PATH, hidden, (request, reply) => show(ctx, request, reply));

    page.post(DELETION_PATH, hidden, async (request, reply) => {
      const form = formOf(request);
      const reader = readerOf(ctx, request);
      try {
        if (!isOurForm(ctx, request, form.token ?? '')) throw staleForm();
        saveProgress(ctx, reply, await follow(ctx, reader, form, readProgress(request), ipOf(request)));
      } catch (error) {
        if (error instanceof Refusal) return show(ctx, request, reply, error);
        throw error;
      }
      return reply.redirect(`${DELETION_PATH}?lang=${reader.language}`, 303);
    });

    page.setErrorHandler((error: Error & { status?: number; statusCode?: number }, request, reply) => {
      const status = error.status ?? error.statusCode ?? 500;
      if (status >= 500) request.log.error({ err: error }, 'request failed');
      const reader = readerOf(ctx, request);
      const problem = status >= 500 ? 'failed' : status === 429 ? 'tooMany' : 'expired';
      const body = html`<p class="notice error" role="alert">${reader.t(`pages:deletion.problems.${problem}`)}</p>`;
      return sendPublicPage(reply.code(status), reader, { title: reader.t('pages:deletion.title'), body });
    });
  });
}
