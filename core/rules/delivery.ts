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

/** A radius of 0 is how a store says that it does not deliver. */
export function delivers(store: Pick<DeliveryTerms, 'deliveryRadiusKm'>): boolean {
  return store.deliveryRadiusKm > 0;
}

/** What delivery from a store costs and takes, or null beyond its radius. Exactly on the radius is inside. */
export function planDelivery(store: DeliveryTerms, destination: Position): Delivery | null {
  const metres = distanceMetres(store, destination);
  if (!delivers(store) || metres > Math.round(store.deliveryRadiusKm * 1000)) return null;
  return {
    metres,
    feeCents: toCents(store.baseFee) + divideHalfUp(toCents(store.perKmFee) * metres, 1000),
    minutes: store.prepMinutes + Math.round((store.minutesPerKm * metres) / 1000),
  };
}
