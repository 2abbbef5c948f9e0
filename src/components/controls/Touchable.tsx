import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '@/theme';
import { restartTapGuards, useTapGuard } from './tap-guard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** For a control that pays or destroys: the second tap of a double tap cannot press it. */
  guarded?: boolean;
  style?: StyleProp<ViewStyle>;
}

function GuardedTouchable({ disabled, onPress, ...rest }: TouchableProps): ReactElement {
  const tooSoon = useTapGuard();
  return (
    <Touchable
      disabled={disabled || tooSoon}
      onPress={(event) => {
        restartTapGuards();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

/** The base of all that can be tapped: a thumb-sized button that shows it was pressed. */
export function Touchable({ guarded, style, ...rest }: TouchableProps): ReactElement {
  if (guarded) return <GuardedTouchable style={style} {...rest} />;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, rest.disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
