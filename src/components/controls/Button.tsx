import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/components/layout/use-theme';
import { radius, sizes, spacing, type Tone } from '@/theme';
import { Icon, type IconName } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  filled: 'onAccent',
  quiet: 'text',
  outlined: 'accent',
  text: 'accent',
  danger: 'onAccent',
  dangerText: 'danger',
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Set it on a button that pays or destroys, so that a double tap elsewhere cannot press it. `danger` implies it. */
  guarded?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** What an empty state or a notice needs to offer a button. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'testID'>;

export function Button({
  label,
  variant = 'filled',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      guarded={variant === 'danger'}
      disabled={disabled || busy}
      style={[styles.pill, styles[size], styles[variant], busy && styles.busy, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={size === 'small' ? 'secondary' : 'body'}
        weight="heavy"
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, minWidth: 0 },
  small: { minHeight: sizes.touch },
  medium: { minHeight: sizes.control },
  large: { minHeight: 52 },
  filled: { backgroundColor: colors.accentFill },
  quiet: { backgroundColor: colors.well },
  outlined: { borderWidth: 1.5, borderColor: colors.accent },
  text: { minHeight: sizes.touch },
  danger: { backgroundColor: colors.danger },
  dangerText: { minHeight: sizes.touch },
  busy: { opacity: 0.85 },
}));
