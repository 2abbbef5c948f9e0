import type { SupportTicket } from '../../../../core/contract/support';
import { type Html, html } from '../../../text/html';
import { button, form } from '../forms';
import type { DeskPage, Visit } from '../page';
import { card, emailLink, facts, filters, link, nextPage, phoneLink, table, tag } from '../parts';
import { billedLines, orderSums, orderTags, orderUrl } from './orders/order-parts';

const TICKETS_PATH = '/desk/tickets';
const STATUSES: SupportTicket['status'][] = ['open', 'answered', 'closed'];
const EXCERPT_LENGTH = 120;

function excerpt({ message }: SupportTicket): Html {
  const characters = [...message];
  return html`<bdi>${characters.slice(0, EXCERPT_LENGTH).join('')}${characters.length > EXCERPT_LENGTH && '…'}</bdi>`;
}

export const ticketsPage: DeskPage = {
  path: TICKETS_PATH,
  needs: 'GET /staff/tickets',
  tab: 'desk:tickets.title',
  async show(visit) {
    const { t, time, query } = visit;
    const status = STATUSES.find((known) => known === query.status) ?? 'open';
    const page = await visit.call('GET /staff/tickets', { query: { status, cursor: query.cursor } });
    const body = [
      filters(
        visit,
        'status',
        status,
        STATUSES.map((choice) => [choice, t(`desk:tickets.status.${choice}`)]),
      ),
      table(
        page.items,
        [
          [t('desk:tickets.subject'), ({ id, subject }) => link(`${TICKETS_PATH}/${id}`, subject)],
          [t('desk:tickets.message'), excerpt],
          [t('desk:tickets.written'), ({ createdAt }) => time(createdAt)],
        ],
        t('desk:tickets.empty'),
      ),
      nextPage(visit, page),
    ];
    return { title: t('desk:tickets.title'), body };
  },
};

async function orderCard(visit: Visit, id: string): Promise<Html> {
  const { t, call, time } = visit;
  const order = await call('GET /staff/orders/:id', { params: { id } });
  return card(t('desk:orders.number', { number: order.number }), [
    html`<p class="actions">${orderTags(visit, order)}</p>
      <p class="muted"><bdi>${order.store.name}</bdi> · ${time(order.createdAt)}</p>`,
    facts(billedLines(visit, order.lines)),
    orderSums(visit, order),
    link(orderUrl(id), t('desk:orders.open')),
  ]);
}

export const ticketPage: DeskPage = {
  path: `${TICKETS_PATH}/:id`,
  needs: 'GET /staff/tickets/:id',
  async show(visit) {
    const { t, time } = visit;
    const { shopper, status, orderId, ...ticket } = await visit.call('GET /staff/tickets/:id', {
      params: { id: visit.param('id') },
    });
    const question = card(
      shopper.name,
      html`<p class="actions muted">${tag(t(`desk:tickets.status.${status}`))} ${time(ticket.createdAt)}</p>
        <p class="lines" dir="auto">${ticket.message}</p>
        <p class="actions">${emailLink(shopper.email)} ${shopper.phone && phoneLink(shopper.phone)}</p>`,
    );
    const answering = form(
      visit,
      { name: 'answer', values: { answer: ticket.answer }, class: 'card' },
      ({ textArea }) => [
        textArea('answer', t('desk:tickets.answer'), { hint: ticket.answer && t('desk:tickets.replaces') }),
        button(t('desk:tickets.send')),
      ],
    );
    const closing =
      status !== 'closed' && form(visit, { name: 'close' }, () => button(t('desk:tickets.close'), { look: 'quiet' }));
    const order = orderId && (await orderCard(visit, orderId));
    return { title: ticket.subject, body: [html`<div class="columns">${question}${order}</div>`, answering, closing] };
  },
  forms: {
    async answer({ call, param }, typed) {
      await call('POST /staff/tickets/:id/answer', {
        params: { id: param('id') },
        body: { answer: typed.text('answer') },
      });
      return { goTo: TICKETS_PATH, notice: 'desk:tickets.answered' };
    },
    async close({ call, param }) {
      await call('POST /staff/tickets/:id/close', { params: { id: param('id') } });
      return { goTo: TICKETS_PATH, notice: 'desk:tickets.closed' };
    },
  },
};
