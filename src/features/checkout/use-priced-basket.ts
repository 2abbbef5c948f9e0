import type { CartItem } from '@core/contract/cart';
import type { Slot, Store } from '@core/contract/catalogue';
import type { Basket, Quote } from '@core/contract/orders';
import type { Money } from '@core/rules/money';
import { hasTimeMoved, type PromisedTime } from '@core/rules/slots';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal } from '@/api/errors';
import { useQuote } from '@/queries/orders';
import { setCartLine } from '@/state/cart';
import { useChosenSlot } from './use-chosen-slot';
import type { Destination } from './use-destination';

interface PricedBasket {
  /** Null while a delivery has no address. */
  basket: Basket | null;
  query: UseQueryResult<Quote>;
  /** With the slot that the shopper chose in place of the first free one. */
  quote: Quote | undefined;
  /** The fee that the shopper saw earlier. It is set only if the fee has changed since. */
  oldFee: Money | undefined;
  /** The same for the time. */
  oldTime: PromisedTime | undefined;
  hasChanges: boolean;
  acceptChanges: () => void;
  chooseSlot: (slot: Slot) => void;
  /** Asks for a new quote after the server has refused the order. */
  requote: (refusal: unknown) => Promise<void>;
}

/** The cart as the server prices it today, with any changes that the shopper has yet to accept. */
export function usePricedBasket(store: Store, items: CartItem[], { mode, address }: Destination): PricedBasket {
  const lines = items.map(({ productId, qty, priceSnapshot }) => ({ productId, qty, priceSnapshot }));
  const basket = mode === 'pickup' || address ? { storeId: store.id, mode, addressId: address?.id, lines } : null;
  const place = address ? `${address.id} ${address.lat} ${address.lng}` : mode;
  const query = useQuote(basket, place);
  const { slot, isGone, choose } = useChosenSlot(store.id, mode, query);
  // The last quote stays on screen while the server is unreachable, but not once the server has refused the basket.
  const offered = isRefusal(query.error) ? undefined : query.data;
  const asChosen = offered?.slot && slot ? { ...offered, slot, estimatedAt: slot.start } : offered;
  const quote = isGone ? offered : asChosen;

  // A fee or time that changes because the shopper chose another address needs no acceptance.
  const [seen, setSeen] = useState<{ place: string; fee: Money; time: PromisedTime }>();
  const before = seen?.place === place ? seen : undefined;
  if (asChosen && !before) setSeen({ place, fee: asChosen.deliveryFee, time: asChosen });
  const oldFee = quote && before && before.fee !== quote.deliveryFee ? before.fee : undefined;
  const oldTime =
    quote && before && hasTimeMoved(before.time.estimatedAt, quote, store.timeZone) ? before.time : undefined;

  function chooseSlot(chosen: Slot): void {
    choose(chosen);
    if (before) setSeen({ ...before, time: { slot: chosen, estimatedAt: chosen.start } });
  }

  async function requote(refusal: unknown): Promise<void> {
    await query.refetch();
    if (isRefusal(refusal, 'slot_full')) choose(undefined);
  }

  function acceptChanges(): void {
    if (!quote) return;
    if (isGone) choose(undefined);
    setSeen({ place, fee: quote.deliveryFee, time: quote });
    for (const { productId, product } of items) {
      if (!quote.changes.some((change) => change.productId === productId)) continue;
      const line = quote.lines.find((priced) => priced.productId === productId);
      setCartLine(product, line?.qty ?? 0, line?.unitPrice);
    }
  }

  const hasChanges = Boolean(oldFee ?? oldTime ?? quote?.changes.length);
  return { basket, query, quote, oldFee, oldTime, hasChanges, acceptChanges, chooseSlot, requote };
}
