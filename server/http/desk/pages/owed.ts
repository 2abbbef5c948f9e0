import type { OwedItem } from '../../../../core/contract/wallet';
import { PAGE_MAX_SIZE } from '../../../../core/rules/limits';
import { inGroupsOfFour } from '../../../../core/rules/wallet-reference';
import { type Html, html } from '../../../text/html';
import { askFirst, button, form } from '../forms';
import type { DeskPage, Visit } from '../page';
import { card, facts, nextPage } from '../parts';

function owedCard(visit: Visit, { reference, to, amount, iban, holder, claimCode, createdAt }: OwedItem): Html {
  const { t, money, time } = visit;
  return card(money(amount), [
    html`<p>${t(`desk:owed.how.${to}`)}</p>`,
    facts([
      [t('desk:owed.holder'), holder && html`<bdi>${holder}</bdi>`],
      [t('desk:bank.iban'), iban && html`<bdi>${inGroupsOfFour(iban)}</bdi>`],
      [t('desk:owed.claimCode'), claimCode && html`<span dir="ltr">${claimCode}</span>`],
      [t('desk:owed.since'), time(createdAt, 'date')],
    ]),
    html`<p class="hint">${t('desk:owed.reference', { reference })}</p>`,
    to !== 'card' &&
      form(visit, { name: 'paid', hidden: { reference } }, () =>
        askFirst(
          t('desk:owed.markPaid'),
          t('desk:owed.question', { amount: money(amount) }),
          button(t('desk:owed.paidNow')),
        ),
      ),
  ]);
}

export const owedPage: DeskPage = {
  path: '/desk/owed',
  needs: 'GET /staff/payouts',
  tab: 'desk:owed.title',
  async show(visit) {
    const { t, call, query } = visit;
    const owed = await call('GET /staff/payouts', { query: { cursor: query.cursor, limit: PAGE_MAX_SIZE } });
    const body = [
      html`<p>${t('desk:owed.lead')}</p>`,
      owed.items.length === 0 && html`<p class="card muted">${t('desk:owed.none')}</p>`,
      owed.items.map((item) => owedCard(visit, item)),
      nextPage(visit, owed),
    ];
    return { title: t('desk:owed.title'), body };
  },
  forms: {
    async paid({ call }, typed) {
      await call('POST /staff/payouts/:reference/paid', { params: { reference: typed.text('reference') } });
      return { notice: 'desk:owed.marked' };
    },
  },
};
