// All that is still to pick for a day or a slot, added up by product, for shops that fetch in bulk and then share out.
import { groupBy } from '../../../../../core/rules/group-by';
import type { Reply } from '../../../../../core/contract';
import { type Html, html } from '../../../../text/html';
import type { DeskPage, Visit } from '../../page';
import { filters, printButton } from '../../parts';
import { dayOf, dayText, today } from '../../store-days';
import { stageOf } from './board';
import { slotText } from './order-parts';
import { productDetails } from './pick-list';

type Total = Reply<'GET /staff/stores/:id/pick-totals'>['items'][number];

interface Period {
  key: string;
  label: string;
  query: { day: string; slotStart?: string };
}

/** Each day that has orders to pick, followed by its slots. */
async function periodsToPick(visit: Visit): Promise<Period[]> {
  const { items } = await visit.call('GET /staff/stores/:id/board', { params: { id: visit.param('storeId') } });
  const toPick = items.filter((order) => ['new', 'picking'].includes(stageOf(order)));
  return [...groupBy(toPick, ({ estimatedAt }) => dayOf(visit, estimatedAt))].flatMap(([day, orders]) => {
    const slots = new Map(orders.flatMap(({ slot }) => (slot ? [[slot.start, slot]] : [])));
    return [
      { key: day, label: dayText(visit, day), query: { day } },
      ...[...slots].map(([slotStart, slot]) => ({
        key: slotStart,
        label: slotText(visit, slot, 'time'),
        query: { day, slotStart },
      })),
    ];
  });
}

function totalsTable({ t }: Visit, totals: Total[]): Html {
  const headings = [t('desk:totals.product'), t('desk:totals.qty'), t('desk:totals.orders'), t('desk:totals.stock')];
  const row = (total: Total): Html =>
    html`<tr>
      <td><bdi>${total.name}</bdi> ${productDetails(total)}</td>
      <td><strong>${total.qty}</strong></td>
      <td>${total.orders}</td>
      <td class="${total.stock < total.qty && 'error'}">${total.stock}</td>
    </tr>`;
  return html`<div class="card">
    <table class="figures">
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      ${[...groupBy(totals, ({ category }) => category)].map(
        ([category, group]) =>
          html`<tbody>
            <tr>
              <th scope="rowgroup" colspan="${headings.length}"><bdi>${category}</bdi></th>
            </tr>
            ${group.map(row)}
          </tbody>`,
      )}
    </table>
  </div>`;
}

export const totalsPage: DeskPage = {
  path: '/desk/stores/:storeId/totals',
  needs: 'GET /staff/stores/:id/pick-totals',
  async show(visit) {
    const { t, call, param, query } = visit;
    const periods = await periodsToPick(visit);
    const asked = query.period ?? today(visit);
    const period = periods.find(({ key }) => key === asked) ?? periods[0];
    if (!period)
      return { title: t('desk:totals.title'), body: html`<p class="card muted">${t('desk:totals.empty')}</p>` };
    const { items } = await call('GET /staff/stores/:id/pick-totals', {
      params: { id: param('storeId') },
      query: period.query,
    });
    const when = [...new Set([dayText(visit, period.query.day), period.label])].join(', ');
    const body = [
      html`<p>${t('desk:totals.lead')}</p>`,
      filters(
        visit,
        'period',
        period.key,
        periods
          .filter(({ query }) => !query.slotStart || query.day === period.query.day)
          .map(({ key, label }) => [key, label]),
      ),
      totalsTable(visit, items),
      html`<div class="pinned">${printButton(t('desk:frame.print'))}</div>`,
    ];
    return { title: t('desk:totals.for', { when }), body, assets: ['orders.css'] };
  },
};
