import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { sizes } from '@/theme';

export interface SheetPanelProps {
  /** The part that can be dragged. */
  top: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const CLOSING_DRAG = 96;

/** Slides up, and closes when dragged down. Reanimated skips both motions when the system asks for reduced motion. */
export function SheetPanel({ top, onClose, style, testID, children }: SheetPanelProps): ReactElement {
  const dragged = useSharedValue(0);
  const followFinger = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragged.set(withTiming(0));
      if (translationY > CLOSING_DRAG) onClose();
    });
  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View entering={SlideInDown} style={styles.shrink}>
        <Animated.View style={[style, followFinger]} testID={testID}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{top}</View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flexShrink: 1, width: '100%', maxWidth: sizes.readable },
  shrink: { flexShrink: 1 },
});
