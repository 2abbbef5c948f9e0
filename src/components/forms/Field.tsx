import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from '@/components/content/Text';

export interface FieldProps extends Omit<InputBoxProps, 'invalid' | 'style'> {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function Field({ label, hint, error, style, ...input }: FieldProps): ReactElement {
  const noteId = useId();
  const note = error || hint;
  return (
    <View style={[styles.field, style]}>
      <Text variant="secondary" weight="bold" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        invalid={Boolean(error)}
        {...input}
      />
      {error ? (
        <FieldError id={noteId} message={error} testID={input.testID && `${input.testID}-error`} />
      ) : hint ? (
        <Text id={noteId} variant="secondary" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
