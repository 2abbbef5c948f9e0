import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './use-announcement';
import { useTheme } from '@/components/layout/use-theme';
import { radius, spacing, type TagTone } from '@/theme';
import { Button, type Action } from '@/components/controls/Button';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';

export const NOTICE_LOOKS = {
  info: { tag: 'neutral', icon: 'information-circle' },
  good: { tag: 'finished', icon: 'checkmark-circle' },
  caution: { tag: 'pending', icon: 'warning' },
  danger: { tag: 'failed', icon: 'alert-circle' },
} as const satisfies Record<string, { tag: TagTone; icon: IconName }>;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof NOTICE_LOOKS;
  icon?: IconName;
  action?: Action;
  /** Whether screen readers say the notice when it appears. On by default for every tone but "info". */
  announced?: boolean;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = NOTICE_LOOKS[tone].icon,
  action,
  announced = tone !== 'info',
  testID,
}: NoticeProps): ReactElement {
  const { text: color, fill } = useTheme().tags[NOTICE_LOOKS[tone].tag];
  useAnnouncement(announced ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: fill }]} testID={testID}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.body}>
        <View role={announced ? 'alert' : undefined}>
          {title ? (
            <Text weight="heavy" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="secondary" weight={title ? 'regular' : 'bold'} style={{ color }}>
            {message}
          </Text>
        </View>
        {action && <Button variant="outlined" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.input,
  },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
});
