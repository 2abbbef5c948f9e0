import { CODE_LENGTH } from '@core/rules/limits';
import { useId, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { makeStyles } from '@/components/layout/use-theme';
import { radius, spacing } from '@/theme';
import { codeAfterEdit } from './typed-code';
import { Directed } from '@/components/layout/Directed';
import { useAutoFocus } from '@/components/forms/use-auto-focus';
import { FieldError } from '@/components/forms/FieldError';
import { Text } from '@/components/content/Text';

interface DigitBoxesProps {
  label: string;
  value: string;
  onChange: (digits: string) => void;
  /** Runs once, as the last digit arrives. */
  onComplete: (digits: string) => void;
  error?: string;
  /** Draws dots, and keeps autofill away. */
  secret?: boolean;
  disabled?: boolean;
  testID: string;
}

const BOXES = Array.from({ length: CODE_LENGTH }, (_, index) => index);
const DOT = '•';

/** One real input lies unseen over six boxes, so that paste, autofill and screen readers meet a single field. */
export function DigitBoxes(props: DigitBoxesProps): ReactElement {
  const { label, value, onChange, onComplete, error, secret = false, disabled = false, testID } = props;
  const styles = useStyles();
  const errorId = useId();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const current = focused && !disabled ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  useAutoFocus(input, !disabled && value === '');

  function edit(text: string): void {
    const digits = codeAfterEdit(value, text);
    if (digits === value) return;
    onChange(digits);
    if (digits.length === CODE_LENGTH) onComplete(digits);
  }

  return (
    <View style={styles.field}>
      <Directed direction="ltr">
        <View aria-hidden style={styles.boxes} testID={`${testID}-boxes`}>
          {BOXES.map((index) => (
            <View key={index} style={[styles.box, index === current && styles.current, disabled && styles.disabled]}>
              <Text variant="title" align="center" maxFontSizeMultiplier={1.5}>
                {secret && value[index] ? DOT : value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          aria-describedby={error ? errorId : undefined}
          editable={!disabled}
          value={value}
          onChangeText={edit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete={secret ? 'off' : 'one-time-code'}
          autoCorrect={false}
          secureTextEntry={secret}
          // Hiding the caret would also take away Paste on Android.
          cursorColor="transparent"
          selectionColor="transparent"
          allowFontScaling={false}
          style={styles.input}
          testID={testID}
        />
      </Directed>
      {error ? <FieldError id={errorId} message={error} testID={`${testID}-error`} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 58,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.accentFill, boxShadow: `0 0 0 1.5px ${colors.accentFill}` },
  disabled: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    // iOS gives no touches, and so no Paste menu, to a view that is fully clear.
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    // Squeezes the unseen digits together, so that a tap on any box leaves the caret after the last.
    letterSpacing: -8,
  },
}));
