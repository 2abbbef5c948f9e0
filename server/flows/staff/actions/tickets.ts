import type { Db } from '../../../db/types';
import { readShopper } from '../../../modules/accounts';
import { changeTicket, listTickets, readTicket } from '../../../modules/support/tickets';
import { answerTicket } from '../../orders/tickets';
import { orderTarget, type StaffActions, type Target } from '../action';

/** A ticket belongs to the store of its order. One with no order is for managers of all stores. */
async function ticketInPath(db: Db, { params }: { params: { id: string } }): Promise<Target> {
  const { orderId, userId } = await readTicket(db, params.id);
  return { ...(orderId ? await orderTarget(db, orderId) : { storeId: null }), kind: 'ticket', userId };
}

export const ticketActions = {
  'GET /staff/tickets': {
    role: 'manager',
    scope: 'ownStores',
    run: ({ db }, { query, storeIds }) => listTickets(db, { ...query, storeIds }),
  },
  'GET /staff/tickets/:id': {
    role: 'manager',
    scope: ticketInPath,
    async run({ db }, { params }) {
      const ticket = await readTicket(db, params.id);
      const { name, email, phone } = await readShopper(db, ticket.userId);
      return { ...ticket, shopper: { name, email, phone } };
    },
  },
  'POST /staff/tickets/:id/answer': {
    role: 'manager',
    scope: ticketInPath,
    logAs: 'ticketAnswered',
    run: (ctx, { params, body }) => answerTicket(ctx, params.id, body.answer),
  },
  'POST /staff/tickets/:id/close': {
    role: 'manager',
    scope: ticketInPath,
    logAs: 'ticketClosed',
    run: ({ db }, { params }) => changeTicket(db, params.id, { status: 'closed' }),
  },
} satisfies StaffActions;
