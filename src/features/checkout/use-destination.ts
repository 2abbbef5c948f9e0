import type { Address } from '@core/contract/addresses';
import type { Store } from '@core/contract/catalogue';
import { delivers } from '@core/rules/delivery';
import type { OrderMode } from '@core/rules/order-status';
import { useState } from 'react';

export interface Destination {
  mode: OrderMode;
  setMode: (mode: OrderMode) => void;
  /** Set only for a delivery. */
  address: Address | undefined;
  /** The label of the address that was chosen, if it has since been removed. */
  removedLabel: string | undefined;
  chooseAddress: (id: string) => void;
}

/** Starts on delivery to the default address, or on pickup when there is none. An address just added is chosen. */
export function useDestination(store: Store, addresses: Address[]): Destination {
  const [wantedMode, setMode] = useState<OrderMode>(
    addresses.length === 0 && store.pickupEnabled ? 'pickup' : 'delivery',
  );
  const onlyMode = store.pickupEnabled ? 'pickup' : 'delivery';
  const mode = store.pickupEnabled && delivers(store) ? wantedMode : onlyMode;
  const [choice, setChoice] = useState<{ id?: string; among: Address[] }>({ among: addresses });
  const added = addresses.find(({ id }) => !choice.among.some((known) => known.id === id));
  const address = added ?? addresses.find(({ id }) => id === choice.id) ?? addresses.find(({ isDefault }) => isDefault);
  if (added) setChoice({ id: added.id, among: addresses });
  const chosen = choice.among.find(({ id, isDefault }) => (choice.id ? id === choice.id : isDefault));
  const removed = mode === 'delivery' && !addresses.some(({ id }) => id === chosen?.id);
  return {
    mode,
    setMode,
    address: mode === 'delivery' ? address : undefined,
    removedLabel: removed ? chosen?.label : undefined,
    chooseAddress: (id) => setChoice({ id, among: addresses }),
  };
}
