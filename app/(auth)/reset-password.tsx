import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/features/auth/AuthScreen';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { ResetPasswordForm } from '@/features/auth/ResetPasswordForm';
import { useResetToken } from '@/features/auth/use-reset-token';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { reset, verify } = useResetToken();
  if (!reset) return <CodeScreen purpose="reset" verify={verify} />;
  return (
    <AuthScreen title={t('auth.reset.newTitle')} lead={t('auth.reset.newLead')} testID="reset-screen">
      <ResetPasswordForm {...reset} />
    </AuthScreen>
  );
}
