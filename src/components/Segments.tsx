import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/hooks/use-theme';
import { radius, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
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
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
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
            style={[styles.segment, selected && styles.selected]}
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
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.card + spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.soft,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
