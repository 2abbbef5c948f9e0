import type { FastifyReply } from 'fastify';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../core/rules/languages';
import { type Html, html } from '../../text/html';
import { hasWords } from '../../text/translate';
import { MARK_URL } from '../pages/assets';
import { sendPage } from '../pages/frame';
import { deskCookie, setDeskCookie } from './cookies';
import { button, form, refusalText } from './forms';
import { stampShown } from './live';
import { DESK_PATH, type Guest, SIGN_IN_PATH, type View, type Visit } from './page';
import { DESK_PAGES } from './pages';
import { ORDER_PAGES } from './pages/orders';
import { withQuery } from './parts';

export const ASSETS_PATH = '/page-assets/desk/';

const isMember = (visitor: Guest): visitor is Visit => 'member' in visitor;

function tabs({ t, may, store, request }: Visit): Html {
  const listed = DESK_PAGES.filter(
    ({ tab, needs, path }) => tab && may(needs) && (store || !path.includes(':storeId')),
  );
  const route = request.routeOptions.url ?? '';
  const here = ORDER_PAGES.some(({ path }) => path === route) ? DESK_PATH : route;
  const [current] = listed
    .filter(({ path }) => here === path || (path !== DESK_PATH && here.startsWith(`${path}/`)))
    .sort((one, other) => other.path.length - one.path.length);
  const links = listed.map(
    (page) =>
      html`<a href="${page.path.replace(':storeId', store?.id ?? '')}" ${page === current && html`aria-current="page"`}
        >${t(page.tab!)}</a
      >`,
  );
  return html`<nav class="chips" aria-label="${t('desk:frame.sections')}">${links}</nav>`;
}

function header(visitor: Guest): Html {
  const { t } = visitor;
  const brand = html`<a class="brand" href="${DESK_PATH}"
    ><img src="${MARK_URL}" alt="" width="40" height="40" />${t('desk:frame.name')}</a
  >`;
  if (!isMember(visitor)) return brand;
  const { store } = visitor;
  const storeSwitch =
    store &&
    html`<a class="store-switch" href="/desk/stores" aria-label="${t('desk:frame.switchStore', { store: store.name })}"
      ><bdi>${store.name}</bdi></a
    >`;
  return html`${brand} ${storeSwitch} ${tabs(visitor)}`;
}

function footer(visitor: Guest): Html {
  const { t, language } = visitor;
  const languages = LANGUAGES.map(
    (lang) =>
      html`<a href="${withQuery(visitor, { lang })}" lang="${lang}" ${lang === language && html`aria-current="true"`}
        >${LANGUAGE_NAMES[lang]}</a
      >`,
  );
  const signOut =
    isMember(visitor) &&
    form(visitor, { name: 'signOut', action: SIGN_IN_PATH, class: 'actions' }, () => [
      html`<span>${t('desk:frame.signedInAs', { name: visitor.member.name })}</span>`,
      button(t('desk:frame.signOut'), { look: 'quiet' }),
    ]);
  return html`${signOut}
    <details>
      <summary>${t('desk:frame.language', { language: LANGUAGE_NAMES[language] })}</summary>
      <div class="chips">${languages}</div>
    </details>`;
}

function assetTag(file: string): Html {
  return file.endsWith('.css')
    ? html`<link rel="stylesheet" href="${ASSETS_PATH}${file}" />`
    : html`<script type="module" src="${ASSETS_PATH}${file}"></script>`;
}

/** For a page that cannot be shown. The frame says why. */
export function problemView({ t }: Guest): View {
  return {
    title: t('desk:frame.cannotShow'),
    body: html`<a class="button" href="${DESK_PATH}">${t('desk:frame.backToDesk')}</a>`,
  };
}

export function sendDeskPage(reply: FastifyReply, visitor: Guest, { title, body, assets = [] }: View): FastifyReply {
  const { ctx, request, t, language, refused } = visitor;
  const notice = !stampShown(request) && deskCookie(request, 'notice');
  if (notice) setDeskCookie(ctx, reply, 'notice', null);
  const message = refused
    ? html`<p class="notice error" role="alert">${refusalText(t, refused.refusal)}</p>`
    : notice && hasWords(notice) && html`<p class="notice good" role="status">${t(notice)}</p>`;
  return sendPage(reply, {
    language,
    title,
    wide: isMember(visitor),
    head: ['desk.css', 'desk.js', ...assets].map(assetTag),
    header: header(visitor),
    body: [message, body],
    footer: footer(visitor),
  });
}
