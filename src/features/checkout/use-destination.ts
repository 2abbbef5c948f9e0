import type { Address } from '@core/contract/addresses';
import type { Store } from '@core/contract/catalogue';
import type { OrderMode } from '@core/rules/order-status';
import { useState } from 'react';

export interface Destination {
  mode: OrderMode;
  setMode: (mode: OrderMode) => void;
  /** Set only for a delivery. */
  address: Address | undefined;
  chooseAddress: (id: string) => void;
}

/** Starts on delivery to the default address, or on pickup when there is none. An address just added is chosen. */
export function useDestination(store: Store, addresses: Address[]): Destination {
  const [mode, setMode] = useState<OrderMode>(addresses.length === 0 && store.pickupEnabled ? 'pickup' : 'delivery');
  const [choice, setChoice] = useState<{ id?: string; among: Address[] }>({ among: addresses });
  const address =
    addresses.find(({ id }) => !choice.among.some((known) => known.id === id)) ??
    addresses.find(({ id }) => id === choice.id) ??
    addresses.find(({ isDefault }) => isDefault);
  if (addresses.length > choice.among.length) setChoice({ id: address?.id, among: addresses });
  return {
    mode,
    setMode,
    address: mode === 'delivery' ? address : undefined,
    chooseAddress: (id) => setChoice({ id, among: addresses }),
  };
}
