import type { Context } from '../../context';
import { wholeList } from '../../db/paging';
import { openTicket } from '../../flows/orders/tickets';
import { faqIn, privacyPolicyIn } from '../../modules/support/texts';
import { listTickets } from '../../modules/support/tickets';
import type { On } from './bind-route';

export function supportRoutes(on: On, ctx: Context): void {
  const { db, deployment } = ctx;
  on('GET /faq', ({ query }) => wholeList(faqIn(deployment, query.language)));
  on('GET /privacy', ({ query }) => privacyPolicyIn(deployment, query.language));
  on('GET /support/tickets', ({ userId, query }) => listTickets(db, { ...query, userId }));
  on('POST /support/tickets', ({ userId, body }) => openTicket(ctx, userId, body));
}
