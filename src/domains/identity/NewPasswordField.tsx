import { readNewPassword } from '@core/rules/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/components/feedback/use-announcement';
import { useFieldState, type RuledForm } from '@/components/forms/use-ruled-form';
import { spacing } from '@/theme';
import { FormField } from '@/components/forms/FormField';
import { Icon } from '@/components/content/Icon';
import { Text } from '@/components/content/Text';

interface NewPasswordFieldProps<Name extends string> {
  form: RuledForm<Name>;
  name: NoInfer<Name>;
  label: string;
  testID: string;
}

/** A password being chosen. Its rule is ticked as soon as it is met. */
export function NewPasswordField<Name extends string>(field: NewPasswordFieldProps<Name>): ReactElement {
  const { t } = useTranslation();
  const { text, invalid } = useFieldState(field.form, field.name);
  const met = readNewPassword(text).ok;
  const tone = met ? 'good' : 'muted';
  useAnnouncement(met ? t('auth.passwordRuleMet') : undefined);
  return (
    <View style={styles.field}>
      <FormField {...field} secret autoComplete="new-password" passwordRules="minlength: 8; maxlength: 128;" />
      {!invalid && (
        <View style={styles.rule} testID={`${field.testID}-rule-${met ? 'met' : 'unmet'}`}>
          <Icon name={met ? 'checkmark-circle' : 'ellipse-outline'} size={18} tone={tone} />
          <Text variant="secondary" weight={met ? 'bold' : 'regular'} tone={tone} style={styles.words}>
            {t('auth.passwordRule')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  words: { flex: 1 },
});
