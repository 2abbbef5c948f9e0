import type { Slot } from '@core/contract/catalogue';
import type { Quote } from '@core/contract/orders';
import type { OrderMode } from '@core/rules/order-status';
import type { UseQueryResult } from '@tanstack/react-query';
import { amendDraft, draftAt, useCheckoutChoices } from '@/state/checkout-choices';

interface ChosenSlot {
  slot: Slot | undefined;
  /** The slot has passed or filled since it was chosen. */
  isGone: boolean;
  /** Undefined goes back to the first free slot. */
  choose: (slot: Slot | undefined) => void;
}

/** The slot that the shopper chose in place of the first free one. */
export function useChosenSlot(storeId: string, mode: OrderMode, quote: UseQueryResult<Quote>): ChosenSlot {
  const slots = useCheckoutChoices((choices) => draftAt(storeId, choices)?.slots);
  const chosen = slots?.[mode];
  const firstFree = quote.data?.slot;
  return {
    slot: chosen?.slot,
    // A quote from before the choice proves nothing: an earlier slot may have come free since.
    isGone: Boolean(chosen && firstFree && chosen.slot.start < firstFree.start && chosen.at < quote.dataUpdatedAt),
    choose: (slot) => amendDraft(storeId, { slots: { ...slots, [mode]: slot && { slot, at: Date.now() } } }),
  };
}
