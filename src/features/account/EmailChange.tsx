import { readEmail, readPassword } from '@core/rules/fields';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/BackButton';
import { useCodeFlow } from '@/domains/identity/code-flow';
import { CodeForm } from '@/domains/identity/CodeForm';
import { EmailField } from '@/domains/identity/EmailField';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Text } from '@/components/content/Text';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { confirmNewEmail, requestNewEmail } from '@/queries/profile';
import { abandonCodeAttempt, askForCode, forgetCodeAttempt } from '@/state/code-attempts';
import { useProfile } from '@/state/session';
import { showToast } from '@/state/toast';

export function EmailChange(): ReactElement {
  const { t } = useTranslation();
  const currentEmail = useProfile()?.email;
  const attempt = useCodeFlow('email');
  const form = useRuledForm({
    rules: { email: readEmail, password: readPassword },
    initial: { email: attempt?.email },
    async onSubmit(body) {
      await askForCode('email', body.email, (requestKey) => requestNewEmail({ ...body, requestKey }));
    },
  });

  async function verify(proof: { attemptId: string; code: string }): Promise<void> {
    await confirmNewEmail(proof, attempt?.email);
    showToast(t('account.email.done'));
    goBack('/account');
    forgetCodeAttempt('email');
  }

  if (attempt && !attempt.abandoned) {
    const escape = { label: t('account.email.other'), onPress: () => abandonCodeAttempt('email') };
    return <CodeForm purpose="email" {...{ attempt, verify, escape }} titled />;
  }
  return (
    <>
      <Text tone="muted">{t('account.email.lead', { email: currentEmail })}</Text>
      <EmailField
        form={form}
        name="email"
        next="password"
        label={t('account.email.new')}
        testID="change-email-address"
      />
      <FormField form={form} name="password" secret label={t('auth.password')} testID="change-email-password" />
      <SubmitButton form={form} label={t('auth.reset.submit')} testID="change-email-submit" />
    </>
  );
}
