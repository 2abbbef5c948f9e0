import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, spacing } from '@/theme';
import { Text } from './Text';

// Scanners expect dark on light, so a QR code ignores the theme.
const INK = '#000000';
const PAPER = '#ffffff';

interface QrPictureProps {
  text: string;
  /** Read by screen readers in place of the picture. */
  label: string;
  /** What to type where there is no scanner. */
  caption?: string;
  testID: string;
}

export function QrPicture({ text, label, caption, testID }: QrPictureProps): ReactElement {
  return (
    <View style={styles.column}>
      <View accessible role="img" aria-label={label} style={styles.paper} testID={testID}>
        <QRCode value={text} size={200} color={INK} backgroundColor={PAPER} />
      </View>
      {caption ? (
        <Text variant="heading" align="center" testID={`${testID}-caption`}>{`\u2066${caption}\u2069`}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.md },
  paper: { padding: spacing.xl, borderRadius: radius.input, backgroundColor: PAPER },
});
