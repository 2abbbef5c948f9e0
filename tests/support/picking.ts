import { reload, WALLET } from './money';
import { ok } from './shop';

/** Orders `[product, qty]` pairs of one store at today's total, from the wallet unless `payment` says otherwise. */
export async function orderLines(shopper, pairs, { payment = WALLET, ...changes } = {}) {
  const lines = pairs.map(([product, qty = 1]) => ({ productId: product.id, qty, priceSnapshot: product.costPrice }));
  const basket = { storeId: pairs[0][0].storeId, mode: 'pickup', lines, ...changes };
  const { total } = await ok(shopper.call('POST /orders/quote', { body: basket }));
  return ok(shopper.call('POST /orders', { body: { ...basket, expectedTotal: total, payment } }));
}

export const line = (product, qty, more = {}) => ({ productId: product.id, qty, ...more });

/** Sends a whole pick against the order's newest version. */
export async function pick(server, order, lines) {
  const { version } = await reload(server, order);
  return server.staff(`POST /staff/orders/${order.id}/pick`, { body: { version, lines } });
}

export const tick = (server, { id, version }, ...lines) =>
  server.staff(`POST /staff/orders/${id}/ticks`, { body: { version, lines } });
export const refund = (server, order, what, key = undefined) =>
  server.staff(`POST /staff/orders/${order.id}/refunds`, { key, body: { reason: 'Bruised', ...what } });
export const close = (server, order, choices = {}) =>
  server.staff(`POST /staff/orders/${order.id}/close`, {
    body: { reason: 'not_collected', refund: true, restock: true, ...choices },
  });

export const makeReady = (server, order) =>
  ok(server.moveOrder(order, order.mode === 'pickup' ? 'ReadyForPickup' : 'OutForDelivery'));
export const handOver = (server, order) =>
  makeReady(server, order).then(() => ok(server.moveOrder(order, 'Completed')));

export const receiptOf = (shopper, order) => ok(shopper.call(`GET /orders/${order.id}/receipt`));
export const reportOf = (server, store, from = '2020-01-01', to = '2099-12-31') =>
  ok(server.staff(`GET /staff/stores/${store.id}/report?from=${from}&to=${to}`));

/** `[on the shelf, held, what shoppers see]` */
export async function countsOf(server, product) {
  const { items } = await ok(server.staff(`GET /staff/stores/${product.storeId}/products`));
  const { stock, held } = items.find(({ id }) => id === product.id);
  return [stock, held, (await ok(server.call(`GET /products/${product.id}`))).stock];
}

export async function deleteAccount(shopper) {
  const body = { password: shopper.password, kind: 'biometric' };
  const { deviceSecret } = await ok(shopper.call('POST /account/device-secrets', { body }));
  await ok(shopper.call('DELETE /account', { body: { deviceSecret } }));
}
