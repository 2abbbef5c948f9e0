import type { FastifyReply, FastifyRequest } from 'fastify';
import { closestLanguage, type Language, LANGUAGE_NAMES, LANGUAGES } from '../../../core/rules/languages';
import type { Context, Deployment } from '../../context';
import { documentsOf } from '../../modules/support/texts';
import { type Html, type HtmlPart, html } from '../../text/html';
import { type Translate, translator } from '../../text/translate';
import { sendPage } from './frame';

export const DELETION_PATH = '/delete-account';
export const PRIVACY_PATH = '/privacy';

export interface Reader {
  language: Language;
  t: Translate;
  deployment: Deployment;
}

function weightOf(tag: string): number {
  return Number(/;\s*q=([\d.]+)/.exec(tag)?.[1] ?? 1);
}

/** The language comes from `?lang`, then from the browser. */
export function readerOf({ deployment }: Context, request: FastifyRequest): Reader {
  const { lang } = request.query as { lang?: unknown };
  const accepted = (request.headers['accept-language'] ?? '').split(',').filter((tag) => weightOf(tag) > 0);
  const language = closestLanguage([String(lang), ...accepted.toSorted((a, b) => weightOf(b) - weightOf(a))]);
  return { language, deployment, t: translator(deployment, language) };
}

function footerFor({ language, t, deployment }: Reader, query: Record<string, string>): Html {
  const choices = LANGUAGES.map(
    (choice) =>
      html`<a
        href="?${new URLSearchParams({ lang: choice, ...query }).toString()}"
        lang="${choice}"
        ${choice === language && html`aria-current="true"`}
        >${LANGUAGE_NAMES[choice]}</a
      >`,
  );
  return html`<p>${t('pages:operator')}</p>
    <p class="links">
      ${documentsOf(deployment).map((name) => html`<a href="/${name}?lang=${language}">${t(`pages:documents.${name}`)}</a>`)}
      <a href="${PRIVACY_PATH}?lang=${language}">${t('privacy:title')}</a>
      <a href="${DELETION_PATH}?lang=${language}">${t('pages:deletion.title')}</a>
    </p>
    <nav class="links" aria-label="${t('pages:languages')}">${choices}</nav>`;
}

/** A change of language keeps `query`. */
export function sendPublicPage(
  reply: FastifyReply,
  reader: Reader,
  { query = {}, ...content }: { title: string; body: HtmlPart; query?: Record<string, string> },
): FastifyReply {
  const { language, deployment } = reader;
  return sendPage(reply, { ...content, language, brand: deployment.operatorName, footer: footerFor(reader, query) });
}
