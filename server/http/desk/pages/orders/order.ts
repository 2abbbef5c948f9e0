// One order. The page leads with whatever comes next: picking, payment or handover.
import type { PickList, StaffOrder } from '../../../../../core/contract/staff-orders';
import {
  awaitsQrPayment,
  canCancel,
  canPick,
  isAtHandover,
  type OrderStatus,
  paymentAllowsMove,
} from '../../../../../core/rules/order-status';
import { type Html, type HtmlPart, html } from '../../../../text/html';
import { askFirst, button, form } from '../../forms';
import { livePart, liveStatus } from '../../live';
import type { DeskPage, Visit } from '../../page';
import { card, emailLink, facts, mapLink, phoneLink, printButton } from '../../parts';
import { completeForm, paymentCard, paymentForms } from './handover';
import {
  billedLines,
  boardUrl,
  ORDER_PATH,
  orderParams,
  orderSums,
  orderTags,
  orderUrl,
  readOrder,
  slotText,
} from './order-parts';
import { pickLines, readPickList, readyForm, scanForm, tickByScan, tickByTap } from './pick-list';
import { canRefund } from './refund';

type Step = 'pick' | 'pay' | 'handOver' | 'wait' | 'ended';

function nextStep(order: StaffOrder): Step {
  if (!order.current) return 'ended';
  if (canPick(order)) return paymentAllowsMove(order, 'Confirmed') ? 'pick' : 'wait';
  if (awaitsQrPayment(order)) return 'pay';
  return isAtHandover(order.status) && paymentAllowsMove(order, 'Completed') ? 'handOver' : 'wait';
}

const stampOf = ({ version, shopperBarred }: StaffOrder): string => `${version}-${shopperBarred}`;

function summary(visit: Visit, order: StaffOrder): Html {
  const { t, time } = visit;
  return html`<p class="actions">
    ${orderTags(visit, order)}
    <span>${t('desk:orders.dueAt', { when: order.slot ? slotText(visit, order.slot) : time(order.estimatedAt) })}</span>
  </p>`;
}

const note = (label: string, text?: string | null): HtmlPart =>
  text &&
  html`<div class="note">
    <span class="hint">${label}</span>
    <p class="lines" dir="auto">${text}</p>
  </div>`;

function contact({ t }: Visit, { shopper, address, shopperBarred }: StaffOrder): HtmlPart {
  const place = address && [address.line1, address.line2, `${address.postcode} ${address.city}`.trim()].filter(Boolean);
  return [
    place && html`<p><bdi>${place.join(', ')}</bdi></p>`,
    note(t('desk:orders.doorNote'), address?.note),
    html`<div class="actions">
      ${shopper && (shopper.phone ? phoneLink(shopper.phone) : emailLink(shopper.email))}
      ${address && html`<span class="no-print">${mapLink(address, t('desk:orders.map'))}</span>`}
    </div>`,
    shopperBarred && html`<p class="caution no-print">${t('desk:afterwards.isBarred')}</p>`,
  ];
}

/** While the order is picked, the contact details come after the lines, which then start on a phone's first screen. */
function shopperCard(visit: Visit, order: StaffOrder, step: Step): Html {
  const { t } = visit;
  const substitutes = t(order.substitutes ? 'desk:orders.substitutesWelcome' : 'desk:orders.noSubstitutes');
  return card(order.shopper?.name ?? t('desk:orders.deletedShopper'), [
    note(t('desk:orders.note'), order.note),
    step === 'pick' ? html`<p>${substitutes}</p>` : contact(visit, order),
  ]);
}

function work(visit: Visit, order: PickList, step: Step): HtmlPart {
  const { t } = visit;
  if (step === 'pick') return [scanForm(visit), pickLines(visit, order)];
  return [
    step === 'pay' && html`<div class="no-print">${paymentCard(visit, order)}</div>`,
    step === 'wait' && html`<p class="notice">${t('desk:handover.waiting')}</p>`,
    card(t('desk:orders.lines'), facts(billedLines(visit, order.lines))),
  ];
}

function otherActions(visit: Visit, order: StaffOrder): Html {
  const { t, may } = visit;
  const { id, current, status, shopper, shopperBarred } = order;
  const goTo = (page: string, label: string): Html =>
    html`<a class="button quiet" href="${orderUrl(id, page)}">${label}</a>`;
  const cancel = (): Html =>
    form(visit, { name: 'cancel' }, () =>
      askFirst(
        t('desk:afterwards.cancel'),
        t('desk:afterwards.cancelQuestion'),
        button(t('desk:afterwards.cancelConfirm'), { look: 'danger' }),
      ),
    );
  const bar = (): Html =>
    form(visit, { name: 'bar', hidden: { barred: shopperBarred ? '' : 'on' } }, () =>
      shopperBarred
        ? button(t('desk:afterwards.unbar'), { look: 'quiet' })
        : askFirst(
            t('desk:afterwards.bar'),
            t('desk:afterwards.barQuestion'),
            button(t('desk:afterwards.barConfirm'), { look: 'danger' }),
          ),
    );
  const forManagers = may('POST /staff/orders/:id/close') && [
    canRefund(order) && goTo('/refund', t('desk:afterwards.refund')),
    current && (canCancel(status) ? cancel() : goTo('/close', t('desk:afterwards.close'))),
    shopper && bar(),
  ];
  return html`<div class="actions others no-print">
    ${printButton(t('desk:frame.print'), 'quiet')} ${order.paidWith && goTo('/receipt', t('desk:receipt.title'))}
    ${forManagers}
  </div>`;
}

export const orderPage: DeskPage = {
  path: ORDER_PATH,
  needs: 'GET /staff/orders/:id/pick-list',
  stamp: async (visit) => stampOf(await readOrder(visit)),
  async show(visit) {
    const { t } = visit;
    const order = await readPickList(visit);
    const step = nextStep(order);
    const next = step === 'pick' ? readyForm(visit, order) : step === 'handOver' && completeForm(visit, order);
    // The ids name the step, so that a live update never turns an open question or a typed code into the next step's.
    const content = html`${summary(visit, order)}
      <div class="order">
        ${shopperCard(visit, order, step)}
        <div class="work" id="work-${step}">${work(visit, order, step)}</div>
        <div id="side-${order.status}">
          ${step === 'pick' && card(t('desk:orders.contact'), contact(visit, order))}
          ${card(t('desk:orders.money'), [orderSums(visit, order), otherActions(visit, order)])}
        </div>
      </div>
      ${next && html`<div class="pinned" id="next-${step}">${next}</div>`}`;
    return {
      title: t('desk:orders.number', { number: order.number }),
      body: [liveStatus(visit, stampOf(order), orderUrl(order.id)), livePart('order', content)],
      assets: ['orders.css', 'live.js'],
    };
  },
  forms: {
    tick: tickByTap,
    scan: tickByScan,
    ...paymentForms,
    async move(visit, { text, optional, number }) {
      const body = {
        status: text('status') as OrderStatus,
        version: optional('version') ? number('version') : undefined,
      };
      const { id, current } = await visit.call('POST /staff/orders/:id/status', { params: orderParams(visit), body });
      return current
        ? { goTo: orderUrl(id), notice: 'desk:picking.finished' }
        : { goTo: boardUrl(visit), notice: 'desk:handover.completed' };
    },
    async cancel(visit) {
      await visit.call('POST /staff/orders/:id/status', { params: orderParams(visit), body: { status: 'Cancelled' } });
      return { notice: 'desk:afterwards.cancelled' };
    },
    async bar(visit, { checked }) {
      await visit.call('POST /staff/orders/:id/bar-shopper', {
        params: orderParams(visit),
        body: { barred: checked('barred') },
      });
      return { notice: 'desk:frame.saved' };
    },
  },
};
