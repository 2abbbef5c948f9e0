// Where a mailed password link leads.
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { readName, readNewPassword } from '../../../core/rules/fields';
import type { Context } from '../../context';
import { followPasswordLink, readPasswordLink } from '../../flows/accounts/follow-password-link';
import { type OpenLink, PASSWORD_LINK_PATH } from '../../flows/accounts/mailed-links';
import { Refusal } from '../../refusal';
import { type Html, html } from '../../text/html';
import type { Translate } from '../../text/translate';
import { ipOf } from '../caller';
import { formToken } from './form-guard';
import { type Fields, fieldsOf, postForm, readField, registerFormPage, textField } from './forms';
import { readerOf, sendPublicPage } from './public-page';

function passwordFields(t: Translate, { attempt: { email, userId } }: OpenLink, typed: Fields, problems: Fields): Html {
  const field = (name: string, attributes: Html, value?: string): Html => {
    const problem = problems[name];
    const error = problem && t(`pages:password.problems.${problem}`);
    return textField({ name, label: t(`pages:password.${name}`), attributes, value, error });
  };
  return html`<p>${t(userId ? 'pages:password.resetLead' : 'pages:password.signUpLead', { email })}</p>
    <input hidden autocomplete="username" value="${email}" />
    ${!userId && field('name', html`autocomplete="name"`, typed.name)}
    ${field('password', html`type="password" autocomplete="new-password"`)}
    <button class="full">${t('pages:password.save')}</button>`;
}

async function show(
  ctx: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  problems: Fields = {},
): Promise<FastifyReply> {
  const reader = readerOf(ctx, request);
  const { t } = reader;
  const { link = '' } = fieldsOf(request.query);
  const state = await readPasswordLink(ctx, link);
  const token = formToken(ctx, request, reply, PASSWORD_LINK_PATH);
  const body =
    typeof state === 'string'
      ? html`<p class="card" role="status">${t(`pages:password.${state}`)}</p>`
      : postForm(request.url, { token }, passwordFields(t, state, fieldsOf(request.body), problems));
  return sendPublicPage(reply, reader, { title: t('pages:password.title'), body, query: { link } });
}

async function save(ctx: Context, request: FastifyRequest): Promise<void> {
  const link = await readPasswordLink(ctx, fieldsOf(request.query).link ?? '');
  if (typeof link === 'string') return;
  const form = fieldsOf(request.body);
  const name = link.attempt.userId ? '' : readField(form, 'name', readName);
  const password = readField(form, 'password', readNewPassword);
  await followPasswordLink(ctx, link, { name, password, language: readerOf(ctx, request).language }, ipOf(request));
}

export function choosePasswordPage(app: FastifyInstance, ctx: Context): Promise<void> {
  return registerFormPage(app, ctx, 'pages:password.title', (page) => {
    const hidden = { schema: { hide: true } };
    page.get(PASSWORD_LINK_PATH, hidden, (request, reply) => show(ctx, request, reply));
    page.post(PASSWORD_LINK_PATH, hidden, async (request, reply) => {
      try {
        await save(ctx, request);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (error.code === 'invalid') return show(ctx, request, reply.code(400), error.details.fields as Fields);
        // The other half of a double tap has used the link, which the page now says.
        if (error.code !== 'code_expired') throw error;
      }
      return reply.redirect(request.url, 303);
    });
  });
}
