import type { Address } from '@core/contract/addresses';
import type { Store } from '@core/contract/catalogue';
import { delivers } from '@core/rules/delivery';
import type { OrderMode } from '@core/rules/order-status';
import { useState } from 'react';
import { rememberChoices, useCheckoutChoices } from '@/state/checkout-choices';

export interface Destination {
  mode: OrderMode;
  setMode: (mode: OrderMode) => void;
  /** Set only for a delivery. */
  address: Address | undefined;
  /** The label of the address that was chosen, if it has since been removed. */
  removedLabel: string | undefined;
  chooseAddress: (id: string) => void;
  /** Keeps the address for the next checkout. */
  remember: () => void;
}

/** Starts as the last checkout ended. At first that is delivery to the default address, or pickup when there is none. */
export function useDestination(store: Store, addresses: Address[]): Destination {
  const [firstMode] = useState<OrderMode>(addresses.length === 0 ? 'pickup' : 'delivery');
  const wantedMode = useCheckoutChoices((choices) => choices.mode) ?? firstMode;
  const last = useCheckoutChoices((choices) => choices.address);
  const defaultId = addresses.find(({ isDefault }) => isDefault)?.id;
  const lastId = addresses.find(({ id }) => id === last?.id && last.insteadOf === defaultId)?.id;
  const onlyMode = store.pickupEnabled ? 'pickup' : 'delivery';
  const mode = store.pickupEnabled && delivers(store) ? wantedMode : onlyMode;
  const [choice, setChoice] = useState<{ id?: string; among: Address[] }>({ id: lastId, among: addresses });
  // An address that has just been added is chosen.
  const added = addresses.find(({ id }) => !choice.among.some((known) => known.id === id));
  const address = added ?? addresses.find(({ id }) => id === choice.id) ?? addresses.find(({ isDefault }) => isDefault);
  if (added) setChoice({ id: added.id, among: addresses });
  const chosen = choice.among.find(({ id, isDefault }) => (choice.id ? id === choice.id : isDefault));
  const removed = mode === 'delivery' && !addresses.some(({ id }) => id === chosen?.id);
  const rememberAddress = (id: string): void => rememberChoices({ address: { id, insteadOf: defaultId } });
  return {
    mode,
    setMode: (next) => rememberChoices({ mode: next }),
    address: mode === 'delivery' ? address : undefined,
    removedLabel: removed ? chosen?.label : undefined,
    chooseAddress(id) {
      setChoice({ id, among: addresses });
      rememberAddress(id);
    },
    remember: () => address && rememberAddress(address.id),
  };
}
