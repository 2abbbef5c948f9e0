import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With this prop the chip is a radio button. Without it, the chip is a plain button. */
  selected?: boolean;
  icon?: IconName;
  testID?: string;
}

export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={styles.target}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="secondary" weight="bold" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
