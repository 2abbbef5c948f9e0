import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/components/layout/use-reduced-motion';
import { makeStyles } from '@/components/layout/use-theme';
import { hideToast, useToast, type Toast } from '@/state/toast';
import { radius, spacing } from '@/theme';
import { Notice } from './Notice';

/** Toasts appear below the header, so that they cover neither it nor the main button. */
const HEADER_HEIGHT = 68;
const SHORTEST_STAY_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

/** Shows the message given to showToast(). Taps pass through it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  return (
    <View style={[styles.host, { top }]}>
      <ToastCard key={toast.id} toast={toast} />
    </View>
  );
}

function ToastCard({ toast: { text, tone } }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : -spacing.xxxl));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const drop = Animated.timing(translateY, { toValue: 0, duration: 180, useNativeDriver });
    drop.start();
    const stay = Math.max(SHORTEST_STAY_MS, text.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(hideToast, stay);
    return () => {
      drop.stop();
      clearTimeout(timer);
    };
  }, [text, translateY]);

  return (
    <Animated.View style={[styles.toast, { transform: [{ translateY }] }]}>
      <Notice announced message={text} tone={tone} testID="toast" />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  host: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: 480, borderRadius: radius.input, boxShadow: shadows.strong },
}));
