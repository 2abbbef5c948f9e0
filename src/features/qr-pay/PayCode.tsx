import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { useSecondsUntil } from '@/components/feedback/use-seconds-until';
import { radius, spacing } from '@/theme';
import { asClock } from '@/domains/formats/as-clock';

// Scanners expect dark on light, so the code ignores the theme.
const INK = '#000000';
const PAPER = '#ffffff';

interface PayCodeProps {
  text: string;
  expiresAtMs: number;
  onExpired: () => void;
}

export function PayCode({ text, expiresAtMs, onExpired }: PayCodeProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(expiresAtMs);
  useEffect(() => {
    if (seconds === 0) onExpired();
  }, [seconds, onExpired]);

  return (
    <View style={styles.column}>
      <View accessible role="img" aria-label={t('wallet.qr.code')} style={styles.paper} testID="pay-code">
        <QRCode value={text} size={200} color={INK} backgroundColor={PAPER} />
      </View>
      <Tag tone="pending" label={t('wallet.qr.timeLeft', { time: asClock(seconds) })} style={styles.tag} />
      <Text tone="muted" align="center">
        {t('wallet.qr.lead')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  paper: { padding: spacing.xl, borderRadius: radius.input, backgroundColor: PAPER },
  tag: { alignSelf: 'center' },
});
