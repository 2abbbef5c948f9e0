import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/components/layout/use-large-text';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  testID?: string;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !stacked && styles.inRow]}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !stacked && styles.share, selected && styles.selected]}
            testID={testID && `${testID}-${option.value}`}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text weight="bold" tone={tone} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  inRow: { flexDirection: 'row' },
  // A long label takes room from a short one.
  share: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  track: {
    padding: spacing.xs,
    borderRadius: radius.card + spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
