import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/features/auth/AuthScreen';
import { ForgotPasswordForm } from '@/features/auth/ForgotPasswordForm';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthScreen title={t('auth.reset.title')} lead={t('auth.reset.lead')} testID="forgot-screen">
      <ForgotPasswordForm />
    </AuthScreen>
  );
}
