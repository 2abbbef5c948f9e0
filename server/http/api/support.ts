import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { openTicket } from '../../flows/orders/open-ticket';
import { faqIn, privacyPolicyIn } from '../../modules/support/texts';
import { changeTicket, listTickets } from '../../modules/support/tickets';
import type { On } from './bind-route';

export function supportRoutes(on: On, ctx: Context): void {
  const { db, deployment } = ctx;
  on('GET /faq', ({ query }) => wholeList(faqIn(deployment, query.language)));
  on('GET /privacy', ({ query }) => privacyPolicyIn(deployment, query.language));
  on('GET /support/tickets', ({ userId, query }) => listTickets(db, { ...query, userId }));
  on('POST /support/tickets', ({ userId, body }) => openTicket(ctx, userId, body));
  on('GET /staff/tickets', ({ query }) => listTickets(db, query));
  on('POST /staff/tickets/:id/answer', ({ params, body }) =>
    changeTicket(db, params.id, { ...body, status: 'answered' }),
  );
  on('POST /staff/tickets/:id/close', ({ params }) => changeTicket(db, params.id, { status: 'closed' }));
}
