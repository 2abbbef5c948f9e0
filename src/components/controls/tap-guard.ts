// The second tap of a double tap lands on whatever the first one put under the finger. A control that pays or
// destroys is therefore disabled, and looks it, for a moment after it has come into reach.
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;

const useUncoverings = create<{ count: number }>(() => ({ count: 0 }));

/** Call it when a tap may have uncovered or moved controls that were already on the screen. */
export function restartTapGuards(): void {
  useUncoverings.setState(({ count }) => ({ count: count + 1 }));
}

/** True until the control has been in reach for longer than a double tap takes. */
export function useTapGuard(): boolean {
  const focused = useIsFocused();
  const uncovering = useUncoverings(({ count }) => count);
  const [waitedOut, setWaitedOut] = useState<number>();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => setWaitedOut(uncovering), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setWaitedOut(undefined);
    };
  }, [focused, uncovering]);
  return waitedOut !== uncovering;
}
