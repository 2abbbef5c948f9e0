import { readEmail, readName, readNewPassword } from '@core/rules/fields';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { EmailField } from '@/domains/identity/EmailField';
import { FormField } from '@/components/forms/FormField';
import { NewPasswordField } from '@/domains/identity/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { useServerConfig } from '@/queries/config';
import { useCodeAttempts } from '@/state/code-attempts';
import { LanguagePicker } from './LanguagePicker';
import { startSignUp } from './sign-up';
import { useTypedEmail } from './typed-email';

export function SignUpForm(): ReactElement {
  const { t } = useTranslation();
  const { documents = [] } = useServerConfig();
  const earlier = useCodeAttempts((attempts) => attempts.signUp);
  const typedEmail = useTypedEmail((typed) => typed.email);
  const form = useRuledForm({
    rules: { name: readName, email: readEmail, password: readNewPassword },
    initial: { name: earlier?.name, email: typedEmail || earlier?.email },
    async onSubmit(details) {
      await startSignUp(details);
      router.push('/verify');
    },
  });
  return (
    <>
      <FormField
        form={form}
        name="name"
        next="email"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        testID="sign-up-name"
      />
      <EmailField form={form} name="email" next="password" testID="sign-up-email" />
      <NewPasswordField form={form} name="password" label={t('auth.password')} testID="sign-up-password" />
      <LanguagePicker />
      <SubmitButton form={form} label={t('auth.signUp.submit')} testID="sign-up-submit" />
      <View style={styles.documents}>
        {documents.map((name) => (
          <Button
            key={name}
            variant="text"
            size="small"
            label={t(`account.documents.${name}`)}
            onPress={() => router.push(`/document/${name}`)}
            testID={`sign-up-${name}`}
          />
        ))}
        <Button
          variant="text"
          size="small"
          label={t('support.privacyPolicy')}
          onPress={() => router.push('/privacy-policy')}
          testID="sign-up-privacy"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ documents: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
