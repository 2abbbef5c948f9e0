// What the public pages' forms share. None needs a script.
import formBody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FieldRule } from '../../../core/rules/fields';
import { roundWait } from '../../../core/rules/wait';
import type { Context } from '../../context';
import { invalid, Refusal } from '../../refusal';
import { type Html, type HtmlPart, html } from '../../text/html';
import type { Translate } from '../../text/translate';
import { isOurForm } from './form-guard';
import { readerOf, sendPublicPage } from './public-page';

export type Fields = Partial<Record<string, string>>;

const textFields = z.record(z.string(), z.string()).catch({});

/** Reads a posted form or a query. */
export function fieldsOf(source: unknown): Fields {
  return textFields.parse(source);
}

export function readField(fields: Fields, name: string, rule: FieldRule): string {
  const reading = rule(fields[name] ?? '');
  if (!reading.ok) throw invalid({ [name]: reading.problem });
  return reading.value;
}

interface TextField {
  name: string;
  label: string;
  attributes: Html;
  value?: string;
  optional?: boolean;
  error?: string | false;
}

export function textField({ name, label, attributes, value, optional, error }: TextField): Html {
  return html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      ${!optional && 'required'}
      spellcheck="false"
      ${attributes}
      ${error && html`aria-invalid="true" aria-describedby="problem" autofocus`}
    />
    ${error && html`<p id="problem" class="error" role="alert">${error}</p>`}`;
}

export function postForm(action: string, hidden: Record<string, string>, content: HtmlPart): Html {
  return html`<form method="post" action="${action}" novalidate>
    ${Object.entries(hidden).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
    ${content}
  </form>`;
}

export function waitText(t: Translate, seconds: number): string {
  const { unit, count } = roundWait(seconds);
  return t(`pages:wait.${unit}`, { count });
}

/**
 * Registers a page that takes form posts, and refuses those of other sites. It gets a scope of its own, so that the API
 * goes on refusing every form post.
 */
export async function registerFormPage(
  app: FastifyInstance,
  ctx: Context,
  titleKey: string,
  addRoutes: (page: FastifyInstance) => void,
): Promise<void> {
  await app.register(async (page) => {
    await page.register(formBody);
    page.addHook('preHandler', async (request) => {
      if (request.method !== 'POST' || isOurForm(ctx, request, fieldsOf(request.body).token ?? '')) return;
      throw new Refusal('forbidden', 'The form is stale, or came from another site');
    });
    page.setErrorHandler((error: Partial<Refusal> & { statusCode?: number }, request, reply) => {
      const status = error.status ?? error.statusCode ?? 500;
      if (status >= 500) request.log.error({ err: error }, 'request failed');
      const reader = readerOf(ctx, request);
      const { t } = reader;
      const seconds = Number(error.details?.retryInSeconds);
      const problem = seconds ? waitText(t, seconds) : t(status >= 500 ? 'pages:failed' : 'pages:stale');
      const body = html`<p class="notice error" role="alert">${problem}</p>
        <p class="links"><a href="">${t('pages:retry')}</a></p>`;
      return sendPublicPage(reply.code(status), reader, { title: t(titleKey), body });
    });
    addRoutes(page);
  });
}
