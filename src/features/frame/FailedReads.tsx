import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { useAction } from '@/components/feedback/use-action';
import { retryFailedReads, useHasFailedReads } from '@/queries/failed-reads';
import { spacing } from '@/theme';

/** Screens go on showing saved data when a read fails. This says so, and offers another try, on all of them. */
export function FailedReads(): ReactElement | null {
  const { t } = useTranslation();
  const { run, busy } = useAction(retryFailedReads);
  if (!useHasFailedReads()) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone="caution"
        message={t('common.partlyLoaded')}
        action={{ label: t('common.loadAgain'), onPress: () => run(), busy, testID: 'load-again' }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.sm } });
