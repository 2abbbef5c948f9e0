import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';

export interface RowContentProps {
  label: string;
  /** A muted line under the label. */
  detail?: string;
  /** Muted text at the end of the label's line. */
  value?: string;
  icon?: IconName;
  danger?: boolean;
  children?: ReactNode;
}

/** The layout that Row, ChoiceRow and SwitchRow share. Children sit at its end. */
export function RowContent({ label, detail, value, icon, danger = false, children }: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text weight="bold" tone={danger ? 'danger' : 'text'} style={styles.shrink}>
            {label}
          </Text>
          {value ? (
            <Text tone="muted" style={styles.shrink}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
});
