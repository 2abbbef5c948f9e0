import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** False until the screen has had focus. A link to another screen mounts this one hidden beneath it. */
export function useHasBeenShown(): boolean {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown;
}
