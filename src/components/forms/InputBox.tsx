import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFont } from '@/components/content/use-font';
import { useDirection } from '@/i18n/use-language';
import { makeStyles, useTheme } from '@/components/layout/use-theme';
import { radius, sizes, spacing } from '@/theme';
import { useAutoFocus } from './use-auto-focus';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Keeps card numbers, phone numbers and e-mails left to right in a right-to-left language. */
  leftToRight?: boolean;
}

/** The outlined box that Field and SearchField share. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  leftToRight = false,
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const font = useFont('regular');
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);
  useAutoFocus(input, autoFocus);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        ref={input}
        aria-invalid={invalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          font,
          { textAlign },
          rest.multiline && styles.multiline,
          leftToRight && styles.leftToRight,
          style,
        ]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentFill, boxShadow: `0 0 0 1.5px ${colors.accentFill}` },
  invalid: { borderColor: colors.danger },
  leading: { paddingStart: spacing.md, marginEnd: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.lg,
    // Below 16, Safari zooms the page when the input takes focus.
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, paddingVertical: spacing.md, textAlignVertical: 'top' },
  leftToRight: { writingDirection: 'ltr' },
}));
