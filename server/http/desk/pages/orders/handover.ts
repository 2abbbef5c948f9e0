// Taking payment at the counter or the door, and handing the order over.
import { renderSVG } from 'uqr';
import type { Reply } from '../../../../../core/contract';
import type { StaffOrder } from '../../../../../core/contract/staff-orders';
import { paymentCodeToType, paymentQrText } from '../../../../../core/rules/scanned-code';
import { findPayCode } from '../../../../flows/payments/pay-by-qr';
import { Refusal } from '../../../../refusal';
import { type Html, html } from '../../../../text/html';
import { askFirst, button, cameraButton, form } from '../../forms';
import { livePart, liveStatus } from '../../live';
import type { DeskPage, Outcome, Visit } from '../../page';
import { card } from '../../parts';
import type { Typed } from '../../typed';
import { boardUrl, orderParams, orderUrl } from './order-parts';

const REQUESTS_PATH = '/desk/requests';

export function payCodeForm(visit: Visit, { code, action }: { code?: string; action?: string } = {}): Html {
  const { t } = visit;
  return form(visit, { name: 'redeem', action, values: { code } }, ({ input }) => [
    input('code', t('desk:handover.payCode'), {
      hint: t('desk:handover.payCodeHint'),
      whenInvalid: t('desk:handover.payCodeInvalid'),
      attributes: html`data-scanner data-may-leave autocapitalize="characters" spellcheck="false"`,
    }),
    html`<div class="actions">${button(t('desk:handover.redeem'))}${cameraButton(visit)}</div>`,
  ]);
}

/** The three ways to pay at handover. */
export function paymentCard(visit: Visit, order: StaffOrder): Html {
  const { t, money } = visit;
  const amount = money(order.due);
  const request = form(visit, { name: 'request' }, () => button(t('desk:handover.showRequest'), { look: 'quiet' }));
  const till = form(visit, { name: 'till' }, () =>
    askFirst(
      t('desk:handover.till'),
      t('desk:handover.tillQuestion', { amount }),
      button(t('desk:handover.tillConfirm')),
    ),
  );
  return card(t('desk:handover.toPay', { amount }), [
    payCodeForm(visit),
    html`<div class="actions others">${request}${till}</div>`,
  ]);
}

export function completeForm(visit: Visit, { number, shopper }: StaffOrder): Html {
  const { t } = visit;
  const question = t('desk:handover.completeQuestion', { number, name: shopper?.name });
  return form(visit, { name: 'move', hidden: { status: 'Completed' } }, () =>
    askFirst(t('desk:handover.complete'), question, button(t('desk:handover.completeConfirm')), { isNext: true }),
  );
}

async function redeem(visit: Visit, typed: Typed): Promise<Outcome> {
  const { id, paymentState } = await visit.call('POST /staff/pay-codes/redeem', { body: { code: typed.text('code') } });
  return { goTo: orderUrl(id), notice: paymentState === 'paid' ? 'desk:handover.paid' : undefined };
}

/** The forms of `paymentCard`, for the order's page. */
export const paymentForms: DeskPage['forms'] = {
  async redeem(visit, typed) {
    // A shopper with two orders may show the other one's code, and the goods at hand would then leave unpaid.
    const code = typed.optional('code');
    if (code && (await findPayCode(visit.ctx.db, code)).orderId !== visit.param('orderId')) {
      throw new Refusal('not_payable', "The pay-code is another order's", { reason: 'other_order' });
    }
    return redeem(visit, typed);
  },
  async request({ call, param }) {
    const { reference } = await call('POST /staff/payment-requests', { body: { orderId: param('orderId') } });
    return { goTo: `${REQUESTS_PATH}/${reference}?order=${param('orderId')}` };
  },
  async till(visit) {
    await visit.call('POST /staff/orders/:id/till-payment', { params: orderParams(visit) });
    return { notice: 'desk:handover.paid' };
  },
};

/** For a pay-code whose order is not at hand, and for a sale with no order. */
export const payPage: DeskPage = {
  path: '/desk/stores/:storeId/pay',
  needs: 'POST /staff/payment-requests',
  show(visit) {
    const { t } = visit;
    const request = form(visit, { name: 'request' }, ({ input }) => [
      input('amount', t('desk:handover.amount'), { kind: 'amount' }),
      button(t('desk:handover.showRequest'), { look: 'quiet' }),
    ]);
    const cards = [
      card(t('desk:handover.forOrder'), payCodeForm(visit)),
      card(t('desk:handover.withoutOrder'), request),
    ];
    return { title: t('desk:handover.title'), body: html`<div class="columns">${cards}</div>` };
  },
  forms: {
    redeem,
    async request({ call, param }, typed) {
      const body = { storeId: param('storeId'), amount: typed.amount('amount') };
      const { reference } = await call('POST /staff/payment-requests', { body });
      return { goTo: `${REQUESTS_PATH}/${reference}` };
    },
  },
};

const readRequest = ({ call, param }: Visit): Promise<Reply<'GET /staff/payment-requests/:reference'>> =>
  call('GET /staff/payment-requests/:reference', { params: { reference: param('reference') } });

function requestQr({ t, param }: Visit): Html {
  const picture = renderSVG(paymentQrText(param('reference')), { border: 4 });
  return html`<img
      src="data:image/svg+xml,${encodeURIComponent(picture)}"
      width="280"
      height="280"
      alt="${t('desk:handover.qr')}"
    />
    <p class="hint">${t('desk:handover.orType')}</p>
    <p class="code-to-type" dir="ltr">${paymentCodeToType(param('reference'))}</p>`;
}

export const requestPage: DeskPage = {
  path: `${REQUESTS_PATH}/:reference`,
  needs: 'GET /staff/payment-requests/:reference',
  stamp: async (visit) => (await readRequest(visit)).state,
  async show(visit) {
    const { t, money, query } = visit;
    const { amount, state } = await readRequest(visit);
    const [url, label] = query.order
      ? [orderUrl(encodeURIComponent(query.order)), t('desk:orders.back')]
      : [boardUrl(visit), t('desk:board.back')];
    const content = html`<p class="notice ${state === 'paid' && 'good'}" role="status">
        ${t(`desk:handover.request.${state}`)}
      </p>
      ${state === 'open' && requestQr(visit)}
      <a class="button ${state !== 'paid' && 'quiet'}" href="${url}">${label}</a>`;
    return {
      title: t('desk:handover.requestFor', { amount: money(amount) }),
      body: [liveStatus(visit, state), livePart('request', content, 'card request')],
      assets: ['orders.css', 'live.js'],
    };
  },
};
