import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onWipe } from './device-storage';

/** What the shopper has typed or pasted and has not put in the cart yet. */
export const useShoppingList = create<{ text: string }>()(
  persist(() => ({ text: '' }), { name: 'shopping-list', version: 1, storage: createJSONStorage(() => AsyncStorage) }),
);

export function setShoppingList(text: string): void {
  useShoppingList.setState({ text });
}

onWipe(() => setShoppingList(''));
