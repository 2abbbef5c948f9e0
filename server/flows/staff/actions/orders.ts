import { toOrder, toOrderPage } from '../../../modules/orders/present-order';
import { findOrder, listOrders } from '../../../modules/orders/read-orders';
import { moveOrder, recordTillPayment } from '../../orders/move-order';
import { orderInPath, type StaffActions } from '../action';

export const orderActions = {
  'GET /staff/orders': {
    role: 'picker',
    scope: 'ownStores',
    run: ({ db }, { query, storeIds }) => listOrders(db, { ...query, storeIds }).then(toOrderPage),
  },
  'GET /staff/orders/:id': {
    role: 'picker',
    scope: orderInPath,
    run: async ({ db }, { params }) => toOrder(await findOrder(db, params.id)),
  },
  'POST /staff/orders/:id/status': {
    role: 'picker',
    // Cancelling refunds the order.
    needsManager: ({ body }) => body.status === 'Cancelled',
    scope: orderInPath,
    logAs: 'orderMoved',
    logDetail: ({ body }) => body.status,
    run: (ctx, { params, body }) => moveOrder(ctx, params.id, body.status),
  },
  'POST /staff/orders/:id/till-payment': {
    role: 'picker',
    scope: orderInPath,
    logAs: 'tillPayment',
    run: (ctx, { params }) => recordTillPayment(ctx, params.id),
  },
} satisfies StaffActions;
