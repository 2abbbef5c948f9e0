import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/components/layout/use-reduced-motion';
import { spacing } from '@/theme';

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** Pulses its Skeletons together, and reads as one "Loading". */
export function SkeletonGroup({ style, testID, children }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const useNativeDriver = Platform.OS !== 'web';
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver, isInteraction: false });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [still, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md, opacity }, style]}
      testID={testID}
    >
      {children}
    </Animated.View>
  );
}
