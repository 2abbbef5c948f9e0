import type { Address } from '../../../core/contract/addresses';
import type { Basket, OrderLine, Quote } from '../../../core/contract/orders';
import { type Delivery, planDelivery } from '../../../core/rules/delivery';
import { formatCents, lineTotalCents, toCents } from '../../../core/rules/money';
import { openingAt } from '../../../core/rules/opening-hours';
import { secondsAfter } from '../../adapters/clock';
import type { Context } from '../../context';
import type { Db } from '../../db/types';
import { findAddress } from '../../modules/addresses';
import { type ProductForSale, readForSale } from '../../modules/catalogue/stock';
import { findStore, type StoreRecord } from '../../modules/catalogue/stores';
import { found, invalid, Refusal } from '../../refusal';

/** Who hands the basket over, and where. */
interface Handover {
  store: StoreRecord;
  address: Address | null;
  delivery: Delivery | null;
}

export async function planHandover(db: Db, userId: string, basket: Basket, store: StoreRecord): Promise<Handover> {
  if (basket.mode === 'pickup') {
    if (!store.pickupEnabled) throw new Refusal('pickup_unavailable', 'This store does not offer pickup');
    return { store, address: null, delivery: null };
  }
  if (!basket.addressId) throw invalid({ addressId: 'required' });
  const address = found(await findAddress(db, userId, basket.addressId), 'address');
  const delivery = planDelivery(store, address);
  if (!delivery) throw new Refusal('outside_delivery_area', 'Outside delivery area; choose pickup');
  return { store, address, delivery };
}

function repriceLines(basket: Basket, products: ProductForSale[]): Pick<Quote, 'lines' | 'changes'> {
  const known = new Map(products.map((product) => [product.id, product]));
  const lines: OrderLine[] = [];
  const changes: Quote['changes'] = [];
  for (const productId of new Set(basket.lines.map((line) => line.productId))) {
    const { name, unit, thumbnailUrl, priceCents, stock, active } = found(
      known.get(productId),
      'product in this store',
    );
    const asked = basket.lines.filter((line) => line.productId === productId);
    const wanted = asked.reduce((sum, line) => sum + line.qty, 0);
    const qty = active ? Math.min(wanted, stock) : 0;
    if (qty < wanted) changes.push({ type: 'stock', productId, name, was: wanted, now: qty });
    if (qty === 0) continue;

    const costPrice = formatCents(priceCents);
    const stale = asked.find((line) => toCents(line.priceSnapshot) !== priceCents);
    if (stale)
      changes.push({ type: 'price', productId, name, was: formatCents(toCents(stale.priceSnapshot)), now: costPrice });
    lines.push({ productId, name, unit, thumbnailUrl, qty, unitPrice: costPrice });
  }
  return { lines, changes };
}

export function priceBasket(
  basket: Basket,
  { store, delivery }: Handover,
  products: ProductForSale[],
  now: Date,
): Quote {
  const { lines, changes } = repriceLines(basket, products);
  const subtotalCents = lines.reduce((sum, line) => sum + lineTotalCents(line.unitPrice, line.qty), 0);
  const feeCents = delivery?.feeCents ?? 0;
  const { opensAt } = openingAt(store.openHours, store.timeZone, now);
  return {
    lines,
    changes,
    subtotal: formatCents(subtotalCents),
    deliveryFee: formatCents(feeCents),
    total: formatCents(subtotalCents + feeCents),
    distanceKm: delivery && delivery.metres / 1000,
    opensAt: opensAt?.toISOString() ?? null,
    estimatedAt: secondsAfter(opensAt ?? now, (delivery?.minutes ?? store.prepMinutes) * 60).toISOString(),
  };
}

export async function quoteBasket(ctx: Context, userId: string, basket: Basket): Promise<Quote> {
  const store = found(await findStore(ctx.db, basket.storeId), 'store');
  const handover = await planHandover(ctx.db, userId, basket, store);
  const products = await readForSale(
    ctx.db,
    basket.storeId,
    basket.lines.map((line) => line.productId),
    { lock: false },
  );
  return priceBasket(basket, handover, products, ctx.clock.now());
}
