import { ok } from './shop';

export const WALLET = { method: 'wallet' };
export const QR = { method: 'qr' };
export const byCard = (card) => ({ method: 'card', cardId: card.id });

export function basketOf(product, changes = {}) {
  const lines = [{ productId: product.id, qty: 1, priceSnapshot: product.costPrice }];
  return { storeId: product.storeId, mode: 'pickup', lines, ...changes };
}

export async function stockOf(server, product) {
  return (await ok(server.call(`GET /products/${product.id}`))).stock;
}
