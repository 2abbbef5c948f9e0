import type { Store } from '../../../../core/contract/catalogue';
import { type Html, type HtmlPart, html } from '../../../text/html';
import type { DeskPage, Visit } from '../page';
import { link, nextPage, table, tag } from '../parts';
import { changesIn, readStoreForm, storeForm } from './store-form';

const postalAddress = ({ line1, postcode, city }: Store): Html =>
  html`<bdi>${line1 && `${line1}, `}${postcode} ${city}</bdi>`;
const openTag = ({ t }: Visit, { openNow }: Store): Html =>
  openNow ? tag(t('desk:store.open'), 'good') : tag(t('desk:store.closed'));

export function newStoreButton({ t, may }: Visit): HtmlPart {
  return may('POST /staff/stores') && html`<a class="button" href="/desk/stores/new">${t('desk:store.new')}</a>`;
}

export const storesPage: DeskPage = {
  path: '/desk/stores',
  needs: 'GET /staff/stores',
  async show(visit) {
    const { t } = visit;
    const page = await visit.call('GET /staff/stores', { query: { cursor: visit.query.cursor } });
    const stores = table(
      page.items,
      [
        [t('desk:store.fields.name'), ({ id, name }) => link(`/desk/stores/${id}`, name)],
        [t('desk:store.address'), postalAddress],
        [t('desk:store.now'), (store) => openTag(visit, store)],
      ],
      t('desk:store.none'),
    );
    return { title: t('desk:store.choose'), body: [stores, nextPage(visit, page), newStoreButton(visit)] };
  },
};

export const newStorePage: DeskPage = {
  path: '/desk/stores/new',
  needs: 'POST /staff/stores',
  show: (visit) => ({ title: visit.t('desk:store.new'), body: storeForm(visit), assets: ['store.js'] }),
  forms: {
    async save(visit, typed) {
      const { id } = await visit.call('POST /staff/stores', { body: await readStoreForm(visit, typed) });
      const notice = typed.optional('lat') ? 'desk:store.opened' : 'desk:store.savedRoughly';
      return { goTo: `/desk/stores/${id}/settings`, notice };
    },
  },
};

export const storeSettingsPage: DeskPage = {
  path: '/desk/stores/:storeId/settings',
  needs: 'PATCH /staff/stores/:id',
  tab: 'desk:store.tab',
  show: (visit) => ({
    title: visit.t('desk:store.settings'),
    body: storeForm(visit, visit.store),
    assets: ['store.js'],
  }),
  forms: {
    async save(visit, typed) {
      const body = changesIn(await readStoreForm(visit, typed), typed);
      await visit.call('PATCH /staff/stores/:id', { params: { id: visit.param('storeId') }, body });
      if (!typed.optional('lat')) return { notice: 'desk:store.savedRoughly' };
      const mayHaveMoved = ['line1', 'postcode', 'city'].some(typed.changed) && !typed.changed('lat');
      return { notice: mayHaveMoved ? 'desk:store.savedInPlace' : 'desk:frame.saved' };
    },
  },
};
