import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { ErrorState } from './ErrorState';

/** Needs no server data and no navigator, since either may be what failed. */
export function CrashScreen({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={onRetry}
        testID="crash"
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flexGrow: 1, backgroundColor: colors.page },
}));
