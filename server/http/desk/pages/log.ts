import type { StaffLogEntry } from '../../../../core/contract/staff';
import { findStores } from '../../../modules/catalogue/stores';
import { type HtmlPart, html } from '../../../text/html';
import { hasWords, type Translate } from '../../../text/translate';
import type { DeskPage } from '../page';
import { link, nextPage, table, tag } from '../parts';

const ENTRIES_A_PAGE = 50;

/** An entry names statuses, roles and a store's fields as the API does. They are shown in the reader's words. */
function inWords(t: Translate, detail: string): string {
  return detail.replace(/(?<=^| · |, )\w+(?=$| · |, )/g, (name) => {
    const key = [
      `desk:orders.status.${name}`,
      `desk:staff.roles.${name}`,
      `desk:store.fields.${name}`,
      `desk:log.values.${name}`,
    ].find(hasWords);
    return key ? t(key) : name;
  });
}

export const logPage: DeskPage = {
  path: '/desk/log',
  needs: 'GET /staff/log',
  tab: 'desk:log.title',
  async show(visit) {
    const {
      t,
      time,
      query: { cursor, memberId },
    } = visit;
    const page = await visit.call('GET /staff/log', { query: { cursor, memberId, limit: ENTRIES_A_PAGE } });
    const stores = await findStores(
      visit.ctx.db,
      page.items.flatMap(({ storeId }) => storeId ?? []),
    );
    const storeOf = new Map(page.items.map((entry) => [entry, stores.find(({ id }) => id === entry.storeId)]));
    const who = (entry: StaffLogEntry): HtmlPart =>
      entry.memberName === null ? t('desk:log.keyHolder') : link(`?memberId=${entry.memberId}`, entry.memberName);
    const entries = table(
      page.items,
      [
        [
          t('desk:log.what'),
          ({ action, finished }) => [
            t(`desk:log.actions.${action}`),
            ' ',
            !finished && tag(t('desk:log.unfinished'), 'caution'),
          ],
        ],
        [t('desk:log.detail'), ({ detail }) => detail && html`<bdi>${inWords(t, detail)}</bdi>`],
        [t('desk:log.who'), who],
        [t('desk:log.store'), (entry) => storeOf.get(entry)?.name],
        [t('desk:log.when'), (entry) => time(entry.at, 'dateAndTime', storeOf.get(entry)?.timeZone)],
      ],
      t('desk:log.empty'),
    );
    return {
      title: t('desk:log.title'),
      body: [memberId && link('/desk/log', t('desk:log.everyone')), entries, nextPage(visit, page)],
    };
  },
};
