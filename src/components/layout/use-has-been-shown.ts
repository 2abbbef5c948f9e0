import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** False for something that was mounted in a covered screen, until that screen has focus. */
export function useHasBeenShown(): boolean {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown;
}
