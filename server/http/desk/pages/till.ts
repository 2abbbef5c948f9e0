import type { WalletCredit } from '../../../../core/contract/wallet';
import { inGroupsOfFour } from '../../../../core/rules/wallet-reference';
import { Refusal } from '../../../refusal';
import { type HtmlPart, html } from '../../../text/html';
import { askFirst, button, form, searchForm } from '../forms';
import type { DeskPage, Visit } from '../page';
import { card, filters, nextPage, table, tag } from '../parts';

const TILL_PATH = '/desk/top-ups';

async function creditForm(visit: Visit, scanned: string): Promise<HtmlPart> {
  const { t, call } = visit;
  const owner = await call('GET /staff/wallets/:reference', { params: { reference: scanned } }).catch(
    (error: unknown) => {
      if (!(error instanceof Refusal) || error.code !== 'not_found') throw error;
    },
  );
  if (!owner) return html`<p class="notice error" role="alert">${t('desk:refusals.no_wallet')}</p>`;
  return card(owner.name, [
    html`<p class="muted"><bdi>${inGroupsOfFour(owner.reference)}</bdi></p>`,
    form(
      visit,
      { name: 'credit', hidden: { reference: owner.reference, storeId: visit.store?.id ?? '' } },
      (fields) => [
        fields.input('amount', t('desk:till.amountPaid'), { kind: 'amount', attributes: html`autofocus` }),
        button(t('desk:till.credit')),
      ],
    ),
  ]);
}

function undoCell(visit: Visit, { id, name, amount, undone }: WalletCredit): HtmlPart {
  const { t, money } = visit;
  return [
    undone !== '0.00' && tag(t('desk:till.undone', { amount: money(undone) }), 'caution'),
    name &&
      undone !== amount &&
      form(visit, { name: 'undo', hidden: { id } }, () =>
        askFirst(
          t('desk:till.undo'),
          t('desk:till.undoQuestion', { name }),
          button(t('desk:till.undoNow'), { look: 'danger' }),
        ),
      ),
  ];
}

export const tillPage: DeskPage = {
  path: TILL_PATH,
  needs: 'POST /staff/wallet-credits',
  tab: 'desk:till.title',
  async show(visit) {
    const { t, call, query, money, time } = visit;
    const source = query.source === 'bank' ? 'bank' : 'till';
    const credits = await call('GET /staff/wallet-credits', { query: { source, cursor: query.cursor } });
    const body = [
      searchForm(visit, t('desk:till.scan'), { autofocus: !query.q }),
      query.q && (await creditForm(visit, query.q)),
      html`<h2>${t('desk:till.latest')}</h2>`,
      visit.may('GET /staff/bank-entries') &&
        filters(visit, 'source', source, [
          ['till', t('desk:till.atTill')],
          ['bank', t('desk:till.byTransfer')],
        ]),
      table(
        credits.items,
        [
          [t('desk:till.shopper'), ({ name }) => html`<bdi>${name ?? t('desk:till.deleted')}</bdi>`],
          [t('desk:bank.amount'), ({ amount }) => money(amount)],
          [t('desk:bank.date'), ({ at }) => time(at)],
          [t('desk:till.mistake'), (credit) => undoCell(visit, credit)],
        ],
        t('desk:till.none'),
      ),
      nextPage(visit, credits),
    ];
    return { title: t('desk:till.title'), body };
  },
  forms: {
    async credit({ call }, typed) {
      const body = {
        reference: typed.text('reference'),
        amount: typed.amount('amount'),
        storeId: typed.optional('storeId') ?? undefined,
      };
      await call('POST /staff/wallet-credits', { body });
      return { goTo: TILL_PATH, notice: 'desk:till.credited' };
    },
    async undo({ call }, typed) {
      const { amount, undone } = await call('POST /staff/wallet-credits/:id/undo', {
        params: { id: typed.text('id') },
      });
      return { notice: undone === amount ? 'desk:till.wasUndone' : 'desk:till.partlyUndone' };
    },
  },
};
