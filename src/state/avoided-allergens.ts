// This is health data. It stays on the device, is never sent to the server, and is erased at sign-out.
import { type Allergen, ALLERGENS } from '@core/rules/allergens';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onStoredElsewhere } from '@/platform/other-tabs';
import { onWipe } from './device-storage';

const STORAGE_KEY = 'avoided-allergens';

const useStored = create<{ allergens: Allergen[] }>()(
  persist(() => ({ allergens: [] as Allergen[] }), {
    name: STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAvoidedAllergens(): Allergen[] {
  return useStored((stored) => stored.allergens);
}

export function setAvoided(allergen: Allergen, avoided: boolean): void {
  useStored.setState(({ allergens }) => ({
    allergens: ALLERGENS.filter((each) => (each === allergen ? avoided : allergens.includes(each))),
  }));
}

onWipe(() => useStored.setState({ allergens: [] }));
onStoredElsewhere(STORAGE_KEY, () => void useStored.persist.rehydrate());
