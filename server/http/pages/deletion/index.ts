// The request page: e-mail, code, summary, done. Each tab's URL names its visit, and a post ends in a redirect to that
// URL, so a reload, Back and a repeated post all show the visit as it really is.
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isDeleteWord } from '../../../../core/rules/delete-word';
import { readCode, readEmail } from '../../../../core/rules/fields';
import type { Context } from '../../../context';
import { findOpenLink } from '../../../flows/accounts/mailed-links';
import { resendCode } from '../../../flows/accounts/one-time-codes';
import { previewDeletion } from '../../../flows/privacy/delete-account';
import {
  checkVisitCode,
  decideVisit,
  followVisitLink,
  mailVisitCode,
  readVisit,
  type VisitState,
} from '../../../flows/privacy/deletion-visit';
import { exportAccount } from '../../../flows/privacy/export-account';
import type { Html } from '../../../text/html';
import { formatMoney } from '../../../text/translate';
import { ipOf } from '../../caller';
import { formToken, hashForBrowser } from '../form-guard';
import { type Fields, fieldsOf, registerFormPage } from '../forms';
import { DELETION_PATH, readerOf, sendPublicPage } from '../public-page';
import { messageFor, type Note, noteOfRefusal } from './notes';
import { codeStep, doneStep, emailStep, linkStep, summaryStep, type View } from './views';
import { readIban } from '../../../../core/rules/iban';

const VISIT_ID_LENGTH = 16;

/** The id in the URL is of no use without this browser's cookie. */
function keyOf(ctx: Context, request: FastifyRequest, visit: string): string {
  return hashForBrowser(ctx, request, 'visit-key', visit);
}

async function bodyOf(ctx: Context, view: View, state: VisitState): Promise<Html> {
  if (state.step === 'email') return emailStep(view);
  if (state.step === 'code') return codeStep(view, state.attempt);
  if (state.step !== 'summary') return doneStep(view, state.step);
  return summaryStep(view, state.shopper.email, await previewDeletion(ctx, state.shopper));
}

async function show(ctx: Context, request: FastifyRequest, reply: FastifyReply, asked: Fields): Promise<FastifyReply> {
  const reader = readerOf(ctx, request);
  const { language, t } = reader;
  const { visit, link } = asked;
  const query: Record<string, string> = { ...(visit && { visit }), ...(link && { link }) };
  const state: VisitState = visit ? await readVisit(ctx, keyOf(ctx, request, visit)) : { step: 'email' };
  const view: View = {
    say: (key, values) => t(`pages:deletion.${key}`, values),
    money: (amount) => formatMoney(ctx.deployment, language, amount),
    action: `${DELETION_PATH}?${new URLSearchParams({ lang: language, ...query })}`,
    token: formToken(ctx, request, reply, DELETION_PATH),
    message: messageFor(t, state, asked, ctx.clock.now()),
    typedEmail: fieldsOf(request.body).email,
  };
  const title = view.say(state.step === 'deleted' || state.step === 'scheduled' ? `${state.step}Title` : 'title');
  const openLink = link && (await findOpenLink(ctx, 'deletionLink', link));
  const body = openLink ? linkStep(view, openLink.attempt) : await bodyOf(ctx, view, state);
  return sendPublicPage(reply, reader, { title, body, query });
}

/** Does what the form asks. A form from a step that the visit has left does nothing. */
async function act(ctx: Context, request: FastifyRequest, visitKey: string, email?: string): Promise<Note | void> {
  const { language, t } = readerOf(ctx, request);
  const { intent, ...form } = fieldsOf(request.body);
  const state = await readVisit(ctx, visitKey);
  const ip = ipOf(request);
  if (state.step === 'summary') {
    if (intent === 'keep') return decideVisit(ctx, visitKey, 'keep');
    if (intent !== 'deleteNow' && intent !== 'deleteLater') return;
    if (!isDeleteWord(form.word ?? '', t('pages:deletion.word'))) return { note: 'word' };
    const iban = form.payoutIban?.trim() ? readIban(form.payoutIban) : undefined;
    if (iban && !iban.ok) return { note: 'payoutIban' };
    return decideVisit(ctx, visitKey, { whenOrdersEnd: intent === 'deleteLater', payoutIban: iban?.value });
  }
  if (email) return mailVisitCode(ctx, visitKey, { email, language }, ip);
  if (intent === 'followLink') return followVisitLink(ctx, visitKey, fieldsOf(request.query).link ?? '', ip);
  if (state.step !== 'code') return;
  const { id: attemptId, wrongTries } = state.attempt;
  if (intent === 'resend') return resendCode(ctx, attemptId, ip).then(() => ({ note: 'resent' }));
  if (intent !== 'checkCode') return;
  const code = readCode(form.code ?? '');
  if (!code.ok) return { note: 'codeIncomplete' };
  return checkVisitCode(ctx, visitKey, { attemptId, code: code.value, ip }, form.tries ?? String(wrongTries));
}

async function post(ctx: Context, request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
  const { intent, email: typedEmail = '' } = fieldsOf(request.body);
  const lang = readerOf(ctx, request).language;
  const goTo = (query: object): FastifyReply =>
    reply.redirect(`${DELETION_PATH}?${new URLSearchParams({ lang, ...query })}`, 303);
  if (intent === 'restart') return goTo({});

  const email = intent === 'sendCode' ? readEmail(typedEmail) : undefined;
  // Shown at once, because a redirect would lose what was typed or put it in a URL.
  if (email && !email.ok) return show(ctx, request, reply.code(400), { note: 'email' });
  const { link, visit: current = '' } = fieldsOf(request.query);
  // The same address or link always names the same visit, so both halves of a double tap end in one place.
  const opener = email?.value ?? (intent === 'followLink' && link);
  const visit = opener ? hashForBrowser(ctx, request, 'visit-id', opener).slice(0, VISIT_ID_LENGTH) : current;
  const visitKey = keyOf(ctx, request, visit);

  try {
    const state = intent === 'download' && (await readVisit(ctx, visitKey));
    if (state && state.step === 'summary') {
      const json = JSON.stringify(await exportAccount(ctx, state.shopper.id), null, 2);
      reply.header('cache-control', 'no-store').header('content-disposition', 'attachment; filename="my-data.json"');
      return reply.type('application/json').send(json);
    }
    return goTo({ visit, ...(await act(ctx, request, visitKey, email?.value)) });
  } catch (error) {
    return goTo({ visit, ...noteOfRefusal(error, ctx.clock.now()) });
  }
}

export function deletionPage(app: FastifyInstance, ctx: Context): Promise<void> {
  return registerFormPage(app, ctx, 'pages:deletion.title', (page) => {
    const hidden = { schema: { hide: true } };
    page.get(DELETION_PATH, hidden, (request, reply) => show(ctx, request, reply, fieldsOf(request.query)));
    page.post(DELETION_PATH, hidden, (request, reply) => post(ctx, request, reply));
  });
}
