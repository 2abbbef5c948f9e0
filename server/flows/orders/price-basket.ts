import { type Basket, type Quote, quotedLine } from '../../../core/contract/orders';
import { type Delivery, planDelivery } from '../../../core/rules/delivery';
import { formatCents, toCents } from '../../../core/rules/money';
import type { Context } from '../../context';
import { type ProductForSale, readForSale } from '../../modules/catalogue/stock';
import { found, invalid, Refusal } from '../../refusal';
import { type Places, readPlaces } from './basket-places';
import { toOrderLine, toSlot } from '../../modules/orders/present-order';
import type { StoredLine } from '../../modules/orders/read-orders';
import { type Schedule, scheduleOrder } from './schedule-order';

/** Who hands the basket over, and where. */
interface Handover extends Places {
  delivery: Delivery | null;
}

export function planHandover(basket: Basket, { store, address }: Places): Handover {
  if (store.paused) throw new Refusal('store_paused', 'This store is not taking orders at the moment');
  if (basket.mode === 'pickup') {
    if (!store.pickupEnabled) throw new Refusal('pickup_unavailable', 'This store does not offer pickup');
    return { store, address: null, delivery: null };
  }
  if (!basket.addressId) throw invalid({ addressId: 'required' });
  const delivery = planDelivery(store, found(address ?? undefined, 'address'));
  if (!delivery) throw new Refusal('outside_delivery_area', 'Outside delivery area; choose pickup');
  return { store, address, delivery };
}

interface PricedBasket {
  lines: StoredLine[];
  changes: Quote['changes'];
  subtotalCents: number;
  deliveryFeeCents: number;
  totalCents: number;
  distanceMetres: number | null;
}

function repriceLines(basket: Basket, products: ProductForSale[]): Pick<PricedBasket, 'lines' | 'changes'> {
  const known = new Map(products.map((product) => [product.productId, product]));
  const lines: StoredLine[] = [];
  const changes: Quote['changes'] = [];
  for (const productId of new Set(basket.lines.map((line) => line.productId))) {
    const { active, available, ...product } = found(known.get(productId), 'product in this store');
    const { name, unitPriceCents } = product;
    const asked = basket.lines.filter((line) => line.productId === productId);
    const wanted = asked.reduce((sum, line) => sum + line.qty, 0);
    const qty = active ? Math.min(wanted, available) : 0;
    if (qty < wanted) changes.push({ type: 'stock', productId, name, was: wanted, now: qty });
    if (qty === 0) continue;

    const staleCents = asked.map((line) => toCents(line.priceSnapshot)).find((cents) => cents !== unitPriceCents);
    if (staleCents !== undefined) {
      changes.push({ type: 'price', productId, name, was: formatCents(staleCents), now: formatCents(unitPriceCents) });
    }
    lines.push({ qty, pickedQty: null, grams: null, substitute: null, pickedInVersion: 0, ...product });
  }
  return { lines, changes };
}

export function priceBasket(basket: Basket, { delivery }: Handover, products: ProductForSale[]): PricedBasket {
  const { lines, changes } = repriceLines(basket, products);
  const subtotalCents = lines.reduce((sum, line) => sum + line.unitPriceCents * line.qty, 0);
  const deliveryFeeCents = delivery?.feeCents ?? 0;
  return {
    lines,
    changes,
    subtotalCents,
    deliveryFeeCents,
    totalCents: subtotalCents + deliveryFeeCents,
    distanceMetres: delivery?.metres ?? null,
  };
}

export function toQuote(priced: PricedBasket, schedule: Schedule): Quote {
  return {
    // A quote also travels inside a refusal, which no contract cuts down to its fields.
    lines: priced.lines.map((line) => quotedLine.parse(toOrderLine(line))),
    changes: priced.changes,
    subtotal: formatCents(priced.subtotalCents),
    deliveryFee: formatCents(priced.deliveryFeeCents),
    total: formatCents(priced.totalCents),
    distanceKm: priced.distanceMetres === null ? null : priced.distanceMetres / 1000,
    slot: toSlot(schedule),
    opensAt: schedule.opensAt?.toISOString() ?? null,
    estimatedAt: schedule.estimatedAt.toISOString(),
  };
}

export async function quoteBasket(ctx: Context, userId: string, basket: Basket): Promise<Quote> {
  const [places, products] = await Promise.all([readPlaces(ctx.db, userId, basket), readForSale(ctx.db, basket)]);
  const handover = planHandover(basket, places);
  const schedule = await scheduleOrder(ctx.db, basket, handover, ctx.clock.now());
  return toQuote(priceBasket(basket, handover, products), schedule);
}
