import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CanRaiseKeyboard } from '@/components/forms/use-auto-focus';
import { restartTapGuards, useTapGuard } from '@/components/controls/tap-guard';
import { useDirection } from '@/i18n/use-language';
import { makeStyles } from './use-theme';
import { spacing } from '@/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Directed } from './Directed';

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Android shows a modal's window first, and lets it take the keyboard a moment later. */
const WINDOW_FOCUS_MS = 150;

/** The scrim under sheets and dialogs. It holds focus, and closes on a tap, Back or Escape. */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const direction = useDirection();
  const { top, left, right } = useSafeAreaInsets();
  const clearOfNotch = { paddingTop: top + spacing.xl, paddingHorizontal: Math.max(left, right) };
  const [canRaiseKeyboard, setCanRaiseKeyboard] = useState(Platform.OS !== 'android');
  // The scrim covers the button that opened it, so the second tap of a double tap would close it again.
  const tooSoon = useTapGuard();
  // Closing uncovers the screen's own buttons.
  useLayoutEffect(() => restartTapGuards, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
      onShow={() => setTimeout(() => setCanRaiseKeyboard(true), WINDOW_FOCUS_MS)}
    >
      <Directed direction={direction} style={styles.scrim} onAccessibilityEscape={onClose}>
        <AboveKeyboard style={styles.fill}>
          <View style={[styles.stage, clearOfNotch, { justifyContent: placement }]}>
            <CanRaiseKeyboard value={canRaiseKeyboard}>{children}</CanRaiseKeyboard>
            <Pressable aria-hidden tabIndex={-1} disabled={tooSoon} onPress={onClose} style={styles.outside} />
          </View>
        </AboveKeyboard>
      </Directed>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  stage: { flex: 1, alignItems: 'center' },
  outside: { ...StyleSheet.absoluteFill, zIndex: -1 },
}));
