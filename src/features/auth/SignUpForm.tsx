import { readEmail, readName, readNewPassword } from '@core/rules/fields';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmailField } from '@/domains/identity/EmailField';
import { FormField } from '@/components/forms/FormField';
import { NewPasswordField } from '@/domains/identity/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { useCodeAttempts } from '@/state/code-attempts';
import { LanguagePicker } from './LanguagePicker';
import { startSignUp } from './sign-up';
import { useTypedEmail } from './typed-email';

export function SignUpForm(): ReactElement {
  const { t } = useTranslation();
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
      <Button
        variant="text"
        label={t('auth.signUp.privacy')}
        onPress={() => router.push('/privacy-policy')}
        testID="sign-up-privacy"
      />
    </>
  );
}
