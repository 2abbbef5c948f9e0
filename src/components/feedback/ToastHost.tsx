import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/controls/Button';
import { useReducedMotion } from '@/components/layout/use-reduced-motion';
import { makeStyles, useTheme } from '@/components/layout/use-theme';
import { hideToast, useToast, type Toast } from '@/state/toast';
import { radius, spacing } from '@/theme';
import { Notice, NOTICE_LOOKS } from './Notice';

/** Toasts appear below the header, so that they cover neither it nor the main button. */
const LEAST_HEADER_HEIGHT = 68;
const SHORTEST_STAY_MS = 3000;
const TIME_TO_ACT_MS = 5000;
const READING_MS_PER_CHARACTER = 70;

/** Shows the message given to showToast(). Taps pass through it, unless it has a button. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const headerBottom = useToast((state) => state.headerBottom);
  const top = Math.max(useSafeAreaInsets().top + LEAST_HEADER_HEIGHT, headerBottom || 0);
  const toast = useToast((state) => state.toast);
  if (!toast) return null;
  return (
    <View style={[styles.host, { top }, toast.action && styles.tappable]}>
      <ToastCard key={toast.id} toast={toast} />
    </View>
  );
}

function ToastCard({ toast: { text, tone, action } }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const { fill } = useTheme().tags[NOTICE_LOOKS[tone].tag];
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : spacing.md));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const drop = Animated.timing(translateY, { toValue: 0, duration: 180, useNativeDriver });
    drop.start();
    const stay = Math.max(SHORTEST_STAY_MS, text.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(hideToast, action ? stay + TIME_TO_ACT_MS : stay);
    return () => {
      drop.stop();
      clearTimeout(timer);
    };
  }, [text, action, translateY]);

  function act(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, { backgroundColor: fill, transform: [{ translateY }] }]}>
      <View style={styles.message}>
        <Notice announced message={text} tone={tone} testID="toast" />
      </View>
      {action && (
        <Button
          guarded
          variant="outlined"
          size="small"
          label={action.label}
          onPress={act}
          style={styles.action}
          testID="toast-action"
        />
      )}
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
  tappable: { pointerEvents: 'auto' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  action: { margin: spacing.sm, marginStart: 'auto' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.input,
    boxShadow: shadows.strong,
  },
}));
