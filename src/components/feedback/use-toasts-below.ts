import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useToast } from '@/state/toast';

/** Props for a screen's header that keep toasts below it, however large text or the offline banner has moved its edge. */
export function useToastsBelow(
  focused: boolean,
  hasBanner: boolean,
): { ref: RefObject<View | null>; onLayout: () => void } {
  const ref = useRef<View>(null);
  const measure = useCallback(() => {
    if (focused)
      ref.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
        useToast.setState({ headerBottom: pageY + height }),
      );
  }, [focused]);
  useEffect(measure, [measure, hasBanner]);
  return { ref, onLayout: measure };
}
