import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from './use-announcement';
import { makeStyles, useTheme } from '@/components/layout/use-theme';
import { spacing } from '@/theme';
import { Icon } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(t('common.offline'));
  return (
    <View role="status" style={styles.banner} testID="offline-banner">
      <Icon name="cloud-offline-outline" size={16} color={colors.card} />
      <Text variant="caption" weight="heavy" style={styles.words}>
        {t('common.offline')}
      </Text>
      <Text variant="caption" align="center" style={styles.words}>
        {t('common.offlineDetail')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.text,
  },
  words: { flexShrink: 1, color: colors.card },
}));
