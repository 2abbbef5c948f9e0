import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RuledForm } from './use-ruled-form';
import { spacing } from '@/theme';
import { Button, type ButtonProps } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  form: Pick<RuledForm<string>, 'submit' | 'busy' | 'failure'>;
  testID: string;
}

/** A form's submit button. An error that belongs to no single field is shown above it. */
export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactElement {
  return (
    <View style={styles.submit}>
      {form.failure ? <Notice tone="danger" message={form.failure} testID={`${button.testID}-failure`} /> : null}
      <Button onPress={form.submit} busy={form.busy} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({ submit: { gap: spacing.md, marginTop: spacing.xs } });
