import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** False while a screen only waits beneath the one that a link opened. */
export function useHasBeenShown(): boolean {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown;
}
