import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { paymentCodeToType } from '@core/rules/scanned-code';
import { QrPicture } from '@/components/content/QrPicture';
import { usePayCodeState } from '@/queries/payments';
import { Tag } from '@/components/content/Tag';
import { Text } from '@/components/content/Text';
import { useSecondsUntil } from '@/components/feedback/use-seconds-until';
import { spacing } from '@/theme';
import { asClock } from '@/domains/formats/as-clock';

export interface ShownPayCode {
  reference: string;
  qr: string;
  expiresAtMs: number;
}

/** `onEnded` is told why the pay-code can no longer be used. */
export function PayCode({
  reference,
  qr,
  expiresAtMs,
  onEnded,
}: ShownPayCode & { onEnded: (reason: string) => void }): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(expiresAtMs);
  const { state, failure } = usePayCodeState(reference).data ?? {};
  useEffect(() => {
    if (failure) onEnded(t('wallet.qr.failed', { reason: t(`errors.refusal.${failure}`, { defaultValue: '' }) }));
    else if (seconds === 0 || state === 'expired') onEnded(t('wallet.qr.expired'));
  }, [seconds, state, failure, onEnded, t]);

  return (
    <View style={styles.column}>
      <QrPicture text={qr} caption={paymentCodeToType(reference)} label={t('wallet.qr.code')} testID="pay-code" />
      <Tag tone="pending" label={t('wallet.qr.timeLeft', { time: asClock(seconds) })} style={styles.tag} />
      <Text tone="muted" align="center">
        {t('wallet.qr.lead')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: spacing.md, marginTop: spacing.lg },
  tag: { alignSelf: 'center' },
});
