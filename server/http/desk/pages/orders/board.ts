import type { BoardOrder } from '../../../../../core/contract/staff-orders';
import { groupBy } from '../../../../../core/rules/group-by';
import { SEARCH_MAX_LENGTH } from '../../../../../core/rules/limits';
import { canPick, paymentAllowsMove } from '../../../../../core/rules/order-status';
import { readScannedCode } from '../../../../../core/rules/scanned-code';
import { stampOfOpenOrders } from '../../../../modules/orders/board';
import { type Html, type HtmlPart, html } from '../../../../text/html';
import { searchForm } from '../../forms';
import { livePart, liveStatus } from '../../live';
import { DESK_PATH, type DeskPage, type Visit } from '../../page';
import { link, table, tag } from '../../parts';
import { newStoreButton } from '../stores';
import { payCodeForm } from './handover';
import { boardUrl, orderUrl, paymentTag, slotText, statusTag } from './order-parts';

const STAGES = ['new', 'picking', 'ready', 'out', 'waiting'] as const;
type Stage = (typeof STAGES)[number];

/** "waiting" is for an order that staff cannot work on until its payment succeeds. */
export function stageOf(order: BoardOrder): Stage {
  if (order.status === 'ReadyForPickup') return 'ready';
  if (order.status === 'OutForDelivery') return 'out';
  if (!canPick(order) || !paymentAllowsMove(order, 'Confirmed')) return 'waiting';
  return order.status === 'Processing' ? 'new' : 'picking';
}

function orderRow(visit: Visit, order: BoardOrder, now: string): Html {
  const { t, time, money } = visit;
  const isLate = canPick(order) && (order.slot?.end ?? order.estimatedAt) < now;
  const cells = [
    html`<a href="${orderUrl(order.id)}">${order.number} <bdi>${order.shopperName}</bdi></a>`,
    [isLate && tag(t('desk:board.late'), 'caution'), ' ', time(order.estimatedAt, 'time')],
    t(`desk:orders.mode.${order.mode}`),
    [paymentTag(visit, order.paymentState), ' ', money(order.finalTotal)],
  ].map((cell) => html`<td>${cell}</td>`);
  return html`<tr id="order-${order.number}">
    ${cells}
  </tr>`;
}

function stageCard(visit: Visit, stage: Stage, orders: BoardOrder[]): Html {
  const { t, time, ctx } = visit;
  const now = ctx.clock.now().toISOString();
  const headings = [t('desk:board.order'), t('desk:orders.due'), t('desk:board.handover'), t('desk:orders.total')];
  const groups = groupBy(orders, ({ slot, estimatedAt }) => (slot ? slotText(visit, slot) : time(estimatedAt, 'date')));
  return html`<section class="card" id="${stage}" aria-labelledby="${stage}-heading">
    <h2 id="${stage}-heading">${t(`desk:board.stage.${stage}`)}</h2>
    <table class="board">
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      ${[...groups].map(
        ([when, group]) =>
          html`<tbody>
            <tr>
              <th scope="rowgroup" colspan="${headings.length}">${when}</th>
            </tr>
            ${group.map((order) => orderRow(visit, order, now))}
          </tbody>`,
      )}
    </table>
  </section>`;
}

async function stages(visit: Visit): Promise<HtmlPart> {
  const { t, call, store } = visit;
  const { items } = await call('GET /staff/stores/:id/board', { params: { id: store!.id } });
  if (items.length === 0) return html`<p class="card muted">${t('desk:board.empty')}</p>`;
  const byStage = groupBy(items, stageOf);
  const filled = STAGES.filter((stage) => byStage.has(stage));
  const jumps = filled.map(
    (stage) =>
      html`<a href="#${stage}"><strong>${byStage.get(stage)!.length}</strong> ${t(`desk:board.stage.${stage}`)}</a>`,
  );
  return [
    html`<div class="chips counts">${jumps}</div>`,
    filled.map((stage) => stageCard(visit, stage, byStage.get(stage)!)),
  ];
}

async function matches(visit: Visit, q: string): Promise<HtmlPart> {
  const { t, call, time, money, store } = visit;
  if (readScannedCode(q).kind === 'payment')
    return html`<div class="card">${payCodeForm(visit, { code: q, action: boardUrl(visit, '/pay') })}</div>`;
  const { items } = await call('GET /staff/stores/:id/board', { params: { id: store!.id }, query: { q } });
  return table(
    items,
    [
      [t('desk:board.order'), ({ id, number, shopperName }) => link(orderUrl(id), `${number} ${shopperName}`)],
      [t('desk:board.status'), (order) => statusTag(visit, order)],
      [t('desk:orders.due'), ({ estimatedAt }) => time(estimatedAt)],
      [
        t('desk:orders.total'),
        ({ finalTotal, paymentState }) => [money(finalTotal), ' ', paymentTag(visit, paymentState)],
      ],
    ],
    t('desk:board.noMatch'),
  );
}

function tools(visit: Visit): Html {
  const { t } = visit;
  return html`<div class="actions no-print">
    ${link(boardUrl(visit, '/totals'), t('desk:totals.title'))}
    ${link(boardUrl(visit, '/pay'), t('desk:handover.title'))}
    <label class="tick" hidden><input type="checkbox" id="sound" />${t('desk:board.sound')}</label>
    <p class="notice" id="sound-blocked" hidden>${t('desk:board.soundBlocked')}</p>
  </div>`;
}

/** It holds the minute too, since an order becomes late with no change to it. */
async function stamp({ ctx, store }: Visit): Promise<string> {
  const minute = Math.floor(ctx.clock.now().getTime() / 60_000);
  return `${minute}-${store && (await stampOfOpenOrders(ctx.db, store.id))}`;
}

export const boardPage: DeskPage = {
  path: DESK_PATH,
  needs: 'GET /staff/stores/:id/board',
  tab: 'desk:board.title',
  stamp,
  async show(visit) {
    const { t, store, query } = visit;
    if (!store) {
      return {
        title: t('desk:store.welcome'),
        body: [html`<p class="card">${t('desk:store.none')}</p>`, newStoreButton(visit)],
      };
    }
    const title = t('desk:board.title');
    const search = searchForm(visit, t('desk:board.find'));
    const q = query.q?.trim().slice(0, SEARCH_MAX_LENGTH);
    if (q) return { title, body: [search, await matches(visit, q), link(boardUrl(visit), t('desk:board.back'))] };
    // The checks name the store, so that this tab keeps its own when another tab switches.
    const status = liveStatus(visit, await stamp(visit), boardUrl(visit));
    const paused = store.paused && html`<p class="notice">${t('desk:board.paused')}</p>`;
    const body = [status, paused, search, tools(visit), livePart('stages', await stages(visit))];
    return { title, body, assets: ['orders.css', 'live.js', 'board.js'] };
  },
};

/** Where the store switch leads. */
export const storeBoardPage: DeskPage = { ...boardPage, path: '/desk/stores/:storeId', tab: undefined };
