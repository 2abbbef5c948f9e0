import type { Received } from '../../../core/contract';
import type { Order } from '../../../core/contract/orders';
import { UNPAID_ORDERS_MAX } from '../../../core/rules/limits';
import { toCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { countUnpaidOrders, findOrder, toOrder } from '../../modules/orders/read-orders';
import { insertOrder } from '../../modules/orders/write-orders';
import { changeStock, readForSale } from '../../modules/catalogue/stock';
import { findStore } from '../../modules/catalogue/stores';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { found, Refusal } from '../../refusal';
import { payOnce } from '../payments/keyed-payment';
import { planHandover, priceBasket } from './price-basket';
import { billFor, startPayment } from '../payments/take-payment';

/** An unpaid order holds stock for nothing. */
async function refuseAnotherUnpaidOrder(tx: Db, userId: string): Promise<void> {
  if ((await countUnpaidOrders(tx, userId)) >= UNPAID_ORDERS_MAX) {
    throw new Refusal('too_many_unpaid', `${UNPAID_ORDERS_MAX} orders are unpaid already`, {
      limit: UNPAID_ORDERS_MAX,
    });
  }
}

export async function placeOrder(
  ctx: Context,
  request: KeyedRequest,
  basket: Received<'POST /orders', 'body'>,
): Promise<Order> {
  const { userId } = request;
  const store = found(await findStore(ctx.db, basket.storeId), 'store');
  const intent = { kind: 'order', details: basket } as const;
  const { resultId, started } = await payOnce(ctx, request, intent, async (tx, id, shopper) => {
    if (shopper.deletionRequestedAt) throw new Refusal('deletion_requested', 'This account is about to be deleted');
    if (basket.payment.method !== 'wallet') await refuseAnotherUnpaidOrder(tx, userId);
    const handover = await planHandover(tx, userId, basket, store);
    const { address, delivery } = handover;

    const products = await readForSale(
      tx,
      store.id,
      basket.lines.map((line) => line.productId),
      { lock: true },
    );
    const now = ctx.clock.now();
    const quote = priceBasket(basket, handover, products, now);
    const totalCents = toCents(quote.total);
    if (quote.changes.length > 0 || totalCents !== toCents(basket.expectedTotal)) {
      throw new Refusal('quote_changed', 'A price, the stock or the fee is not as the shopper saw it', { quote });
    }

    await changeStock(
      tx,
      quote.lines.map(({ productId, qty }) => ({ productId, delta: -qty })),
    );
    const bill = billFor({ id, userId, storeId: store.id, totalCents }, id);
    const { payment, charge } = await startPayment(tx, ctx, bill, basket.payment);
    const order = await insertOrder(tx, {
      id,
      userId,
      storeId: store.id,
      store: { name: store.name, line1: store.line1, city: store.city, postcode: store.postcode },
      mode: basket.mode,
      addressId: address?.id ?? null,
      address: address && {
        label: address.label,
        line1: address.line1,
        city: address.city,
        postcode: address.postcode,
        lat: address.lat,
        lng: address.lng,
      },
      distanceMetres: delivery?.metres ?? null,
      lines: quote.lines,
      subtotalCents: toCents(quote.subtotal),
      deliveryFeeCents: toCents(quote.deliveryFee),
      totalCents,
      paymentMethod: basket.payment.method,
      ...payment,
      estimatedAt: new Date(quote.estimatedAt),
      createdAt: now,
    });
    return { order, charge };
  });
  return toOrder(started && !started.charge ? started.order : await findOrder(ctx.db, resultId));
}
