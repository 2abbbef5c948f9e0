import { toCents } from '../../../../../core/rules/money';
import { canPick, STAFF_CLOSING_REASONS } from '../../../../../core/rules/order-status';
import { html } from '../../../../text/html';
import { button, form } from '../../forms';
import type { DeskPage } from '../../page';
import { backToOrder, ORDER_PATH, orderParams, orderUrl, readOrder } from './order-parts';

type Reason = (typeof STAFF_CLOSING_REASONS)[number];

const NOT_FOR_MODE = { pickup: 'undeliverable', delivery: 'not_collected' };

export const closePage: DeskPage = {
  path: `${ORDER_PATH}/close`,
  needs: 'POST /staff/orders/:id/close',
  async show(visit) {
    const { t, money } = visit;
    const order = await readOrder(visit);
    const reasons = STAFF_CLOSING_REASONS.filter((reason) => reason !== NOT_FOR_MODE[order.mode]);
    const choices = reasons.map((reason) => [reason, t(`desk:log.values.${reason}`)] as const);
    const closing = form(
      visit,
      { name: 'close', values: { refund: true, restock: true }, class: 'card' },
      ({ group, checkbox }) => [
        group('radio', 'reason', t('desk:afterwards.reason'), choices, { whenInvalid: t('desk:problems.choose') }),
        toCents(order.refundable) > 0 && [
          checkbox('refund', t('desk:afterwards.giveBack', { amount: money(order.refundable) })),
          html`<p class="hint">${t('desk:afterwards.giveBackHint')}</p>`,
        ],
        !canPick(order) && html`<div class="field">${checkbox('restock', t('desk:afterwards.restock'))}</div>`,
        button(t('desk:afterwards.closeConfirm'), { look: 'danger' }),
      ],
    );
    return {
      title: t('desk:afterwards.closeTitle', { number: order.number }),
      body: [html`<p>${t('desk:afterwards.closeLead')}</p>`, closing, backToOrder(visit)],
    };
  },
  forms: {
    async close(visit, { text, checked }) {
      const before = await readOrder(visit);
      const body = { reason: text('reason') as Reason, refund: checked('refund'), restock: checked('restock') };
      const { id, paidWith, refundable } = await visit.call('POST /staff/orders/:id/close', {
        params: orderParams(visit),
        body,
      });
      const isOwedAtTill = paidWith === 'till' && refundable !== before.refundable;
      return { goTo: orderUrl(id), notice: isOwedAtTill ? 'desk:afterwards.handBack' : 'desk:afterwards.closed' };
    },
  },
};
