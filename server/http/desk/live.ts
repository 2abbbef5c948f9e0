// A live page asks the server every second whether its stamp still holds, and if not, takes its parts anew.
import type { FastifyRequest } from 'fastify';
import { type Html, type HtmlPart, html } from '../../text/html';
import type { Guest } from './page';

/** The stamp of the page that the browser shows. Only a live page's own checks send one. */
export function stampShown(request: FastifyRequest): string | undefined {
  return request.headers['desk-stamp']?.toString();
}

/** Once on a page that has a `stamp` and the asset live.js. Read the stamp no later than what the page shows. */
export function liveStatus({ t, request }: Guest, stamp: string, url = request.url): Html {
  return html`<div id="stamp" data-live data-stamp="${stamp}" data-url="${url}"></div>
    <div class="toasts no-print">
      <p id="lost" class="notice error" role="alert" hidden>${t('desk:frame.lost')}</p>
      <div id="toast" aria-live="assertive" data-unsent="${t('desk:frame.unsent')}"></div>
    </div>`;
}

/** A part that is kept up to date. Typed text and open questions inside it stay as they are. */
export function livePart(id: string, content: HtmlPart, className?: string): Html {
  return html`<div id="${id}" class="${className}" data-live>${content}</div>`;
}
