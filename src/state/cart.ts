import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface CartState {
  lines: { productId: string; qty: number }[];
}

export const useCart = create<CartState>()(
  persist((): CartState => ({ lines: [] }), {
    name: 'cart',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useCartCount(): number {
  return useCart((cart) => cart.lines.reduce((count, line) => count + line.qty, 0));
}
