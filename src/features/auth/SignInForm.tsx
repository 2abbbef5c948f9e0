import { readEmail, readPassword } from '@core/rules/fields';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signIn } from '@/queries/auth';
import { Button } from '@/components/controls/Button';
import { EmailField } from '@/domains/identity/EmailField';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { beginSession, useSession } from '@/state/session';
import { spacing } from '@/theme';
import { useTypedEmail } from './typed-email';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const lockedEmail = useSession((session) => session.profile?.email);
  const offersBiometrics = useSession((session) => session.biometricSecretId !== null);
  const form = useRuledForm({
    rules: { email: readEmail, password: readPassword },
    initial: { email: lockedEmail },
    onSubmit: (body) => beginSession(() => signIn(body)),
  });

  const { setValue } = form;
  const typedEmail = useTypedEmail((typed) => typed.email);
  useEffect(() => {
    if (typedEmail) setValue('email', typedEmail);
  }, [typedEmail, setValue]);

  function openForgotPassword(): void {
    useTypedEmail.setState({ email: form.getValues('email') });
    router.push('/forgot-password');
  }

  function openSignUp(): void {
    useTypedEmail.setState({ email: lockedEmail ? '' : form.getValues('email') });
    router.push('/sign-up');
  }

  return (
    <>
      <EmailField form={form} name="email" next="password" testID="welcome-email" />
      <FormField form={form} name="password" secret label={t('auth.password')} testID="welcome-password" />
      <Button
        variant="text"
        size="small"
        label={t('auth.forgotPassword')}
        onPress={openForgotPassword}
        style={styles.forgot}
        testID="welcome-forgot"
      />
      <SubmitButton
        form={form}
        variant={offersBiometrics ? 'outlined' : 'filled'}
        label={t('auth.welcome.signIn')}
        testID="welcome-submit"
      />
      <Button
        variant={offersBiometrics ? 'text' : 'outlined'}
        label={t('auth.welcome.signUp')}
        onPress={openSignUp}
        testID="welcome-sign-up"
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
