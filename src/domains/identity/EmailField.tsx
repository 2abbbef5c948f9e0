import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFieldState, type RuledForm } from '@/components/forms/use-ruled-form';
import { spacing } from '@/theme';
import { likelyEmail } from './likely-email';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/forms/FormField';

interface EmailFieldProps<Name extends string> {
  form: RuledForm<Name>;
  name: NoInfer<Name>;
  next?: NoInfer<Name>;
  label?: string;
  testID: string;
}

/** An e-mail address, with a one-tap correction for a likely typo such as gmial.com. */
export function EmailField<Name extends string>({ label, ...field }: EmailFieldProps<Name>): ReactElement {
  const { t } = useTranslation();
  const { form, name, testID } = field;
  const typed = useFieldState(form, name).text;
  // Half an address looks like a typo too, so only one that the shopper has left is judged.
  const [finished, setFinished] = useState('');
  const suggestion = finished === typed ? likelyEmail(typed) : undefined;
  return (
    <View style={styles.field}>
      <FormField
        {...field}
        label={label ?? t('auth.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        leftToRight
        onBlur={() => setFinished(typed)}
      />
      {suggestion && (
        <Button
          variant="quiet"
          size="small"
          icon="sparkles-outline"
          label={t('auth.didYouMean', { email: suggestion })}
          onPress={() => form.fill(name, suggestion)}
          style={styles.suggestion}
          testID={`${testID}-suggestion`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm }, suggestion: { alignSelf: 'flex-start' } });
