import { distanceMetres, type Position } from './distance';
import { divideHalfUp, type Money, toCents } from './money';

export interface DeliveryTerms extends Position {
  deliveryRadiusKm: number;
  baseFee: Money;
  perKmFee: Money;
  prepMinutes: number;
  minutesPerKm: number;
}

export interface Delivery {
  metres: number;
  feeCents: number;
  /** From the moment the store starts on the order. */
  minutes: number;
}

/** What delivery from a store costs and takes, or null beyond its radius. Exactly on the radius is inside. */
export function planDelivery(store: DeliveryTerms, destination: Position): Delivery | null {
  const metres = distanceMetres(store, destination);
  if (metres > Math.round(store.deliveryRadiusKm * 1000)) return null;
  return {
    metres,
    feeCents: toCents(store.baseFee) + divideHalfUp(toCents(store.perKmFee) * metres, 1000),
    minutes: store.prepMinutes + Math.round((store.minutesPerKm * metres) / 1000),
  };
}
