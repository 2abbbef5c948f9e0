import { TEST_CARDS } from '../../server/adapters/test-processor/test-cards';
import { ok } from './shop';

export const WALLET = { method: 'wallet' };
export const QR = { method: 'qr' };
export const byCard = (card) => ({ method: 'card', cardId: card.id });

/** Saves the test card with this behaviour. */
export const testCard = (shopper, behaviour) => shopper.addCard(TEST_CARDS[behaviour].number);
export const topUp = (shopper, card, amount, key = undefined) =>
  shopper.call('POST /wallet/topup', { key, body: { amount, cardId: card.id } });
export const cancel = (shopper, order) => shopper.call(`POST /orders/${order.id}/cancel`);
export const retry = (shopper, order, payment, key = undefined) =>
  shopper.call(`POST /orders/${order.id}/pay`, { key, body: { payment } });
export const reload = (server, order) => ok(server.staff(`GET /staff/orders/${order.id}`));
export const timelineOf = (order) => order.events.map((event) => event.status);

export const askForPayment = (server, body) => ok(server.staff('POST /staff/payment-requests', { body }));
export const redeem = (server, code) => server.staff('POST /staff/pay-codes/redeem', { body: { code } });
export const makePayCode = (shopper, order, payment = WALLET) =>
  shopper.call(`POST /orders/${order.id}/pay-code`, { body: { payment, proof: { password: shopper.password } } });
export const payRequest = (shopper, { reference }, payment = WALLET, key = undefined) =>
  shopper.call(`POST /payment-requests/${reference}/pay`, {
    key,
    body: { payment, proof: { password: shopper.password } },
  });

export function basketOf(product, changes = {}) {
  const lines = [{ productId: product.id, qty: 1, priceSnapshot: product.costPrice }];
  return { storeId: product.storeId, mode: 'pickup', lines, ...changes };
}

export async function stockOf(server, product) {
  return (await ok(server.call(`GET /products/${product.id}`))).stock;
}

/** A shopper, and a product at 4.00 with 50 in stock. */
export async function shopperAndApples(server, balance = undefined) {
  const [ann, store] = await Promise.all([server.signUp({ balance }), server.openStore()]);
  return { ann, apples: store.products[0] };
}

/** The rules of `audit` that the books break. */
export async function brokenRules(server) {
  return (await ok(server.staff('GET /staff/audit'))).rules.filter(({ brokenBy }) => brokenBy.length > 0);
}
