import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, sizes, type Tone } from '@/theme';
import { Icon, type IconName } from '@/components/content/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'filled' | 'quiet' | 'plain';
  tone?: Tone;
  disabled?: boolean;
  /** Set it on a button that destroys without asking, so that a double tap elsewhere cannot press it. */
  guarded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'raised',
  tone = variant === 'filled' ? 'onAccent' : 'text',
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.disc, styles[variant], style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.soft },
  filled: { backgroundColor: colors.accentFill },
  quiet: { backgroundColor: colors.well },
  plain: {},
}));
