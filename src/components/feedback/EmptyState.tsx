import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { Button, type Action } from '@/components/controls/Button';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  testID?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, testID, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state} testID={testID}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} tone="accent" />
      </View>
      <Text heading={2} variant="title" align="center" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
  words: { width: '100%', maxWidth: 360 },
  action: { minWidth: 180, marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
