import { readNewPassword } from '@core/rules/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { completeReset } from '@/queries/auth';
import { isRefusal } from '@/api/errors';
import { goBack } from '@/components/layout/BackButton';
import { NewPasswordField } from '@/domains/identity/NewPasswordField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useRuledForm } from '@/components/forms/use-ruled-form';
import { beginSession } from '@/state/session';
import { showToast } from '@/state/toast';

export function ResetPasswordForm({ email, resetToken }: { email: string; resetToken: string }): ReactElement {
  const { t } = useTranslation();

  function startAgainIfExpired(error: unknown): void {
    if (!isRefusal(error, 'code_expired')) throw error;
    showToast(t('auth.code.startAgain'), 'caution');
    goBack('/forgot-password');
  }

  const form = useRuledForm({
    rules: { password: readNewPassword },
    onSubmit: ({ password }) =>
      beginSession(() => completeReset(resetToken, { email, password })).then(
        () => showToast(t('auth.reset.done')),
        startAgainIfExpired,
      ),
  });
  return (
    <>
      <NewPasswordField form={form} name="password" label={t('auth.newPassword')} testID="reset-password" />
      <SubmitButton form={form} label={t('auth.reset.save')} testID="reset-submit" />
    </>
  );
}
