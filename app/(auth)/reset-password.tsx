import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCodeFlow } from '@/domains/identity/code-flow';
import { AuthScreen } from '@/features/auth/AuthScreen';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { ResetPasswordForm } from '@/features/auth/ResetPasswordForm';
import { verifyReset } from '@/queries/auth';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const attempt = useCodeFlow('reset');
  if (!attempt?.resetToken) return <CodeScreen purpose="reset" attempt={attempt} verify={verifyReset} />;
  return (
    <AuthScreen title={t('auth.reset.newTitle')} lead={t('auth.reset.newLead')} testID="reset-screen">
      <ResetPasswordForm email={attempt.email} resetToken={attempt.resetToken} />
    </AuthScreen>
  );
}
