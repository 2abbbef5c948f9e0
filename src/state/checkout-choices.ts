import type { Order } from '@core/contract/orders';
import type { OrderMode } from '@core/rules/order-status';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onWipe } from './device-storage';

/** What the next checkout starts from. */
interface CheckoutChoices {
  mode?: OrderMode;
  /** It holds only while the default address is still `insteadOf`, since a new default is a later choice. */
  address?: { id: string; insteadOf: string | undefined };
  /** "wallet", "qr", a card's id, or "card" for any saved card. */
  payment?: string;
  substitutes?: boolean;
  askedForPhone?: boolean;
  /** A note for one store. It outlives a trip back to the shelves, and goes with the order. */
  draft?: { storeId: string; note: string };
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

export function wishesAt(
  storeId: string,
  { draft, substitutes = false }: CheckoutChoices,
): { note: string; substitutes: boolean } {
  return { note: draft?.storeId === storeId ? draft.note : '', substitutes };
}

onWipe(() => useCheckoutChoices.setState(NONE, true));
