import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDirection } from '@/i18n/use-language';
import { makeStyles } from './use-theme';
import { spacing } from '@/theme';
import { Directed } from './Directed';

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** The scrim under sheets and dialogs. It holds focus, and closes on a tap, Back or Escape. */
export function Overlay({ label, placement, onClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const direction = useDirection();
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Directed direction={direction} style={styles.scrim} onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.stage, { justifyContent: placement, paddingTop }]}>
            {children}
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
          </View>
        </KeyboardAvoidingView>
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
