import { randomUUID } from 'node:crypto';
import { ok } from './shop';

/** Puts one of each product in the shopper's synced cart. */
export function fillCart(shopper, products) {
  const edits = products.map(({ id, costPrice }, index) => ({
    seq: index + 1,
    type: 'set',
    productId: id,
    qty: 1,
    priceSnapshot: costPrice,
  }));
  return ok(shopper.call('POST /cart/edits', { body: { deviceId: randomUUID(), edits } }));
}
