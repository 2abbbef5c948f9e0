import { inShelfOrder } from '../../../modules/catalogue/shelf-places';
import { listOpenOrders } from '../../../modules/orders/open-orders';
import { findOrder, listOrders } from '../../../modules/orders/read-orders';
import { toReceipt } from '../../../modules/orders/receipt';
import { readBoard, readPickTotals } from '../../orders/board';
import { closeOrder } from '../../orders/end-order';
import { moveOrder, recordTillPayment } from '../../orders/move-order';
import { barShopper } from '../../orders/order-limits';
import { pickOrder, tickLines } from '../../orders/pick-order';
import { refundOrder } from '../../orders/refund-order';
import { reportSales } from '../../orders/report';
import { toStaffOrder, toStaffOrders } from '../../orders/staff-view';
import { orderInPath, type StaffActions, storeInPath } from '../action';

export const orderActions = {
  'GET /staff/orders': {
    role: 'picker',
    scope: 'ownStores',
    async run({ db }, { query, storeIds }) {
      const { items, nextCursor } = await listOrders(db, { ...query, storeIds });
      return { items: await toStaffOrders(db, items), nextCursor };
    },
  },
  'GET /staff/open-orders': {
    role: 'picker',
    scope: 'ownStores',
    run: ({ db }, { query, storeIds }) => listOpenOrders(db, { ...query, storeIds }),
  },
  'GET /staff/orders/:id': {
    role: 'picker',
    scope: orderInPath,
    run: async ({ db }, { params }) => toStaffOrder(db, await findOrder(db, params.id)),
  },
  'GET /staff/stores/:id/board': {
    role: 'picker',
    scope: storeInPath,
    run: ({ db }, { params, query }) => readBoard(db, params.id, query.q),
  },
  'GET /staff/stores/:id/pick-totals': {
    role: 'picker',
    scope: storeInPath,
    run: ({ db }, { params, query }) => readPickTotals(db, params.id, query),
  },
  'GET /staff/orders/:id/pick-list': {
    role: 'picker',
    scope: orderInPath,
    async run({ db }, { params }) {
      const order = await toStaffOrder(db, await findOrder(db, params.id));
      return { ...order, lines: await inShelfOrder(db, order.lines) };
    },
  },
  'GET /staff/orders/:id/receipt': {
    role: 'picker',
    scope: orderInPath,
    run: async ({ db }, { params }) => toReceipt(await findOrder(db, params.id)),
  },
  'POST /staff/orders/:id/status': {
    role: 'picker',
    // Cancelling refunds the order.
    needsManager: ({ body }) => body.status === 'Cancelled',
    scope: orderInPath,
    logAs: 'orderMoved',
    logDetail: ({ body }) => body.status,
    run: async (ctx, { params, body }) =>
      toStaffOrder(ctx.db, await moveOrder(ctx, params.id, body.status, body.version)),
  },
  'POST /staff/orders/:id/till-payment': {
    role: 'picker',
    scope: orderInPath,
    logAs: 'tillPayment',
    run: async (ctx, { params }) => toStaffOrder(ctx.db, await recordTillPayment(ctx, params.id)),
  },
  'POST /staff/orders/:id/pick': {
    role: 'picker',
    scope: orderInPath,
    logAs: 'orderPicked',
    run: async (ctx, { params, body }) => toStaffOrder(ctx.db, await pickOrder(ctx, params.id, body)),
  },
  'POST /staff/orders/:id/ticks': {
    role: 'picker',
    scope: orderInPath,
    logAs: 'linesPicked',
    run: async (ctx, { params, body }) => toStaffOrder(ctx.db, await tickLines(ctx, params.id, body)),
  },
  'POST /staff/orders/:id/refunds': {
    role: 'manager',
    scope: orderInPath,
    logAs: 'orderRefunded',
    logDetail: ({ body }) => body.amount,
    run: async (ctx, { params, body, idempotencyKey }) =>
      toStaffOrder(ctx.db, await refundOrder(ctx, params.id, idempotencyKey, body)),
  },
  'POST /staff/orders/:id/close': {
    role: 'manager',
    scope: orderInPath,
    logAs: 'orderClosed',
    logDetail: ({ body }) => body.reason,
    run: async (ctx, { params, body }) => toStaffOrder(ctx.db, await closeOrder(ctx, params.id, body)),
  },
  'POST /staff/orders/:id/bar-shopper': {
    role: 'manager',
    scope: orderInPath,
    logAs: 'shopperBarChanged',
    logDetail: ({ body }) => (body.barred ? 'barred' : 'lifted'),
    run: async (ctx, { params, body }) => toStaffOrder(ctx.db, await barShopper(ctx, params.id, body.barred)),
  },
  'GET /staff/stores/:id/report': {
    role: 'manager',
    scope: storeInPath,
    run: ({ db }, { params, query, storeIds }) => reportSales(db, params.id, query, !storeIds),
  },
} satisfies StaffActions;
