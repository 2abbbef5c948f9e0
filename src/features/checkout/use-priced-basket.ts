import type { CartItem } from '@core/contract/cart';
import type { Basket, Quote } from '@core/contract/orders';
import type { Money } from '@core/rules/money';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useQuote } from '@/queries/orders';
import { setCartLine } from '@/state/cart';
import type { Destination } from './use-destination';

interface PricedBasket {
  /** Null while a delivery has no address. */
  basket: Basket | null;
  query: UseQueryResult<Quote>;
  /** The fee that the shopper saw earlier. It is set only if the fee has changed since. */
  oldFee: Money | undefined;
  hasChanges: boolean;
  acceptChanges: () => void;
}

/** The cart as the server prices it today, with any changes that the shopper has yet to accept. */
export function usePricedBasket(storeId: string, items: CartItem[], { mode, address }: Destination): PricedBasket {
  const lines = items.map(({ productId, qty, priceSnapshot }) => ({ productId, qty, priceSnapshot }));
  const basket = mode === 'pickup' || address ? { storeId, mode, addressId: address?.id, lines } : null;
  const place = address ? `${address.id} ${address.lat} ${address.lng}` : mode;
  const query = useQuote(basket, place);
  const quote = query.data;

  // A fee that changes because the shopper chose another address needs no acceptance.
  const [seen, setSeen] = useState<{ place: string; fee: Money }>();
  if (quote && seen?.place !== place) setSeen({ place, fee: quote.deliveryFee });
  const oldFee = quote && seen?.place === place && seen.fee !== quote.deliveryFee ? seen.fee : undefined;

  function acceptChanges(): void {
    if (!quote) return;
    setSeen({ place, fee: quote.deliveryFee });
    for (const { productId, product } of items) {
      if (!quote.changes.some((change) => change.productId === productId)) continue;
      const line = quote.lines.find((priced) => priced.productId === productId);
      setCartLine(product, line?.qty ?? 0, line?.unitPrice);
    }
  }

  return { basket, query, oldFee, hasChanges: oldFee !== undefined || Boolean(quote?.changes.length), acceptChanges };
}
