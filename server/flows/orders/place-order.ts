import type { Received } from '../../../core/contract';
import type { Address } from '../../../core/contract/addresses';
import type { Order } from '../../../core/contract/orders';
import { toCents } from '../../../core/rules/money';
import { hasTimeMoved } from '../../../core/rules/slots';
import type { Context } from '../../context';
import { findOrder, type OrderRow } from '../../modules/orders/read-orders';
import { toOrder, toSlot } from '../../modules/orders/present-order';
import { lockSlots } from '../../modules/orders/slot-places';
import { holdForSale } from '../../modules/catalogue/stock';
import type { KeyedRequest } from '../../modules/request-keys/request-keys';
import { Refusal } from '../../refusal';
import { payOnce } from '../payments/keyed-payment';
import { requireWithinLimits } from './order-limits';
import { readPlaces } from './basket-places';
import { planHandover, priceBasket, toQuote } from './price-basket';
import { startPayment } from '../payments/take-payment';
import { wakeJobsFor, recordNewOrder } from './record-order';
import { scheduleOrder } from './schedule-order';

export async function placeOrder(
  ctx: Context,
  request: KeyedRequest,
  basket: Received<'POST /orders', 'body'>,
): Promise<Order> {
  const { userId } = request;
  const places = await readPlaces(ctx.db, userId, basket);
  const { store } = places;
  const intent = { kind: 'order', details: basket } as const;
  const { resultId, started } = await payOnce(ctx, request, intent, async (tx, id, shopper) => {
    if (shopper.deletionRequestedAt) throw new Refusal('deletion_requested', 'This account is about to be deleted');
    const handover = planHandover(basket, places);

    const products = await holdForSale(tx, store.id, basket.lines);
    if (store.slots[basket.mode]) await lockSlots(tx, store.id, basket.mode);
    const now = ctx.clock.now();
    const schedule = await scheduleOrder(tx, basket, handover, now);
    const promised = { estimatedAt: schedule.estimatedAt.toISOString(), slot: toSlot(schedule) };
    const timeMoved = basket.expectedAt && hasTimeMoved(basket.expectedAt, promised, store.timeZone);
    const priced = priceBasket(basket, handover, products);
    const { changes, ...accepted } = priced;
    if (timeMoved || changes.length > 0 || accepted.totalCents !== toCents(basket.expectedTotal)) {
      const quote = toQuote(priced, schedule);
      throw new Refusal('quote_changed', 'A price, the stock, the fee or the time is not as the shopper saw it', {
        quote,
      });
    }
    const paymentMethod = basket.payment.method;
    await requireWithinLimits(tx, ctx, store, { id, userId, paymentMethod, finalTotalCents: accepted.totalCents });

    const bill = { id, userId, orderId: id, storeId: store.id, amountCents: accepted.totalCents };
    const { payment, charge } = await startPayment(tx, ctx, { purpose: 'order', ...bill }, basket.payment);
    const parties = { shopper, store };
    const order = await recordNewOrder(tx, ctx, parties, {
      id,
      userId,
      storeId: store.id,
      store: { name: store.name, line1: store.line1, city: store.city, postcode: store.postcode },
      mode: basket.mode,
      addressId: handover.address?.id ?? null,
      address: handover.address && copyOf(handover.address),
      note: basket.note || null,
      substitutes: basket.substitutes ?? false,
      feeVatRate: store.feeVatRate,
      depositVatRate: store.depositVatRate,
      paymentMethod,
      payments: payment ? [payment] : [],
      createdAt: now,
      estimatedAt: schedule.estimatedAt,
      slotStart: schedule.slotStart,
      slotEnd: schedule.slotEnd,
      ...accepted,
    });
    return { order, charge };
  });
  return toOrder(wakeJobsFor(ctx, started && !started.charge ? started.order : await findOrder(ctx.db, resultId)));
}

function copyOf({ label, line1, line2, city, postcode, note, lat, lng }: Address): OrderRow['address'] {
  return { label, line1, line2, city, postcode, note, lat, lng };
}
