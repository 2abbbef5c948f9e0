import type { FastifyReply } from 'fastify';
import { isRightToLeft, type Language } from '../../../core/rules/languages';
import { type HtmlPart, html } from '../../text/html';
import { APP_NAME } from '../../text/translate';
import { FONT_SHEET_URL, MARK_URL } from './assets';
import { STYLE } from './style';

export interface PageContent {
  language: Language;
  /** The page's heading, and its name in the browser. */
  title: string;
  /** The name in the header. */
  brand?: string;
  /** Replaces the mark and the name. */
  header?: HtmlPart;
  body: HtmlPart;
  head?: HtmlPart;
  footer?: HtmlPart;
  wide?: boolean;
}

export function sendPage(
  reply: FastifyReply,
  { language, title, brand = APP_NAME, header, body, head, footer, wide }: PageContent,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${brand}</title>
        <link rel="icon" href="${MARK_URL}" />
        <link rel="stylesheet" href="${FONT_SHEET_URL}" />
        ${STYLE} ${head}
      </head>
      <body class="${wide && 'wide'}">
        <header>${header ?? html`<img src="${MARK_URL}" alt="" width="40" height="40" />${brand}`}</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        ${footer && html`<footer>${footer}</footer>`}
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page.markup);
}
