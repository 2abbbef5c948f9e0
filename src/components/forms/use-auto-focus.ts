import { createContext, use, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** False inside a sheet whose window cannot raise the keyboard yet. */
export const CanRaiseKeyboard = createContext(true);

/** Use this in place of `autoFocus`, which on Android raises no keyboard inside a sheet that is still opening. */
export function useAutoFocus(input: RefObject<TextInput | null>, wanted: boolean): void {
  const canRaiseKeyboard = use(CanRaiseKeyboard);
  useEffect(() => {
    if (wanted && canRaiseKeyboard) input.current?.focus();
  }, [input, wanted, canRaiseKeyboard]);
}
