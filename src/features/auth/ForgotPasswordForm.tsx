import { readEmail } from '@core/rules/fields';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestReset } from '@/queries/auth';
import { EmailField } from '@/domains/identity/EmailField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { askForCode, useCodeAttempts } from '@/state/code-attempts';
import { usePreferences } from '@/state/preferences';
import { useTypedEmail } from './typed-email';

export function ForgotPasswordForm(): ReactElement {
  const { t } = useTranslation();
  const language = usePreferences((preferences) => preferences.language);
  const earlierEmail = useCodeAttempts((attempts) => attempts.reset?.email);
  const typedEmail = useTypedEmail((typed) => typed.email);
  const form = useRuledForm({
    rules: { email: readEmail },
    initial: { email: typedEmail || earlierEmail },
    async onSubmit({ email }) {
      await askForCode('reset', email, (requestKey) => requestReset({ email, language, requestKey }));
      router.push('/reset-password');
    },
  });
  return (
    <>
      <EmailField form={form} name="email" testID="forgot-email" />
      <SubmitButton form={form} label={t('auth.reset.submit')} testID="forgot-submit" />
    </>
  );
}
