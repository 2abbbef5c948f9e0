// For a request to see or delete a shopper's data that came by letter or phone.
import type { DeletionPreview } from '../../../../core/contract/deletion';
import { type HtmlPart, html } from '../../../text/html';
import { askFirst, button, form, searchForm } from '../forms';
import type { DeskPage, Visit } from '../page';
import { card, emailLink, facts, link, phoneLink, table } from '../parts';
import { readEmail, readName } from '../../../../core/rules/fields';

const SHOPPERS_PATH = '/desk/shoppers';

export const shopperSearchUrl = (q: string): string => `${SHOPPERS_PATH}?${new URLSearchParams({ q })}`;

async function matches({ t, call, time }: Visit, text: string): Promise<HtmlPart> {
  const query = readEmail(text).ok ? { email: text } : readName(text).ok && { name: text };
  return table(
    query ? (await call('GET /staff/shoppers', { query })).items : [],
    [
      [t('desk:shoppers.name'), ({ id, name }) => link(`${SHOPPERS_PATH}/${id}`, name)],
      [t('desk:shoppers.email'), ({ email }) => html`<bdi>${email}</bdi>`],
      [t('desk:shoppers.since'), ({ createdAt }) => time(createdAt, 'date')],
    ],
    t('desk:shoppers.none'),
  );
}

export const shoppersPage: DeskPage = {
  path: SHOPPERS_PATH,
  needs: 'GET /staff/shoppers',
  tab: 'desk:shoppers.title',
  async show(visit) {
    const { t, query } = visit;
    const body = [
      html`<p>${t('desk:shoppers.lead')}</p>`,
      searchForm(visit, t('desk:shoppers.search'), { takesScans: false }),
      query.q && (await matches(visit, query.q)),
    ];
    return { title: t('desk:shoppers.title'), body };
  },
};

function deletion(visit: Visit, email: string, { activeOrders, balance, requestedAt }: DeletionPreview): HtmlPart {
  const { t, money, time, language } = visit;
  if (requestedAt) return html`<p>${t('desk:shoppers.requested', { date: time(requestedAt) })}</p>`;
  const mustWait = activeOrders.length > 0;
  const numbers = new Intl.ListFormat(language).format(activeOrders.map(({ number }) => number));
  return [
    html`<p>${t('desk:shoppers.effects', { balance: money(balance) })}</p>`,
    mustWait && html`<p class="notice">${t('desk:shoppers.activeOrders', { numbers })}</p>`,
    form(visit, { name: 'delete', hidden: { whenOrdersEnd: mustWait ? 'on' : '' } }, () =>
      askFirst(
        t('desk:shoppers.delete'),
        t('desk:shoppers.question', { email }),
        button(t(mustWait ? 'desk:shoppers.deleteLater' : 'desk:shoppers.deleteNow'), { look: 'danger' }),
      ),
    ),
  ];
}

export const shopperPage: DeskPage = {
  path: `${SHOPPERS_PATH}/:id`,
  needs: 'GET /staff/shoppers/:id',
  async show(visit) {
    const { t, call, time } = visit;
    const params = { id: visit.param('id') };
    const { id, name, email, phone, createdAt } = await call('GET /staff/shoppers/:id', { params });
    const body = [
      card(t('desk:shoppers.data'), [
        facts([
          [t('desk:shoppers.email'), emailLink(email)],
          [t('desk:shoppers.phone'), phone && phoneLink(phone)],
          [t('desk:shoppers.since'), time(createdAt, 'date')],
        ]),
        html`<p class="hint">${t('desk:shoppers.exportHint')}</p>
          <a class="button" href="${SHOPPERS_PATH}/${id}/export">${t('desk:shoppers.export')}</a>`,
      ]),
      card(
        t('desk:shoppers.deletion'),
        deletion(visit, email, await call('GET /staff/shoppers/:id/deletion', { params })),
      ),
    ];
    return { title: name, body };
  },
  forms: {
    async delete({ call, param }, typed) {
      const body = { whenOrdersEnd: typed.checked('whenOrdersEnd') };
      const waiting = await call('DELETE /staff/shoppers/:id', { params: { id: param('id') }, body });
      return waiting ? {} : { goTo: SHOPPERS_PATH, notice: 'desk:shoppers.deleted' };
    },
  },
};

export const shopperExportPage: DeskPage = {
  path: `${SHOPPERS_PATH}/:id/export`,
  needs: 'GET /staff/shoppers/:id/export',
  async show({ call, param }) {
    const data = await call('GET /staff/shoppers/:id/export', { params: { id: param('id') } });
    return {
      fileName: `shopper-${param('id')}.json`,
      type: 'application/json',
      content: JSON.stringify(data, null, 2),
    };
  },
};
