import type { Slot } from '@core/contract/catalogue';
import type { Order } from '@core/contract/orders';
import type { OrderMode } from '@core/rules/order-status';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onWipe } from './device-storage';

/** What was chosen for one store's next order. It outlives a trip back to the shelves, and goes with that order. */
interface Draft {
  storeId: string;
  note?: string;
  slots?: Partial<Record<OrderMode, { slot: Slot; at: number }>>;
}

/** What the next checkout starts from. */
interface CheckoutChoices {
  mode?: OrderMode;
  /** It holds only while the default address is still `insteadOf`, since a new default is a later choice. */
  address?: { id: string; insteadOf: string | undefined };
  /** "wallet", "qr", a card's id, or "card" for any saved card. */
  payment?: string;
  substitutes?: boolean;
  askedForPhone?: boolean;
  draft?: Draft;
}

const NONE: CheckoutChoices = {};

export const useCheckoutChoices = create<CheckoutChoices>()(
  persist(() => NONE, {
    name: 'checkout-choices',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function rememberChoices(choices: Partial<CheckoutChoices>): void {
  useCheckoutChoices.setState(choices);
}

/** Takes from an order whatever has not been chosen on this device, as on a new phone or after signing out. */
export function fillChoicesFrom({ mode, paymentMethod, substitutes }: Order): void {
  useCheckoutChoices.setState((chosen) => ({
    mode,
    payment: paymentMethod,
    substitutes,
    askedForPhone: mode === 'delivery',
    ...chosen,
  }));
}

export function draftAt(storeId: string, { draft }: CheckoutChoices): Draft | undefined {
  return draft?.storeId === storeId ? draft : undefined;
}

export function amendDraft(storeId: string, changes: Omit<Draft, 'storeId'>): void {
  useCheckoutChoices.setState((choices) => ({ draft: { ...draftAt(storeId, choices), ...changes, storeId } }));
}

export function wishesAt(storeId: string, choices: CheckoutChoices): { note: string; substitutes: boolean } {
  return { note: draftAt(storeId, choices)?.note ?? '', substitutes: choices.substitutes ?? false };
}

onWipe(() => useCheckoutChoices.setState(NONE, true));
