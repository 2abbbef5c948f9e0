import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const SWIPE_DISTANCE = 60;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  zoomed: boolean;
  toggle: () => void;
}

function within(value: number, low: number, high: number): number {
  'worklet';
  return Math.max(low, Math.min(value, high));
}

/** Pinch, double-tap and drag for a picture. When it is not zoomed, a drag moves to the next or previous picture. */
export function useZoom({ width, height }: { width: number; height: number }, onSwipe: (step: number) => void): Zoom {
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Glides to a size and place, but never past the picture's edges. */
  const settle = (toScale: number, toX: number, toY: number): void => {
    'worklet';
    const slack = (toScale - 1) / 2;
    scale.set(withTiming(toScale));
    x.set(withTiming(within(toX, -width * slack, width * slack)));
    y.set(withTiming(within(toY, -height * slack, height * slack)));
    scheduleOnRN(setZoomed, toScale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const growth = within(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      // The point between the fingers stays where it is.
      x.set(x.get() * growth + (focalX - width / 2) * (1 - growth));
      y.set(y.get() * growth + (focalY - height / 2) * (1 - growth));
      scale.set(scale.get() * growth);
    })
    .onEnd(() => settle(scale.get(), x.get(), y.get()));

  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (scale.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }, finished) => {
      if (!finished) return;
      const swiped = scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (swiped) scheduleOnRN(onSwipe, -Math.sign(translationX));
      settle(scale.get(), x.get(), y.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd((tap, finished) => {
      if (!finished) return;
      const toScale = scale.get() > 1 ? 1 : TAP_SCALE;
      settle(toScale, (tap.x - width / 2) * (1 - toScale), (tap.y - height / 2) * (1 - toScale));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    style,
    zoomed,
    toggle: () => settle(zoomed ? 1 : TAP_SCALE, 0, 0),
  };
}
