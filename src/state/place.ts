import type { Position } from '@core/rules/distance';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onWipe } from './device-storage';

export interface ShopperPlace extends Position {
  /** The city or postcode that was chosen. Null for the device's own position. */
  name: string | null;
}

interface PlaceState {
  place: ShopperPlace | null;
}

export const usePlace = create<PlaceState>()(
  persist((): PlaceState => ({ place: null }), {
    name: 'place',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPlace(place: ShopperPlace | null): void {
  usePlace.setState({ place });
}

onWipe(() => setPlace(null));
