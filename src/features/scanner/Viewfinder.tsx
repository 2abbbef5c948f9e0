import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/content/Text';
import { prepareBarcodeDecoder } from '@/platform/barcode-decoder';
import { radius, spacing, themes } from '@/theme';

const BARCODE_TYPES: BarcodeSettings = { barcodeTypes: ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'] };

export function Viewfinder({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const height = Math.max(160, Math.min(useWindowDimensions().height * 0.38, 420));
  const [status, setStatus] = useState<'preparing' | 'ready' | 'failed'>('preparing');

  useEffect(() => {
    prepareBarcodeDecoder().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, []);

  if (status === 'failed') return <Notice tone="caution" message={t('shop.scanner.cameraFailed')} />;
  return (
    <>
      <View style={[styles.frame, { height }]}>
        {/* The camera runs only while this screen is in front. */}
        {focused && status === 'ready' && (
          <CameraView
            facing="back"
            barcodeScannerSettings={BARCODE_TYPES}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
            testID="scanner-camera"
          />
        )}
        <View style={styles.target} />
      </View>
      <Text tone="muted" align="center">
        {t('shop.scanner.aim')}
      </Text>
    </>
  );
}

// These colours lie over the camera's picture, so they are the same in both themes.
const { page, text, scrim } = themes.dark.colors;

const styles = StyleSheet.create({
  frame: { padding: spacing.xxxl, borderRadius: radius.card, overflow: 'hidden', backgroundColor: page },
  target: { flex: 1, borderWidth: 3, borderColor: text, borderRadius: radius.input, boxShadow: `0 0 24px ${scrim}` },
});
