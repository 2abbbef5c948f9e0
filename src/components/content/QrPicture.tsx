import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as QrLibrary from 'react-native-qrcode-svg';
import { Skeleton } from '@/components/feedback/Skeleton';
import { radius, spacing } from '@/theme';
import { Text } from './Text';

// Scanners expect dark on light, so a QR code ignores the theme.
const INK = '#000000';
const PAPER = '#ffffff';

const SIZE = 200;
const RETRY_AFTER_MS = 2000;

/** Imported the usual way, the drawing libraries would be part of what every first visit on the web waits for. */
function useQrLibrary(): typeof QrLibrary | undefined {
  const [library, setLibrary] = useState<typeof QrLibrary>();
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    loadQrLibrary().then(setLibrary, () => setTimeout(() => setFailures(failures + 1), RETRY_AFTER_MS));
  }, [failures]);
  return library;
}

function loadQrLibrary(): Promise<typeof QrLibrary> {
  return import('react-native-qrcode-svg');
}

interface QrPictureProps {
  text: string;
  /** Read by screen readers in place of the picture. */
  label: string;
  /** What to type where there is no scanner. */
  caption?: string;
  testID: string;
}

export function QrPicture({ text, label, caption, testID }: QrPictureProps): ReactElement {
  const library = useQrLibrary();
  if (!library) return <Skeleton height={SIZE + 2 * spacing.xl} />;
  return (
    <View style={styles.column}>
      <View accessible role="img" aria-label={label} style={styles.paper} testID={testID}>
        <library.default value={text} size={SIZE} color={INK} backgroundColor={PAPER} />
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
